import { StyleSheet } from 'react-native'

import { RadioChips } from '#views/components/common/radio-chips.js'

const MAX_SINGLE_ROW_COUNT = 5
const CHIP_PADDING = 3

function getTwoRowColumnStyle (optionCount) {
  const columnCount = Math.ceil(optionCount / 2)
  // Rounding down to a tenth of a percent keeps the last column from wrapping.
  const widthPercent = Math.floor(1000 / columnCount) / 10
  return { minWidth: `${widthPercent}%` }
}

/** A single choice in one or two even rows. It wraps instead of scrolling, so the selected option is always in view. */
export function ChoiceChips ({ options, value, onChange, ...props }) {
  const columnStyle = options.length > MAX_SINGLE_ROW_COUNT && getTwoRowColumnStyle(options.length)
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
