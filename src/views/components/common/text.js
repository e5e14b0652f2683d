import { Text as NativeText } from 'react-native'

import { MAX_FONT_SCALE, textVariants } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'

// Text that starts large grows less, so that one word still fits a small phone.
const MAX_FONT_SCALES = { display: 1.2, number: 1.3, title: 1.5 }

/** `color` is a role token's name or a track color. */
export function Text ({ variant = 'control', color = 'text', style, ...props }) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color] ?? color }, style]}
      {...props}
    />
  )
}
