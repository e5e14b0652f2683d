import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

export function FieldError ({ message }) {
  useAnnouncement(message)
  return (
    <View role='alert' style={styles.row}>
      <Icon name='alert-circle-outline' size={16} color='accent' />
      <Text variant='bodySmall' color='accent' style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 }
})
