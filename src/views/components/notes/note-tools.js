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
import { MAX_TIMELINE_FONT_SCALE } from '#views/components/timeline/dimensions.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { getPitchName } from './pitch-names.js'
import { DEFAULT_VELOCITY } from './use-note-editing.js'

const TRANSPOSITIONS = [
  { name: 'octaveDown', icon: 'chevron-double-down', semitoneCount: -12, isSecondary: true },
  { name: 'down', icon: 'chevron-down', semitoneCount: -1 },
  { name: 'up', icon: 'chevron-up', semitoneCount: 1 },
  { name: 'octaveUp', icon: 'chevron-double-up', semitoneCount: 12, isSecondary: true }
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
      <Fader
        label={t('notes.velocity')}
        value={velocity / MAX_VELOCITY}
        defaultValue={DEFAULT_VELOCITY / MAX_VELOCITY}
        valueText={String(velocity)}
        travel={travel}
        onCommit={commitVelocity}
      />
      <View style={styles.readout}>
        <LiveText text={velocityText} label={t('notes.velocityValue')} variant='smallStrong' style={styles.velocity} />
        <Text aria-hidden variant='micro' color='textSecondary' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>{t('notes.velocity')}</Text>
      </View>
    </>
  )
}

/** Names the notes that the tools act on, and sets their velocity. */
export function VelocityRow ({ editing }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrow = useIsNarrowLayout()
  const { notes, selectedNotes, isSelecting, selectNotes, isKit } = editing
  if (notes.length === 0 || (isSelecting && selectedNotes.length === 0)) {
    return (
      <View style={styles.row}>
        <Text variant='bodySmall' color='textSecondary' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE} style={styles.hint}>
          {t(isSelecting ? 'notes.selectHint' : 'notes.emptyHint')}
        </Text>
      </View>
    )
  }

  const selectionName = selectedNotes.length === 1
    ? getPitchName(selectedNotes[0].pitch, { isKit, t })
    : t('notes.selectedNotes', { count: selectedNotes.length })
  return (
    <View style={styles.row}>
      {selectedNotes.length > 0
        ? (
          <Chip
            isSelected
            label={isNarrow && selectedNotes.length > 1 ? String(selectedNotes.length) : selectionName}
            aria-label={t('notes.deselect', { name: selectionName })}
            trailingIcon='close'
            onPress={() => selectNotes([])}
            style={styles.selection}
          />
          )
        : <Text variant='smallStrong' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>{t('notes.allNotes', { count: notes.length })}</Text>}
      <VelocityFader editing={editing} />
    </View>
  )
}

export function NoteTools ({ editing, isVertical }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clip, isKit, gridTicks, selectedNotes, isSelecting, targetNotes, replaceTargets } = editing
  const isEmpty = targetNotes.length === 0

  // Transposing a kit would swap one drum for another.
  const transposeTools = (isKit ? [] : TRANSPOSITIONS).map(({ name, semitoneCount, ...tool }) => {
    const transposedNotes = transposeNotes(targetNotes, semitoneCount)
    return { ...tool, label: t(`notes.tools.${name}`), disabled: isEmpty || !transposedNotes, onPress: () => replaceTargets(transposedNotes) }
  })
  const selectionTools = [
    { label: t('studio.tools.duplicate'), icon: 'content-duplicate', onPress: editing.duplicateSelection },
    { label: t('common.delete'), icon: 'trash-can-outline', onPress: () => replaceTargets([]) }
  ]
  const clipTools = [{ label: t('notes.tools.addBar'), icon: 'table-column-plus-after', onPress: () => dispatch(appendBar(clip)) }]
  const tools = [
    { label: t('notes.tools.select'), icon: 'select-drag', isSelected: isSelecting, onPress: () => editing.setIsSelecting(!isSelecting) },
    {
      label: t('notes.tools.quantize'),
      icon: 'magnet-on',
      isSecondary: selectedNotes.length > 0,
      disabled: isEmpty,
      onPress: () => replaceTargets(quantizeNotes(targetNotes, { clip, gridTicks }))
    },
    ...transposeTools,
    ...(selectedNotes.length > 0 ? selectionTools : clipTools)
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
  hint: { flex: 1 },
  selection: { maxWidth: '45%' },
  readout: { alignItems: 'flex-end' },
  velocity: { width: 36, textAlign: 'right' }
})
