// Builds both release bundles to Hermes bytecode, and checks what they contain. Xcode and Gradle make the bundles that ship.

import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'
import { execaNode } from 'execa'
import { EXPO_ENVIRONMENT } from '#dev/stack/start-metro.js'
import { findBundleProblems } from './release/find-bundle-problems.js'

const OUTPUT_DIRECTORY = 'build/bundles'
const PLATFORMS = ['ios', 'android']

function readSourcePaths (bundlePath) {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources
}

await execaNode('node_modules/expo/bin/cli', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir', OUTPUT_DIRECTORY
], {
  // The example settings make the result the same on every machine.
  env: { ...EXPO_ENVIRONMENT, ...parseEnv(readFileSync('.env.example', 'utf8')) },
  stdio: 'inherit',
  ipc: false
})

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const problems = findBundleProblems(readSourcePaths(bundlePath))
  if (problems.length > 0) process.exitCode = 1

  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1)
  console.log(`${platform}: ${bundlePath}, ${sizeMegabytes} MB, ${problems.length === 0 ? 'ok' : `FAILED\n  ${problems.join('\n  ')}`}`)
}
