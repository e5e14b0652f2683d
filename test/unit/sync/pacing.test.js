import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getPacing, updateActivity } from '#functions/sync/pacing.js'

function recordCommits ({ editorCount, instanceCount }) {
  const commits = Array.from({ length: editorCount }, (_, index) => ({
    userIds: [`user-${index}`],
    instanceId: `instance-${index % instanceCount}`,
    nowMs: 0
  }))
  return commits.reduce(updateActivity, {})
}

const UNPACED = { nextBatchDelayMs: 0, nextCallDelayMs: 0 }

for (const instanceCount of [1, 2]) {
  test(`two editors are not paced with an instance count of ${instanceCount}`, () => {
    assert.deepEqual(getPacing(recordCommits({ editorCount: 2, instanceCount })), UNPACED)
  })
}

test('with eight editors on one instance, the instance pauses and the clients do not', () => {
  assert.deepEqual(getPacing(recordCommits({ editorCount: 8, instanceCount: 1 })), { nextBatchDelayMs: 35, nextCallDelayMs: 0 })
})

test('with eight editors on several instances, each client pauses between calls', () => {
  assert.deepEqual(getPacing(recordCommits({ editorCount: 8, instanceCount: 2 })), { nextBatchDelayMs: 0, nextCallDelayMs: 450 })
})

test('editors who have stopped no longer slow the others', () => {
  const activity = recordCommits({ editorCount: 8, instanceCount: 2 })

  assert.deepEqual(getPacing(updateActivity(activity, { userIds: ['user-0'], instanceId: 'instance-0', nowMs: 3000 })), UNPACED)
})
