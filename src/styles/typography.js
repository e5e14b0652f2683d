export const fontFamilies = {
  mono: 'GeistMono_400Regular',
  monoBold: 'GeistMono_600SemiBold',
  sans: 'Geist_400Regular',
  display: 'Doto_900Black'
}

/** The width of a character of `fontFamilies.mono`, divided by its font size. */
export const MONOSPACE_WIDTH_RATIO = 0.6

/** The most that any text grows with the system text size. */
export const MAX_FONT_SCALE = 2

export const textVariants = {
  label: { fontFamily: fontFamilies.mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  micro: { fontFamily: fontFamilies.mono, fontSize: 11, lineHeight: 15 },
  caption: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.monoBold, fontSize: 13, lineHeight: 18 },
  control: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fontFamilies.monoBold, fontSize: 15, lineHeight: 20 },
  title: { fontFamily: fontFamilies.monoBold, fontSize: 17, lineHeight: 23 },
  number: { fontFamily: fontFamilies.monoBold, fontSize: 24, lineHeight: 30 },
  body: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 40, textTransform: 'uppercase' }
}
