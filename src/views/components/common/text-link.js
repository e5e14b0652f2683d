import { StyleSheet } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function TextLink ({ label, variant = 'body', onPress, textStyle }) {
  return (
    <Touchable role='link' onPress={onPress} style={styles.link}>
      <Text variant={variant} color='textSecondary' style={[styles.label, textStyle]}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.sm },
  label: { textAlign: 'center' }
})
