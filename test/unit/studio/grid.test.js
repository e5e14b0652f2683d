import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getSnapIntervalMs, listRulerTicks } from '#core/studio/grid.js'
import { formatBarPosition, formatTime, getBarPosition } from '#core/studio/time-format.js'

const SONG = { type: 'music', tempoBpm: 120, timeSignature: '4/4' }
const EPISODE = { ...SONG, type: 'podcast' }

function listLabels (project, renderWindow) {
  return listRulerTicks(project, renderWindow).map((tick) => tick.label)
}

test('the ruler of a song counts bars', () => {
  assert.deepEqual(listLabels(SONG, { pixelsPerMs: 0.032, startMs: 0, endMs: 6000 }), ['1', '2', '3', '4'])
})

test('the ruler of a song counts beats when zoomed in', () => {
  assert.deepEqual(listLabels(SONG, { pixelsPerMs: 0.2, startMs: 1500, endMs: 2500 }), ['1.4', '2', '2.2'])
})

test('the ruler of a podcast counts minutes across a whole hour', () => {
  const labels = listLabels(EPISODE, { pixelsPerMs: 298 / 3600000, startMs: 0, endMs: 3600000 })

  assert.deepEqual(labels, ['0:00', '15:00', '30:00', '45:00', '60:00'])
})

test('snapping to bars follows the time signature', () => {
  assert.equal(getSnapIntervalMs({ ...SONG, timeSignature: '6/8' }, 'bar'), 1500)
})

test('a time is truncated, so that it never shows a second that has not begun', () => {
  assert.equal(formatTime(59999, 2), '0:59.99')
})

test('a position rounded down to whole milliseconds stays in its beat', () => {
  assert.equal(formatBarPosition(652, { beatMs: 60000 / 92, beatsPerBar: 4 }), '1.2')
})

test('a bar line that was rounded down is in its own bar', () => {
  assert.deepEqual(getBarPosition(2474, { beatMs: 60000 / 97, beatsPerBar: 4 }), { bar: 2, beat: 1 })
})
