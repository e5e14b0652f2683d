import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'

/** A single choice that wraps instead of scrolling, so the selected option is always in view. */
export function ChoiceChips ({ label, options, value, onChange, disabled }) {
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
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs }
})
