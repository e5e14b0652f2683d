import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createBatcher } from '#functions/sync/create-batcher.js'

const buildRequest = (userId, fields) => ({ projectId: 'project-1', userId, ...fields })

/** Submits all `requests` at once. Resolves the user ids of each batch, and each request's result or error message. */
async function submitAll (requests) {
  const batches = []
  const submit = createBatcher(async (batch) => {
    batches.push(batch.map(({ userId }) => userId))
    if (batch.some(({ isTooLarge }) => isTooLarge)) throw new Error('too large')
    const results = batch.map(({ userId, isRefused }) => (isRefused ? Promise.reject(new Error('refused')) : userId))
    return { outcomes: await Promise.allSettled(results), nextBatchDelayMs: 0 }
  })
  const results = await Promise.all(requests.map((request) => submit(request).catch((error) => error.message)))
  return { batches, results }
}

test('requests that arrive during a batch share the next one', async () => {
  const { batches } = await submitAll([buildRequest('a'), buildRequest('b'), buildRequest('c')])

  assert.deepEqual(batches, [['a'], ['b', 'c']])
})

test('a user\'s second request waits for a later batch', async () => {
  const { batches } = await submitAll([buildRequest('a'), buildRequest('b'), buildRequest('b'), buildRequest('c')])

  assert.deepEqual(batches, [['a'], ['b', 'c'], ['b']])
})

test('requests for different projects never share a batch', async () => {
  const { batches } = await submitAll([buildRequest('a'), buildRequest('b'), buildRequest('c', { projectId: 'project-2' })])

  assert.deepEqual(batches, [['a'], ['c'], ['b']])
})

test('each request of a batch gets its own outcome', async () => {
  const { results } = await submitAll([buildRequest('a'), buildRequest('b', { isRefused: true }), buildRequest('c')])

  assert.deepEqual(results, ['a', 'refused', 'c'])
})

test('a request that fails its whole batch does not fail the others', async () => {
  const { results } = await submitAll([buildRequest('a'), buildRequest('b', { isTooLarge: true }), buildRequest('c')])

  assert.deepEqual(results, ['a', 'too large', 'c'])
})
