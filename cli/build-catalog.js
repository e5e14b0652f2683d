import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'
import { buildBuiltInCatalog } from './catalog/build-built-in-catalog.js'
import { DESTINATION_OPTIONS, DESTINATION_USAGE, openDestination } from './catalog/destinations.js'
import { startBuilder } from './catalog/start-builder.js'

const PROGRESS_INTERVAL = 50
// Each worker holds about 1 GB of decoded samples by the end of a full build.
const MAX_DEFAULT_WORKER_COUNT = 4

const USAGE = `Usage: node cli/build-catalog.js DESTINATION [--only PATTERN] [--workers COUNT]
${DESTINATION_USAGE}
  --only PATTERN      build only the ids that match this regular expression
  --workers COUNT     the number of threads`

const OPTIONS = {
  ...DESTINATION_OPTIONS,
  only: { type: 'string', default: '.' },
  workers: { type: 'string', default: String(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)) },
  help: { type: 'boolean' }
}

function reportProgress (kind, finishedCount, totalCount) {
  if (finishedCount % PROGRESS_INTERVAL === 0 || finishedCount === totalCount) console.error(`${finishedCount} of ${totalCount} ${kind}s`)
}

async function runCommand () {
  const { values } = parseArgs({ options: OPTIONS })
  if (values.help) return console.log(USAGE)
  const workerCount = Number(values.workers)
  if (!Number.isInteger(workerCount) || workerCount < 1) throw new RangeError(`--workers must be a positive integer, received ${values.workers}`)
  const idPattern = new RegExp(values.only)
  const destination = await openDestination(values)

  const builder = await startBuilder(workerCount)
  const { builtCounts, problems } = await buildBuiltInCatalog({
    builder,
    destination,
    idPattern,
    onProgress: reportProgress
  }).finally(builder.stop)
  if (builtCounts.instrument + builtCounts.loop === 0) throw new RangeError(`--only must match an id, received ${values.only}`)
  for (const problem of problems) console.error(problem)
  console.log(JSON.stringify({ instrumentCount: builtCounts.instrument, loopCount: builtCounts.loop, problemCount: problems.length }))
  if (problems.length > 0) process.exitCode = 1
}

await runCommand().catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
