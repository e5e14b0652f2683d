import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

export function EmptyState ({ title, message, icon, iconColor = 'textSecondary', illustration, actionLabel, onAction, children, style }) {
  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && <Icon name={icon} size={36} color={iconColor} />}
      <Text role='heading' variant='strong' style={styles.text}>{title}</Text>
      {message && <Text variant='body' color='textSecondary' style={styles.text}>{message}</Text>}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 180, marginTop: spacing.sm }
})
