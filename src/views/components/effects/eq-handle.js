import { useRef } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { getHandlePoint, moveBand } from '#core/effects/eq-curve.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'

const DOT_SIZE = 14
const ACTIVATION_POINTS = 3

/** A band's point on the curve. A press shows the band's knobs, and a drag changes its frequency and gain. */
export function EqHandle ({ band, label, graphSize, color, isSelected, onSelect, onPreview, onCommit }) {
  const styles = useStyles(createStyles)
  const drag = useRef(null)
  const { x, y } = getHandlePoint(band)

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_POINTS)
    .onStart(() => {
      drag.current = { startBand: band, band }
      onSelect()
    })
    .onUpdate(({ translationX, translationY }) => {
      drag.current.band = moveBand(drag.current.startBand, { x: translationX / graphSize.width, y: translationY / graphSize.height })
      onPreview(drag.current.band)
    })
    .onEnd(() => onCommit(drag.current.band))

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.handle, { left: x * graphSize.width, top: y * graphSize.height }, isSelected && styles.front]}>
        <Touchable aria-label={label} aria-expanded={isSelected} onPress={onSelect} style={styles.target}>
          <View style={[styles.dot, isSelected && [styles.selectedDot, { backgroundColor: color }]]} />
        </Touchable>
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors }) => ({
  handle: { position: 'absolute', margin: -TOUCH_TARGET_SIZE / 2 },
  front: { zIndex: 1 },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE, backgroundColor: colors.text },
  selectedDot: { width: DOT_SIZE + 6, height: DOT_SIZE + 6, borderWidth: 2, borderColor: colors.text }
})
