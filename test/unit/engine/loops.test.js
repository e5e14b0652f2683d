import assert from 'node:assert/strict'
import { test } from 'node:test'
import { convertDbToGain } from '@roomtone/domain/decibels.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { buildLoopClip, buildProject } from '#test/builders.js'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureDifferenceDb, measureFrequencyHz, measurePeakDb } from '#test/support/measurements.js'
import { createNoise, createRandom, createSignal, createSine, sliceSeconds } from '#test/support/signals.js'
import { createMediaLibrary } from './support/media-library.js'
import { createLivePlayer, findOnsetFrame, measureLargestStep, renderOffline } from './support/render.js'

const TICKS_PER_BAR = 3840
const LOOP_SECONDS = (8 * 60) / 90
const TWO_BARS_AT_90 = { bpm: 90, bars: 2, key: null }

const getRandom = createRandom(1)
const drums = createSignal(LOOP_SECONDS, (time) => {
  const elapsedSeconds = time % (60 / 90 / 2)
  return 0.4 * Math.exp(-elapsedSeconds / 0.03) * (getRandom() - 0.5 + Math.sin(2 * Math.PI * 120 * elapsedSeconds))
})
const noise = createNoise({ rmsDb: -20, seconds: 2 })

const library = createMediaLibrary()
library.addLoop('drums', drums)
library.addLoop('noise', noise)
for (const frequencyHz of [54, 441]) library.addLoop(`${frequencyHz}`, createSine({ frequencyHz, peakDb: -6, seconds: LOOP_SECONDS }))

function renderLoop ({ seconds, tempoBpm = 120, key = null, ...clipFields }) {
  const state = buildProject({ tempoBpm, key, clips: [buildLoopClip({ loop: TWO_BARS_AT_90, ...clipFields })] })
  return renderOffline(state, library, { seconds }).left
}

function measureErrorCents (samples, expectedHz) {
  return 1200 * Math.log2(measureFrequencyHz(samples) / expectedHz)
}

test('a two-bar loop of 90 bpm lasts 4.000 s at 120 bpm', () => {
  const samples = renderLoop({ loopId: '441', seconds: 5 })

  assert.equal(samples.findLastIndex((sample) => sample !== 0), 4 * SAMPLE_RATE - 2)
  assertAbove(measurePeakDb(sliceSeconds(samples, 3.95, 3.99)), -9)
})

for (const frequencyHz of [54, 441]) {
  test(`a stretched loop holds a pitch of ${frequencyHz} Hz within 5 cents`, () => {
    assertNear(measureErrorCents(sliceSeconds(renderLoop({ loopId: `${frequencyHz}`, seconds: 4 }), 0.5, 3.5), frequencyHz), 0, 5)
  })

  test(`a pitched loop at ${frequencyHz} Hz is transposed to the project key within 5 cents`, () => {
    const samples = renderLoop({ loopId: `${frequencyHz}`, loop: { ...TWO_BARS_AT_90, key: 'C' }, key: 'D', seconds: 4 })

    assertNear(measureErrorCents(sliceSeconds(samples, 0.5, 3.5), frequencyHz * 2 ** (2 / 12)), 0, 5)
  })
}

for (const tempoBpm of [60, 120, 180]) {
  test(`the onsets of a 90 bpm loop fall within 10 ms of the grid at ${tempoBpm} bpm`, () => {
    const stepSeconds = 60 / tempoBpm / 2
    const samples = renderLoop({ loopId: 'drums', tempoBpm, lengthTicks: 3 * TICKS_PER_BAR, seconds: 18 * stepSeconds })

    for (let step = 1; step <= 16; step++) {
      const window = sliceSeconds(samples, step * stepSeconds - 0.06, step * stepSeconds + 0.06)
      const threshold = convertDbToGain(measurePeakDb(window) - 12)
      assertNear(findOnsetFrame(window, threshold) / SAMPLE_RATE, 0.06, 0.01)
    }
  })
}

test('a stretched loop does not click where it repeats', () => {
  const samples = renderLoop({ loopId: '441', lengthTicks: 4 * TICKS_PER_BAR, seconds: 4.5 })

  assertBelow(measureLargestStep(sliceSeconds(samples, 3.9)), 1.2 * measureLargestStep(sliceSeconds(samples, 1, 2)))
})

test('the hundredth repeat of a loop starts on its bar, although a bar is not a whole number of frames', () => {
  const barSeconds = 240 / 233
  const clipFields = { loopId: 'noise', loop: { bpm: 120, bars: 1, key: null }, lengthTicks: 100 * TICKS_PER_BAR }

  const samples = renderLoop({ ...clipFields, tempoBpm: 233, seconds: 100 * barSeconds })

  assertBelow(measureDifferenceDb(sliceSeconds(samples, 0, 0.5), sliceSeconds(samples, 99 * barSeconds)), -200)
})

test('a loop at the project tempo plays unprocessed', () => {
  const samples = renderLoop({ loopId: 'noise', loop: { bpm: 120, bars: 1, key: null }, seconds: 3 })

  assertBelow(measureDifferenceDb(sliceSeconds(samples, 2), noise), -120)
})

function createLoopPlayer (mediaLibrary) {
  const player = createLivePlayer(mediaLibrary)
  const placeLoop = (fields) => player.setProject(buildProject({ clips: [buildLoopClip({ loopId: '441', loop: TWO_BARS_AT_90, ...fields })] }))
  placeLoop()
  return { ...player, placeLoop }
}

test('a loop that moves to another track is not read and stretched again', (context) => {
  const read = context.mock.fn(library.files.read)
  const player = createLoopPlayer({ ...library, files: { ...library.files, read } })
  player.play(0.1)
  read.mock.resetCalls()

  player.placeLoop({ trackId: 'loop-track-2' })

  assertAbove(measurePeakDb(sliceSeconds(player.processSeconds(0.2).left, 0.1)), -9)
  assert.equal(read.mock.callCount(), 0)
})

test('a loop whose file arrives during playback is heard', () => {
  const lateLibrary = { ...createMediaLibrary(), media: library.media }
  const [path] = library.media.loops['441'].segmentPaths
  const player = createLoopPlayer(lateLibrary)
  player.play(0.1)

  lateLibrary.contents.set(path, library.contents.get(path))

  assertAbove(measurePeakDb(player.processSeconds(0.2).left), -9)
})

test('a loop that is not downloaded still counts toward the length of the project', () => {
  assert.equal(compileRenderPlan({ state: buildProject({ clips: [buildLoopClip()] }), media: {} }).endFrame, 4 * SAMPLE_RATE)
})
