import { StyleSheet, View } from 'react-native'

import { useTheme } from '#views/hooks/use-theme.js'
import { Text } from './text.js'

export function Avatar ({ name, colorIndex = 0, size = 28, style }) {
  const { trackColors } = useTheme()
  // Destructuring iterates code points, so an emoji is not split.
  const [initial = ''] = name.trim()
  const backgroundColor = trackColors[colorIndex % trackColors.length]
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}>
      <Text variant='strong' color='onTrack' allowFontScaling={false} style={{ fontSize: size * 0.44, lineHeight: size * 0.7 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' }
})
