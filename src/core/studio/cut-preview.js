import { selectIsPlaying } from '#core/playback/selectors.js'
import { getPlayheadMs, seekPlayback, startPlayback, stopPlayback } from '#core/playback/thunks.js'

const CONTEXT_MS = 2000
const POLL_INTERVAL_MS = 15

/**
 * Plays up to `cut`, skips it and plays on briefly, without editing the project. Both sides of a cut are silent,
 * so a seek that is one poll late is inaudible. Calls `onFinish` at the end. Returns a function that stops it.
 */
export function playAcrossCut (cut, onFinish) {
  return (dispatch, getState, { clock }) => {
    let timer = null
    let hasSkipped = false

    function pollPlayhead () {
      const playheadMs = dispatch(getPlayheadMs())
      if (!selectIsPlaying(getState()) || playheadMs >= cut.endMs + CONTEXT_MS) return onFinish()
      if (!hasSkipped && playheadMs >= cut.startMs) {
        hasSkipped = true
        dispatch(seekPlayback(cut.endMs))
      }
      timer = clock.setTimeout(pollPlayhead, POLL_INTERVAL_MS)
    }

    dispatch(startPlayback({ fromMs: Math.max(0, cut.startMs - CONTEXT_MS), isLooping: false }))
    pollPlayhead()
    return () => {
      clock.clearTimeout(timer)
      dispatch(stopPlayback())
    }
  }
}
