import { useEffect, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { SHEET_TRANSITION_MS } from '#styles/motion.js'

const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 900
const DRAG_ACTIVATION_DISTANCE = 8
const SLIDE_TIMING = { duration: SHEET_TRANSITION_MS, easing: Easing.out(Easing.cubic) }

/** Slides a sheet in, and returns the pan gesture that dismisses it. Reanimated honors reduced motion. */
export function useSheetMotion (onDismiss) {
  const { height: windowHeight } = useWindowDimensions()
  const offsetY = useSharedValue(windowHeight)

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING))
  }, [offsetY])

  const dismissGesture = useMemo(() => Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY))
    })
    .onEnd(({ translationY, velocityY }) => {
      // onDismiss may keep the sheet open to ask about unsaved text.
      offsetY.set(withTiming(0, SLIDE_TIMING))
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss)
    }), [offsetY, onDismiss])

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }))

  return { dismissGesture, panelStyle, scrimStyle }
}
