import { Children } from 'react'
import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Text } from './text.js'

/** A hairline frame with its title set into the top edge, and a hairline between its children. */
export function FramedSection ({ title, titleColor = 'textSecondary', children, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={style}>
      <View style={styles.legend}>
        <View style={styles.leftCorner} />
        <Text role='heading' variant='label' color={titleColor} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.rightCorner} />
      </View>
      <View style={styles.content}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>{child}</View>
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => {
  const corner = { height: '50%', borderTopWidth: 1, borderColor: colors.border }
  return {
    legend: { flexDirection: 'row', alignItems: 'flex-end', height: 16 },
    leftCorner: { ...corner, width: spacing.sm, borderLeftWidth: 1 },
    rightCorner: { ...corner, flexGrow: 1, minWidth: spacing.sm, borderRightWidth: 1 },
    title: { flexShrink: 1, paddingHorizontal: 5 },
    content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
    divided: { borderTopWidth: 1, borderColor: colors.border }
  }
}
