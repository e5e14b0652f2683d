import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { darkTheme, lightTheme } from '#styles/themes.js'

export const ThemeContext = createContext(lightTheme)

const styleSheetsByTheme = new Map([[lightTheme, new WeakMap()], [darkTheme, new WeakMap()]])

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns `createStyles(theme)` as a style sheet, created once per theme. */
export function useStyles (createStyles) {
  const theme = useTheme()
  const styleSheets = styleSheetsByTheme.get(theme)
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)))
  }
  return styleSheets.get(createStyles)
}
