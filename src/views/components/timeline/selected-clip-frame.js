import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useStyles } from '#views/hooks/use-theme.js'

import { ClipContent } from './clip-content.js'
import { ClipBackground, ClipTitle, clipStyles } from './clip-parts.js'
import { CLIP_HEIGHT, CLIP_INSET } from './dimensions.js'
import { RowSpanView, SpanHandles } from './span-view.js'
import { useFrame, useRenderWindow, useViewport } from './timeline-context.js'
import { useSpanBox } from './use-span-box.js'

const HANDLE_HEIGHT = 26

/** The clip under the finger. A move carries its content along, and a trim uncovers content that stays in place. */
function DraggedClip ({ clip, color, box, activeDrag }) {
  const { scrollMs, pixelsPerMs, draft } = useViewport()
  const { width } = useFrame()
  const renderWindow = useRenderWindow()
  const isMove = activeDrag.part === 'body'
  const clipStartMs = clip.startMs
  const contentStyle = useAnimatedStyle(() => {
    const startMs = isMove && draft.value !== null ? draft.value.startMs : clipStartMs
    return { transform: [{ translateX: (startMs - scrollMs.value) * pixelsPerMs.value - box.value.left }] }
  })

  // The held point of a moved clip stays on screen, so nothing further than one screen from it can show.
  const getX = (timeMs) => (timeMs - clipStartMs) * renderWindow.pixelsPerMs
  const startX = isMove ? Math.max(0, getX(activeDrag.anchorMs) - width) : getX(renderWindow.startMs)
  const endX = isMove ? Math.min(getX(clipStartMs + clip.lengthMs), getX(activeDrag.anchorMs) + width) : getX(renderWindow.endMs)

  return (
    <View testID='dragged-clip' style={staticStyles.dragged}>
      <ClipBackground color={color} />
      <ClipTitle title={clip.name} />
      <Animated.View style={[clipStyles.content, contentStyle]}>
        <ClipContent clip={clip} startX={startX} endX={endX} pixelsPerMs={renderWindow.pixelsPerMs} color={color} />
      </Animated.View>
    </View>
  )
}

export function SelectedClipFrame ({ clip, block, color, activeDrag }) {
  const styles = useStyles(createStyles)
  const box = useSpanBox('clip', block)
  return (
    <RowSpanView aria-hidden testID='selected-clip' box={box} style={styles.frame}>
      {activeDrag?.block.clipId === clip.id && <DraggedClip clip={clip} color={color} box={box} activeDrag={activeDrag} />}
      <View style={styles.outline} />
      <SpanHandles box={box} height={HANDLE_HEIGHT} />
    </RowSpanView>
  )
}

const staticStyles = StyleSheet.create({
  dragged: { flex: 1, overflow: 'hidden' }
})

const createStyles = ({ colors }) => ({
  frame: { top: CLIP_INSET, height: CLIP_HEIGHT },
  outline: { position: 'absolute', top: -2, right: -1, bottom: -2, left: -2, borderWidth: 2, borderColor: colors.text }
})
