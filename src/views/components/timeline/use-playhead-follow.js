import { useEffect, useRef } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { useSelector } from 'react-redux'

import { selectIsPlaying, selectPositionMs, selectTransportRequestCount } from '#core/playback/selectors.js'

import { useFrame, useViewport } from './timeline-context.js'
import { isSpanVisible, revealSpan } from './viewport-motion.js'

function revealTime (viewport, frame, timeMs) {
  'worklet'
  if (timeMs >= frame.bounds.startMs && timeMs <= frame.bounds.endMs) revealSpan(viewport, frame, { startMs: timeMs, endMs: timeMs })
}

/**
 * Shows the playhead when playback starts or seeks, and scrolls to it when it moves out of view.
 * It does not scroll back after the user scrolls away during playback.
 */
export function usePlayheadFollow (playheadMs) {
  const viewport = useViewport()
  const frame = useFrame()
  const isPlaying = useSelector(selectIsPlaying)
  const positionMs = useSelector(selectPositionMs)
  const requestCount = useSelector(selectTransportRequestCount)
  const previousRequest = useRef({ requestCount, isPlaying })

  useEffect(() => {
    const isNewRequest = requestCount !== previousRequest.current.requestCount
    const isStop = previousRequest.current.isPlaying && !isPlaying
    previousRequest.current = { requestCount, isPlaying }
    if (isNewRequest && !isStop) scheduleOnUI(revealTime, viewport, frame, positionMs)
  }, [viewport, frame, requestCount, isPlaying, positionMs])

  useAnimatedReaction(() => playheadMs.value, (currentMs, previousMs) => {
    if (previousMs === null || currentMs === previousMs || viewport.draft.value !== null) return
    const hasEnteredBounds = previousMs < frame.bounds.startMs
    if (hasEnteredBounds || isSpanVisible(viewport, frame, { startMs: previousMs, endMs: previousMs })) revealTime(viewport, frame, currentMs)
  }, [frame])
}
