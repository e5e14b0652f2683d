import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertMsToFrames } from '@roomtone/domain/time.js'

import { evaluateProbes, PROBE_COUNT } from '#core/calibration/evaluate-probes.js'
import { selectCurrentLatency } from '#core/calibration/selectors.js'
import { selectCalibrationRun } from '#core/calibration/slice.js'
import { adjustLatency, calibrateLatency, endCalibration, resetLatency } from '#core/calibration/thunks.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { BLUETOOTH_HEADSET } from '#test/fakes/audio-ports.js'
import { ROUND_TRIP_MS } from '#test/fakes/create-simulated-audio.js'
import { flushTasks } from '#test/fakes/start-session.js'
import { assertNear } from '#test/support/assertions.js'

import { createToneInput, openStudio } from './support/phone.js'

const LOOPBACK_MS = 70
const PROBE_MS = 900

function connectLoopback (audio) {
  const outputs = new Map()
  audio.onOutput = (samples, engineFrame) => outputs.set(engineFrame, samples.slice())
  audio.fillInput = (samples, engineFrame) => samples.fill(0).set(outputs.get(engineFrame - convertMsToFrames(LOOPBACK_MS)) ?? [])
}

async function runCalibration (phone) {
  await phone.act(calibrateLatency())
  for (let index = 0; index < PROBE_COUNT; index++) await phone.advance(PROBE_MS)
}

async function calibrateOnLoopback () {
  const phone = await openStudio()
  connectLoopback(phone.audio)
  await runCalibration(phone)
  return phone
}

const buildProbe = (correctionMs) => ({
  measuredFrames: 1000 + convertMsToFrames(correctionMs),
  reportedFrames: 1000,
  peakToNoiseRatio: 30
})

test('latency defaults to what the device reports', async () => {
  const phone = await openStudio()

  assert.deepEqual(phone.select(selectCurrentLatency), { latencyMs: ROUND_TRIP_MS, isCalibrated: false })
})

test('calibration measures the loopback', async () => {
  const phone = await calibrateOnLoopback()

  assert.deepEqual(phone.select(selectCurrentLatency), { latencyMs: LOOPBACK_MS, isCalibrated: true })
})

test('a take moves earlier by the calibrated latency', async () => {
  const phone = await calibrateOnLoopback()
  await phone.act(endCalibration())
  await phone.act(seekPlayback(5000))

  await phone.record(500)

  assertNear(phone.listClips()[0].startMs, 5000 - LOOPBACK_MS, 2)
})

test('a calibration applies only to its own route', async () => {
  const phone = await calibrateOnLoopback()

  phone.audio.changeRoute({ output: BLUETOOTH_HEADSET })
  await flushTasks()

  assert.equal(phone.select(selectCurrentLatency).isCalibrated, false)
})

test('a calibration survives a relaunch', async () => {
  const phone = await (await calibrateOnLoopback()).relaunch()

  assert.equal(phone.select(selectCurrentLatency).latencyMs, LOOPBACK_MS)
})

for (const [failure, amplitude] of [['noisy', 0.25], ['silent', 0]]) {
  test(`a ${failure} input is refused and stores nothing`, async () => {
    const phone = await openStudio()
    phone.audio.fillInput = createToneInput(amplitude)

    await runCalibration(phone)

    assert.equal(phone.select(selectCalibrationRun).failure, failure)
    assert.equal(phone.select(selectCurrentLatency).isCalibrated, false)
  })
}

test('a route change during calibration fails it', async () => {
  const phone = await openStudio()
  await phone.act(calibrateLatency())

  phone.audio.changeRoute({ output: BLUETOOTH_HEADSET })
  await phone.advance(PROBE_MS)

  assert.equal(phone.select(selectCalibrationRun).failure, 'interrupted')
})

test('probes that disagree are refused', () => {
  assert.deepEqual(evaluateProbes([10, 10, 10, 14, 19].map(buildProbe)), { failure: 'inconsistent' })
})

test('one stray probe is ignored', () => {
  assert.deepEqual(evaluateProbes([10, 10, 90, 10, 10].map(buildProbe)), { correctionMs: 10 })
})

test('manual adjustment changes the latency', async () => {
  const phone = await openStudio()

  await phone.act(adjustLatency(3))

  assert.deepEqual(phone.select(selectCurrentLatency), { latencyMs: ROUND_TRIP_MS + 3, isCalibrated: true })
})

test('resetting returns to the reported latency', async () => {
  const phone = await calibrateOnLoopback()

  await phone.act(resetLatency())

  assert.equal(phone.select(selectCurrentLatency).latencyMs, ROUND_TRIP_MS)
})
