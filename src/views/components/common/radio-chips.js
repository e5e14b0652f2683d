import { View } from 'react-native'

import { Chip } from './chip.js'

/** A single choice, with no layout of its own. */
export function RadioChips ({ label, options, value, onChange, disabled, style, chipStyle }) {
  return (
    <View role='radiogroup' aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role='radio'
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  )
}
