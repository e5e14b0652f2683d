import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MAX_NOTES_PER_CLIP, MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { convertMsToFrames } from '@roomtone/domain/time.js'
import { TRANSPORT_STATES } from '@roomtone/native-audio/status.js'
import { createNoteRecorder, createRecordedClip } from '#core/instruments/note-recorder.js'
import { startNoteRecording, stopNoteRecording } from '#core/instruments/note-recording.js'
import { selectPlayedNotes } from '#core/instruments/selectors.js'
import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { stopPlayback } from '#core/playback/thunks.js'
import { selectProjectState } from '#core/project/selectors.js'
import { buildNote, buildTrack } from '#test/builders.js'
import { flushTasks } from '#test/fakes/start-session.js'
import { openProject } from './open-project.js'

const createRecorder = (options) => createNoteRecorder({ startMs: 2000, loopEndMs: null, tempoBpm: 120, ...options })
const buildEvent = (fields) => ({ pitch: 60, velocity: 100, timelineMs: 2000, loopPassIndex: 0, ...fields })

async function startRecording () {
  const { store, services, binding } = await openProject({
    tempoBpm: 120,
    tracks: [buildTrack({ kind: 'instrument', instrumentId: 'grand-piano' })]
  })
  store.dispatch(startNoteRecording())
  function emitNote (velocity, timelineMs) {
    const values = [
      services.audioEngine.getTrackSlot('track-1'),
      64,
      velocity,
      convertMsToFrames(timelineMs),
      TRANSPORT_STATES.indexOf('playing'),
      0
    ]
    binding.emitEvent({ name: 'notePlayed', values })
  }
  return { store, services, emitNote, listClips: () => Object.values(selectProjectState(store.getState()).clips) }
}

test('notes take their times from the engine and become a clip', async () => {
  const { store, emitNote, listClips } = await startRecording()

  emitNote(90, 2500)
  emitNote(0, 2750)
  store.dispatch(stopNoteRecording())
  await flushTasks()

  const [{ startTick, notes }] = listClips()
  assert.deepEqual({ startTick, notes }, { startTick: 3840, notes: [{ pitch: 64, velocity: 90, startTick: 960, lengthTicks: 480 }] })
})

test('a note is available to the live clip while it is held', async () => {
  const { store, emitNote } = await startRecording()

  emitNote(90, 2500)

  assert.deepEqual(selectPlayedNotes(store.getState()).map(({ pitch, startTick }) => [pitch, startTick]), [[64, 4800]])
})

test('pausing ends the recording and keeps its notes', async () => {
  const { store, emitNote, listClips } = await startRecording()

  emitNote(90, 0)
  store.dispatch(stopPlayback())
  await flushTasks()

  assert.equal(selectIsRecordingNotes(store.getState()), false)
  assert.equal(listClips().length, 1)
})

test('leaving the app ends the recording and keeps its notes', async () => {
  const { services, emitNote, listClips } = await startRecording()

  emitNote(90, 0)
  services.appState.setIsActive(false)
  await flushTasks()

  assert.equal(listClips().length, 1)
})

test('a note that is held past 60 minutes ends the recording and is kept', async () => {
  const { emitNote, listClips } = await startRecording()

  emitNote(90, MAX_PROJECT_LENGTH_MS - 500)
  emitNote(0, MAX_PROJECT_LENGTH_MS + 500)
  await flushTasks()

  assert.deepEqual(listClips().map((clip) => clip.startMs + clip.lengthMs), [MAX_PROJECT_LENGTH_MS])
})

test('a recording with no notes adds no clip', async () => {
  const { store, listClips } = await startRecording()

  store.dispatch(stopNoteRecording())
  await flushTasks()

  assert.deepEqual(listClips(), [])
})

test('a note that is slightly early lands on the first beat', () => {
  const recorder = createRecorder()

  recorder.addEvent(buildEvent({ timelineMs: 1950 }))

  assert.deepEqual(recorder.listNotes(2500), [buildNote({ startTick: 3840, lengthTicks: 960 })])
})

test('a note in the count-in is not recorded', () => {
  const recorder = createRecorder()

  recorder.addEvent(buildEvent({ timelineMs: 1000 }))

  assert.deepEqual(recorder.listNotes(2500), [])
})

test('a note that is held across the end of the loop region ends there', () => {
  const recorder = createRecorder({ loopEndMs: 4000 })

  recorder.addEvent(buildEvent({ timelineMs: 3500 }))
  recorder.addEvent(buildEvent({ velocity: 0, timelineMs: 2200, loopPassIndex: 1 }))

  assert.equal(recorder.listNotes(3000)[0].lengthTicks, 960)
})

test('the recorder keeps no more notes than a clip holds', () => {
  const recorder = createRecorder()

  for (let index = 0; index <= MAX_NOTES_PER_CLIP; index++) recorder.addEvent(buildEvent({ timelineMs: 2000 + index * 50 }))

  assert.equal(recorder.listNotes(1_000_000).length, MAX_NOTES_PER_CLIP)
})

test('a note that ends just after the bar line does not add a bar to the clip', () => {
  assert.equal(createRecordedClip([buildNote({ lengthTicks: 3900 })], { tempoBpm: 120, timeSignature: '4/4' }).lengthTicks, 3840)
})
