import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useMeasuredSize } from '#views/components/timeline/use-measured-size.js'
import { useServices } from '#views/hooks/use-services.js'
import { usePlayingGesture } from './use-playing-gesture.js'

const SCREEN_READER_NOTE = { velocity: 100, durationMs: 400 }
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

function Key ({ layout, label, style, pressedColor, content, pressedContent, pitchesByTouchId, onActivate }) {
  const { pitch, x, y, width, height, insetX, insetY } = layout
  const pressedStyle = useAnimatedStyle(() => ({ opacity: Object.values(pitchesByTouchId.get()).includes(pitch) ? 1 : 0 }))
  return (
    <View
      accessible
      role='button'
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(pitch)}
      style={[styles.key, { left: x, top: y, width, height }]}
    >
      <View style={[styles.body, { marginHorizontal: insetX, marginVertical: insetY }, style]}>
        <View style={styles.face}>{content}</View>
        <Animated.View aria-hidden style={[styles.face, { backgroundColor: pressedColor }, pressedStyle]}>
          {pressedContent ?? content}
        </Animated.View>
      </View>
    </View>
  )
}

/**
 * A multi-touch area of keys or pads.
 *
 * @param {(size: { width: number, height: number }) => object[]} props.layOutKeys must keep its identity between renders
 * @param {(key: object) => object} props.describeKey returns `{ label, style, pressedColor, content, pressedContent }`
 */
export function PlayingSurface ({ trackId, label, isPercussive = false, isEnabled, layOutKeys, describeKey, style }) {
  const { audioEngine, clock } = useServices()
  const [size, handleLayout] = useMeasuredSize()
  const keys = useMemo(() => size ? layOutKeys(size) : [], [layOutKeys, size])
  const { gesture, pitchesByTouchId } = usePlayingGesture({ trackId, keys, isPercussive })

  function playNote (pitch) {
    audioEngine.noteOn(trackId, pitch, SCREEN_READER_NOTE.velocity)
    clock.setTimeout(() => audioEngine.noteOff(trackId, pitch), SCREEN_READER_NOTE.durationMs)
  }

  return (
    <GestureDetector gesture={gesture} touchAction='none'>
      <View
        role='group'
        aria-label={label}
        aria-disabled={!isEnabled}
        collapsable={false}
        pointerEvents={isEnabled ? 'box-only' : 'none'}
        onLayout={handleLayout}
        style={[styles.surface, style, !isEnabled && styles.disabled]}
      >
        {keys.map((key) => (
          <Key key={key.pitch} layout={key} {...describeKey(key)} pitchesByTouchId={pitchesByTouchId} onActivate={playNote} />
        ))}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1 },
  disabled: { opacity: 0.35 },
  key: { position: 'absolute' },
  body: { flex: 1 },
  face: { position: 'absolute', inset: 0, justifyContent: 'flex-end' }
})
