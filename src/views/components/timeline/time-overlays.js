import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMarkers, selectPreviewRanges } from '#core/studio/selectors.js'
import { getVisibleSpan } from '#core/studio/viewport.js'
import { withOpacity } from '#styles/opacity.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { SpanHandles, SpanView } from './span-view.js'
import { useRenderWindow } from './timeline-context.js'
import { useSpanBox } from './use-span-box.js'

const MAX_MARKER_FLAG_WIDTH = 120
const MIN_PREVIEW_WIDTH = 0.5

function useVisibleMarkers () {
  const { pixelsPerMs, startMs, endMs } = useRenderWindow()
  return useSelector(selectMarkers)
    .filter(({ positionMs }) => positionMs >= startMs && positionMs <= endMs)
    .map((marker) => ({ ...marker, left: marker.positionMs * pixelsPerMs }))
}

/** Belongs in the ruler's TimeLayer. */
export function MarkerFlags () {
  const styles = useStyles(createStyles)
  return useVisibleMarkers().map(({ id, name, left }) => (
    <View key={id} style={[styles.flagSlot, { left }]}>
      <Text variant='micro' color='onTrack' numberOfLines={1} allowFontScaling={false} style={styles.flag}>{name}</Text>
    </View>
  ))
}

/** Belongs in the lanes' TimeLayer. */
export function MarkerLines () {
  const styles = useStyles(createStyles)
  return useVisibleMarkers().map(({ id, left }) => <View key={id} style={[styles.markerLine, { left }]} />)
}

/** Shades what "Shorten silences" would remove. Belongs in the lanes' TimeLayer. */
export function PreviewRanges () {
  const styles = useStyles(createStyles)
  const renderWindow = useRenderWindow()
  return useSelector(selectPreviewRanges).map((range) => {
    const span = getVisibleSpan(range, renderWindow)
    const width = span ? (span.endMs - span.startMs) * renderWindow.pixelsPerMs : 0
    return width >= MIN_PREVIEW_WIDTH && (
      <View key={range.startMs} testID='preview-range' style={[styles.preview, { left: span.startMs * renderWindow.pixelsPerMs, width }]} />
    )
  })
}

export function LoopRegion ({ region }) {
  const styles = useStyles(createStyles)
  const box = useSpanBox('loop', region)
  return (
    <SpanView testID='loop-region' box={box} style={styles.loopRegion}>
      <View style={styles.loopBracket} />
    </SpanView>
  )
}

export function SelectedRange ({ range, handleHeight }) {
  const styles = useStyles(createStyles)
  const box = useSpanBox('range', range)
  return (
    <SpanView testID='selected-range' box={box} style={styles.range}>
      {handleHeight > 0 && <SpanHandles box={box} height={handleHeight} />}
    </SpanView>
  )
}

const createStyles = ({ colors }) => ({
  flagSlot: { position: 'absolute', top: 0, width: MAX_MARKER_FLAG_WIDTH, alignItems: 'flex-start' },
  flag: { maxWidth: MAX_MARKER_FLAG_WIDTH, paddingHorizontal: 4, lineHeight: 14, backgroundColor: colors.warning },
  markerLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.warning },
  preview: { position: 'absolute', top: 0, bottom: 0, backgroundColor: withOpacity(colors.accent, 0.35) },
  loopRegion: { justifyContent: 'flex-end', backgroundColor: withOpacity(colors.text, 0.06) },
  loopBracket: { height: 10, borderWidth: 3, borderTopWidth: 0, borderColor: colors.textSecondary },
  range: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.text, backgroundColor: withOpacity(colors.text, 0.16) }
})
