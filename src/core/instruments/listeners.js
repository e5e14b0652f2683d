import { isAnyOf } from '@reduxjs/toolkit'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { noticeShown } from '#core/notices/slice.js'
import { playbackStopped } from '#core/playback/slice.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { projectClosed } from '#core/project/events.js'
import { selectProject, selectProjectState } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { userSignedOut } from '#core/session/slice.js'
import { clipSelected } from '#core/studio/slice.js'
import { createNoteRecorder, createRecordedClip } from './note-recorder.js'
import { stopNoteRecording } from './note-recording.js'
import { restoreNoteTakes, saveNoteTake, storeUnfinishedNoteTake } from './note-takes.js'
import { noteRecordingStarted, noteRecordingStopped, playedNotesChanged } from './slice.js'

const STORE_INTERVAL_MS = 1000

const endsRecording = isAnyOf(noteRecordingStopped, playbackStopped, projectClosed, userSignedOut)

function collectNotes ({ dispatch, extra: { audioEngine } }, { recorder, trackId }) {
  return audioEngine.subscribeToPlayedNotes((event) => {
    if (event.trackId !== trackId || event.transportState === 'stopped') return
    const isPastEnd = event.timelineMs >= MAX_PROJECT_LENGTH_MS
    if (!isPastEnd) recorder.addEvent(event)
    // A held note has no end yet. The live clip cuts it off at the playhead, so it grows until it is released.
    dispatch(playedNotesChanged({ notes: recorder.listNotes(MAX_PROJECT_LENGTH_MS) }))
    if (isPastEnd || recorder.isFull()) {
      dispatch(noticeShown({ messageKey: isPastEnd ? 'instruments.projectFull' : 'instruments.clipFull', tone: 'info' }))
      dispatch(stopNoteRecording())
    }
  })
}

function storeTakePeriodically ({ dispatch, extra: { clock } }, getTake) {
  let timer = clock.setTimeout(storeTake, STORE_INTERVAL_MS)

  function storeTake () {
    timer = clock.setTimeout(storeTake, STORE_INTERVAL_MS)
    const take = getTake()
    // A failed write must not end the take, whose notes are still in memory.
    if (take) Promise.allSettled([dispatch(storeUnfinishedNoteTake(take))])
  }

  return () => clock.clearTimeout(timer)
}

function stopWhenInterrupted ({ dispatch, extra: { appState, audioEngine } }) {
  const stopRecording = () => dispatch(stopNoteRecording())
  return [
    appState.subscribe((isActive) => {
      if (!isActive) stopRecording()
    }),
    audioEngine.subscribe('interruptionBegan', stopRecording),
    audioEngine.subscribe('deviceFailed', stopRecording)
  ]
}

async function finishTake ({ dispatch, getState }, take) {
  if (!take) {
    dispatch(noticeShown({ messageKey: 'instruments.nothingRecorded', tone: 'info' }))
    return
  }
  const saving = dispatch(saveNoteTake(take))
  const { id: clipId, trackId } = take.clip
  if (selectProjectState(getState())?.clips[clipId]) dispatch(clipSelected({ clipId, trackId }))
  await saving
}

async function recordNotes ({ payload: { trackId, startMs, loopEndMs } }, listenerApi) {
  const { dispatch, extra: { createId }, getState } = listenerApi
  const { project, tracks: { [trackId]: track } } = selectProjectState(getState())
  const recorder = createNoteRecorder({ startMs, loopEndMs, tempoBpm: project.tempoBpm })
  const userId = selectUserId(getState())
  const clipId = createId()
  // A tempo change moves the beats under the playhead, so later notes would not follow from the earlier ones.
  const hasTempoChanged = (state) => selectProject(state) !== null && selectProject(state).tempoBpm !== project.tempoBpm

  function getTake () {
    const notes = recorder.listNotes(dispatch(getPlayheadMs()))
    if (notes.length === 0) return null
    const clip = { ...createRecordedClip(notes, project), id: clipId, trackId, name: track.name }
    return { projectId: project.id, instrumentId: track.instrumentId, clip }
  }

  const cleanups = [
    collectNotes(listenerApi, { recorder, trackId }),
    storeTakePeriodically(listenerApi, getTake),
    ...stopWhenInterrupted(listenerApi)
  ]
  await listenerApi.condition((action, state) => endsRecording(action) || hasTempoChanged(state))
  for (const cleanUp of cleanups) cleanUp()
  // Signing out leaves the stored take to be restored at this user's next sign-in.
  if (selectUserId(getState()) !== userId) return

  if (hasTempoChanged(getState())) dispatch(noticeShown({ messageKey: 'instruments.tempoChanged', tone: 'info' }))
  dispatch(stopNoteRecording())
  await finishTake(listenerApi, getTake())
}

export function registerInstrumentsListeners (startListening) {
  startListening({ actionCreator: noteRecordingStarted, effect: recordNotes })
  runWhileSignedIn(startListening, restoreNoteTakes)
}
