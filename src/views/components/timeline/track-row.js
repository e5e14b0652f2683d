import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { LANE_HEIGHT } from './dimensions.js'

const ROW_TRANSITION_MS = 150

/** Positions a track's header or lane. It slides to a new `rowIndex`, and follows the shared `liftedTop` while `isLifted`. */
export function TrackRow ({ rowIndex, isLifted, liftedTop, children }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isLifted ? liftedTop.value : withTiming(rowIndex * LANE_HEIGHT, { duration: ROW_TRANSITION_MS }) }]
  }))
  return <Animated.View style={[styles.row, isLifted && styles.lifted, positionStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, right: 0, left: 0, height: LANE_HEIGHT },
  lifted: { zIndex: 1 }
})
