import './test-run/use-test-ports.js'
import { runWithStack } from '#dev/stack/run-with-stack.js'
import { findChromium } from '#test/e2e/support/find-chromium.js'
import { runSuite, suites } from './test-run/suites.js'

const requestedNames = process.argv.slice(2)
const suiteNames = requestedNames.length > 0 ? requestedNames : Object.keys(suites)

const unknownName = suiteNames.find((name) => !Object.hasOwn(suites, name))
if (unknownName) {
  console.error(`The suite must be one of ${Object.keys(suites).join(', ')}, received ${unknownName}`)
  process.exit(2)
}

try {
  if (suiteNames.includes('e2e')) findChromium()
} catch (error) {
  console.error(error.message)
  process.exit(1)
}

function formatCounts ({ passedCount, failedCount }) {
  return `${passedCount} passed, ${failedCount} failed`
}

await runWithStack({ isPersistent: false, bundleVariant: 'release' }, async () => {
  const total = { passedCount: 0, failedCount: 0 }
  const summaryLines = []

  for (const name of suiteNames) {
    console.log(`\n=== ${name} ===`)
    const startTimeMs = Date.now()
    const counts = await runSuite(suites[name])
    total.passedCount += counts.passedCount
    total.failedCount += counts.failedCount
    summaryLines.push(`${name.padEnd(12)} ${counts.failedCount === 0 ? 'ok' : 'FAILED'} (${Math.round((Date.now() - startTimeMs) / 1000)} s)`)
  }

  console.log(['', ...summaryLines, '', formatCounts(total)].join('\n'))
  return total.failedCount === 0 ? 0 : 1
})
