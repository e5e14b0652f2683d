import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'
import { assertAbove, assertNear } from '#test/support/assertions.js'
import { measurePeakDb, measureToneDb } from '#test/support/measurements.js'
import { sliceSeconds } from '#test/support/signals.js'
import { createMediaLibrary, INSTRUMENT_ROOT_HZ } from './support/media-library.js'
import { createLivePlayer, findOnsetFrame } from './support/render.js'

const TRACK_ID = 'instrument-track-1'
const library = createMediaLibrary()
library.addInstrument('sine')

function createPlayer (notes = []) {
  const player = createLivePlayer(library)
  const tracks = [buildTrack({ id: TRACK_ID, kind: 'instrument', instrumentId: 'sine' })]
  player.setProject(buildProject({ tracks, clips: [buildNoteClip({ notes })] }))
  return player
}

function collectPlayedNotes ({ audioEngine }) {
  const playedNotes = []
  audioEngine.subscribeToPlayedNotes((note) => playedNotes.push(note))
  return playedNotes
}

test('a note starts at its tick', () => {
  const { left } = createPlayer([buildNote({ startTick: 481 })]).play(0.5)

  assertNear(findOnsetFrame(left, 1e-5), 481 * 25, 2)
})

test('a note is released at its end', () => {
  const { left } = createPlayer([buildNote({ lengthTicks: 480 })]).play(0.5)

  assertAbove(measurePeakDb(sliceSeconds(left, 0.24, 0.25)), -30)
  assert.equal(measurePeakDb(sliceSeconds(left, 0.3)), -Infinity)
})

test('a long note is heard when playback starts inside it', () => {
  assertAbove(measurePeakDb(createPlayer([buildNote({ lengthTicks: 3840 })]).play(0.1, 1000).left), -30)
})

test('a stop releases the notes that are sounding', () => {
  const player = createPlayer([buildNote({ lengthTicks: 3840 })])
  player.play(0.1)

  player.audioEngine.setTransport({ isPlaying: false, positionMs: 100 })

  assert.equal(measurePeakDb(sliceSeconds(player.processSeconds(0.2).left, 0.1)), -Infinity)
})

test('a played note sounds at its pitch while the transport is stopped', () => {
  const player = createPlayer()

  player.audioEngine.noteOn(TRACK_ID, 72, 127)

  assertAbove(measureToneDb(sliceSeconds(player.processSeconds(0.2).left, 0.1), 2 * INSTRUMENT_ROOT_HZ), -20)
})

test('a played note is reported with its timeline position', () => {
  const player = createPlayer()
  const playedNotes = collectPlayedNotes(player)
  player.play(0.25, 1000)

  player.audioEngine.noteOn(TRACK_ID, 64, 90)
  player.processSeconds(0.01)

  assert.deepEqual(playedNotes, [{
    trackId: TRACK_ID,
    pitch: 64,
    velocity: 90,
    timelineMs: 1250,
    transportState: 'playing',
    loopPassIndex: 0
  }])
})

test('the sustain pedal postpones the release of a note until it is lifted', () => {
  const player = createPlayer()
  const playedNotes = collectPlayedNotes(player)
  player.play(0.1)
  player.audioEngine.setSustain(TRACK_ID, true)
  player.audioEngine.noteOn(TRACK_ID, 64, 90)
  player.audioEngine.noteOff(TRACK_ID, 64)
  player.processSeconds(0.2)

  player.audioEngine.setSustain(TRACK_ID, false)
  player.processSeconds(0.01)

  assert.deepEqual(playedNotes.map(({ velocity, timelineMs }) => [velocity, timelineMs]), [[90, 100], [0, 300]])
})
