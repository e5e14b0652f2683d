import { StyleSheet, View } from 'react-native'

import { useTheme } from '#views/hooks/use-theme.js'
import { Text } from './text.js'

function getInitials (name) {
  // Destructuring iterates code points, so an emoji is not split.
  return name.trim().split(/\s+/, 2).map(([initial = '']) => initial.toUpperCase()).join('')
}

/** A `colorIndex` of null draws a neutral avatar, for a person who is no longer a member. */
export function Avatar ({ name, colorIndex = 0, size = 28, style }) {
  const { colors, trackColors } = useTheme()
  const isNeutral = colorIndex === null
  const textColor = isNeutral ? 'background' : 'onTrack'
  const backgroundColor = isNeutral ? colors.textSecondary : trackColors[colorIndex % trackColors.length]
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}>
      <Text variant='strong' color={textColor} allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}>
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' }
})
