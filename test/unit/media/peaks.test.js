import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'

const HEADER = [...Buffer.from('RTPK'), 1, 0, 0xE0, 0x01]
const FUZZ_OPTIONS = { seed: 1, numRuns: 5000 }

test('parsePeaks decodes amplitudes and loudness bytes', () => {
  const { peakDurationMs, peaks, loudnessBytes } = parsePeaks(Uint8Array.from([...HEADER, 0, 7, 255, 9]))

  assert.deepEqual([peakDurationMs, [...peaks], [...loudnessBytes]], [10, [0, 1], [7, 9]])
})

test('parsePeaks reads a view that starts inside its buffer', () => {
  assert.equal(parsePeaks(Uint8Array.from([9, 9, 9, ...HEADER]).subarray(3)).framesPerPeak, 480)
})

test('parsePeaks refuses a later format version', () => {
  assert.throws(() => parsePeaks(Uint8Array.from(HEADER).with(4, 2)), /version must be 1, received 2/)
})

test('parsePeaks answers damaged files with bounded peaks or one of its own errors', () => {
  const damagedFile = fc.record({ body: fc.uint8Array({ maxLength: 64 }), index: fc.nat(15), value: fc.nat(255), length: fc.nat(72) })

  fc.assert(fc.property(damagedFile, ({ body, index, value, length }) => {
    const bytes = Uint8Array.from([...HEADER, ...body]).fill(value, index, index + 1).subarray(0, length)
    try {
      const { peaks, peakDurationMs } = parsePeaks(bytes)
      return peakDurationMs > 0 && peaks.length <= bytes.length && peaks.every((peak) => peak >= 0 && peak <= 1)
    } catch (error) {
      return error instanceof RangeError && / must /.test(error.message)
    }
  }), FUZZ_OPTIONS)
})
