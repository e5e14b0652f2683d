import { isAnyOf } from '@reduxjs/toolkit'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { noticeShown } from '#core/notices/slice.js'
import { playbackStopped } from '#core/playback/slice.js'
import { projectClosed } from '#core/project/events.js'
import { selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { clipSelected } from '#core/studio/slice.js'
import { createNoteRecorder, createRecordedClip } from './note-recorder.js'
import { stopNoteRecording } from './note-recording.js'
import { noteRecordingStarted, noteRecordingStopped } from './slice.js'

const endsRecording = isAnyOf(noteRecordingStopped, playbackStopped, projectClosed)

function saveNotes ({ dispatch, extra }, { notes, track, project }) {
  if (notes.length === 0) {
    dispatch(noticeShown({ messageKey: 'instruments.nothingRecorded', tone: 'info' }))
    return
  }
  const clip = { ...createRecordedClip(notes, project), id: extra.createId(), trackId: track.id, name: track.name }
  const { isAccepted } = dispatch(submitOperation({ type: 'addClip', clip, isTake: true }, { projectId: project.id }))
  if (isAccepted) dispatch(clipSelected({ clipId: clip.id, trackId: track.id }))
}

/** Notes are in memory until the recording stops, so it stops whenever playing cannot go on. */
function stopWhenInterrupted ({ dispatch, extra: { appState, audioEngine } }) {
  const stopRecording = () => dispatch(stopNoteRecording())
  return [
    appState.subscribe((isActive) => !isActive && stopRecording()),
    audioEngine.subscribe('interruptionBegan', stopRecording),
    audioEngine.subscribe('deviceFailed', stopRecording)
  ]
}

async function recordNotes ({ payload: { trackId, startMs, loopEndMs } }, listenerApi) {
  const { dispatch, extra: { audioEngine }, getState } = listenerApi
  const { project, tracks } = selectProjectState(getState())
  const recorder = createNoteRecorder({ startMs, loopEndMs, tempoBpm: project.tempoBpm })
  const unsubscribeFromNotes = audioEngine.subscribeToPlayedNotes((event) => {
    if (event.trackId !== trackId || event.transportState === 'stopped') return
    const isPastEnd = event.timelineMs >= MAX_PROJECT_LENGTH_MS
    if (!isPastEnd) recorder.addEvent(event)
    if (isPastEnd || recorder.isFull()) {
      dispatch(noticeShown({ messageKey: isPastEnd ? 'instruments.projectFull' : 'instruments.clipFull', tone: 'info' }))
      dispatch(stopNoteRecording())
    }
  })
  const subscriptions = [unsubscribeFromNotes, ...stopWhenInterrupted(listenerApi)]

  const [endAction] = await listenerApi.take(endsRecording)
  for (const unsubscribe of subscriptions) unsubscribe()
  dispatch(noteRecordingStopped())
  const stopMs = playbackStopped.match(endAction) ? endAction.payload.positionMs : audioEngine.getPlayheadMs()
  saveNotes(listenerApi, { notes: recorder.finish(stopMs), track: tracks[trackId], project })
}

export function registerInstrumentsListeners (startListening) {
  startListening({ actionCreator: noteRecordingStarted, effect: recordNotes })
}
