import { View } from 'react-native'

import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { fontFamilies } from '#styles/typography.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const MAX_BADGE_COUNT = 9

/** Passing `isSelected` makes the button a toggle. */
export function IconButton ({ icon, label, color = 'text', size = 22, isSelected, badgeCount = 0, style, ...props }) {
  const styles = useStyles(createStyles)
  const toggleProps = isSelected === undefined ? {} : { role: 'switch', 'aria-checked': isSelected }
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...toggleProps} {...props}>
      <Icon name={icon} size={size} color={isSelected ? 'accent' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant='micro' color='onAccent' allowFontScaling={false} style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 6,
    right: 4,
    minWidth: 15,
    paddingHorizontal: 2,
    alignItems: 'center',
    backgroundColor: colors.accent
  },
  badgeText: { fontFamily: fontFamilies.monoBold }
})
