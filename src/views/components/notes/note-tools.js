import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useDispatch } from 'react-redux'
import { MAX_VELOCITY, MIN_VELOCITY } from '@roomtone/domain/limits.js'

import { appendBar } from '#core/studio/clip-thunks.js'
import { getLoudestVelocity, quantizeNotes, scaleVelocities, transposeNotes } from '#core/studio/note-edits.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'
import { LiveText } from '#views/components/common/live-text.js'
import { Text } from '#views/components/common/text.js'
import { Fader } from '#views/components/studio/fader.js'
import { ToolBar } from '#views/components/studio/tool-bar.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { getPitchName } from './pitch-names.js'
import { DEFAULT_VELOCITY } from './use-note-editing.js'

const TRANSPOSITIONS = [
  { name: 'octaveDown', icon: 'chevron-double-down', semitoneCount: -12 },
  { name: 'down', icon: 'chevron-down', semitoneCount: -1 },
  { name: 'up', icon: 'chevron-up', semitoneCount: 1 },
  { name: 'octaveUp', icon: 'chevron-double-up', semitoneCount: 12 }
]

function convertTravelToVelocity (travel) {
  'worklet'
  return Math.max(MIN_VELOCITY, Math.round(travel * MAX_VELOCITY))
}

function VelocityFader ({ editing: { targetNotes, replaceTargets } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const velocity = getLoudestVelocity(targetNotes)
  const travel = useSharedValue(velocity / MAX_VELOCITY)
  const velocityText = useDerivedValue(() => String(convertTravelToVelocity(travel.value)))
  const commitVelocity = useCallback(
    (value) => replaceTargets(scaleVelocities(targetNotes, convertTravelToVelocity(value))),
    [replaceTargets, targetNotes]
  )
  return (
    <>
      <Text aria-hidden variant='micro' color='textSecondary' maxFontSizeMultiplier={1.2}>{t('notes.velocity')}</Text>
      <Fader
        label={t('notes.velocity')}
        value={velocity / MAX_VELOCITY}
        defaultValue={DEFAULT_VELOCITY / MAX_VELOCITY}
        valueText={String(velocity)}
        travel={travel}
        onCommit={commitVelocity}
      />
      <LiveText text={velocityText} label={t('notes.velocityValue')} variant='caption' style={styles.velocity} />
    </>
  )
}

/** Names the notes that the tools act on, and sets their velocity. */
export function VelocityRow ({ editing }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { notes, selectedNote, selectNote, isKit } = editing
  if (notes.length === 0) {
    return <View style={styles.row}><Text variant='bodySmall' color='textSecondary'>{t('notes.emptyHint')}</Text></View>
  }

  const pitchName = selectedNote && getPitchName(selectedNote.pitch, { isKit, t })
  return (
    <View style={styles.row}>
      {selectedNote
        ? (
          <Chip
            isSelected
            label={pitchName}
            aria-label={t('notes.deselect', { name: pitchName })}
            trailingIcon='close'
            onPress={() => selectNote(null)}
          />
          )
        : <Text variant='smallStrong' maxFontSizeMultiplier={1.2}>{t('notes.allNotes', { count: notes.length })}</Text>}
      <VelocityFader editing={editing} />
    </View>
  )
}

export function NoteTools ({ editing, isVertical }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clip, isKit, gridTicks, selectedNote, targetNotes, replaceTargets } = editing
  const isEmpty = targetNotes.length === 0

  // Transposing a kit would swap one drum for another.
  const transposeTools = (isKit ? [] : TRANSPOSITIONS).map(({ name, icon, semitoneCount }) => {
    const transposedNotes = transposeNotes(targetNotes, semitoneCount)
    return { label: t(`notes.tools.${name}`), icon, disabled: isEmpty || !transposedNotes, onPress: () => replaceTargets(transposedNotes) }
  })
  const tools = [
    {
      label: t('notes.tools.quantize'),
      icon: 'magnet-on',
      disabled: isEmpty,
      onPress: () => replaceTargets(quantizeNotes(targetNotes, { clip, gridTicks }))
    },
    ...transposeTools,
    selectedNote
      ? { label: t('common.delete'), icon: 'trash-can-outline', onPress: () => replaceTargets([]) }
      : { label: t('notes.tools.addBar'), icon: 'table-column-plus-after', onPress: () => dispatch(appendBar(clip)) }
  ]
  return <ToolBar tools={tools} isVertical={isVertical} />
}

const createStyles = ({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE + 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  velocity: { width: 28, textAlign: 'right' }
})
