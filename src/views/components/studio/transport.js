import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { selectIsLoopEnabled } from '#core/playback/selectors.js'
import { selectProject } from '#core/project/selectors.js'
import { selectIsRecording } from '#core/recording/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { toggleLoop } from '#core/studio/range-thunks.js'
import { selectIsPodcast, selectProjectLengthMs, selectSelectedRange } from '#core/studio/selectors.js'
import { formatBarPosition, formatTime } from '#core/studio/time-format.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { LiveText } from '#views/components/common/live-text.js'
import { Text } from '#views/components/common/text.js'
import { RecordButton } from '#views/components/recording/record-button.js'
import { RecordingSummary } from '#views/components/recording/recording-summary.js'
import { usePlayheadMs } from '#views/hooks/use-engine-status.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { PlayheadTime } from './playhead-time.js'
import { GoToStartButton, MetronomeButton, PlayButton, RedoButton, UndoButton } from './transport-parts.js'
import { useAddMarker } from './use-add-marker.js'

const MIN_REGULAR_WIDTH = 360
const BUTTON_SIZES = { regular: { play: 52, record: 60 }, compact: { play: 46, record: 50 } }

function BarSummary () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const project = useSelector(selectProject)
  const playheadMs = usePlayheadMs()
  const { beatMs, beatsPerBar } = getMeter(project)
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH
  // The UI thread fills in the position, so it is translated as a placeholder.
  const template = t(isNarrow ? 'studio.transport.shortBarSummary' : 'studio.transport.barSummary', { ...project, position: '#' })
  const text = useDerivedValue(() => template.replace('#', formatBarPosition(playheadMs.value, { beatMs, beatsPerBar })))
  return (
    <LiveText text={text} label={t('studio.transport.barPosition')} variant='caption' color='textSecondary' style={styles.barSummary} />
  )
}

function LengthSummary () {
  const { t } = useTranslation()
  const lengthMs = useSelector(selectProjectLengthMs)
  const range = useSelector(selectSelectedRange)
  const summary = range
    ? t('studio.range.summary', { time: formatTime(range.endMs - range.startMs, 1) })
    : t('studio.transport.lengthSummary', { time: formatTime(lengthMs) })
  return <Text variant='caption' color='textSecondary' numberOfLines={1} maxFontSizeMultiplier={1.2}>{summary}</Text>
}

function Summary () {
  const isRecording = useSelector(selectIsRecording)
  const isPodcast = useSelector(selectIsPodcast)
  if (isRecording) return <RecordingSummary />
  return isPodcast ? <LengthSummary /> : <BarSummary />
}

function AddMarkerButton () {
  const { t } = useTranslation()
  const addMarkerAtPlayhead = useAddMarker()
  return <IconButton icon='flag-plus-outline' label={t('studio.markers.add')} onPress={addMarkerAtPlayhead} />
}

/** With `isSingleRow`, the buttons sit beside the time, which saves height in landscape. */
export function Transport ({ isSingleRow }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  // The panel of a group recording has its own marker button.
  const hasMarkerButton = useSelector((state) => selectIsPodcast(state) && selectJoinedRecordingId(state) === null)
  const isLoopEnabled = useSelector(selectIsLoopEnabled)
  const isLocked = useSelector(selectIsTransportLocked)
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH
  const sizes = BUTTON_SIZES[isNarrow || isSingleRow ? 'compact' : 'regular']

  return (
    <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
      <View style={[styles.readout, isSingleRow && styles.flexible]}>
        <PlayheadTime variant='number' />
        <View style={styles.summary}><Summary /></View>
      </View>
      <View style={[styles.buttons, isSingleRow && styles.spaced, !isNarrow && styles.inset]}>
        <UndoButton />
        <GoToStartButton />
        <PlayButton size={30} style={[styles.play, { width: sizes.play, height: sizes.play }]} />
        <RecordButton size={sizes.record} />
        <IconButton
          icon='repeat'
          label={t('studio.transport.loop')}
          color='textSecondary'
          isSelected={isLoopEnabled}
          disabled={isLocked}
          onPress={() => dispatch(toggleLoop())}
        />
        {hasMarkerButton ? <AddMarkerButton /> : <MetronomeButton />}
        <RedoButton />
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  twoRows: { gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  singleRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  readout: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  flexible: { flex: 1, overflow: 'hidden' },
  summary: { flex: 1, alignItems: 'flex-end' },
  barSummary: { width: '100%', textAlign: 'right' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  inset: { paddingHorizontal: spacing.md },
  spaced: { gap: spacing.xs },
  play: { borderRadius: BUTTON_SIZES.regular.play / 2, borderWidth: 1, borderColor: colors.text }
})
