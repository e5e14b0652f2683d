// Usage: node cli/run-native-tests.js [AREA...]
// Builds and runs the C++ tests in modules/native-audio/test/<AREA>/. TEST_FILTER selects tests by part of the title.

import { execFile } from 'node:child_process'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { buildExecutable, limitConcurrency } from './engine-build/build-native.js'
import { listFiles, listUnitPaths, MODULE_DIRECTORY, ROOT_DIRECTORY } from './engine-build/source-files.js'

const TEST_DIRECTORY = path.join(MODULE_DIRECTORY, 'test')
const THREAD_TEST_SUFFIX = '-threads-test.cpp'

function listAreas () {
  return readdirSync(TEST_DIRECTORY, { withFileTypes: true }).filter((entry) => entry.isDirectory()).map((entry) => entry.name)
}

async function runTests ({ area, testPaths, variant }) {
  const units = [...listUnitPaths().map((unitPath) => [unitPath]), [path.join(TEST_DIRECTORY, 'test-main.cpp')], testPaths]
  const executablePath = await buildExecutable({ name: area, units, variant })
  const { stdout } = await limitConcurrency(promisify(execFile), executablePath, { cwd: ROOT_DIRECTORY }).catch((error) => {
    throw new Error(`${error.stdout}${error.stderr}`)
  })
  return stdout
}

function listTestJobs (area) {
  const allPaths = listFiles(path.join(TEST_DIRECTORY, area), '-test.cpp')
  return [
    { variant: 'address', testPaths: allPaths.filter((testPath) => !testPath.endsWith(THREAD_TEST_SUFFIX)) },
    { variant: 'thread', testPaths: allPaths.filter((testPath) => testPath.endsWith(THREAD_TEST_SUFFIX)) }
  ]
    .filter(({ testPaths }) => testPaths.length > 0)
    .map(({ variant, testPaths }) => ({ title: `${area} (${variant} sanitizer)`, run: () => runTests({ area, testPaths, variant }) }))
}

async function runJob ({ title, run }) {
  try {
    console.log(`# ${title}\n${await run()}`)
  } catch (error) {
    console.error(`# ${title}: FAILED\n${error.message}`)
    process.exitCode = 1
  }
}

const areas = process.argv.length > 2 ? process.argv.slice(2) : listAreas()
const jobs = areas.flatMap(listTestJobs)
if (jobs.length === 0) throw new Error(`AREA must name a directory with tests in ${TEST_DIRECTORY}, received ${areas}`)
await Promise.all(jobs.map(runJob))
