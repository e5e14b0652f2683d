import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MIDI_NOTE_OFF, MIDI_NOTE_ON } from '@roomtone/native-audio/midi.js'

import { moveTouch } from '#core/instruments/held-notes.js'
import { findKey } from '#core/instruments/key-layout.js'
import { useServices } from '#views/hooks/use-services.js'

const MIN_TOUCH_VELOCITY = 72
const MAX_TOUCH_VELOCITY = 120

/** A touch nearer the front edge of a key plays louder. */
function getVelocity (key, touch) {
  'worklet'
  return Math.round(MIN_TOUCH_VELOCITY + (MAX_TOUCH_VELOCITY - MIN_TOUCH_VELOCITY) * (touch.y - key.y) / key.height)
}

/**
 * Plays `keys` on a track from the UI thread, so a busy JavaScript thread cannot delay a note.
 *
 * @param {boolean} options.isPercussive pads are struck at one velocity, with a haptic, and a slide plays nothing
 * @returns {{ gesture: object, pitchesByTouchId: object }} the second is a shared value
 */
export function usePlayingGesture ({ trackId, keys, isPercussive }) {
  const { audioEngine, haptics } = useServices()
  const { sendMidi } = audioEngine
  const trackSlot = useSyncExternalStore(audioEngine.subscribeToPlan, () => audioEngine.getTrackSlot(trackId))
  const pitchesByTouchId = useSharedValue({})

  const releaseAllNotes = useCallback(() => {
    'worklet'
    for (const pitch of Object.values(pitchesByTouchId.get())) sendMidi(trackSlot, MIDI_NOTE_OFF, pitch, 0)
    pitchesByTouchId.set({})
  }, [pitchesByTouchId, sendMidi, trackSlot])

  useEffect(() => releaseAllNotes, [releaseAllNotes])

  const gesture = useMemo(() => {
    const playHaptic = () => haptics.playImpact('light')

    function moveTouchToKey (touch, key) {
      'worklet'
      const { pitchesByTouchId: nextPitches, endedPitch, startedPitch } = moveTouch(pitchesByTouchId.get(), touch.id, key?.pitch ?? null)
      pitchesByTouchId.set(nextPitches)
      if (endedPitch !== null) sendMidi(trackSlot, MIDI_NOTE_OFF, endedPitch, 0)
      if (startedPitch === null) return
      sendMidi(trackSlot, MIDI_NOTE_ON, startedPitch, isPercussive ? MAX_TOUCH_VELOCITY : getVelocity(key, touch))
      if (isPercussive) scheduleOnRN(playHaptic)
    }

    return Gesture.Manual()
      .withTestId('playing-surface')
      .onTouchesDown((event, stateManager) => {
        'worklet'
        // An active gesture keeps the touches from the views around it.
        stateManager.activate()
        for (const touch of event.changedTouches) moveTouchToKey(touch, findKey(keys, touch))
      })
      .onTouchesMove((event) => {
        'worklet'
        if (isPercussive) return
        for (const touch of event.changedTouches) moveTouchToKey(touch, findKey(keys, touch))
      })
      .onTouchesUp((event, stateManager) => {
        'worklet'
        for (const touch of event.changedTouches) moveTouchToKey(touch, null)
        if (event.numberOfTouches === 0) stateManager.end()
      })
      .onTouchesCancelled(releaseAllNotes)
      .onFinalize(releaseAllNotes)
  }, [haptics, isPercussive, keys, pitchesByTouchId, releaseAllNotes, sendMidi, trackSlot])

  return { gesture, pitchesByTouchId }
}
