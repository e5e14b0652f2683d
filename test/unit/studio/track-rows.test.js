import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listTrackRows } from '#core/studio/track-rows.js'
import { buildTrack } from '#test/builders.js'

const TRACKS = ['vocals', 'bass', 'drums'].map((id) => buildTrack({ id }))
const listRowIndexes = (move) => listTrackRows(TRACKS, move).map((row) => row.rowIndex)

test('the tracks that a dragged track passes move up', () => {
  assert.deepEqual(listRowIndexes({ trackId: 'vocals', rowIndex: 2 }), [2, 0, 1])
})

test('the rows keep their order when a collaborator deletes the dragged track', () => {
  assert.deepEqual(listRowIndexes({ trackId: 'deleted', rowIndex: 1 }), [0, 1, 2])
})
