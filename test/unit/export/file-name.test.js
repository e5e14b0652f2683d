import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getSafeBaseName } from '@roomtone/domain/exports/file-name.js'

const CASES = [
  ['keeps any script', 'Ночной автобус 夜', 'Ночной автобус 夜'],
  ['replaces characters that file systems forbid', 'AC/DC: "Live"?', 'AC DC Live'],
  ['cannot name a parent directory', '../../secret', 'secret'],
  ['is not a hidden file', '.intro', 'intro'],
  ['drops text direction controls', 'mix\u202Eexe', 'mixexe'],
  ['avoids a reserved Windows name', 'CON', 'Roomtone'],
  ['has a fallback when nothing remains', '???', 'Roomtone'],
  ['cuts a long title between characters', '🎵'.repeat(80), '🎵'.repeat(56)]
]

for (const [behavior, title, expectedName] of CASES) {
  test(`getSafeBaseName ${behavior}`, () => {
    assert.equal(getSafeBaseName(title), expectedName)
  })
}
