import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getNextCallDelayMs, updateEditorActivity } from '#functions/sync/pacing.js'

function recordEditors (editorCount) {
  const userIds = Array.from({ length: editorCount }, (_, index) => `user-${index}`)
  return userIds.reduce((activity, userId) => updateEditorActivity(activity, { userId, nowMs: 0 }), {})
}

test('two editors are not paced', () => {
  assert.equal(getNextCallDelayMs(recordEditors(2)), 0)
})

test('eight editors each pause between calls', () => {
  assert.equal(getNextCallDelayMs(recordEditors(8)), 450)
})

test('editors who have stopped no longer slow the others', () => {
  assert.equal(getNextCallDelayMs(updateEditorActivity(recordEditors(8), { userId: 'user-0', nowMs: 3000 })), 0)
})
