import { onSchedule } from 'firebase-functions/scheduler'

import { runPurge } from './run-purge.js'

const options = { schedule: 'every day 03:00', timeoutSeconds: 1800, memory: '1GiB', retryCount: 3 }

export function createPurgeFunctions (dependencies) {
  return { purgeExpiredData: onSchedule(options, () => runPurge(dependencies)) }
}
