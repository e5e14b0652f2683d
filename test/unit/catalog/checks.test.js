import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getSignature } from '#cli/catalog/audio/measurements.js'
import { createDuplicateFinder, findInstrumentProblems, findLoopProblems } from '#cli/catalog/checks.js'
import { wrapTail } from '#cli/catalog/loops/build-loop.js'

const FRAME_COUNT = 4800

function createTone ({ cycleCount = 10, peak = 0.5 } = {}) {
  const channel = Float32Array.from({ length: FRAME_COUNT }, (_, frame) => peak * Math.sin(2 * Math.PI * cycleCount * frame / FRAME_COUNT + 1))
  return [channel, channel]
}

const checkLoop = (fields) => findLoopProblems({
  channels: createTone(),
  expectedFrameCount: FRAME_COUNT,
  lufs: -20,
  targetLufs: -20,
  ...fields
})

const FAULTY_LOOPS = [
  ['silence', { lufs: -Infinity }, /silent/],
  ['clipping', { channels: createTone({ peak: 1 }) }, /clips/],
  ['the wrong loudness', { lufs: -22 }, /LUFS/],
  ['the wrong length', { expectedFrameCount: FRAME_COUNT + 1 }, /frames/],
  ['a click at the seam', { channels: createTone({ cycleCount: 10.5 }) }, /clicks/]
]

test('a clean loop has no problems', () => {
  assert.deepEqual(checkLoop({}), [])
})

for (const [fault, fields, expectedProblem] of FAULTY_LOOPS) {
  test(`the loop check finds ${fault}`, () => {
    assert.match(checkLoop(fields).join(), expectedProblem)
  })
}

test('the instrument check finds a file above 8 MB', () => {
  assert.match(findInstrumentProblems({ sizeBytes: 8_000_001, peak: 0.5, lufs: -22, targetLufs: -22 }).join(), /bytes/)
})

test('a sound is a duplicate of the same sound at another level, and not of a different one', () => {
  const findDuplicate = createDuplicateFinder()
  const tones = { original: {}, different: { cycleCount: 11 }, quieter: { peak: 0.1 } }

  const duplicateIds = Object.entries(tones).map(([id, tone]) => findDuplicate({
    id,
    frameCount: FRAME_COUNT,
    signature: getSignature(createTone(tone))
  }))

  assert.deepEqual(duplicateIds, [null, null, 'original'])
})

test('wrapTail adds what rings past the end onto the start', () => {
  const channel = new Float32Array(100_000)
  channel[10] = 0.25
  channel[FRAME_COUNT + 10] = 0.5

  assert.equal(wrapTail(channel, FRAME_COUNT)[10], 0.75)
})
