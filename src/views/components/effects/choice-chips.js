import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'

const MAX_SINGLE_ROW_COUNT = 4

/** A single choice in one or two even rows. It wraps instead of scrolling, so the selected option is always in view. */
export function ChoiceChips ({ label, options, value, onChange, disabled }) {
  const columnStyle = options.length > MAX_SINGLE_ROW_COUNT && { minWidth: `${Math.floor(100 / Math.ceil(options.length / 2))}%` }
  return (
    <View role='radiogroup' aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role='radio'
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => option.value !== value && onChange(option.value)}
          style={[styles.chip, columnStyle]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs / 2 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs / 2 }
})
