import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

/** A row with `onPress` shows a chevron unless `trailing` replaces it. */
export function ListRow ({
  title,
  titleColor = 'text',
  titleLineCount = 2,
  description,
  value,
  valueColor = 'textSecondary',
  leading,
  trailing,
  onPress,
  isDestructive = false,
  style,
  ...props
}) {
  const isNarrow = useIsNarrowLayout()
  const Container = onPress ? Touchable : View
  const chevron = onPress && <Icon name='chevron-right' size={20} color='textSecondary' />
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.text}>
        <Text color={isDestructive ? 'accent' : titleColor} numberOfLines={isNarrow ? titleLineCount + 1 : titleLineCount}>{title}</Text>
        {value && isNarrow && <Text variant='caption' color={valueColor}>{value}</Text>}
        {description && <Text variant='caption' color='textSecondary'>{description}</Text>}
      </View>
      {value && !isNarrow && <Text variant='caption' color={valueColor} style={styles.value}>{value}</Text>}
      {trailing === undefined ? chevron : trailing}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50 },
  text: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '45%', textAlign: 'right' }
})
