import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { getMaxScrollY } from '#core/studio/viewport.js'
import { withOpacity } from '#styles/opacity.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { createSliderProps } from './accessibility-actions.js'
import { useFrame, useRenderWindow, useViewport } from './timeline-context.js'
import { scrollRowsBy } from './viewport-motion.js'

/** Shows the vertical position, and lets a screen reader page through the rows. */
export function RowScrollBar () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const viewport = useViewport()
  const frame = useFrame()
  const { startRowIndex } = useRenderWindow()
  const visibleRatio = frame.height / frame.contentHeight
  const { scrollY } = viewport
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateY: scrollY.value * visibleRatio }] }))
  if (getMaxScrollY(frame) === 0) return null

  function scrollPage (direction) {
    const pageHeight = Math.max(frame.rowHeight, frame.height - frame.rowHeight)
    scheduleOnUI(scrollRowsBy, viewport, frame, direction * pageHeight)
  }

  return (
    <View
      {...createSliderProps(scrollPage)}
      aria-label={t('studio.timeline.scroll')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(frame.contentHeight / frame.rowHeight)}
      aria-valuenow={startRowIndex}
      style={styles.track}
    >
      <Animated.View style={[styles.thumb, { height: frame.height * visibleRatio }, thumbStyle]} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  track: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 2, pointerEvents: 'none' },
  thumb: { backgroundColor: withOpacity(colors.textSecondary, 0.5) }
})
