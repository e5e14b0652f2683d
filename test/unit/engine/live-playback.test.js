import assert from 'node:assert/strict'
import { test } from 'node:test'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'
import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureDifferenceDb, measurePeakDb, measureToneDb } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSine, sliceSeconds } from '#test/support/signals.js'
import { createMediaLibrary } from './support/media-library.js'
import { createLivePlayer, findOnsetFrame, measureLargestStep } from './support/render.js'

const tone = createSine({ frequencyHz: 250, peakDb: -6, seconds: 4 })
const noise = createNoise({ rmsDb: -20, seconds: 33 })
const library = createMediaLibrary()
library.addAsset('asset-1', tone)
library.addAsset('noise', noise)

const toneProject = buildProject({ clips: [buildClip()] })
const noiseProject = buildProject({ clips: [buildClip({ assetId: 'noise', lengthMs: 33000 })] })

function createPlayer (state, mediaLibrary = library) {
  const player = createLivePlayer(mediaLibrary)
  player.setProject(state)
  return player
}

test('playback from the middle of a later segment starts with the right samples', () => {
  const { left } = createPlayer(noiseProject).play(0.2, 31500)

  assertBelow(measureDifferenceDb(sliceSeconds(left, 0.006), sliceSeconds(noise, 31.506)), -120)
})

const INTERRUPTIONS = {
  'a stop': ({ audioEngine }) => audioEngine.setTransport({ isPlaying: false, positionMs: 0 }),
  'a seek': ({ audioEngine }) => audioEngine.setTransport({ isPlaying: true, positionMs: 2003 }),
  'a mute': (player) => player.setProject(buildProject({ tracks: [buildTrack({ muted: true })], clips: [buildClip()] })),
  'moving the clip': (player) => player.setProject(buildProject({ clips: [buildClip({ startMs: 2 })] })),
  'deleting the track': (player) => player.setProject(buildProject()),
  'adding an effect with latency': (player) => player.setProject(buildProject({
    clips: [buildClip()],
    effects: [buildEffect({ type: 'limiter' })]
  }))
}

for (const [description, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${description} during playback does not click`, () => {
    const player = createPlayer(toneProject)
    // With the master latency, the interruption falls on a crest of the tone.
    const before = player.play(0.1032)

    interrupt(player)

    const output = concatenateSignals(before.left, player.processSeconds(0.1).left)
    assertBelow(measureLargestStep(output), 1.5 * measureLargestStep(tone))
  })
}

test('an edit elsewhere on a track leaves its sound and reverb tail untouched', () => {
  const clip = buildClip({ lengthMs: 300 })
  const effects = [buildEffect()]
  const state = buildProject({ clips: [clip], effects })
  const expected = sliceSeconds(createPlayer(state).play(1).left, 0.2)
  const player = createPlayer(state)
  player.play(0.2)

  player.setProject(buildProject({
    clips: [clip, buildClip({ id: 'clip-2', startMs: 9000 })],
    effects: [...effects, buildEffect({ id: 'effect-2', enabled: false })]
  }))

  assertBelow(measureDifferenceDb(player.processSeconds(0.8).left, expected), -120)
})

test('a reverb tail rings out after a stop', () => {
  const player = createPlayer(buildProject({ clips: [buildClip()], effects: [buildEffect()] }))
  player.play(0.3)

  player.audioEngine.setTransport({ isPlaying: false, positionMs: 300 })

  assertAbove(measurePeakDb(sliceSeconds(player.processSeconds(0.3).left, 0.2)), -50)
})

test('the loop region repeats exactly', () => {
  const player = createPlayer(noiseProject)
  player.audioEngine.setLoop({ startMs: 1000, endMs: 1250 })

  const { left } = player.play(1.25, 1000)

  assertBelow(measureDifferenceDb(sliceSeconds(left, 1.01, 1.25), sliceSeconds(noise, 1.01, 1.25)), -120)
})

const SEGMENT_PATH = '/asset-1/0.flac'

function playWithoutSegment () {
  const lateLibrary = createMediaLibrary()
  lateLibrary.addAsset('asset-1', tone)
  const bytes = lateLibrary.contents.get(SEGMENT_PATH)
  const addSegment = () => lateLibrary.contents.set(SEGMENT_PATH, bytes)
  const removeSegment = () => lateLibrary.contents.delete(SEGMENT_PATH)
  removeSegment()
  const player = createPlayer(toneProject, lateLibrary)
  const missingPaths = []
  player.audioEngine.subscribe('segmentMissing', ({ text }) => missingPaths.push(text))
  player.play(0.2)
  return { player, missingPaths, addSegment, removeSegment }
}

test('a segment that stays missing is reported once', () => {
  const { player, missingPaths } = playWithoutSegment()

  player.processSeconds(0.3)

  assert.deepEqual(missingPaths, [SEGMENT_PATH])
})

test('a segment that arrives late is heard at its position', () => {
  const { player, addSegment } = playWithoutSegment()

  addSegment()

  assertBelow(measureDifferenceDb(sliceSeconds(player.processSeconds(0.3).left, 0.1), sliceSeconds(tone, 0.3)), -120)
})

test('a segment that arrived and is missing again is reported again', () => {
  const { player, missingPaths, addSegment, removeSegment } = playWithoutSegment()
  addSegment()
  player.processSeconds(0.3)

  removeSegment()
  player.play(0.2, 600_000)
  player.play(0.2)

  assert.deepEqual(missingPaths, [SEGMENT_PATH, SEGMENT_PATH])
})

test('the master limiter keeps a loud mix under full scale without clipping it', () => {
  const { left } = createPlayer(buildProject({ clips: [buildClip({ gainDb: 18 })] })).play(0.6)

  assertNear(measurePeakDb(left), -0.12, 0.05)
  assertBelow(measureToneDb(sliceSeconds(left, 0.4), 750), -60)
})

test('the metronome clicks on each beat without drift', () => {
  const player = createPlayer(buildProject())
  const beatFrames = (60 * 48000) / 97
  player.audioEngine.setMetronome({ isEnabled: true, beatFrames, beatsPerBar: 4 })

  const { left } = player.play(0.7, 3000100)

  assertNear(findOnsetFrame(left) + 3000100 * 48, 4851 * beatFrames, 2)
})

test('a count-in clicks with the metronome off, and delays the clips', () => {
  const player = createPlayer(toneProject)
  player.audioEngine.setMetronome({ isEnabled: false, beatFrames: 12000, beatsPerBar: 4 })

  player.audioEngine.setTransport({ isPlaying: true, positionMs: 0, countInMs: 1000 })

  const { left } = player.processSeconds(1.5)
  assert.equal(findOnsetFrame(sliceSeconds(left, 0.7)), 2401)
  assertBelow(measureDifferenceDb(sliceSeconds(left, 1), tone), -120)
})

test('the microphone is not heard unless a track is monitored', () => {
  assert.equal(measurePeakDb(createPlayer(buildProject({ effects: [buildEffect()] })).processSeconds(0.1, tone).left), -Infinity)
})

test('the microphone is heard through the chain of the monitored track', () => {
  const player = createPlayer(buildProject({ effects: [buildEffect()] }))
  player.audioEngine.setMonitoredTrack('track-1')

  player.processSeconds(0.3, tone)

  assertAbove(measurePeakDb(sliceSeconds(player.processSeconds(0.3).left, 0.2)), -50)
})

test('latency on another track does not delay monitoring', () => {
  const player = createPlayer(buildProject({ tracks: [buildTrack()], effects: [buildEffect({ trackId: 'track-2', type: 'vocalTuner' })] }))
  player.audioEngine.setMonitoredTrack('track-1')
  player.play(0.1)

  assertBelow(findOnsetFrame(player.processSeconds(0.1, tone).left), 96)
})

test('a track meter shows the level after the fader', () => {
  const player = createPlayer(buildProject({ tracks: [buildTrack({ volume: 0.5 })], clips: [buildClip()] }))

  player.play(0.2)

  assertNear(player.audioEngine.readStatusValues()[STATUS_INDEX.trackPeaks], 0.25, 0.01)
})

test('a preview is heard until it is cleared', () => {
  const player = createPlayer(toneProject)
  player.play(0.1)

  player.audioEngine.previewTrackField('track-1', 'gains', { left: 0.1, right: 0.1 })
  const previewed = player.processSeconds(0.1).left
  player.audioEngine.clearPreviews()

  assertNear(measurePeakDb(sliceSeconds(previewed, 0.05)), -26, 0.01)
  assertNear(measurePeakDb(player.processSeconds(0.1).left), -6, 0.01)
})
