import { clamp } from '@roomtone/domain/clamp.js'
import { useWindowDimensions } from 'react-native'

import { MAX_FONT_SCALE } from '#styles/typography.js'

const MIN_WIDTH_FOR_COLUMNS = 280

/** The window's size divided by the system text size, which is the room that a layout of text has. */
export function useScaledWindow () {
  const { width, height, fontScale } = useWindowDimensions()
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE)
  return { width: width / textScale, height: height / textScale, textScale }
}

/** Whether text is so large that the parts of a row must stack. */
export function useIsNarrowLayout () {
  return useScaledWindow().width < MIN_WIDTH_FOR_COLUMNS
}
