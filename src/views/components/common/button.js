import { ActivityIndicator } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', ghost: 'textSecondary', danger: 'accent' }
// A compact button shares its row, so its label grows less with the system font size.
const LABEL_PROPS = { compact: { maxFontSizeMultiplier: 1.3 } }

export function Button ({ label, onPress, variant = 'primary', size = 'regular', icon, isLoading = false, style, ...props }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size='small' color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant='smallStrong' color={color} style={styles.label} {...LABEL_PROPS[size]}>{label}</Text>
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1
  },
  regular: { minHeight: 48, paddingHorizontal: spacing.lg },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { borderColor: colors.border },
  ghost: { borderColor: 'transparent' },
  danger: { borderColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center', textTransform: 'uppercase', letterSpacing: 0.6 }
})
