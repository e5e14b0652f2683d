import { StyleSheet } from 'react-native'

import { RadioChips } from '#views/components/common/radio-chips.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'

const MAX_SINGLE_ROW_COUNT = 5
const MAX_NARROW_COLUMN_COUNT = 3
const CHIP_PADDING = 3

function getColumnStyle (optionCount, rowCount) {
  const columnCount = Math.ceil(optionCount / rowCount)
  // Rounding down to a tenth of a percent keeps the last column from wrapping.
  const widthPercent = Math.floor(1000 / columnCount) / 10
  return { minWidth: `${widthPercent}%` }
}

/** A single choice in even rows. It wraps instead of scrolling, so the selected option is always in view. */
export function ChoiceChips ({ options, value, onChange, ...props }) {
  const wideRowCount = options.length > MAX_SINGLE_ROW_COUNT ? 2 : 1
  const rowCount = useIsNarrowLayout() ? Math.ceil(options.length / MAX_NARROW_COLUMN_COUNT) : wideRowCount
  const columnStyle = rowCount > 1 && getColumnStyle(options.length, rowCount)
  return (
    <RadioChips
      options={options}
      value={value}
      onChange={(nextValue) => nextValue !== value && onChange(nextValue)}
      style={styles.chips}
      chipStyle={[styles.chip, columnStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CHIP_PADDING },
  chip: { flexGrow: 1, paddingHorizontal: CHIP_PADDING }
})
