import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const GENERATED_DIRECTORIES = ['.expo/', 'android/', 'build/', 'ios/', 'screenshots/', 'test-results/', 'tmp/']
const APP_FILES = ['index.js', 'src/**', 'packages/domain/**', 'modules/*/js/**']

const importBans = {
  tooling: { regex: '^(#|(\\.\\.?/)+)(dev|test|cli)/', message: 'Shipped code must not import dev/, test/ or cli/.' },
  services: { regex: '^(#|(\\.\\./)+)services/', message: 'Only an entry point imports src/services/.' },
  views: { regex: '^(#|(\\.\\./)+)(views|styles)/', message: 'Imports point from views to core, never back.' },
  core: { regex: '^#core/', message: 'This layer must not depend on src/core/.' },
  server: { regex: '^(#functions/|firebase-admin|firebase-functions|node:)', message: 'App code must not import server code.' },
  react: { regex: '^(react$|react-native|expo)', message: 'This layer must load in Node, without React Native.' },
  firebase: { regex: '^firebase/', message: 'Reach Firebase through the backend and auth services.' }
}

function banImports (files, banNames) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: banNames.map((name) => importBans[name]) }] } }
}

const HERMES_MESSAGE = 'Hermes does not implement this.'
const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage']
const MISSING_HERMES_GLOBALS = ['crypto', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Iterator', 'Buffer']
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' }
]
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
  '[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]'
].join('')

// neostandard applies its JSX rules only to .jsx files, and the views are .js files.
function applyJsxRulesEverywhere (config) {
  return config.name?.endsWith('/jsx') ? { ...config, ignores: [] } : config
}

export default [
  ...neostandard({ ignores: GENERATED_DIRECTORIES }).map(applyJsxRulesEverywhere),
  reactHooks.configs['recommended-latest'],
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-empty': ['error', { allowEmptyCatch: false }],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // It rejects handlers whose names come from a library, such as react-hook-form's field.onChange.
      'react/jsx-handler-names': 'off'
    }
  },
  {
    files: APP_FILES,
    languageOptions: { globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map((name) => ({ name, message: 'A phone has no DOM.' })),
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))
      ],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE }))],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers. Spread the iterator into an array.' },
        { selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]', message: 'Browser behavior belongs in dev/.' }
      ]
    }
  },
  banImports(['index.js', 'modules/*/js/**'], ['tooling', 'server']),
  banImports(['src/services/**'], ['tooling', 'server', 'views', 'core']),
  banImports(['src/views/**', 'src/styles/**', 'src/locales/**'], ['tooling', 'server', 'services', 'firebase']),
  banImports(['src/core/**'], ['tooling', 'server', 'services', 'views', 'react', 'firebase']),
  banImports(['packages/domain/**'], ['tooling', 'server', 'services', 'views', 'core', 'react', 'firebase']),
  banImports(['functions/**'], ['tooling', 'services', 'views', 'core', 'react']),
  {
    // These host the WebAssembly core in Node and in the preview. `npm run bundle` fails if the app imports them.
    files: ['modules/native-audio/js/{node-files,wasm-instance}.js'],
    rules: { 'no-restricted-globals': 'off', 'no-restricted-imports': ['error', { patterns: [importBans.tooling] }] }
  },
  {
    files: ['dev/browser/**', 'test/e2e/**', 'test/screenshots/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.audioWorklet } }
  },
  { files: ['test/views/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture calls a parameter named `use`, which is not React's hook.
  { files: ['test/e2e/**', 'test/screenshots/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } }
]
