import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { withOpacity } from '#styles/opacity.js'
import { fontFamilies } from '#styles/typography.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { CLIP_CONTENT_HEIGHT, CLIP_HEIGHT, CLIP_INSET, CLIP_TITLE_HEIGHT, MAX_TIMELINE_FONT_SCALE } from './dimensions.js'
import { useViewport } from './timeline-context.js'

const TINT_OPACITY = 0.17
const MAX_LABEL_WIDTH = 280

/** A solid title strip over a tint. It is opaque, because a newer clip hides the one beneath as it silences it. */
export function ClipBackground ({ color, stripColor = color }) {
  const { colors } = useTheme()
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <View style={[clipStyles.strip, { backgroundColor: stripColor }]} />
      <View style={[clipStyles.tint, { backgroundColor: withOpacity(color, TINT_OPACITY) }]} />
    </View>
  )
}

export function ClipTitle ({ title, icon, color = 'onTrack' }) {
  return (
    <View style={clipStyles.title}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant='micro' color={color} numberOfLines={1} allowFontScaling={false} style={clipStyles.titleText}>{title}</Text>
    </View>
  )
}

export function ClipExplanation ({ text }) {
  return (
    <Text variant='micro' numberOfLines={2} maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE} style={clipStyles.explanation}>{text}</Text>
  )
}

/** Keeps `children` at the left edge of the lanes after the clip's start, at `startMs`, has scrolled past it. */
export function StickyLabel ({ startMs, clipWidth = MAX_LABEL_WIDTH, children }) {
  const { scrollMs, layoutPixelsPerMs } = useViewport()
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollMs.value - startMs) * layoutPixelsPerMs.value }]
  }))
  return <Animated.View style={[clipStyles.label, { width: Math.min(clipWidth, MAX_LABEL_WIDTH) }, stickyStyle]}>{children}</Animated.View>
}

export const clipStyles = StyleSheet.create({
  box: { position: 'absolute', top: CLIP_INSET, height: CLIP_HEIGHT, overflow: 'hidden' },
  // Children of these two are positioned from the clip's start, which can lie far outside its box.
  origin: { position: 'absolute', top: 0, width: 1, height: CLIP_HEIGHT },
  content: { position: 'absolute', top: CLIP_TITLE_HEIGHT, width: 1, height: CLIP_CONTENT_HEIGHT },
  strip: { height: CLIP_TITLE_HEIGHT },
  tint: { flex: 1 },
  label: { position: 'absolute', top: 0, left: 0 },
  title: { height: CLIP_TITLE_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 5 },
  explanation: { padding: 5 },
  titleText: { flexShrink: 1, fontFamily: fontFamilies.monoBold }
})
