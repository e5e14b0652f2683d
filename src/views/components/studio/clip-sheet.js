import { MAX_CLIP_GAIN_DB, MAX_NAME_LENGTH } from '@roomtone/domain/limits.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { submitOperation } from '#core/project/thunks.js'
import { getClipSpan } from '#core/studio/clip-placement.js'
import { updateClip } from '#core/studio/clip-thunks.js'
import { formatDecibels } from '#core/studio/mixer-values.js'
import { selectSelectedClip, selectSelectedTrack, selectTrackClips } from '#core/studio/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { getVisibleSpan } from '#core/studio/viewport.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Knob } from '#views/components/common/knob.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Text } from '#views/components/common/text.js'
import { useClipStatus } from '#views/components/timeline/use-clip-status.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { NameField } from './name-field.js'
import { SheetRedirect } from './sheet-redirect.js'
import { SheetTransport } from './sheet-transport.js'

const MAX_FADE_MS = 30000

function selectIsCovered (state, clip) {
  return selectTrackClips(state, clip.trackId)
    .some((other) => other.stackOrder > clip.stackOrder && getVisibleSpan(getClipSpan(other), getClipSpan(clip)) !== null)
}

/** The knob's travel is the square root of the time, which leaves room for short fades. */
function FadeKnob ({ clip, field, otherField, color }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const maxFadeMs = Math.max(1, clip[field], Math.min(MAX_FADE_MS, clip.lengthMs - clip[otherField]))
  const convertToMs = (travel) => Math.round(travel * travel * maxFadeMs)
  const formatFade = (fadeMs) => fadeMs === 0 ? t('studio.clip.noFade') : t('studio.seconds', { value: (fadeMs / 1000).toFixed(2) })
  return (
    <Knob
      label={t(`studio.clip.${field}`)}
      value={Math.sqrt(clip[field] / maxFadeMs)}
      min={0}
      max={1}
      defaultValue={0}
      color={color}
      formatValue={(travel) => formatFade(convertToMs(travel))}
      onCommit={(travel) => dispatch(updateClip(clip.id, { [field]: convertToMs(travel) }))}
    />
  )
}

function ClipSettings ({ clip }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const color = useTheme().trackColors[useSelector(selectSelectedTrack).colorIndex]
  const isCovered = useSelector((state) => selectIsCovered(state, clip))
  const { description } = useClipStatus(clip)
  const { startMs, endMs } = getClipSpan(clip)

  return (
    <>
      <NameField
        label={t('studio.clip.name')}
        value={clip.name}
        maxLength={MAX_NAME_LENGTH}
        onSave={(name) => dispatch(updateClip(clip.id, { name }))}
      />
      <View style={styles.knobs}>
        <FadeKnob clip={clip} field='fadeInMs' otherField='fadeOutMs' color={color} />
        <Knob
          isBipolar
          label={t('studio.clip.gain')}
          value={Math.max(-MAX_CLIP_GAIN_DB, clip.gainDb)}
          min={-MAX_CLIP_GAIN_DB}
          max={MAX_CLIP_GAIN_DB}
          defaultValue={0}
          color={color}
          formatValue={(gainDb) => `${formatDecibels(gainDb)} ${t('studio.mixer.decibelUnit')}`}
          onCommit={(gainDb) => dispatch(updateClip(clip.id, { gainDb: Math.round(gainDb * 10) / 10 }))}
        />
        <FadeKnob clip={clip} field='fadeOutMs' otherField='fadeInMs' color={color} />
      </View>
      {isCovered && (
        <Banner
          message={t('studio.clip.covered')}
          actionLabel={t('studio.clip.bringToFront')}
          onAction={() => dispatch(submitOperation({ type: 'bringClipToFront', clipId: clip.id }))}
        />
      )}
      <Text variant='caption' color='textSecondary' style={styles.details}>
        {[t('studio.clip.span', { start: formatTime(startMs, 1), end: formatTime(endMs, 1) }), description].filter(Boolean).join(' · ')}
      </Text>
    </>
  )
}

export function ClipSheet () {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const clip = useSelector(selectSelectedClip)
  if (!clip) return <SheetRedirect />
  return (
    <Sheet title={t('studio.clip.title')} isModal={false} footer={<SheetTransport />} onClose={closeSheet}>
      <ClipSettings key={clip.id} clip={clip} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  knobs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, justifyContent: 'space-around' },
  details: { textAlign: 'center' }
})
