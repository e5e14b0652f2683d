import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertTravelToVolume, convertVolumeToTravel, formatVolume } from '#core/studio/mixer-values.js'

test('a fader close to 0 dB settles on it', () => {
  assert.equal(convertTravelToVolume(convertVolumeToTravel(1) + 0.005), 1)
})

test('the top of a fader is the highest volume', () => {
  assert.equal(convertTravelToVolume(1), 1.5)
})

test('half the volume reads as minus 6 dB', () => {
  assert.equal(formatVolume(0.5), '−6.0')
})

test('silence reads as minus infinity', () => {
  assert.equal(formatVolume(0), '−∞')
})
