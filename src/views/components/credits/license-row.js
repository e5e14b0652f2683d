import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Text } from '#views/components/common/text.js'

export function LicenseRow ({ name, license, text }) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <ListRow
        title={name}
        description={license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color='textSecondary' />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Text selectable variant='bodySmall' color='textSecondary' style={styles.text}>{text}</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.md }
})
