import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

/** A row with `onPress` shows a chevron unless `trailing` replaces it. `action` is a Button, which moves under large text. */
export function ListRow ({
  title,
  titleColor = 'text',
  titleLineCount = 2,
  description,
  value,
  valueColor = 'textSecondary',
  leading,
  trailing,
  action,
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
        {action && isNarrow && <View style={styles.stackedAction}>{action}</View>}
      </View>
      {value && !isNarrow && <Text variant='caption' color={valueColor} style={styles.value}>{value}</Text>}
      {!isNarrow && action}
      {trailing === undefined ? chevron : trailing}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50 },
  text: { flex: 1, paddingVertical: spacing.sm },
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' }
})
