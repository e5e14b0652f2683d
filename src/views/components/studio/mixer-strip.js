import { memo, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'

import { previewTrack } from '#core/playback/thunks.js'
import { convertTravelToVolume, convertVolumeToTravel, formatVolume } from '#core/studio/mixer-values.js'
import { trackSelected } from '#core/studio/slice.js'
import { updateTrack } from '#core/studio/track-thunks.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { fontFamilies } from '#styles/typography.js'
import { Knob } from '#views/components/common/knob.js'
import { LevelMeter } from '#views/components/common/level-meter.js'
import { LiveText } from '#views/components/common/live-text.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useTrackLevels } from '#views/hooks/use-engine-status.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

import { Fader } from './fader.js'
import { MuteSoloButtons } from './mute-solo-buttons.js'

const UNITY_TRAVEL = convertVolumeToTravel(1)
const COMPACT_KNOB_SIZE = 36

function formatPan (pan, t) {
  const percent = Math.round(Math.abs(pan) * 100)
  if (percent === 0) return t('studio.mixer.panCenter')
  return t(pan < 0 ? 'studio.mixer.panLeft' : 'studio.mixer.panRight', { percent })
}

function VolumeControl ({ track }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { peak } = useTrackLevels(track.id)
  const travel = useSharedValue(convertVolumeToTravel(track.volume))
  const unit = t('studio.mixer.decibelUnit')
  const volumeText = useDerivedValue(() => `${formatVolume(convertTravelToVolume(travel.value))} ${unit}`)
  const previewVolume = useCallback((value) => dispatch(previewTrack(track.id, { volume: convertTravelToVolume(value) })), [dispatch, track.id])
  const commitVolume = useCallback((value) => dispatch(updateTrack(track.id, { volume: convertTravelToVolume(value) })), [dispatch, track.id])

  return (
    <>
      <View style={styles.faderRow}>
        <Fader
          isVertical
          label={t('studio.mixer.volumeLabel', { name: track.name })}
          value={convertVolumeToTravel(track.volume)}
          defaultValue={UNITY_TRAVEL}
          valueText={`${formatVolume(track.volume)} ${unit}`}
          travel={travel}
          onChange={previewVolume}
          onCommit={commitVolume}
        />
        <LevelMeter level={peak} orientation='vertical' thickness={6} segmentLength={4} />
      </View>
      <LiveText text={volumeText} label={t('studio.mixer.gainLabel', { name: track.name })} variant='caption' style={styles.volume} />
    </>
  )
}

export const MixerStrip = memo(function MixerStrip ({ track, isCompact }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const color = useTheme().trackColors[track.colorIndex]
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()

  function openSettings () {
    dispatch(trackSelected({ trackId: track.id }))
    openSheet('track')
  }

  return (
    <View role='group' aria-label={track.name} style={styles.strip}>
      <Touchable aria-label={t('studio.mixer.settingsLabel', { name: track.name })} onPress={openSettings} style={styles.nameButton}>
        <Text variant='caption' color={color} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>{track.name}</Text>
      </Touchable>
      <Knob
        isBipolar
        isLabelHidden={isCompact}
        size={isCompact ? COMPACT_KNOB_SIZE : undefined}
        label={t('studio.mixer.pan')}
        accessibilityLabel={t('studio.mixer.panLabel', { name: track.name })}
        value={track.pan}
        min={-1}
        max={1}
        defaultValue={0}
        color={color}
        formatValue={(pan) => formatPan(pan, t)}
        onChange={(pan) => dispatch(previewTrack(track.id, { pan }))}
        onCommit={(pan) => dispatch(updateTrack(track.id, { pan: Math.round(pan * 100) / 100 }))}
      />
      <VolumeControl track={track} />
      <MuteSoloButtons track={track} />
    </View>
  )
})

const createStyles = ({ colors }) => ({
  strip: { width: 90, alignItems: 'center', borderRightWidth: 1, borderColor: colors.border },
  nameButton: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs
  },
  name: { fontFamily: fontFamilies.monoBold },
  faderRow: { flex: 1, minHeight: 64, flexDirection: 'row', gap: 2, marginVertical: spacing.xs },
  volume: { width: '100%', textAlign: 'center' }
})
