import { View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { MONOSPACE_WIDTH_RATIO, textVariants } from '#styles/typography.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const LABEL_PADDING = 10
const BORDER_WIDTH = 1

/** The width of a chip without icons. */
export function getChipWidth (label, textScale) {
  return label.length * textVariants.caption.fontSize * MONOSPACE_WIDTH_RATIO * textScale + 2 * (LABEL_PADDING + BORDER_WIDTH)
}

/** The drawing of a chip, for use inside a larger control. */
export function ChipLabel ({ label, isSelected = false, icon, trailingIcon }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'accent' : 'textSecondary'
  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant='caption' color={color} numberOfLines={1} style={styles.label}>{label}</Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  )
}

export function Chip ({ label, isSelected, icon, trailingIcon, style, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <ChipLabel label={label} isSelected={isSelected} icon={icon} trailingIcon={trailingIcon} />
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: LABEL_PADDING,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 }
})
