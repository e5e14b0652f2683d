import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { convertValueToPosition, moveValue } from '#core/effects/knob-range.js'
import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useValueDrag } from '#views/hooks/use-value-drag.js'
import { KnobDial } from './knob-dial.js'
import { Text } from './text.js'

const FULL_TRAVEL_POINTS = 180
const ACTION_DISTANCES = { increment: 0.05, decrement: -0.05 }
const ADJUSTABLE_ACTIONS = Object.keys(ACTION_DISTANCES).map((name) => ({ name }))

/**
 * Dragging up or right raises the value, and a double tap restores `defaultValue`.
 * `onChange` follows the drag, and `onCommit` runs once when it ends.
 */
export function Knob ({
  label, accessibilityLabel = label, value, min, max, taper, defaultValue, isBipolar = false, formatValue = String,
  color, size = 52, isLabelHidden = false, disabled = false, onChange, onCommit, style
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [draggedValue, setDraggedValue] = useState(null)
  const hasTurned = useRef(false)
  const range = { min, max, taper }
  const shownValue = draggedValue ?? value

  const pan = useValueDrag({
    value,
    getMovedValue: (startValue, { x, y }) => moveValue(startValue, (x - y) / FULL_TRAVEL_POINTS, range),
    onChange (movedValue) {
      hasTurned.current = true
      setDraggedValue(movedValue)
      onChange?.(movedValue)
    },
    onCommit (movedValue) {
      onCommit(movedValue)
      setDraggedValue(null)
    }
  }).withTestId(`knob-${accessibilityLabel}`).enabled(!disabled)

  // Two quick nudges also look like a double tap.
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled && defaultValue !== undefined)
    .numberOfTaps(2)
    .onBegin(() => { hasTurned.current = false })
    .onStart(() => {
      if (!hasTurned.current) onCommit(defaultValue)
    })

  const resetActions = defaultValue === undefined ? [] : [{ name: 'reset', label: t('common.reset') }]

  function runAction ({ nativeEvent: { actionName } }) {
    if (disabled) return
    onCommit(actionName === 'reset' ? defaultValue : moveValue(value, ACTION_DISTANCES[actionName], range))
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={accessibilityLabel}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * convertValueToPosition(shownValue, range))}
      aria-valuetext={formatValue(shownValue)}
      accessibilityActions={[...ADJUSTABLE_ACTIONS, ...resetActions]}
      onAccessibilityAction={runAction}
      style={[styles.knob, style]}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pan, doubleTap)}>
        <View collapsable={false} style={styles.target}>
          <KnobDial
            position={convertValueToPosition(shownValue, range)}
            originPosition={isBipolar ? 0.5 : 0}
            color={disabled ? colors.textSecondary : color ?? colors.accent}
            size={size}
            isActive={draggedValue !== null}
          />
        </View>
      </GestureDetector>
      <Text variant='smallStrong' color={disabled ? 'textSecondary' : 'text'} style={styles.text}>{formatValue(shownValue)}</Text>
      {!isLabelHidden && <Text variant='label' color='textSecondary' style={styles.text}>{label}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  knob: { alignItems: 'center', gap: spacing.xs / 2 },
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' }
})
