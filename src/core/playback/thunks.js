import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { getProjectLengthMs, listTrackEffects } from '@roomtone/domain/project-state.js'
import { compileEffects, compileGains, isTrackAudible } from '@roomtone/domain/render-plan/compile-track.js'
import { getBarDurationMs } from '@roomtone/domain/time.js'
import { prepareAudioAt } from '#core/media/thunks.js'
import { selectProjectState } from '#core/project/selectors.js'
import {
  selectActiveLoopRegion, selectIsMetronomeEnabled, selectIsPlaying, selectIsPlayingForRecording, selectPositionMs,
  selectTransportRequestCount
} from './selectors.js'
import { playbackSought, playbackStarted, playbackStopped } from './slice.js'

// After this long, playback starts without the audio that is still downloading.
const DOWNLOAD_TIMEOUT_MS = 2000

function clampPosition (positionMs) {
  return clamp(Math.round(positionMs), 0, MAX_PROJECT_LENGTH_MS)
}

export function getPlayheadMs () {
  return (dispatch, getState, { audioEngine }) => {
    return selectIsPlaying(getState()) ? clampPosition(audioEngine.getPlayheadMs()) : selectPositionMs(getState())
  }
}

/** Playback restarts at 0 when no clip ends after the playhead. */
function chooseStartMs (state, playheadMs) {
  const loopRegion = selectActiveLoopRegion(state)
  if (loopRegion !== null) return playheadMs < loopRegion.endMs ? playheadMs : loopRegion.startMs
  const lengthMs = getProjectLengthMs(selectProjectState(state))
  const isPastEnd = lengthMs > 0 && playheadMs >= lengthMs
  return isPastEnd && !selectIsMetronomeEnabled(state) ? 0 : playheadMs
}

function waitForAudioAt (positionMs) {
  return (dispatch, getState, { clock }) => new Promise((resolve) => {
    const timer = clock.setTimeout(resolve, DOWNLOAD_TIMEOUT_MS)
    dispatch(prepareAudioAt(positionMs)).then(() => {
      clock.clearTimeout(timer)
      resolve()
    })
  })
}

/**
 * @param {object} [options]
 * @param {number} [options.fromMs] Defaults to the playhead.
 * @param {boolean} [options.isRecording] Starts without waiting for downloads, and runs past the last clip.
 * @param {boolean} [options.isLooping] Overrides the loop switch until playback stops.
 */
export function startPlayback ({ countInBars = 0, fromMs, isRecording = false, isLooping } = {}) {
  return async (dispatch, getState, { audioEngine }) => {
    const projectState = selectProjectState(getState())
    if (projectState === null) return
    const playheadMs = dispatch(getPlayheadMs())
    const positionMs = clampPosition(fromMs ?? (isRecording ? playheadMs : chooseStartMs(getState(), playheadMs)))
    dispatch(playbackStarted({ positionMs, isRecording, isLooping }))
    audioEngine.setLoop(selectActiveLoopRegion(getState()))

    const requestCount = selectTransportRequestCount(getState())
    const download = dispatch(waitForAudioAt(positionMs))
    if (!isRecording) {
      audioEngine.setTransport({ isPlaying: false, positionMs })
      await download
      if (selectTransportRequestCount(getState()) !== requestCount) return
    }
    audioEngine.setTransport({ isPlaying: true, positionMs, countInMs: countInBars * getBarDurationMs(projectState.project) })
  }
}

export function stopPlayback () {
  return (dispatch, getState, { audioEngine }) => {
    if (!selectIsPlaying(getState())) return
    const positionMs = dispatch(getPlayheadMs())
    audioEngine.setTransport({ isPlaying: false, positionMs })
    dispatch(playbackStopped({ positionMs }))
  }
}

export function togglePlayback () {
  return (dispatch, getState) => dispatch(selectIsPlaying(getState()) ? stopPlayback() : startPlayback())
}

/** Does nothing during a recording, whose clip is placed by the transport. */
export function seekPlayback (timeMs) {
  return (dispatch, getState, { audioEngine }) => {
    if (selectIsPlayingForRecording(getState())) return
    const positionMs = clampPosition(timeMs)
    audioEngine.setTransport({ isPlaying: selectIsPlaying(getState()), positionMs })
    dispatch(playbackSought({ positionMs }))
    dispatch(prepareAudioAt(positionMs))
  }
}

// A preview overrides one track field in the engine and changes no state. It lasts until that field is edited, or endPreview.

/** @param {{ volume?: number, pan?: number }} fields */
export function previewTrack (trackId, fields) {
  return (dispatch, getState, { audioEngine }) => {
    const tracks = selectProjectState(getState())?.tracks ?? {}
    if (trackId in tracks && isTrackAudible(tracks[trackId], Object.values(tracks))) {
      audioEngine.previewTrackField(trackId, 'gains', compileGains({ ...tracks[trackId], ...fields }))
    }
  }
}

export function previewEffect (effectId, params) {
  return (dispatch, getState, { audioEngine }) => {
    const projectState = selectProjectState(getState())
    const trackId = projectState?.effects[effectId]?.trackId
    if (trackId === undefined) return
    const effects = listTrackEffects(projectState, trackId)
      .map((effect) => effect.id === effectId ? { ...effect, params: { ...effect.params, ...params } } : effect)
    audioEngine.previewTrackField(trackId, 'effects', compileEffects(effects, projectState.project))
  }
}

export function endPreview () {
  return (dispatch, getState, { audioEngine }) => audioEngine.clearPreviews()
}
