import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findBundleProblems } from '#cli/release/find-bundle-problems.js'

function findProblemsNaming (sourcePaths, text) {
  return findBundleProblems(sourcePaths).filter((problem) => problem.includes(text))
}

test('a file from dev/ is a problem', () => {
  assert.equal(findProblemsNaming(['/dev/seed/test-accounts.js'], 'test-accounts.js').length, 1)
})

test("a library's own dev directory is no problem", () => {
  assert.equal(findProblemsNaming(['/node_modules/library/dev/warnings.js'], 'warnings.js').length, 0)
})

test('a server codec is a problem', () => {
  assert.equal(findProblemsNaming(['/node_modules/@ffmpeg/core/index.js'], '@ffmpeg').length, 1)
})

test("a real service's missing library is a problem", () => {
  assert.equal(findProblemsNaming(['/index.js'], 'react-native-share').length, 1)
})
