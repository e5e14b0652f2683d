import { getPlayheadMs, startPlayback, stopPlayback } from '#core/playback/thunks.js'
import { selectActiveLoopRegion, selectIsPlaying } from '#core/playback/selectors.js'
import { selectPreferences } from '#core/preferences/slice.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'
import { selectIsRecordingNotes } from './selectors.js'
import { noteRecordingStarted, noteRecordingStopped } from './slice.js'

/** Records what is played on the selected instrument track. While the song plays it starts at once, with no count-in. */
export function startNoteRecording () {
  return (dispatch, getState) => {
    const state = getState()
    const track = selectSelectedTrack(state)
    if (track?.kind !== 'instrument' || selectIsRecordingNotes(state)) return

    const playheadMs = dispatch(getPlayheadMs())
    const countInBars = selectIsPlaying(state) ? 0 : selectPreferences(state).countInBars
    dispatch(startPlayback({ countInBars, isRecording: true }))
    const loopRegion = selectActiveLoopRegion(getState())
    const isLooping = loopRegion !== null && playheadMs < loopRegion.endMs
    dispatch(noteRecordingStarted({
      trackId: track.id,
      startMs: isLooping ? Math.min(playheadMs, loopRegion.startMs) : playheadMs,
      loopEndMs: isLooping ? loopRegion.endMs : null
    }))
  }
}

export function stopNoteRecording () {
  return (dispatch) => {
    dispatch(stopPlayback())
    dispatch(noteRecordingStopped())
  }
}
