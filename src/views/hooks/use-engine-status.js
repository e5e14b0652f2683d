import { useEffect, useSyncExternalStore } from 'react'
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { NO_TRACK_SLOT } from '@roomtone/native-audio/plan-encoder.js'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'
import { selectIsPlaying, selectPositionMs, selectTransportRequestCount } from '#core/playback/selectors.js'
import { selectTalkbackPeers } from '#core/talkback/selectors.js'
import { useServices } from './use-services.js'

// These hooks return Reanimated shared values that follow the engine on the UI thread, with no React render.

const NO_STATUS_INDEX = -1

/** Follows one index of the engine's status array. It stays 0 for a negative index. */
export function useStatusValue (statusIndex) {
  const { readStatusValues } = useServices().audioEngine
  const value = useSharedValue(0)
  useFrameCallback(() => {
    value.value = statusIndex < 0 ? 0 : readStatusValues()[statusIndex]
  })
  return value
}

export function usePlayheadMs () {
  const { readStatusValues, getTransportRevision } = useServices().audioEngine
  const isPlaying = useSelector(selectIsPlaying)
  const positionMs = useSelector(selectPositionMs)
  const requestCount = useSelector(selectTransportRequestCount)
  const playheadMs = useSharedValue(positionMs)
  const revision = getTransportRevision()

  const frameCallback = useFrameCallback(() => {
    const values = readStatusValues()
    // Until the audio thread has applied the last request, the status still has the old position.
    if (values[STATUS_INDEX.transportRevision] < revision) return
    playheadMs.value = (values[STATUS_INDEX.playheadFrame] * 1000) / SAMPLE_RATE
  }, false)

  useEffect(() => {
    frameCallback.setActive(isPlaying)
    playheadMs.value = positionMs
  }, [frameCallback, isPlaying, playheadMs, positionMs, requestCount])

  return playheadMs
}

/** Follows two consecutive indexes with one read a frame. */
function useStatusPair (firstIndex) {
  const { readStatusValues } = useServices().audioEngine
  const first = useSharedValue(0)
  const second = useSharedValue(0)
  useFrameCallback(() => {
    const values = firstIndex < 0 ? [0, 0] : readStatusValues().subarray(firstIndex)
    first.value = values[0]
    second.value = values[1]
  })
  return [first, second]
}

function useStereoLevels (leftIndex) {
  const [left, right] = useStatusPair(leftIndex)
  const peak = useDerivedValue(() => Math.max(left.value, right.value))
  return { left, right, peak }
}

/** Returns `{ left, right, peak }`: linear peaks after the fader, with the meter's fall applied. */
export function useTrackLevels (trackId) {
  const { subscribeToPlan, getTrackSlot } = useServices().audioEngine
  const slot = useSyncExternalStore(subscribeToPlan, () => getTrackSlot(trackId))
  return useStereoLevels(slot === NO_TRACK_SLOT ? NO_STATUS_INDEX : STATUS_INDEX.trackPeaks + 2 * slot)
}

export function useMasterLevels () {
  return useStereoLevels(STATUS_INDEX.masterPeakLeft)
}

export function useInputLevel () {
  return useStatusValue(STATUS_INDEX.inputPeak)
}

export function useTalkbackLevel (userId) {
  const slot = useSelector((state) => selectTalkbackPeers(state)[userId]?.slot)
  return useStatusValue(slot === undefined ? NO_STATUS_INDEX : STATUS_INDEX.talkbackPeaks + slot)
}

/** Returns a shared array of an effect's two meters. The engine meters one effect at a time. */
export function useEffectMeters (effectId) {
  const { watchEffect } = useServices().audioEngine
  useEffect(() => watchEffect(effectId), [effectId, watchEffect])
  const [firstMeter, secondMeter] = useStatusPair(STATUS_INDEX.effectMeters)
  return useDerivedValue(() => [firstMeter.value, secondMeter.value])
}
