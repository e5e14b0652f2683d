import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getNextCallDelayMs, updateInstanceActivity } from '#functions/sync/pacing.js'

function recordInstances (instanceCount) {
  const instanceIds = Array.from({ length: instanceCount }, (_, index) => `instance-${index}`)
  return instanceIds.reduce((activity, instanceId) => updateInstanceActivity(activity, { instanceId, nowMs: 0 }), {})
}

test('the clients of two instances are not paced', () => {
  assert.equal(getNextCallDelayMs(recordInstances(2)), 0)
})

test('the clients of eight instances pause between calls', () => {
  assert.equal(getNextCallDelayMs(recordInstances(8)), 450)
})

test('instances that have stopped writing no longer slow the clients', () => {
  assert.equal(getNextCallDelayMs(updateInstanceActivity(recordInstances(8), { instanceId: 'instance-0', nowMs: 3000 })), 0)
})
