import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectIsPlaying } from '#core/playback/selectors.js'
import { loopRegionChanged, loopToggled } from '#core/playback/slice.js'
import { seekPlayback, startPlayback, stopPlayback } from '#core/playback/thunks.js'
import { preferencesChanged } from '#core/preferences/slice.js'
import { selectTracks } from '#core/project/selectors.js'
import { closeProject, openProject, submitOperation } from '#core/project/thunks.js'
import { chooseInput } from '#core/recording/input-thunks.js'
import { selectLivePass } from '#core/recording/live-peaks.js'
import { choosePass, deleteOtherPasses, selectPasses } from '#core/recording/passes.js'
import { selectIsRecording, selectRecordingDialog, selectRoute, selectTake } from '#core/recording/selectors.js'
import { punchToggled } from '#core/recording/slice.js'
import { openInput, toggleRecording } from '#core/recording/thunks.js'
import { selectUploads } from '#core/uploads/selectors.js'
import { BLUETOOTH_HEADSET } from '#test/fakes/audio-ports.js'
import { ROUND_TRIP_MS } from '#test/fakes/create-simulated-audio.js'
import { assertNear } from '#test/support/assertions.js'

import { openStudio } from './support/phone.js'

const getPlacement = ({ startMs, offsetMs, lengthMs }) => ({ startMs, offsetMs, lengthMs })

async function recordLoop (durationMs) {
  const phone = await openStudio()
  await phone.act(loopRegionChanged({ startMs: 0, endMs: 2000 }))
  await phone.act(loopToggled())
  await phone.record(durationMs)
  return phone
}

test('a take moves earlier by the round trip', async () => {
  const phone = await openStudio()
  await phone.act(seekPlayback(5000))

  await phone.record(1000)

  assertNear(phone.listClips()[0].startMs, 5000 - ROUND_TRIP_MS, 2)
})

test('a take from the start of the project is trimmed at time zero', async () => {
  const phone = await openStudio()

  await phone.record(1000)

  const [clip] = phone.listClips()
  assert.equal(clip.startMs, 0)
  assertNear(clip.offsetMs, ROUND_TRIP_MS, 2)
})

test('the count-in is not recorded', async () => {
  const phone = await openStudio()
  await phone.act(preferencesChanged({ countInBars: 1 }))

  await phone.record(3000)

  assertNear(phone.listClips()[0].lengthMs, 1000 - ROUND_TRIP_MS, 10)
})

test('stopping during the count-in leaves no clip and no files', async () => {
  const phone = await openStudio()
  await phone.act(preferencesChanged({ countInBars: 1 }))

  await phone.record(500)

  assert.deepEqual(phone.listClips(), [])
  assert.deepEqual(phone.disk.listPaths().filter((path) => path.includes('/assets/')), [])
})

test('recording without an audio track adds one', async () => {
  const phone = await openStudio()
  await phone.act(submitOperation({ type: 'deleteTrack', trackId: phone.select(selectTracks)[0].id }))

  await phone.record(500)

  assert.equal(phone.listClips()[0].trackId, phone.select(selectTracks)[0].id)
})

test('recording can begin during playback', async () => {
  const phone = await openStudio()
  await phone.act(startPlayback())
  await phone.advance(2000)

  await phone.record(1000)

  assertNear(phone.listClips()[0].startMs, 2000 - ROUND_TRIP_MS, 15)
})

test('a finished segment is queued for upload while the take goes on', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())

  await phone.advance(30200)

  const [{ segmentCount, frameCount }] = Object.values(phone.select(selectUploads))
  assert.deepEqual({ segmentCount, frameCount }, { segmentCount: 1, frameCount: null })
})

test('pausing playback ends the take', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(500)

  await phone.act(stopPlayback())

  assert.equal(phone.listClips().length, 1)
})

test('leaving the Studio saves the take', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(500)

  await phone.act(closeProject())

  await phone.act(openProject(phone.projectId))
  assert.equal(phone.listClips().length, 1)
})

test('the end of a take stops playback', async () => {
  const phone = await openStudio()

  await phone.record(500)

  assert.equal(phone.select(selectIsPlaying), false)
})

test('the end of a take closes the microphone that it opened', async () => {
  const phone = await openStudio()

  await phone.record(500)

  assert.equal(phone.audio.isInputOpen, false)
})

test('a microphone that the user opened stays open after a take', async () => {
  const phone = await openStudio()
  await phone.act(openInput())

  await phone.record(500)

  assert.equal(phone.audio.isInputOpen, true)
})

test('an idle microphone closes when the app goes to the background', async () => {
  const phone = await openStudio()
  await phone.act(openInput())

  phone.services.appState.setIsActive(false)

  assert.equal(phone.audio.isInputOpen, false)
})

test('leaving the Studio as a take is about to start records nothing', async () => {
  const phone = await openStudio()
  const { fileSystem } = phone.disk
  const { makeDirectory } = fileSystem
  fileSystem.makeDirectory = (path) => {
    phone.dispatch(closeProject())
    return makeDirectory(path)
  }

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectIsRecording), false)
})

test('a busy microphone is explained and nothing records', async () => {
  const phone = await openStudio()
  phone.audio.isMicrophoneBusy = true

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectRecordingDialog), 'unavailable')
  assert.equal(phone.select(selectIsRecording), false)
})

test('the chosen input is used for the next take', async () => {
  const phone = await openStudio()
  await phone.act(chooseInput(BLUETOOTH_HEADSET.id))

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectRoute).input.id, BLUETOOTH_HEADSET.id)
})

test('punch-in keeps exactly the loop region and stops by itself', async () => {
  const phone = await openStudio()
  await phone.act(loopRegionChanged({ startMs: 2000, endMs: 3000 }))
  await phone.act(punchToggled())

  await phone.act(toggleRecording())
  await phone.advance(4000)

  const [{ startMs, offsetMs, lengthMs }] = phone.listClips()
  assert.deepEqual({ startMs, lengthMs }, { startMs: 2000, lengthMs: 1000 })
  assertNear(offsetMs, 2000 + ROUND_TRIP_MS, 2)
})

test('loop recording keeps every pass, with the last complete one on top', async () => {
  const phone = await recordLoop(5500)

  const clips = phone.listClips()
  const [{ offsetMs }] = clips.slice(1)
  assert.deepEqual(clips.slice(1).map(getPlacement), [
    { startMs: 0, offsetMs, lengthMs: 2000 },
    { startMs: 0, offsetMs: offsetMs + 2000, lengthMs: 2000 }
  ])
  assert.equal(clips[0].offsetMs, offsetMs + 4000)
})

test('loop recording drops the moment of a pass in which Stop was pressed', async () => {
  const phone = await recordLoop(4400)

  assert.equal(phone.listClips().length, 2)
})

test('the live clip of a loop recording shows only the current pass', async () => {
  const phone = await openStudio()
  await phone.act(loopRegionChanged({ startMs: 0, endMs: 2000 }))
  await phone.act(loopToggled())
  await phone.act(toggleRecording())

  await phone.advance(3000)

  assertNear(phone.select(selectLivePass).peaks.length, 25, 4)
})

test('choosing a pass makes it the one that is heard', async () => {
  const phone = await recordLoop(4400)

  await phone.act(choosePass(phone.listClips()[0]))

  assert.deepEqual(phone.select(selectPasses).map(({ isChosen }) => isChosen), [true, false])
})

test('deleting the other passes leaves the chosen one', async () => {
  const phone = await recordLoop(4400)
  const [firstPass] = phone.listClips()
  await phone.act(choosePass(firstPass))

  await phone.act(deleteOtherPasses())

  assert.deepEqual(phone.listClips().map(({ id }) => id), [firstPass.id])
})

test('a take that starts while the previous one is being saved keeps both', async (context) => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(1000)
  let endRemoval
  const removal = new Promise((resolve) => { endRemoval = resolve })
  context.mock.method(phone.services.storage, 'removeItem', () => removal, { times: 1 })
  await phone.act(toggleRecording())
  await phone.act(toggleRecording())

  endRemoval()
  await phone.advance(0)
  await phone.advance(2000)
  await phone.act(toggleRecording())

  assert.deepEqual(phone.listClips().map(({ lengthMs }) => Math.round(lengthMs / 1000)), [1, 2])
})

test('a take whose track is deleted meanwhile brings the track back', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(500)
  const { trackId } = phone.select(selectTake)
  await phone.act(submitOperation({ type: 'deleteTrack', trackId }))

  await phone.act(toggleRecording())

  assert.deepEqual(phone.listClips().map((clip) => clip.trackId), [trackId])
})

test('a change of tempo during a take does not move it', async () => {
  const phone = await openStudio()
  await phone.act(seekPlayback(5000))
  await phone.act(toggleRecording())
  await phone.advance(500)

  await phone.act(submitOperation({ type: 'updateProject', fields: { tempoBpm: 60 } }))
  await phone.advance(500)
  await phone.act(toggleRecording())

  assertNear(phone.listClips()[0].startMs, 5000 - ROUND_TRIP_MS, 2)
})

test('Record works again after the permission request has failed', async (context) => {
  const phone = await openStudio()
  context.mock.method(phone.services.microphonePermission, 'getStatus', () => Promise.reject(new Error('No activity')), { times: 1 })
  await Promise.allSettled([phone.dispatch(toggleRecording())])

  await phone.record(500)

  assert.equal(phone.listClips().length, 1)
})
