import { View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

const TONES = {
  info: { color: 'textSecondary', icon: 'information-outline' },
  success: { color: 'success', icon: 'check' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'accent', icon: 'alert-circle-outline' }
}

export function Banner ({ message, tone = 'info', icon, actionLabel, onAction, style }) {
  const styles = useStyles(createStyles)
  useAnnouncement(message)
  return (
    <View role='alert' style={[styles.banner, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].color} />
      <Text variant='bodySmall' style={styles.message}>{message}</Text>
      {actionLabel && <Button variant='ghost' size='compact' label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%', marginRight: -spacing.md }
})
