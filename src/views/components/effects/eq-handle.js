import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { getHandlePoint, moveBand } from '#core/effects/eq-curve.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { useValueDrag } from '#views/hooks/use-value-drag.js'

const DOT_SIZE = 14

/** A band's point on the curve. A press shows the band's knobs, and a drag changes its frequency and gain. */
export function EqHandle ({ band, label, graphSize, color, isSelected, onSelect, onPreview, onCommit }) {
  const styles = useStyles(createStyles)
  const { x, y } = getHandlePoint(band)

  const pan = useValueDrag({
    value: band,
    getMovedValue: (startBand, translation) => moveBand(startBand, {
      x: translation.x / graphSize.width,
      y: translation.y / graphSize.height
    }),
    onChange: onPreview,
    onCommit
  }).onBegin(onSelect)

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={[styles.handle, { left: x * graphSize.width, top: y * graphSize.height }, isSelected && styles.front]}
      >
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
