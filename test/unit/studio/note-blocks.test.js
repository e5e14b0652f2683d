import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getDraggedPlacement } from '#core/studio/block-drag.js'
import { createNoteBlock, findNoteAt, getDropEdit, getMarqueeArea, listNotesInArea, placeNotes } from '#core/studio/note-blocks.js'
import { createNoteTimebase } from '#core/studio/note-edits.js'
import { buildNote, buildNoteClip } from '#test/builders.js'

// A beat is 960 ticks and 500 ms.
const ROLL = { timebase: createNoteTimebase(buildNoteClip({ startTick: 0, lengthTicks: 3840 }), 120), rowPitches: [64, 63, 62, 61, 60] }
const PHRASE = [buildNote({ pitch: 60, startTick: 0, lengthTicks: 480 }), buildNote({ pitch: 62, startTick: 970, lengthTicks: 470 })]

function dragPhrase (drag) {
  const block = createNoteBlock(PHRASE, ROLL)
  const placement = getDraggedPlacement({ block, part: 'body', deltaMs: 0, deltaRows: 0, snapIntervalMs: 0, pixelsPerMs: 1, ...drag })
  return placeNotes({ block, part: 'body', placement }, ROLL)
}

test('a moved group keeps its rhythm when it snaps', () => {
  assert.deepEqual(dragPhrase({ deltaMs: 520, snapIntervalMs: 250 }).map((note) => note.startTick), [960, 1930])
})

test('a group stops where its last note reaches the end of the clip', () => {
  assert.deepEqual(dragPhrase({ deltaMs: 9000 }).map((note) => note.startTick), [2400, 3370])
})

test('a group keeps its intervals at the top row', () => {
  assert.deepEqual(dragPhrase({ deltaRows: -9 }).map((note) => note.pitch), [62, 64])
})

test('a group keeps its intervals at the bottom row', () => {
  assert.deepEqual(dragPhrase({ deltaRows: 9 }).map((note) => note.pitch), [60, 62])
})

test('a dropped note is stored relative to the source of a trimmed clip', () => {
  const roll = { ...ROLL, timebase: createNoteTimebase(buildNoteClip({ startTick: 3840, offsetTicks: 960, lengthTicks: 3840 }), 120) }
  const block = createNoteBlock([buildNote({ velocity: 80, startTick: 960, lengthTicks: 480 })], roll)

  const notes = placeNotes({ block, part: 'body', placement: { rowIndex: 2, startMs: 2500, endMs: 2750 } }, roll)

  assert.deepEqual(notes, [{ pitch: 62, velocity: 80, startTick: 1920, lengthTicks: 480 }])
})

test('a drop leaves out a note that a collaborator deleted during the drag', () => {
  const drop = { block: createNoteBlock(PHRASE, ROLL), part: 'body', placement: { rowIndex: 2, startMs: 500, endMs: 1250 } }

  const edit = getDropEdit(drop, [PHRASE[1]], ROLL)

  assert.deepEqual(edit, { previousNotes: [PHRASE[1]], nextNotes: [{ ...PHRASE[1], startTick: 1930 }] })
})

test('a rectangle that is drawn upwards encloses the notes that it touches', () => {
  const area = getMarqueeArea(4, { startMs: 300, endMs: 600, rowIndex: 2 })

  assert.deepEqual(listNotesInArea(PHRASE, area, ROLL), [PHRASE[1]])
})

test('a note one point wide is found from 21 points away', () => {
  assert.equal(findNoteAt(PHRASE, { timeMs: 125 + 21 * 250, row: 4.5, pixelsPerMs: 1 / 250, targetWidth: 44 }, ROLL), PHRASE[0])
})
