import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function ChoiceCards ({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)
  const isNarrow = useIsNarrowLayout()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, !isNarrow && styles.row, style]}>
      {options.map((option) => (
        <ChoiceCard
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={!isNarrow && styles.column}
        />
      ))}
    </View>
  )
}

function ChoiceCard ({ option, isSelected, onPress, style }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'accent' : 'text'
  return (
    <Touchable role='radio' aria-checked={isSelected} onPress={onPress} style={[styles.card, isSelected && styles.selected, style]}>
      {option.icon && <Icon name={option.icon} size={26} color={color} style={styles.icon} />}
      <Text variant='strong' color={color}>{option.label}</Text>
      <Text variant='caption' color='textSecondary'>{option.description}</Text>
      {option.badge && <Text variant='label' color='accent' maxFontSizeMultiplier={1.3} style={styles.badge}>{option.badge}</Text>}
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { gap: 2, padding: spacing.md, borderWidth: 1, borderColor: colors.border },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  icon: { marginBottom: spacing.sm },
  badge: { position: 'absolute', top: -9, left: spacing.sm, paddingHorizontal: spacing.xs, backgroundColor: colors.background }
})
