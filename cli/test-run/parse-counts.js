/** Each function turns a runner's report into { passedCount, failedCount }. */

export function parseTapCounts (report) {
  const getCount = (label) => Number(report.match(new RegExp(`^# ${label} (\\d+)$`, 'm'))[1])
  return { passedCount: getCount('pass'), failedCount: getCount('fail') + getCount('cancelled') }
}

export function parseJestCounts (report) {
  const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(report)
  return { passedCount: numPassedTests, failedCount: numFailedTests + numRuntimeErrorTestSuites }
}

export function parsePlaywrightCounts (report) {
  const { stats } = JSON.parse(report)
  return { passedCount: stats.expected, failedCount: stats.unexpected + stats.flaky }
}
