import { existsSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import path from 'node:path'
import { execa } from 'execa'
import { stateDirectory } from '#dev/stack/directories.js'
import { parseJestCounts, parsePlaywrightCounts, parseTapCounts } from './parse-counts.js'

const TEST_FILE_TIMEOUT_MS = 600000

const reportPath = path.join(stateDirectory, 'test-report')

function findTestFiles (directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(directory, fileName))
}

function createNodeTestSuite (directory, concurrency) {
  return {
    command: process.execPath,
    commandArguments: [
      '--test',
      `--test-timeout=${TEST_FILE_TIMEOUT_MS}`,
      `--test-concurrency=${concurrency}`,
      '--test-reporter=spec', '--test-reporter-destination=stdout',
      '--test-reporter=tap', `--test-reporter-destination=${reportPath}`,
      ...findTestFiles(directory)
    ],
    parseCounts: parseTapCounts
  }
}

export const suites = {
  lint: { command: 'eslint', commandArguments: ['.'] },
  unit: createNodeTestSuite('test/unit', 2),
  views: { command: 'jest', commandArguments: ['--maxWorkers=2', '--json', `--outputFile=${reportPath}`], parseCounts: parseJestCounts },
  // In the emulator, a query in a transaction locks every collection of that name, so parallel files deadlock.
  integration: createNodeTestSuite('test/integration', 1),
  e2e: {
    command: 'playwright',
    commandArguments: ['test', '--project=e2e', '--reporter=list,json'],
    environment: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    parseCounts: parsePlaywrightCounts
  }
}

/** Runs one suite. A runner that fails without reporting a failed test counts as one failure. */
export async function runSuite ({ command, commandArguments, environment, parseCounts }) {
  rmSync(reportPath, { force: true })
  const { failed } = await execa(command, commandArguments, { env: environment, preferLocal: true, stdio: 'inherit', reject: false })

  const counts = existsSync(reportPath) ? parseCounts(readFileSync(reportPath, 'utf8')) : { passedCount: 0, failedCount: 0 }
  return { ...counts, failedCount: Math.max(counts.failedCount, Number(failed)) }
}
