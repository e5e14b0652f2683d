import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { getRulerIntervalMs, listMultiples } from '#core/studio/grid.js'
import { withOpacity } from '#styles/opacity.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { useRenderWindow } from './timeline-context.js'

const MIN_SNAP_LINE_SPACING = 20
const MIN_PROMINENT_SNAP_LINE_SPACING = 10

/** Draws a line under each ruler label, and a fainter one at each snap position that has room. Belongs in a TimeLayer. */
export function GridLines ({ snapIntervalMs, isProminent = false }) {
  const styles = useStyles(createStyles)
  const project = useSelector(selectProject)
  const { pixelsPerMs, startMs, endMs } = useRenderWindow()
  const minSpacing = isProminent ? MIN_PROMINENT_SNAP_LINE_SPACING : MIN_SNAP_LINE_SPACING
  const renderLines = (intervalMs, style) => listMultiples(intervalMs, startMs, endMs).map((timeMs) => (
    <View key={timeMs} style={[styles.line, style, { left: timeMs * pixelsPerMs }]} />
  ))

  return (
    <>
      {snapIntervalMs * pixelsPerMs >= minSpacing && renderLines(snapIntervalMs, isProminent ? styles.regular : styles.faint)}
      {renderLines(getRulerIntervalMs(project, pixelsPerMs), isProminent ? styles.strong : styles.regular)}
    </>
  )
}

const createStyles = ({ colors }) => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  strong: { backgroundColor: withOpacity(colors.textSecondary, 0.35) },
  regular: { backgroundColor: withOpacity(colors.border, 0.75) },
  faint: { backgroundColor: withOpacity(colors.border, 0.35) }
})
