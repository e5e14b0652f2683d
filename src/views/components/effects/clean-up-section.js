import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { Text } from '#views/components/common/text.js'

export function CleanUpSection ({ title, description, children }) {
  return (
    <FramedSection title={title}>
      <View style={styles.content}>
        <Text variant='bodySmall' color='textSecondary'>{description}</Text>
        {children}
      </View>
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.xs }
})
