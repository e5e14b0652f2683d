import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Icon } from './icon.js'
import { Switch } from './switch.js'
import { Text } from './text.js'

export function SwitchRow ({ title, description, icon, value, onChange, disabled, style }) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <Text variant='strong'>{title}</Text>
        {description && <Text variant='caption' color='textSecondary'>{description}</Text>}
      </View>
      <Switch label={title} value={value} onChange={onChange} disabled={disabled} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})
