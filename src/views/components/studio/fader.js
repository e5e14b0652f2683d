import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clamp } from '@roomtone/domain/clamp.js'

import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { createSliderProps } from '#views/components/timeline/accessibility-actions.js'
import { useStyles } from '#views/hooks/use-theme.js'

const THUMB_LENGTH = 18
const THUMB_BREADTH = 36
const ACCESSIBILITY_STEP = 0.05
const START_OFFSETS = [-3, 3]
const CROSS_OFFSETS = [-10, 10]

/**
 * A slider whose `value` is its travel, from 0 to 1. `travel` is a shared value that it keeps at the thumb's position.
 * `onChange` follows a drag, `onCommit` ends it, and a double tap commits `defaultValue`. The callbacks must be stable.
 */
export function Fader ({ label, value, defaultValue, valueText, travel, isVertical = false, onChange, onCommit }) {
  const styles = useStyles(createStyles)
  const [length, setLength] = useState(1)
  const isHeld = useSharedValue(false)

  useEffect(() => {
    if (!isHeld.value) travel.value = value
  }, [value, travel, isHeld])

  const gesture = useMemo(() => {
    const pan = isVertical
      ? Gesture.Pan().activeOffsetY(START_OFFSETS).failOffsetX(CROSS_OFFSETS)
      : Gesture.Pan().activeOffsetX(START_OFFSETS).failOffsetY(CROSS_OFFSETS)
    pan
      .onChange((event) => {
        'worklet'
        isHeld.value = true
        travel.value = clamp(travel.value + (isVertical ? -event.changeY : event.changeX) / length, 0, 1)
        if (onChange) scheduleOnRN(onChange, travel.value)
      })
      .onEnd(() => {
        'worklet'
        isHeld.value = false
        scheduleOnRN(onCommit, travel.value)
      })
    const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(() => {
      'worklet'
      scheduleOnRN(onCommit, defaultValue)
    })
    return Gesture.Race(pan, doubleTap)
  }, [isVertical, length, travel, isHeld, defaultValue, onChange, onCommit])

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { translateY: (1 - travel.value) * length } : { translateX: travel.value * length }]
  }))

  function stepValue (direction) {
    onCommit(clamp(value + direction * ACCESSIBILITY_STEP, 0, 1))
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? 'pan-x' : 'pan-y'}>
      <View
        {...createSliderProps(stepValue)}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        onLayout={({ nativeEvent: { layout } }) => setLength(Math.max(1, (isVertical ? layout.height : layout.width) - THUMB_LENGTH))}
        style={isVertical ? styles.vertical : styles.horizontal}
      >
        <View style={isVertical ? styles.verticalRail : styles.horizontalRail} />
        {isVertical && <View style={[styles.defaultMark, { top: (1 - defaultValue) * length + THUMB_LENGTH / 2 }]} />}
        <Animated.View style={[styles.thumb, isVertical ? styles.verticalThumb : styles.horizontalThumb, thumbStyle]}>
          <View style={isVertical ? styles.verticalGroove : styles.horizontalGroove} />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors }) => ({
  vertical: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  horizontal: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  verticalRail: { flex: 1, width: 2, backgroundColor: colors.border },
  horizontalRail: { height: 2, backgroundColor: colors.border },
  defaultMark: { position: 'absolute', width: 16, height: 1, backgroundColor: colors.textSecondary },
  thumb: { position: 'absolute', justifyContent: 'center', backgroundColor: colors.text },
  verticalThumb: { top: 0, width: THUMB_BREADTH, height: THUMB_LENGTH },
  horizontalThumb: { left: 0, width: THUMB_LENGTH, height: 26, alignItems: 'center' },
  verticalGroove: { height: 2, backgroundColor: colors.surfaceSunken },
  horizontalGroove: { flex: 1, width: 2, backgroundColor: colors.surfaceSunken }
})
