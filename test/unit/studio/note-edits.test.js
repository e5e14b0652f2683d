import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  createNoteAt,
  createNoteTimebase,
  listRowPitches,
  placeNote,
  quantizeNotes,
  scaleVelocities,
  transposeNotes
} from '#core/studio/note-edits.js'
import { buildNote, buildNoteClip } from '#test/builders.js'

const BAR_CLIP = buildNoteClip({ startTick: 0, lengthTicks: 3840 })

function quantizeStart (startTick, clip = BAR_CLIP) {
  return quantizeNotes([buildNote({ startTick })], { clip, gridTicks: 480 })[0].startTick
}

test('quantize moves a note to the nearest grid line', () => {
  assert.equal(quantizeStart(700), 480)
})

test('quantize uses the grid of the project when the clip is off the beat', () => {
  assert.equal(quantizeStart(400, buildNoteClip({ startTick: 100, lengthTicks: 3840 })), 380)
})

test('quantize keeps the last note inside the clip', () => {
  assert.equal(quantizeStart(3800), 3360)
})

test('transpose moves every note by the interval', () => {
  const notes = transposeNotes([buildNote({ pitch: 60 }), buildNote({ pitch: 64 })], 12)

  assert.deepEqual(notes.map((note) => note.pitch), [72, 76])
})

test('transpose refuses to push a note out of range', () => {
  assert.equal(transposeNotes([buildNote({ pitch: 60 }), buildNote({ pitch: 120 })], 12), null)
})

test('a velocity change keeps the accents', () => {
  const notes = scaleVelocities([buildNote({ velocity: 100 }), buildNote({ velocity: 50 })], 60)

  assert.deepEqual(notes.map((note) => note.velocity), [60, 30])
})

test('a new note starts at the beginning of the tapped cell', () => {
  assert.equal(createNoteAt(buildNote(), 950, { clip: BAR_CLIP, gridTicks: 480 }).startTick, 480)
})

test('a new note ends with the clip', () => {
  assert.equal(createNoteAt(buildNote({ lengthTicks: 960 }), 3500, { clip: BAR_CLIP, gridTicks: 480 }).lengthTicks, 480)
})

test('a dropped note is stored relative to the source of a trimmed clip', () => {
  const clip = buildNoteClip({ startTick: 3840, offsetTicks: 960, lengthTicks: 3840 })
  const editor = { timebase: createNoteTimebase(clip, 120), rowPitches: [62, 61, 60] }

  const note = placeNote(buildNote({ velocity: 80 }), { rowIndex: 0, startMs: 2500, endMs: 2750 }, editor)

  assert.deepEqual(note, { pitch: 62, velocity: 80, startTick: 1920, lengthTicks: 480 })
})

test('a kit gets a row for a note that is not one of its drums', () => {
  assert.equal(listRowPitches('room-kit', [buildNote({ pitch: 100 })])[0], 100)
})
