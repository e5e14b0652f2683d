import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { i18n } from '#locales/i18n.js'

const SOURCE_DIRECTORY = 'src'
// Matches t('key') and messageKey: 'key'. A key that is built at run time is not checked.
const LITERAL_KEY_PATTERN = /(?:\bt\(|messageKey: )'([\w.]+)'/g

function listLiteralKeys () {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((filePath) => filePath.endsWith('.js'))
  const source = filePaths.map((filePath) => readFileSync(join(SOURCE_DIRECTORY, filePath), 'utf8')).join('\n')
  return [...source.matchAll(LITERAL_KEY_PATTERN)].map(([, key]) => key)
}

test('every literal translation key has an English string', () => {
  // With a count, a key that has only plural forms is found too.
  const missingKeys = listLiteralKeys().filter((key) => !i18n.exists(key, { count: 1 }))

  expect(missingKeys).toEqual([])
})
