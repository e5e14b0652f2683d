import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Button } from './button.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

/** Pass `isScrollable` where no ancestor scrolls: large text outgrows a small screen. */
export function EmptyState ({
  title, message, icon, iconColor = 'textSecondary', illustration, actionLabel, onAction, isScrollable = false, children, style
}) {
  const content = (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && <Icon name={icon} size={36} color={iconColor} />}
      <Text role='heading' variant='strong' style={styles.text}>{title}</Text>
      {message && <Text variant='body' color='textSecondary' style={styles.text}>{message}</Text>}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  )
  if (!isScrollable) return content
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.scrollContent}>{content}</ScrollView>
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  scrollContent: { flexGrow: 1 },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 180, marginTop: spacing.sm }
})
