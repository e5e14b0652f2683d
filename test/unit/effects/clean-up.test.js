import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PEAKS_FILE_NAME } from '@roomtone/domain/assets/layout.js'
import { listTrackEffects } from '@roomtone/domain/project-state.js'
import { createPresetEffects, PODCAST_VOICE_PRESET_ID } from '@roomtone/domain/effects/presets.js'

import { levelVoices, VOICE_TARGET_LUFS } from '#core/clean-up/level-voices.js'
import { setDucking, setNoiseReduction } from '#core/clean-up/thunks.js'
import { getAssetDirectory } from '#core/media/paths.js'
import { assetsReceived } from '#core/media/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { undoEdit } from '#core/project/thunks.js'
import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'
import { assertNear } from '#test/support/assertions.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { concatenateSignals, createSilence, createSpeech, scaleSignal } from '#test/support/signals.js'
import { createMediaLibrary } from '#test/unit/engine/support/media-library.js'
import { renderOffline } from '#test/unit/engine/support/render.js'

import { measureLoudness } from './support/render-effect.js'

const SECONDS = 5
const lowSpeech = createSpeech({ pitch: 45, phraseCount: 2 })
const highSpeech = createSpeech({ pitch: 58, phraseCount: 2 })
const getLufs = (samples) => measureLoudness([samples, samples]).integratedLufs
const scaleToLufs = (samples, targetLufs) => scaleSignal(samples, targetLufs - getLufs(samples))

const library = createMediaLibrary()
library.addAsset('loud', scaleToLufs(lowSpeech, -17))
library.addAsset('quiet', scaleToLufs(highSpeech, -25))
library.addAsset('faint', scaleToLufs(highSpeech, -55))
library.addAsset('silent', createSilence(SECONDS))
library.addAsset('loudThenQuiet', concatenateSignals(scaleToLufs(lowSpeech, -17), scaleToLufs(lowSpeech, -30)))

function buildVoiceClip (assetId, fields) {
  return buildClip({ id: assetId, trackId: assetId, assetId, lengthMs: 1000 * SECONDS, ...fields })
}

async function openEpisode (projectFields) {
  const { store, services: { fileSystem } } = await startSession()
  const assetIds = Object.keys(library.media.assets)
  for (const assetId of assetIds) {
    const directory = getAssetDirectory({ fileSystem, userId: TEST_USER.uid, assetId })
    await fileSystem.writeBytes(`${directory}/${PEAKS_FILE_NAME}`, library.contents.get(`/${assetId}/${PEAKS_FILE_NAME}`))
  }
  store.dispatch(openProjectState(buildProject({ type: 'podcast', ...projectFields })))
  store.dispatch(assetsReceived(assetIds.map((id) => ({ id, uploadState: 'uploaded', frameCount: 1, confirmedSegmentCount: 1 }))))

  const getState = () => selectProjectState(store.getState())
  function measureTrackLufs (trackId) {
    const { left, right } = renderOffline(getState(), library, { seconds: SECONDS, trackIds: [trackId] })
    return measureLoudness([left, right]).integratedLufs
  }
  return { dispatch: store.dispatch, getState, measureTrackLufs }
}

const TWO_SPEAKERS = [buildVoiceClip('loud'), buildVoiceClip('quiet')]

test('two speakers 8 LU apart end within 1 LU, through the podcast preset', async () => {
  const effects = ['loud', 'quiet'].flatMap((trackId) => createPresetEffects({
    presetId: PODCAST_VOICE_PRESET_ID,
    trackId,
    createId: () => crypto.randomUUID()
  }))
  const { dispatch, measureTrackLufs } = await openEpisode({ clips: TWO_SPEAKERS, effects })

  await dispatch(levelVoices(['loud', 'quiet']))

  assertNear(measureTrackLufs('loud'), measureTrackLufs('quiet'), 1)
})

test('a speaker reaches the target whatever the clip gain and the fader were', async () => {
  const { dispatch, measureTrackLufs } = await openEpisode({
    tracks: [buildTrack({ id: 'quiet', volume: 0.4 })],
    clips: [buildVoiceClip('quiet', { gainDb: -5 })]
  })

  await dispatch(levelVoices(['quiet']))

  assertNear(measureTrackLufs('quiet'), VOICE_TARGET_LUFS, 0.2)
})

test('audio that was trimmed away is not measured', async () => {
  const { dispatch, measureTrackLufs } = await openEpisode({ clips: [buildVoiceClip('loudThenQuiet', { offsetMs: 1000 * SECONDS })] })

  await dispatch(levelVoices(['loudThenQuiet']))

  assertNear(measureTrackLufs('loudThenQuiet'), VOICE_TARGET_LUFS, 0.2)
})

test('one undo restores every level', async () => {
  const { dispatch, getState } = await openEpisode({ clips: TWO_SPEAKERS })
  await dispatch(levelVoices(['loud', 'quiet']))

  dispatch(undoEdit())

  assert.deepEqual(Object.values(getState().clips).map((clip) => clip.gainDb), [0, 0])
})

for (const [assetId, outcome, gainDb] of [['faint', 'tooQuiet', 24], ['silent', 'silent', 0], ['stillOnAnotherPhone', 'waiting', 0]]) {
  test(`a recording that is ${assetId} is reported as ${outcome}`, async () => {
    const { dispatch, getState } = await openEpisode({ clips: [buildVoiceClip(assetId)] })

    const [result] = await dispatch(levelVoices([assetId]))

    assert.deepEqual([result.outcome, getState().clips[assetId].gainDb], [outcome, gainDb])
  })
}

test('noise reduction goes before the effects of a voice', async () => {
  const { dispatch, getState } = await openEpisode({ effects: [buildEffect({ type: 'compressor' })] })

  dispatch(setNoiseReduction({ trackIds: ['track-1'], reductionDb: 18 }))

  assert.deepEqual(listTrackEffects(getState(), 'track-1').map(({ type }) => type), ['noiseReduction', 'compressor'])
})

test('a new strength changes the noise reduction that a voice already has', async () => {
  const { dispatch, getState } = await openEpisode({ effects: [buildEffect({ type: 'noiseReduction' })] })

  dispatch(setNoiseReduction({ trackIds: ['track-1'], reductionDb: 26 }))

  assert.deepEqual(Object.values(getState().effects).map(({ params }) => params.reductionDb), [26])
})

test('ducking applies to every track but the voices', async () => {
  const { dispatch, getState } = await openEpisode({ tracks: [buildTrack({ id: 'voice', duckingDb: 6 }), buildTrack({ id: 'music' })] })

  dispatch(setDucking({ voiceTrackIds: ['voice'], duckingDb: 12 }))

  assert.deepEqual([getState().tracks.voice.duckingDb, getState().tracks.music.duckingDb], [0, 12])
})
