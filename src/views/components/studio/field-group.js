import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { Text } from '#views/components/common/text.js'

export function FieldGroup ({ label, children }) {
  return (
    <View style={styles.group}>
      <Text variant='label' color='textSecondary'>{label}</Text>
      {children}
    </View>
  )
}

/** A labelled ChipRow that scrolls to the edges of a padded sheet. */
export function ChipField ({ label, ...chipRowProps }) {
  return (
    <FieldGroup label={label}>
      <View style={styles.bleed}><ChipRow label={label} {...chipRowProps} /></View>
    </FieldGroup>
  )
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  bleed: { marginHorizontal: -spacing.lg }
})
