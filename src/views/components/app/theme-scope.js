import { StatusBar, StyleSheet, View } from 'react-native'

import { ThemeContext } from '#views/hooks/use-theme.js'

/** Fills its parent with the theme's background and applies the theme to `children` and the status bar. */
export function ThemeScope ({ theme, children }) {
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
