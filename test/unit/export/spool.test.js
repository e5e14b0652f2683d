import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CHUNK_FRAME_COUNT } from '#functions/exports/chunks.js'
import { createSpool } from '#functions/exports/spool.js'
import { scratchStore } from '#test/support/scratch-store.js'

// Enough for three pages.
const CHUNK_VALUES = Array.from({ length: 70 }, (_, index) => index + 1)

async function fillSpool (keyPrefix, channelCount = 2) {
  const spool = createSpool({ mediaStore: scratchStore, keyPrefix, channelCount, memoryPageCount: 1 })
  const createSamples = (value) => new Float32Array(CHUNK_FRAME_COUNT).fill(value)
  await spool.writeChunks(CHUNK_VALUES.map((value) => ({ left: createSamples(value), right: createSamples(-value) })))
  return spool
}

async function readAndOverwrite (spool) {
  const values = []
  for await (const { left, right } of spool.readChunks()) {
    values.push([left[0], right.at(-1)])
    left.fill(0)
  }
  return values
}

test('a spool that overflows into the media store returns the same audio on every read', async () => {
  const spool = await fillSpool('first/')
  const expectedValues = CHUNK_VALUES.map((value) => [value, -value])

  assert.deepEqual(await readAndOverwrite(spool), expectedValues)
  assert.deepEqual(await readAndOverwrite(spool), expectedValues)
})

test('a mono spool returns its left channel as both channels', async () => {
  const spool = await fillSpool('mono/', 1)

  assert.deepEqual(await readAndOverwrite(spool), CHUNK_VALUES.map((value) => [value, value]))
})

test('destroying a spool deletes its stored pages', async () => {
  const spool = await fillSpool('second/')
  assert.equal((await scratchStore.list('second/')).length, 2)

  await spool.destroy()

  assert.deepEqual(await scratchStore.list('second/'), [])
})
