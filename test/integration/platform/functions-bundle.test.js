import '#dev/stack/use-emulators.js'
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { execa } from 'execa'
import { bundleFunctions } from '#cli/release/bundle-functions.js'

const directory = await mkdtemp(path.join(os.tmpdir(), 'roomtone-functions-'))
const sourcePaths = await bundleFunctions(directory)
const manifest = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'))

// Stands in for `npm install`: the bundle can reach its declared dependencies and nothing else.
for (const name of Object.keys(manifest.dependencies)) {
  const linkPath = path.join(directory, 'node_modules', name)
  await mkdir(path.dirname(linkPath), { recursive: true })
  await symlink(path.resolve('node_modules', name), linkPath, 'junction')
}

after(() => rm(directory, { recursive: true }))

async function listFunctionNames (entryExpression, workingDirectory) {
  const { stdout } = await execa(process.execPath, ['--print', `Object.keys(${entryExpression}).join()`], { cwd: workingDirectory })
  return stdout.split(',')
}

test('the bundle loads outside the repository and exports the functions that the emulator runs', async () => {
  const [deployedNames, emulatedNames] = await Promise.all([
    listFunctionNames("require('./')", directory),
    listFunctionNames("require('./dev/functions/index.js').functions", process.cwd())
  ])

  assert.deepEqual(deployedNames, emulatedNames)
})

test('the bundle contains nothing from dev/, test/ or cli/', () => {
  assert.deepEqual(sourcePaths.filter((sourcePath) => /^(dev|test|cli)\//.test(sourcePath)), [])
})

test('every worker and WebAssembly file that the bundle names is beside it', async () => {
  const source = await readFile(path.join(directory, 'index.js'), 'utf8')
  const fileNames = [...source.matchAll(/new URL\("\.\/([^"]+)", import\.meta\.url\)/g)].map((match) => match[1])

  assert.ok(fileNames.includes('mix-worker.js'))
  assert.deepEqual(fileNames.filter((fileName) => !existsSync(path.join(directory, fileName))), [])
})
