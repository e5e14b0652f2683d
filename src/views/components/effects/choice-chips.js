import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { getChipWidth } from '#views/components/common/chip.js'
import { RadioChips } from '#views/components/common/radio-chips.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'

const CHIP_PADDING = 3

/** Returns the style that spreads chips of `chipWidths` evenly over as few rows as they need. */
function getColumnStyle (chipWidths, rowWidth) {
  if (chipWidths.reduce((sum, width) => sum + width, 0) <= rowWidth) return null
  const maxColumnCount = Math.max(1, Math.floor(rowWidth / Math.max(...chipWidths)))
  const rowCount = Math.ceil(chipWidths.length / maxColumnCount)
  const columnCount = Math.ceil(chipWidths.length / rowCount)
  // Rounding down keeps the last column from wrapping.
  return { minWidth: Math.floor(rowWidth / columnCount) }
}

/** A single choice in even rows. It wraps instead of scrolling, so the selected option is always in view. */
export function ChoiceChips ({ options, value, onChange, ...props }) {
  const { textScale } = useScaledWindow()
  const [rowWidth, setRowWidth] = useState(Infinity)
  const chipWidths = options.map(({ label }) => Math.max(TOUCH_TARGET_SIZE, getChipWidth(label, textScale) + 2 * CHIP_PADDING))
  return (
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)} style={styles.frame}>
      <RadioChips
        options={options}
        value={value}
        onChange={(nextValue) => nextValue !== value && onChange(nextValue)}
        style={styles.chips}
        chipStyle={[styles.chip, getColumnStyle(chipWidths, rowWidth)]}
        {...props}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -CHIP_PADDING },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { flexGrow: 1, paddingHorizontal: CHIP_PADDING }
})
