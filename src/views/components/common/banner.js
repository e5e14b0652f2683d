import { View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

// A banner often takes its height from a list or a panel that it does not scroll with.
const MAX_FONT_SCALE = 1.5

const TONES = {
  info: { color: 'textSecondary', icon: 'information-outline' },
  success: { color: 'success', icon: 'check' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'accent', icon: 'alert-circle-outline' }
}

export function Banner ({ message, tone = 'info', icon, actionLabel, onAction, style }) {
  const styles = useStyles(createStyles)
  const isNarrow = useIsNarrowLayout()
  useAnnouncement(message)
  return (
    <View role='alert' style={[styles.banner, !isNarrow && styles.row, style]}>
      <View style={[styles.content, !isNarrow && styles.rowContent]}>
        <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].color} />
        <Text variant='bodySmall' style={styles.message} maxFontSizeMultiplier={MAX_FONT_SCALE}>{message}</Text>
      </View>
      {actionLabel && (
        <Button variant='ghost' size='compact' label={actionLabel} onPress={onAction} style={isNarrow ? styles.stackedAction : styles.rowAction} />
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  banner: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceSunken },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
  rowContent: { flex: 1 },
  message: { flex: 1, paddingVertical: spacing.sm },
  rowAction: { maxWidth: '45%' },
  stackedAction: { alignSelf: 'flex-end' }
})
