// On a phone, a worklet that calls an ordinary function throws. The browser and Jest run both on one thread and hide that.

import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { test } from 'node:test'

import babel from '@babel/core'

const WORKLET_HOOKS = ['useAnimatedProps', 'useAnimatedReaction', 'useAnimatedStyle', 'useDerivedValue', 'useFrameCallback']
const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets']

const parseSource = (source) => babel.parseSync(source, { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } })
const hasDirective = (node) => node?.body?.directives?.some((directive) => directive.value.value === 'worklet') ?? false
const isWorklet = (functionPath) => hasDirective(functionPath.node) || WORKLET_HOOKS.includes(functionPath.parent.callee?.name)

function isImportedWorklet (specifierPath, filePath) {
  const moduleName = specifierPath.parent.source.value
  if (WORKLET_LIBRARIES.includes(moduleName)) return true
  const { program } = parseSource(readFileSync(createRequire(filePath).resolve(moduleName), 'utf8'))
  return hasDirective(program.body.find((node) => node.declaration?.id?.name === specifierPath.node.imported?.name)?.declaration)
}

// The Babel plugin turns a worklet into a constant that captures its callees, so they must be defined before it.
function isCallable (binding, workletPath, filePath) {
  if (binding.kind === 'module') return isImportedWorklet(binding.path, filePath)
  const definition = binding.path.isFunction() ? binding.path : binding.path.get('init')
  // A function that arrives as a value, such as one of the audio engine's, cannot be judged from the source.
  if (!definition.isFunction()) return true
  const isDefinedLater = binding.scope === workletPath.parentPath.scope && definition.node.start > workletPath.node.start
  return hasDirective(definition.node) && !isDefinedLater
}

function listUnsafeCalls (source, filePath) {
  const calleeNames = []
  babel.traverse(parseSource(source), {
    CallExpression (callPath) {
      const workletPath = callPath.findParent((parent) => parent.isFunction() && isWorklet(parent))
      const binding = callPath.scope.getBinding(callPath.node.callee.name)
      if (!workletPath || !binding || binding.path.isDescendant(workletPath)) return
      if (!isCallable(binding, workletPath, filePath)) calleeNames.push(callPath.node.callee.name)
    }
  })
  return calleeNames
}

test('a call from a worklet to an ordinary function is reported', () => {
  const source = 'const double = (value) => value * 2; useDerivedValue(() => double(1))'

  assert.deepEqual(listUnsafeCalls(source, path.resolve('example.js')), ['double'])
})

test('every function that a worklet of the app calls is a worklet', () => {
  const filePaths = readdirSync('src', { recursive: true }).filter((name) => name.endsWith('.js')).map((name) => path.resolve('src', name))

  const unsafeCalls = filePaths.flatMap((filePath) => {
    const source = readFileSync(filePath, 'utf8')
    const hasWorklets = source.includes("'worklet'") || source.includes('react-native-reanimated')
    return hasWorklets ? listUnsafeCalls(source, filePath).map((name) => `${filePath}: ${name}`) : []
  })

  assert.deepEqual(unsafeCalls, [])
})
