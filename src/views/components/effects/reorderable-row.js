import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { useCardDrag } from './use-card-drag.js'

const INDEX_STEPS = { increment: 1, decrement: -1 }
const ADJUSTABLE_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }))

/** A row of the chain. `renderCard` receives the handle that drags it. */
export function ReorderableRow ({ name, index, heights, drag, onDrop, onLayout, renderCard }) {
  const { t } = useTranslation()
  const { gesture, style } = useCardDrag({ drag, heights, index, onDrop })
  const count = heights.length

  function stepIndex ({ nativeEvent: { actionName } }) {
    const nextIndex = index + INDEX_STEPS[actionName]
    if (nextIndex >= 0 && nextIndex < count) onDrop(nextIndex)
  }

  const handle = (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole='adjustable'
        aria-label={t('effects.reorder', { name })}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={t('effects.position', { number: index + 1, total: count })}
        accessibilityActions={ADJUSTABLE_ACTIONS}
        onAccessibilityAction={stepIndex}
        style={styles.handle}
      >
        <Icon name='drag' size={20} color='textSecondary' />
      </View>
    </GestureDetector>
  )

  return <Animated.View onLayout={onLayout} style={[styles.row, style]}>{renderCard(handle)}</Animated.View>
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  handle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' }
})
