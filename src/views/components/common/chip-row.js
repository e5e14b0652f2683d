import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Chip } from './chip.js'

/** A horizontally scrolling single choice. */
export function ChipRow ({ label, options, value, onChange, style }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' style={[styles.scroll, style]}>
      <View role='radiogroup' aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role='radio'
            aria-checked={option.value === value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg }
})
