import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { moveTouch } from '#core/instruments/held-notes.js'
import { MIN_KEYBOARD_HEIGHT, MIN_PADS_HEIGHT, PAD_BANKS, findKey, layOutKeyboard, layOutPads } from '#core/instruments/key-layout.js'
import { listScalePitchClasses } from '#core/instruments/scales.js'

const KEYS = layOutKeyboard({ width: 352, height: 200, octave: 4 })

test('a phone keyboard spans one octave from C', () => {
  assert.deepEqual(KEYS.map((key) => key.pitch).sort(), [60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72])
})

test('a black key covers the back of its white neighbors but not their front', () => {
  assert.deepEqual([10, 190].map((y) => findKey(KEYS, { x: 40, y }).pitch), [61, 60])
})

/** Returns whether a 44-point square at the middle of the front edge of `key` plays only that key. */
function hasFullTarget (keys, key) {
  const corners = [-21.9, 21.9].flatMap((offsetX) => [0.1, 43.9].map((offsetY) => ({
    x: key.x + key.width / 2 + offsetX,
    y: key.y + key.height - offsetY
  })))
  return corners.every((corner) => findKey(keys, corner) === key)
}

for (const width of [320, 358, 812]) {
  test(`every key of a keyboard ${width} points wide has a 44-point target`, () => {
    const keys = layOutKeyboard({ width, height: MIN_KEYBOARD_HEIGHT, octave: 4 })

    assert.deepEqual(keys.filter((key) => !hasFullTarget(keys, key)), [])
  })
}

test('the narrowest phone still has all twelve notes', () => {
  assert.equal(layOutKeyboard({ width: 320, height: 200, octave: 4 }).length, 12)
})

test('every pad has a 44-point target at the smallest size', () => {
  const pads = layOutPads({ width: 288, height: MIN_PADS_HEIGHT, bankId: 'kit' })

  assert.deepEqual(pads.filter((pad) => !hasFullTarget(pads, pad)), [])
})

test('a touch outside the surface hits no key', () => {
  assert.equal(findKey(KEYS, { x: 40, y: -1 }), null)
})

test('the pad banks hold every drum once', () => {
  assert.deepEqual(Object.values(PAD_BANKS).flat(2).sort(), Object.keys(DRUM_PITCHES).sort())
})

test('sliding to another key ends one note and starts the next', () => {
  assert.deepEqual(moveTouch({ 0: 60, 1: 67 }, 0, 62), { pitchesByTouchId: { 0: 62, 1: 67 }, endedPitch: 60, startedPitch: 62 })
})

test('moving within a key does not strike it again', () => {
  assert.equal(moveTouch({ 0: 60 }, 0, 60).startedPitch, null)
})

test('a note that another finger holds does not end', () => {
  assert.equal(moveTouch({ 0: 60, 1: 60 }, 0, null).endedPitch, null)
})

test('a minor scale starts on its tonic', () => {
  assert.deepEqual(listScalePitchClasses('F#m'), [6, 8, 9, 11, 1, 2, 4])
})
