import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { fontFamilies, MAX_FONT_SCALE } from '#styles/typography.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'
import { FieldError } from './field-error.js'
import { Text } from './text.js'

export function TextField ({ label, isLabelHidden = false, error, leading, accessory, onFocus, onBlur, style, inputStyle, ...inputProps }) {
  const theme = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text aria-hidden variant='label' color='textSecondary'>{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error || undefined}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSecondary}
          selectionColor={theme.colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {accessory}
      </View>
      {Boolean(error) && <FieldError message={error} />}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: colors.border, backgroundColor: colors.field },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.mono,
    fontSize: 15,
    color: colors.text,
    // The frame's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
})
