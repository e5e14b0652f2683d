import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  createFollowingCopies,
  createNoteAt,
  getCenterRow,
  listRowPitches,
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

function listCopyStarts (startTicks, lengthTicks) {
  const notes = startTicks.map((startTick) => buildNote({ startTick, lengthTicks }))
  return createFollowingCopies(notes, { gridTicks: 240, beatTicks: 960, barTicks: 3840 }).map((note) => note.startTick)
}

test('a copy starts at the grid step after its note', () => {
  assert.deepEqual(listCopyStarts([480], 400), [960])
})

test('the copy of a short phrase follows it directly', () => {
  assert.deepEqual(listCopyStarts([0, 480], 480), [960, 1440])
})

test('the copy of a bar that ends in a short rest starts a bar later', () => {
  assert.deepEqual(listCopyStarts([0, 3360], 240), [3840, 7200])
})

test('the copy of a bar whose last note is released late starts a bar later', () => {
  assert.deepEqual(listCopyStarts([0, 2900], 1000), [3840, 6740])
})

function getCenterRowOfChord (visibleRowCount) {
  const notes = [60, 61, 64].map((pitch) => buildNote({ pitch }))
  return getCenterRow(notes, { rowPitches: [64, 63, 62, 61, 60], centerPitch: 60, visibleRowCount })
}

test('notes that fit the editor are centered as a whole', () => {
  assert.equal(getCenterRowOfChord(5), 2.5)
})

test('notes that do not fit are centered on their median, so that some are in view', () => {
  assert.equal(getCenterRowOfChord(2), 3.5)
})

test('a kit gets a row for a note that is not one of its drums', () => {
  assert.equal(listRowPitches('room-kit', [buildNote({ pitch: 100 })])[0], 100)
})
