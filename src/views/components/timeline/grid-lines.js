import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { getRulerIntervalMs, listMultiples } from '#core/studio/grid.js'
import { withOpacity } from '#styles/opacity.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { useRenderWindow } from './timeline-context.js'

const MIN_SNAP_LINE_SPACING = 18

/** Draws a line under each ruler label, and a fainter one at each snap position that has room. Belongs in a TimeLayer. */
export function GridLines ({ snapIntervalMs }) {
  const styles = useStyles(createStyles)
  const project = useSelector(selectProject)
  const { pixelsPerMs, startMs, endMs } = useRenderWindow()
  const renderLines = (intervalMs, style) => listMultiples(intervalMs, startMs, endMs).map((timeMs) => (
    <View key={timeMs} style={[styles.line, style, { left: timeMs * pixelsPerMs }]} />
  ))

  return (
    <>
      {snapIntervalMs * pixelsPerMs >= MIN_SNAP_LINE_SPACING && renderLines(snapIntervalMs, styles.minor)}
      {renderLines(getRulerIntervalMs(project, pixelsPerMs), styles.major)}
    </>
  )
}

const createStyles = ({ colors }) => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  major: { backgroundColor: withOpacity(colors.border, 0.7) },
  minor: { backgroundColor: withOpacity(colors.border, 0.35) }
})
