import { StyleSheet, TextInput } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'

import { textVariants } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

const MAX_FONT_SCALE = 1.2

/**
 * Shows the shared value `text` without a React render. Only a TextInput's text can be set from the UI thread,
 * and it does not size itself to that text, so give it a width.
 */
export function LiveText ({ text, label, variant = 'control', color = 'text', style }) {
  const { colors } = useTheme()
  const animatedProps = useAnimatedProps(() => ({ text: text.value, defaultValue: text.value }))
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      aria-label={label}
      animatedProps={animatedProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      underlineColorAndroid='transparent'
      style={[textVariants[variant], styles.input, { color: colors[color] }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, pointerEvents: 'none' }
})
