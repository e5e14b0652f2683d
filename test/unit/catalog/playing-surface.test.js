import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { moveTouch } from '#core/instruments/held-notes.js'
import { PAD_BANKS, findKey, layOutKeyboard } from '#core/instruments/key-layout.js'
import { listScalePitchClasses } from '#core/instruments/scales.js'

const KEYS = layOutKeyboard({ width: 352, height: 200, octave: 4 })

test('a phone keyboard spans one octave from C', () => {
  assert.deepEqual(KEYS.map((key) => key.pitch).sort(), [60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72])
})

test('a black key covers the back of its white neighbors but not their front', () => {
  assert.deepEqual([10, 190].map((y) => findKey(KEYS, { x: 40, y }).pitch), [61, 60])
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
