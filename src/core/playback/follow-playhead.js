import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { getProjectLengthMs } from '@roomtone/domain/project-state.js'
import { delayScope } from '#core/lifecycle/delay.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { prepareAudioAt } from '#core/media/thunks.js'
import { selectProjectState } from '#core/project/selectors.js'
import {
  selectActiveLoopRegion,
  selectIsMetronomeEnabled,
  selectIsPlaying,
  selectIsPlayingForRecording,
  selectPositionMs
} from './selectors.js'
import { getPlayheadMs, stopPlayback } from './thunks.js'

const POLL_INTERVAL_MS = 100
const DOWNLOAD_STEP_MS = 10000

// Someone who plays along to the metronome, or who started beyond the last clip, is not interrupted at the end.
function getStopPositionMs (state) {
  const projectState = selectProjectState(state)
  const lengthMs = projectState === null ? 0 : getProjectLengthMs(projectState)
  const isOpenEnded = selectActiveLoopRegion(state) !== null || selectIsMetronomeEnabled(state) || selectPositionMs(state) >= lengthMs
  return isOpenEnded ? MAX_PROJECT_LENGTH_MS : lengthMs
}

/** While playing, moves the download window with the playhead and stops at the end of the project. */
export async function followPlayhead (scope) {
  let downloadPositionMs = 0
  while (true) {
    await waitUntil(scope, selectIsPlaying)
    await delayScope(scope, POLL_INTERVAL_MS)

    const playheadMs = scope.dispatch(getPlayheadMs())
    if (Math.abs(playheadMs - downloadPositionMs) >= DOWNLOAD_STEP_MS) {
      downloadPositionMs = playheadMs
      scope.dispatch(prepareAudioAt(playheadMs))
    }
    const state = scope.getState()
    if (!selectIsPlayingForRecording(state) && playheadMs >= getStopPositionMs(state)) scope.dispatch(stopPlayback())
  }
}
