import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ESLint } from 'eslint'

const eslint = new ESLint()

const forbiddenSources = [
  ['a view cannot import dev/', 'src/views/example.js', "import '#dev/start.js'", 'no-restricted-imports'],
  ['a function cannot import dev/ by a relative path', 'functions/src/example.js', "import '../../dev/start.js'", 'no-restricted-imports'],
  ['a view cannot import a service', 'src/views/example.js', "import '#services/share.js'", 'no-restricted-imports'],
  ['core cannot import a view', 'src/core/example.js', "import '#views/root.js'", 'no-restricted-imports'],
  ['core cannot import React Native', 'src/core/example.js', "import 'react-native'", 'no-restricted-imports'],
  ['the domain cannot import core', 'packages/domain/src/example.js', "import '#core/store.js'", 'no-restricted-imports'],
  ['app code cannot use the DOM', 'src/views/example.js', 'document.close()', 'no-restricted-globals'],
  ['app code cannot use toSorted', 'src/core/example.js', 'console.log([].toSorted())', 'no-restricted-properties'],
  ['app code cannot use an iterator helper', 'src/core/example.js', 'new Map().values().toArray()', 'no-restricted-syntax']
]

for (const [title, filePath, source, expectedRuleId] of forbiddenSources) {
  test(title, async () => {
    const [{ messages }] = await eslint.lintText(`${source}\n`, { filePath })

    assert.deepEqual(messages.map(({ ruleId }) => ruleId), [expectedRuleId])
  })
}
