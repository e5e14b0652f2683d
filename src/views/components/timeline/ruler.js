import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useDispatch, useSelector } from 'react-redux'

import { selectPositionMs } from '#core/playback/selectors.js'
import { getPlayheadMs, seekPlayback } from '#core/playback/thunks.js'
import { selectProject } from '#core/project/selectors.js'
import { createSpanBlock } from '#core/studio/block-drag.js'
import { getRulerIntervalMs, listRulerTicks, snapTime } from '#core/studio/grid.js'
import { findSpanPart } from '#core/studio/hit-testing.js'
import { formatTime } from '#core/studio/time-format.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { createSliderProps } from './accessibility-actions.js'
import { MAX_TIMELINE_FONT_SCALE, RULER_HEIGHT } from './dimensions.js'
import { TimeLayer } from './layers.js'
import { useFrame, useRenderWindow, useViewport } from './timeline-context.js'
import { getContentPoint, stopScrolling } from './viewport-motion.js'

const TAP_DISTANCE = 6
const MAX_TAP_DURATION_MS = 5000
const LABEL_WIDTH = 60

/** A tap seeks. A drag moves or resizes `spanBlock` when it starts on it, and otherwise marks a new range or scrubs. */
function useRulerGesture ({ controls, spanBlock, snapIntervalMs }) {
  const dispatch = useDispatch()
  const viewport = useViewport()
  const frame = useFrame()
  const origin = useSharedValue({ x: 0, y: 0 })

  return useMemo(() => {
    const seekToTime = (timeMs) => dispatch(seekPlayback(timeMs))
    const pan = Gesture.Pan()
      .minDistance(TAP_DISTANCE)
      .maxPointers(1)
      .onBegin((event) => {
        'worklet'
        stopScrolling(viewport)
        origin.value = { x: event.x, y: 0 }
      })
      .onStart(() => {
        'worklet'
        const { timeMs, pixelsPerMs } = getContentPoint(viewport, frame, origin.value)
        const part = spanBlock ? findSpanPart(spanBlock, timeMs, pixelsPerMs) : null
        const emptySpan = { startMs: timeMs, endMs: timeMs }
        if (part) controls.start(spanBlock, part, origin.value)
        else if (spanBlock?.kind === 'range') controls.start(createSpanBlock('range', emptySpan), 'corner', origin.value)
        else controls.start(createSpanBlock('playhead', emptySpan), 'body', origin.value)
      })
      .onUpdate((event) => {
        'worklet'
        controls.move({ x: event.x, y: 0 })
      })
      .onEnd((event, didSucceed) => {
        'worklet'
        controls.end(didSucceed)
      })
    const tap = Gesture.Tap()
      .maxDistance(TAP_DISTANCE)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd((event, didSucceed) => {
        'worklet'
        const { timeMs } = getContentPoint(viewport, frame, { x: event.x, y: 0 })
        if (didSucceed) scheduleOnRN(seekToTime, snapTime(timeMs, snapIntervalMs))
      })
    return Gesture.Race(pan, tap)
  }, [dispatch, viewport, frame, controls, spanBlock, snapIntervalMs, origin])
}

export function Ruler ({ controls, spanBlock = null, snapIntervalMs, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const project = useSelector(selectProject)
  const positionMs = useSelector(selectPositionMs)
  const { bounds } = useFrame()
  const renderWindow = useRenderWindow()
  const gesture = useRulerGesture({ controls, spanBlock, snapIntervalMs })

  function stepPlayhead (direction) {
    const intervalMs = getRulerIntervalMs(project, renderWindow.pixelsPerMs)
    const timeMs = snapTime(dispatch(getPlayheadMs()) + direction * intervalMs, intervalMs)
    dispatch(seekPlayback(timeMs))
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createSliderProps(stepPlayhead)}
        aria-label={t('studio.timeline.playhead')}
        aria-valuemin={0}
        aria-valuemax={Math.round(bounds.endMs)}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={formatTime(positionMs, 1)}
        style={styles.ruler}
      >
        <View style={styles.drawing}>
          <TimeLayer>
            {listRulerTicks(project, renderWindow).map(({ timeMs, label }) => (
              <View key={timeMs} style={[styles.tick, { left: timeMs * renderWindow.pixelsPerMs }]}>
                <Text variant='micro' color='textSecondary' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE} numberOfLines={1}>{label}</Text>
              </View>
            ))}
          </TimeLayer>
          {children}
        </View>
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors }) => ({
  ruler: { height: RULER_HEIGHT, overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
  drawing: { flex: 1, pointerEvents: 'none' },
  tick: { position: 'absolute', top: 14, bottom: 0, width: LABEL_WIDTH, paddingLeft: 4, borderLeftWidth: 1, borderColor: colors.border }
})
