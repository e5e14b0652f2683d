import { useMemo } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useMatch } from 'react-router-native'

import { selectPositionMs } from '#core/playback/selectors.js'
import { selectProject, selectTracks } from '#core/project/selectors.js'
import { PROJECT_BOUNDS } from '#core/studio/block-drag.js'
import { getMeter } from '#core/studio/grid.js'
import { selectProjectLengthMs } from '#core/studio/selectors.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { Arrangement } from './arrangement.js'
import { ADD_TRACK_HEIGHT, LANE_HEIGHT, RULER_HEIGHT } from './dimensions.js'
import { TimelineProvider } from './timeline-provider.js'
import { useMeasuredSize } from './use-measured-size.js'

const HEADER_WIDTH = 92
const WIDE_HEADER_WIDTH = 148
const MIN_WIDE_WIDTH = 640
const INITIAL_BAR_WIDTH = 64
const INITIAL_PODCAST_PIXELS_PER_MS = 64 / 10000
const MIN_CONTENT_END_MS = 30000
// These sheets edit the selected track and leave the top of the timeline in view, so that track scrolls up there.
const TRACK_SHEET_NAMES = ['clip', 'instrument']
const UNCOVERED_RATIO = 0.25

function SizedTimeline ({ size }) {
  const project = useSelector(selectProject)
  const trackCount = useSelector((state) => selectTracks(state).length)
  const contentEndMs = useSelector((state) => Math.max(selectProjectLengthMs(state), selectPositionMs(state)) || MIN_CONTENT_END_MS)

  const isUnderSheet = TRACK_SHEET_NAMES.includes(useMatch('/projects/:projectId/:sheetName')?.params.sheetName)
  const height = Math.max(1, size.height - RULER_HEIGHT)
  const uncoveredHeight = isUnderSheet ? Math.min(height, Math.max(LANE_HEIGHT, height * UNCOVERED_RATIO)) : height

  const frame = useMemo(() => ({
    width: Math.max(1, size.width - (size.width >= MIN_WIDE_WIDTH ? WIDE_HEADER_WIDTH : HEADER_WIDTH)),
    height,
    uncoveredHeight,
    rowHeight: LANE_HEIGHT,
    contentHeight: trackCount * LANE_HEIGHT + ADD_TRACK_HEIGHT + height - uncoveredHeight,
    bounds: PROJECT_BOUNDS,
    maxVisibleMs: PROJECT_BOUNDS.endMs,
    contentEndMs
  }), [size.width, height, uncoveredHeight, trackCount, contentEndMs])

  const pixelsPerMs = project.type === 'podcast' ? INITIAL_PODCAST_PIXELS_PER_MS : INITIAL_BAR_WIDTH / getMeter(project).barMs
  return (
    <TimelineProvider frame={frame} initialView={{ pixelsPerMs, startMs: 0, scrollY: 0 }}>
      <Arrangement />
    </TimelineProvider>
  )
}

export function Timeline () {
  const styles = useStyles(createStyles)
  const [size, onLayout] = useMeasuredSize()
  return (
    <View style={styles.timeline}>
      <View testID='timeline' onLayout={onLayout} style={styles.content}>{size && <SizedTimeline size={size} />}</View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  timeline: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  content: { flex: 1, overflow: 'hidden' }
})
