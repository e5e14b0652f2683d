import assert from 'node:assert/strict'

export function assertNear (actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected} within ${tolerance}, received ${actual}`)
}

export function assertBelow (actual, limit) {
  assert.ok(actual < limit, `expected less than ${limit}, received ${actual}`)
}

export function assertAbove (actual, limit) {
  assert.ok(actual > limit, `expected more than ${limit}, received ${actual}`)
}
