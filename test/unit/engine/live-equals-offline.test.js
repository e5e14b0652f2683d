import { test } from 'node:test'
import { EFFECT_TYPES } from '@roomtone/domain/effects/definitions.js'
import { createMasterStage } from '@roomtone/native-audio/master-stage.js'
import { buildClip, buildEffect, buildLoopClip, buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'
import { assertAbove, assertBelow } from '#test/support/assertions.js'
import { measureDifferenceDb, measureRmsDb } from '#test/support/measurements.js'
import { addSignals, concatenateSignals, createNoise, createRandom, createVoice } from '#test/support/signals.js'
import { createMediaLibrary, engineModule } from './support/media-library.js'
import { createLivePlayer, renderOffline } from './support/render.js'

const SECONDS = 4
const MAX_DIFFERENCE_DB = -90

const library = createMediaLibrary()
library.addAsset('voice', createVoice({ seconds: 3, getPitch: (time) => 57.3 + time }))
library.addAsset('noise', createNoise({ rmsDb: -14, seconds: 3 }), createNoise({ rmsDb: -14, seconds: 3, seed: 2 }))
library.addLoop('loop-1', createVoice({ seconds: 2.4, getPitch: () => 48 }))
library.addInstrument('sine')
library.media.assets.voice.activeRanges = [{ startMs: 500, endMs: 900 }]

const effectTrackClips = EFFECT_TYPES.flatMap((type, index) => [
  buildClip({ id: `${type}-1`, trackId: type, assetId: 'voice', startMs: 13 * index, lengthMs: 700, gainDb: -12, isTuned: true }),
  buildClip({ id: `${type}-2`, trackId: type, assetId: 'voice', startMs: 2900, offsetMs: 1000, lengthMs: 600, gainDb: -12 })
])

const state = buildProject({
  tempoBpm: 113,
  key: 'D',
  tracks: [
    buildTrack({ id: 'track-1', pan: -0.4, volume: 1.5, duckingDb: 9 }),
    buildTrack({ id: 'instrument-track-1', kind: 'instrument', instrumentId: 'sine', pan: 0.7 })
  ],
  clips: [
    ...effectTrackClips,
    buildClip({ id: 'bed', assetId: 'noise', lengthMs: 2900, fadeInMs: 200, fadeOutMs: 300, gainDb: 6 }),
    buildClip({ id: 'overlap', assetId: 'voice', startMs: 1000, lengthMs: 500, stackOrder: 1, speedRatio: 1.0001 }),
    buildLoopClip({ loop: { bpm: 100, bars: 1, key: 'C' }, startTick: 480, lengthTicks: 5000 }),
    buildNoteClip({ notes: [buildNote(), buildNote({ pitch: 67, startTick: 333 }), buildNote({ pitch: 72, startTick: 3000 })] })
  ],
  effects: [
    ...EFFECT_TYPES.map((type) => buildEffect({ id: type, trackId: type, type })),
    ...['limiter', 'chorus', 'delay'].map((type, order) => buildEffect({ id: `keys-${type}`, trackId: 'instrument-track-1', type, order }))
  ]
})

function applyMasterStage (sum) {
  const masterStage = createMasterStage({ module: engineModule })
  const { left, right } = masterStage.process(sum)
  return { left: left.slice(), right: right.slice() }
}

const offlineSum = renderOffline(state, library, { seconds: SECONDS })

for (const maxBlockFrames of [64, 2000]) {
  test(`every track kind and effect plays live as it renders offline, in random blocks of up to ${maxBlockFrames} frames`, () => {
    const getRandom = createRandom(maxBlockFrames)
    const player = createLivePlayer(library, { getBlockFrames: () => 1 + Math.floor(getRandom() * maxBlockFrames) })
    player.setProject(state)

    const live = player.play(SECONDS)

    const offline = applyMasterStage(offlineSum)
    assertAbove(measureRmsDb(live.left), -25)
    assertBelow(measureDifferenceDb(offline.left, live.left), MAX_DIFFERENCE_DB)
    assertBelow(measureDifferenceDb(offline.right, live.right), MAX_DIFFERENCE_DB)
  })
}

test('renders of disjoint track groups add up to the render of all tracks', () => {
  const otherTrackIds = Object.keys(state.tracks).filter((trackId) => trackId !== 'track-1')

  const duckedTrack = renderOffline(state, library, { seconds: SECONDS, trackIds: ['track-1'] })
  const otherTracks = renderOffline(state, library, { seconds: SECONDS, trackIds: otherTrackIds })

  assertBelow(measureDifferenceDb(addSignals(duckedTrack.left, otherTracks.left), offlineSum.left), MAX_DIFFERENCE_DB)
})

test('the master stage returns a quiet signal unchanged and undelayed', () => {
  const samples = createNoise({ rmsDb: -20, seconds: 0.1 })
  const masterStage = createMasterStage({ module: engineModule })

  const output = concatenateSignals(masterStage.process({ left: samples, right: samples }).left.slice(), masterStage.flush().left)

  assertBelow(measureDifferenceDb(samples, output), -200)
})
