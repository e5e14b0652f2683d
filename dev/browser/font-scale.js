import { createContext, useContext } from 'react'
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native'
import { getSettings, subscribeToSetting } from './device-settings.js'

const FontScaleContext = createContext(1)

function scaleTextStyle ({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }, fontScale) {
  if (fontScale === 1 || !allowFontScaling) return style
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier)
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return [style, { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier }]
}

function applyFontScaleToComponent (component) {
  const renderUnscaled = component.render
  component.render = function ScaledText (props, ref) {
    return renderUnscaled({ ...props, style: scaleTextStyle(props, useContext(FontScaleContext)) }, ref)
  }
}

function applyFontScaleToDimensions () {
  Dimensions.get('window').fontScale = getSettings().fontScale
}

/**
 * Gives the preview the system text size that react-native-web lacks: `Dimensions` reports the `fontScale` setting,
 * and text under `FontScaleProvider` grows by it. Call it before the first render, so that its listener runs first.
 */
export function installFontScale () {
  applyFontScaleToDimensions()
  Dimensions.addEventListener('change', applyFontScaleToDimensions)
  subscribeToSetting('fontScale', () => window.visualViewport.dispatchEvent(new Event('resize')))
  applyFontScaleToComponent(Text)
  applyFontScaleToComponent(TextInput)
}

export function FontScaleProvider ({ children }) {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>
}
