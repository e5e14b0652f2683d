import { withOpacity } from './opacity.js'
import { palette } from './palette.js'

export const lightTheme = {
  name: 'light',
  trackColors: palette.tracks,
  colors: {
    background: palette.paper100,
    surfaceRaised: palette.paper50,
    surfaceSunken: palette.paper200,
    field: palette.paper50,
    text: palette.ink800,
    textSecondary: palette.ink500,
    border: palette.paper300,
    accent: palette.red600,
    accentTint: palette.red50,
    onAccent: palette.white,
    onTrack: palette.ink900,
    success: palette.green700,
    warning: palette.yellow800,
    scrim: withOpacity(palette.ink950, 0.6)
  }
}

export const darkTheme = {
  name: 'dark',
  trackColors: palette.tracks,
  colors: {
    background: palette.ink900,
    surfaceRaised: palette.ink850,
    surfaceSunken: palette.ink950,
    field: palette.ink950,
    text: palette.paper150,
    textSecondary: palette.ink400,
    border: palette.ink700,
    accent: palette.red400,
    accentTint: palette.red900,
    onAccent: palette.ink900,
    onTrack: palette.ink900,
    success: palette.green300,
    warning: palette.yellow300,
    scrim: withOpacity(palette.ink950, 0.6)
  }
}
