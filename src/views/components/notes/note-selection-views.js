import { clamp } from '@roomtone/domain/clamp.js'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { getMarqueeArea } from '#core/studio/note-blocks.js'
import { withOpacity } from '#styles/opacity.js'
import { RowLayer, TimeLayer } from '#views/components/timeline/layers.js'
import { RowSpanView, SpanHandles } from '#views/components/timeline/span-view.js'
import { useFrame, useRenderWindow, useViewport } from '#views/components/timeline/timeline-context.js'
import { useSpanBox } from '#views/components/timeline/use-span-box.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { getNoteBox, NOTE_INSET } from './note-box.js'

const OUTLINE_WIDTH = 2

export function SelectedNoteFrame ({ block: { startMs, endMs, rowIndex }, color }) {
  const styles = useStyles(createStyles)
  const { rowHeight } = useFrame()
  const box = useSpanBox('note', { startMs, endMs, rowIndex })
  return (
    <RowSpanView
      aria-hidden
      testID='selected-note'
      box={box}
      style={[styles.selected, { top: NOTE_INSET / 2, height: rowHeight - NOTE_INSET - 1, backgroundColor: color }]}
    >
      <SpanHandles box={box} height={rowHeight / 2} />
    </RowSpanView>
  )
}

// The held point stays on screen, so only the notes within one screen of it can show, wherever the drag scrolls.
function getDragWindow (anchorMs, { pixelsPerMs }, { width }) {
  const visibleMs = width / pixelsPerMs
  return { pixelsPerMs, startMs: anchorMs - visibleMs, endMs: anchorMs + visibleMs, startRowIndex: 0, endRowIndex: Infinity }
}

/** Outlines the notes of a group, and carries them along while it is dragged. */
export function SelectedNoteGroup ({ block: { members, startMs, rowIndex }, color, activeDrag }) {
  const styles = useStyles(createStyles)
  const { draft, pixelsPerMs } = useViewport()
  const frame = useFrame()
  const { rowHeight } = frame
  const renderWindow = useRenderWindow()
  const groupWindow = activeDrag?.block.kind === 'noteGroup' ? getDragWindow(activeDrag.anchorMs, renderWindow, frame) : renderWindow
  const dragStyle = useAnimatedStyle(() => {
    const placement = draft.value?.kind === 'noteGroup' ? draft.value : { startMs, rowIndex }
    const translateX = (placement.startMs - startMs) * pixelsPerMs.value
    return { transform: [{ translateX }, { translateY: (placement.rowIndex - rowIndex) * rowHeight }] }
  })

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dragStyle]}>
      <RowLayer>
        <TimeLayer>
          {members.map((member, index) => {
            const box = getNoteBox(member, groupWindow, rowHeight)
            return box && <View key={index} testID='selected-note' style={[styles.selected, box, { backgroundColor: color }]} />
          })}
        </TimeLayer>
      </RowLayer>
    </Animated.View>
  )
}

/** The selection rectangle between `block` and the finger, cut off just outside the lanes. */
export function Marquee ({ block: { startMs, rowIndex } }) {
  const styles = useStyles(createStyles)
  const { draft, scrollMs, scrollY, pixelsPerMs } = useViewport()
  const { width, rowHeight } = useFrame()
  const boxStyle = useAnimatedStyle(() => {
    const area = getMarqueeArea(rowIndex, draft.value ?? { startMs, endMs: startMs, rowIndex })
    const left = clamp((area.startMs - scrollMs.value) * pixelsPerMs.value, -OUTLINE_WIDTH, width)
    const right = clamp((area.endMs - scrollMs.value) * pixelsPerMs.value, 0, width + OUTLINE_WIDTH)
    return {
      width: right - left,
      height: (area.endRowIndex - area.startRowIndex) * rowHeight,
      transform: [{ translateX: left }, { translateY: area.startRowIndex * rowHeight - scrollY.value }]
    }
  })
  return <Animated.View testID='marquee' style={[styles.marquee, boxStyle]} />
}

const createStyles = ({ colors }) => ({
  selected: { position: 'absolute', borderWidth: OUTLINE_WIDTH, borderColor: colors.text },
  marquee: { position: 'absolute', top: 0, left: 0, borderWidth: 1, borderColor: colors.text, backgroundColor: withOpacity(colors.text, 0.16) }
})
