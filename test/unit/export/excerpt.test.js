import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createPeakExcerpt } from '#functions/exports/excerpt.js'

function createChunk (peak) {
  return { left: Float32Array.of(0, 0), right: Float32Array.of(0, -peak) }
}

test('an excerpt keeps the 16 chunks with the highest peaks', () => {
  const highPeaks = Array.from({ length: 16 }, (_, index) => 100 - index)
  const excerpt = createPeakExcerpt()

  for (const peak of [1, 2, ...highPeaks, 3]) excerpt.addChunk(createChunk(peak))

  assert.deepEqual(excerpt.readChunks(), highPeaks.map(createChunk))
})

test('an excerpt is unchanged when a chunk is overwritten after it was added', () => {
  const excerpt = createPeakExcerpt()
  const chunk = createChunk(1)

  excerpt.addChunk(chunk)
  chunk.right.fill(0)

  assert.deepEqual(excerpt.readChunks(), [createChunk(1)])
})
