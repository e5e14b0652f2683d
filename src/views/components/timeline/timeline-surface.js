import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { useStyles } from '#views/hooks/use-theme.js'

import { RULER_HEIGHT } from './dimensions.js'
import { RowLayer } from './layers.js'
import { Playhead } from './playhead.js'
import { RowScrollBar } from './row-scroll-bar.js'
import { useFrame, useViewport } from './timeline-context.js'
import { flingRows, scrollRowsBy, stopScrolling } from './viewport-motion.js'

const SCROLL_START_DISTANCE = 8

function useRowScrollGesture () {
  const viewport = useViewport()
  const frame = useFrame()
  return useMemo(() => Gesture.Pan()
    .activeOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      'worklet'
      stopScrolling(viewport)
    })
    .onChange((event) => {
      'worklet'
      scrollRowsBy(viewport, frame, -event.changeY)
    })
    .onEnd((event) => {
      'worklet'
      flingRows(viewport, frame, -event.velocityY)
    }), [viewport, frame])
}

/**
 * Lays out a corner, a ruler, row headers and lanes (`children`) under one playhead.
 * `overlay` lies above the headers and lanes, outside their gestures. The headers scroll unless `headerGesture` starts first.
 */
export function TimelineSurface ({ corner, ruler, rowHeaders, headerGesture, laneGesture, lanesTestId, overlay, children }) {
  const styles = useStyles(createStyles)
  const { width, contentHeight } = useFrame()
  const rowScrollGesture = useRowScrollGesture()

  return (
    <View style={styles.surface}>
      <View style={styles.fill}>
        <View style={styles.corner}>{corner}</View>
        <GestureDetector gesture={headerGesture ? Gesture.Race(headerGesture, rowScrollGesture) : rowScrollGesture}>
          <View collapsable={false} style={styles.clipped}>
            <RowLayer>
              {/* A phone drops touches outside a view's laid-out content, which does not follow a row's animated transform. */}
              <View testID='row-headers' style={{ height: contentHeight }}>{rowHeaders}</View>
            </RowLayer>
          </View>
        </GestureDetector>
      </View>
      <View style={{ width }}>
        {ruler}
        <GestureDetector gesture={laneGesture}>
          <View collapsable={false} testID={lanesTestId} style={styles.clipped}>
            <View style={styles.drawing}>{children}</View>
          </View>
        </GestureDetector>
        <Playhead />
      </View>
      <View style={styles.overlay}>
        {overlay}
        <RowScrollBar />
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  surface: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  corner: { height: RULER_HEIGHT, borderBottomWidth: 1, borderColor: colors.border },
  clipped: { flex: 1, overflow: 'hidden' },
  // The lanes find what was touched by its time and row, so their views take no touches.
  drawing: { flex: 1, pointerEvents: 'none' },
  overlay: { position: 'absolute', top: RULER_HEIGHT, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none' }
})
