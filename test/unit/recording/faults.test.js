import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { selectNotice } from '#core/notices/slice.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { openProject } from '#core/project/thunks.js'
import { requestMonitoring } from '#core/recording/input-thunks.js'
import { appendLivePeaks } from '#core/recording/live-peaks.js'
import { selectIsMonitoring, selectIsRecording, selectRecordingDialog, selectRecoveredTakes } from '#core/recording/selectors.js'
import { recordingSlice } from '#core/recording/slice.js'
import { continueRecording, openInput, toggleRecording } from '#core/recording/thunks.js'
import { selectRecordingWarning } from '#core/recording/warnings.js'
import { selectUploads } from '#core/uploads/selectors.js'
import { BLUETOOTH_HEADSET, SPEAKER } from '#test/fakes/audio-ports.js'
import { flushTasks } from '#test/fakes/start-session.js'
import { assertNear } from '#test/support/assertions.js'
import { measurePeakDb } from '#test/support/measurements.js'

import { createToneInput, openStudio } from './support/phone.js'

const MEGABYTE = 1024 * 1024

async function startTake (durationMs, { startMs = 0, fillInput = createToneInput() } = {}) {
  const phone = await openStudio()
  phone.audio.fillInput = fillInput
  await phone.act(seekPlayback(startMs))
  await phone.act(toggleRecording())
  await phone.advance(durationMs)
  return phone
}

async function relaunchInStudio (phone) {
  const relaunchedPhone = await phone.relaunch()
  await relaunchedPhone.act(openProject(phone.projectId))
  return relaunchedPhone
}

async function measureOutputDb (phone) {
  let peakDb
  phone.audio.onOutput = (samples) => { peakDb = measurePeakDb(samples) }
  await phone.advance(200)
  return peakDb
}

test('a take that is killed after 30 s is restored at the next launch, less at most 1 s', async () => {
  const phone = await relaunchInStudio(await startTake(30500))

  assertNear(phone.listClips()[0].lengthMs, 30000, 500)
})

test('the upload of a restored take includes the segment that was open', async () => {
  const phone = await (await startTake(30500)).relaunch()

  assert.equal(Object.values(phone.select(selectUploads))[0].segmentCount, 2)
})

test('the next launch says that it restored a take', async () => {
  const phone = await (await startTake(1000)).relaunch()

  assert.equal(phone.select(selectNotice).messageKey, 'recording.notices.takeRestored')
})

test('a restored take is not restored again', async () => {
  const killedPhone = await startTake(1000)
  await killedPhone.relaunch()

  const phone = await relaunchInStudio(killedPhone)

  assert.equal(phone.select(selectNotice), null)
  assert.equal(phone.listClips().length, 1)
})

test('a take goes on for 60 s in the background while JavaScript is paused', async () => {
  const phone = await startTake(0, { startMs: 1000 })
  phone.services.appState.setIsActive(false)

  phone.audio.advance(60000)

  await phone.act(toggleRecording())
  assertNear(phone.listClips()[0].lengthMs, 60000, 10)
})

for (const [type, field] of [['recordingService', 'isRunning'], ['keepAwake', 'isActive']]) {
  test(`${type} is on for exactly the length of a take`, async () => {
    const phone = await startTake(500)
    const listStates = () => phone.services.deviceEvents.filter((event) => event.type === type).map((event) => event[field])
    assert.deepEqual(listStates(), [true])

    await phone.act(toggleRecording())

    assert.deepEqual(listStates(), [true, false])
  })
}

async function interruptWithCall () {
  const phone = await startTake(2000)
  phone.audio.emitEvent({ name: 'interruptionBegan' })
  await flushTasks()
  return phone
}

test('a call saves the take to that point', async () => {
  const phone = await interruptWithCall()

  assertNear(phone.listClips()[0].lengthMs, 2000, 30)
})

test('a call that ends a take is explained', async () => {
  const phone = await interruptWithCall()

  assert.equal(phone.select(selectRecordingDialog), 'interrupted')
})

test('continuing after a call records from where the take ended', async () => {
  const phone = await interruptWithCall()

  await phone.act(continueRecording())
  await phone.advance(1000)
  await phone.act(toggleRecording())

  const [firstClip, secondClip] = phone.listClips()
  assertNear(secondClip.startMs, firstClip.lengthMs, 15)
})

test('a change to a Bluetooth microphone warns about quality', async () => {
  const phone = await startTake(500)

  phone.audio.changeRoute({ input: BLUETOOTH_HEADSET })
  await flushTasks()

  assert.equal(phone.select(selectRecordingWarning), 'lowQuality')
})

test('unplugging headphones turns monitoring off', async () => {
  const phone = await openStudio()
  await phone.act(openInput())
  await phone.act(requestMonitoring(true))
  assert.ok(await measureOutputDb(phone) > -20)

  phone.audio.changeRoute({ output: SPEAKER })
  await flushTasks()

  assert.ok(await measureOutputDb(phone) < -90)
})

test('turning monitoring on over the speaker warns first', async () => {
  const phone = await openStudio()
  phone.audio.changeRoute({ output: SPEAKER })
  await phone.act(openInput())

  await phone.act(requestMonitoring(true))

  assert.equal(phone.select(selectRecordingDialog), 'speaker')
  assert.equal(phone.select(selectIsMonitoring), false)
})

test('an input of only zeros warns after 5 s', async () => {
  const phone = await startTake(4800, { fillInput: createToneInput(0) })
  assert.equal(phone.select(selectRecordingWarning), null)

  await phone.advance(400)

  assert.equal(phone.select(selectRecordingWarning), 'silence')
})

test('a clipping input warns until it has been clean for 3 s', async () => {
  const phone = await startTake(500, { fillInput: createToneInput(1) })
  assert.equal(phone.select(selectRecordingWarning), 'clipping')

  phone.audio.fillInput = createToneInput()
  await phone.advance(3300)

  assert.equal(phone.select(selectRecordingWarning), null)
})

test('a low disk warns before the take', async () => {
  const phone = await openStudio()
  phone.disk.fileSystem.setFreeBytes(60 * MEGABYTE)

  await phone.act(openInput())

  assert.equal(phone.select(selectRecordingWarning), 'lowStorage')
})

test('a take does not start on a disk that is nearly full', async () => {
  const phone = await openStudio()
  phone.disk.fileSystem.setFreeBytes(5 * MEGABYTE)

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectRecordingDialog), 'noStorage')
  assert.equal(phone.select(selectIsRecording), false)
})

test('a disk that is filling stops the take while there is room to save it', async () => {
  const phone = await startTake(1000)
  phone.disk.fileSystem.setFreeBytes(10 * MEGABYTE)

  await phone.advance(29500)

  assert.equal(phone.select(selectRecordingDialog), 'storageFull')
  assertNear(phone.listClips()[0].lengthMs, 30500, 30)
})

async function fillDiskDuringTake () {
  const phone = await startTake(2000)
  phone.disk.fileSystem.setFreeBytes(0)
  await phone.advance(500)
  return phone
}

test('a disk that is suddenly full is explained', async () => {
  const phone = await fillDiskDuringTake()

  assert.equal(phone.select(selectRecordingDialog), 'storageFull')
})

test('a disk that is suddenly full keeps the earlier audio as a recovered recording', async () => {
  const phone = await fillDiskDuringTake()

  assert.equal(phone.select(selectRecoveredTakes).length, 1)
})

test('a take warns in the last 5 minutes of the hour', async () => {
  const phone = await startTake(0, { startMs: MAX_PROJECT_LENGTH_MS - 301000 })
  assert.equal(phone.select(selectRecordingWarning), null)

  await phone.advance(2000)

  assert.equal(phone.select(selectRecordingWarning), 'timeLimit')
})

const recordPastLimit = () => startTake(3000, { startMs: MAX_PROJECT_LENGTH_MS - 2000 })

test('a take is kept up to 60 minutes', async () => {
  const phone = await recordPastLimit()

  assert.equal(phone.listClips()[0].lengthMs, 2000)
})

test('a take that stops at 60 minutes says why', async () => {
  const phone = await recordPastLimit()

  assert.equal(phone.select(selectNotice).messageKey, 'recording.notices.limitReached')
})

test('the live waveform of an hour stays small and keeps its last peak in place', () => {
  const minuteOfPeaks = new Uint8Array(2 * 6000)
  let livePeaks = recordingSlice.getInitialState().livePeaks

  for (let minute = 0; minute < 60; minute++) livePeaks = appendLivePeaks(livePeaks, minuteOfPeaks)
  const { peaks, peakDurationMs } = appendLivePeaks(livePeaks, Uint8Array.of(255, 0))

  assert.ok(peaks.length <= 6000)
  assertNear(peaks.indexOf(1) * peakDurationMs, MAX_PROJECT_LENGTH_MS, peakDurationMs)
})

test('the audio core\'s memory does not grow with the take', async () => {
  const phone = await startTake(65000)
  const earlyMemoryBytes = phone.audio.getMemoryBytes()

  await phone.advance(120000)

  assert.equal(phone.audio.getMemoryBytes(), earlyMemoryBytes)
})
