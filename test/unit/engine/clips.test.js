import assert from 'node:assert/strict'
import { test } from 'node:test'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { createOfflineRenderer } from '@roomtone/native-audio/offline-renderer.js'
import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { findPeakFrame, measureDifferenceDb, measurePeakDb, measureToneDb } from '#test/support/measurements.js'
import { createImpulse, createNoise, createSine, createVoice, scaleSignal, sliceSeconds } from '#test/support/signals.js'
import { createMediaLibrary, engineModule } from './support/media-library.js'
import { measureLargestStep, renderOffline } from './support/render.js'

const noise = createNoise({ rmsDb: -20, seconds: 31 })
const lowTone = createSine({ frequencyHz: 250, peakDb: -6, seconds: 4 })
const flatVoice = createVoice({ seconds: 1, getPitch: () => 59.6 })

const library = createMediaLibrary()
library.addAsset('noise', noise)
library.addAsset('asset-1', lowTone)
library.addAsset('high-tone', createSine({ frequencyHz: 1000, peakDb: -6, seconds: 4 }))
library.addAsset('impulse', scaleSignal(createImpulse(0.1), -20))
library.addAsset('flat-voice', flatVoice)

function renderClips (fields, seconds = 1) {
  return renderOffline(buildProject(fields), library, { seconds })
}

test('a clip plays its source from its offset, across a segment boundary', () => {
  const { left } = renderClips({ clips: [buildClip({ assetId: 'noise', startMs: 100, offsetMs: 29600, lengthMs: 900 })] })

  assertBelow(measureDifferenceDb(sliceSeconds(left, 0.2, 0.9), sliceSeconds(noise, 29.7, 30.4)), -120)
})

test('clip gain and track volume multiply', () => {
  const { left } = renderClips({ tracks: [buildTrack({ volume: 0.5 })], clips: [buildClip({ gainDb: -10 })] })

  assertNear(measurePeakDb(left), -22.02, 0.01)
})

test('a track panned fully left keeps its level there and is silent on the right', () => {
  const { left, right } = renderClips({ tracks: [buildTrack({ pan: -1 })], clips: [buildClip()] })

  assertNear(measurePeakDb(left), -6, 0.01)
  assert.equal(measurePeakDb(right), -Infinity)
})

test('fades are 3 dB down at their midpoints', () => {
  const { left } = renderClips({ clips: [buildClip({ lengthMs: 1000, fadeInMs: 400, fadeOutMs: 400 })] })

  assertNear(measurePeakDb(sliceSeconds(left, 0.198, 0.202)), -9, 0.1)
  assertNear(measurePeakDb(sliceSeconds(left, 0.798, 0.802)), -9, 0.1)
})

test('cuts on the crests of a wave do not click', () => {
  const { left } = renderClips({ clips: [buildClip({ startMs: 100, offsetMs: 1, lengthMs: 500 })] })

  assertBelow(measureLargestStep(left), 1.2 * measureLargestStep(lowTone))
})

test('the halves of a split clip play as the whole did', () => {
  const clips = [buildClip({ lengthMs: 301 }), buildClip({ id: 'clip-2', startMs: 301, offsetMs: 301, lengthMs: 2000 })]

  assertBelow(measureDifferenceDb(renderClips({ clips }).left, lowTone), -120)
})

test('where clips overlap only the higher one is heard, and the lower one resumes after it', () => {
  const higherClip = buildClip({ id: 'clip-2', assetId: 'high-tone', startMs: 200, lengthMs: 400, stackOrder: 1 })

  const { left } = renderClips({ clips: [higherClip, buildClip()] })

  assertBelow(measureToneDb(sliceSeconds(left, 0.3, 0.5), 250), -100)
  assertBelow(measureDifferenceDb(sliceSeconds(left, 0.7, 1), sliceSeconds(lowTone, 0.7, 1)), -120)
})

test('speedRatio resamples a clip without audible error', () => {
  const { left } = renderClips({ clips: [buildClip({ assetId: 'high-tone', speedRatio: 1.01 })] })

  const expected = createSine({ frequencyHz: 1010, peakDb: -6, seconds: 1 })
  assertBelow(measureDifferenceDb(sliceSeconds(left, 0.1), sliceSeconds(expected, 0.1)), -85)
})

test('the latency of a chain is compensated', () => {
  const effects = ['vocalTuner', 'limiter', 'noiseReduction'].map((type, order) => buildEffect({ id: type, type, order }))

  const { left } = renderClips({ clips: [buildClip({ assetId: 'impulse', startMs: 10, lengthMs: 100 })], effects })

  assert.equal(findPeakFrame(left), 480)
})

function measureTuningChangeDb (isTuned) {
  const effects = [buildEffect({ type: 'vocalTuner', params: { retuneMs: 0, correctionAmount: 1 } })]
  const { left } = renderClips({ clips: [buildClip({ assetId: 'flat-voice', lengthMs: 1000, isTuned })], effects })
  return measureDifferenceDb(sliceSeconds(left, 0.2, 0.9), sliceSeconds(flatVoice, 0.2, 0.9))
}

test('the Vocal Tuner changes a tuned clip', () => {
  assertAbove(measureTuningChangeDb(true), -20)
})

test('the Vocal Tuner leaves a clip that is not tuned alone', () => {
  assertBelow(measureTuningChangeDb(false), -100)
})

test('a ducking track is lower under speech and returns afterwards', () => {
  const speech = { ...library.media.assets['high-tone'], activeRanges: [{ startMs: 1000, endMs: 1500 }] }
  const media = { assets: { ...library.media.assets, speech } }
  const state = buildProject({
    tracks: [buildTrack({ duckingDb: 12 })],
    clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'voice', assetId: 'speech' })]
  })

  const { left } = renderOffline(state, { ...library, media }, { seconds: 3, trackIds: ['track-1'] })

  assertNear(measurePeakDb(sliceSeconds(left, 0.5, 0.7)), -6, 0.01)
  assertNear(measurePeakDb(sliceSeconds(left, 1, 1.5)), -18, 0.01)
  assertNear(measurePeakDb(sliceSeconds(left, 2.4, 2.5)), -6, 0.01)
})

test('an offline render is not silent until the reverb tail has ended', () => {
  const state = buildProject({ clips: [buildClip({ lengthMs: 100 })], effects: [buildEffect({ params: { decaySeconds: 1 } })] })
  const plan = compileRenderPlan({ state, media: library.media })
  const renderer = createOfflineRenderer({ module: engineModule, files: library.files, plan })

  const blocks = Array.from({ length: 40 }, () => {
    const { left, isSilent } = renderer.render(4800)
    return { isSilent, peakDb: measurePeakDb(left) }
  })

  assertBelow(blocks.find((block) => block.isSilent).peakDb, -70)
})

test('an offline render names a file that is missing', () => {
  const media = { assets: { 'asset-1': { segmentPaths: ['/absent/0.flac'] } } }

  assert.throws(() => renderOffline(buildProject({ clips: [buildClip()] }), { ...library, media }, { seconds: 1 }), /\/absent\/0\.flac/)
})

test('an offline render names a file that is truncated', () => {
  const damagedLibrary = createMediaLibrary()
  damagedLibrary.addAsset('asset-1', sliceSeconds(noise, 0, 1))
  damagedLibrary.contents.set('/asset-1/0.flac', damagedLibrary.contents.get('/asset-1/0.flac').subarray(0, 50000))

  assert.throws(() => renderOffline(buildProject({ clips: [buildClip()] }), damagedLibrary, { seconds: 1 }), /\/asset-1\/0\.flac/)
})
