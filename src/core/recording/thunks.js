import { selectActiveRecording, selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { advanceGroupRecording, joinGroupRecording } from '#core/group-recording/thunks.js'
import { startNoteRecording, stopNoteRecording } from '#core/instruments/note-recording.js'
import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'

import { openMicrophone } from './input-thunks.js'
import { stopTake } from './run-take.js'
import { selectIsRecording } from './selectors.js'
import { inputKeptOpen } from './slice.js'
import { ensureAudioTrack, startRecording } from './start-recording.js'

/** The record button: starts or stops a take of audio, of notes, or of the whole group. */
export function toggleRecording () {
  return (dispatch, getState) => {
    const state = getState()
    if (selectJoinedRecordingId(state)) return dispatch(advanceGroupRecording())
    if (selectIsRecording(state)) return dispatch(stopTake())
    if (selectIsRecordingNotes(state)) return dispatch(stopNoteRecording())
    return dispatch(selectSelectedTrack(state)?.kind === 'instrument' ? startNoteRecording() : startRecording())
  }
}

/** After an interruption: rejoins the group if it is still recording, or starts the next take at the playhead. */
export function continueRecording () {
  return (dispatch, getState, { clock }) => {
    return dispatch(selectActiveRecording(getState(), clock.getTimeMs()) ? joinGroupRecording() : startRecording())
  }
}

/** Opens the record panel without recording, to set the level and the monitoring. */
export function openInput () {
  return async (dispatch) => {
    if (!await dispatch(openMicrophone())) return
    dispatch(ensureAudioTrack())
    dispatch(inputKeptOpen())
  }
}
