import { statSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { DESTINATION_OPTIONS, DESTINATION_USAGE, openDestination } from './catalog/destinations.js'
import { importDirectory } from './catalog/import/import-directory.js'
import { startBuilder } from './catalog/start-builder.js'

const USAGE = `Usage: node cli/import-loops.js DIRECTORY DESTINATION [--genre NAME]
${DESTINATION_USAGE}
  --genre NAME        the genre of the files whose path names none`

const OPTIONS = { ...DESTINATION_OPTIONS, genre: { type: 'string' }, help: { type: 'boolean' } }

function printReport ({ entries, skippedFiles }) {
  for (const { name, genre, instrument, bpm, key, bars } of entries) {
    console.log(`Imported ${name}: ${[genre, instrument, `${bpm} bpm`, key, `${bars} bars`].filter(Boolean).join(', ')}`)
  }
  for (const { relativePath, reason } of skippedFiles) console.log(`Skipped ${relativePath}: ${reason}`)
  console.log(JSON.stringify({ importedCount: entries.length, skippedCount: skippedFiles.length }))
}

async function runCommand () {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true })
  if (values.help) return console.log(USAGE)
  if (positionals.length !== 1) throw new Error(USAGE)
  const [directory] = positionals
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) throw new Error(`DIRECTORY must be a directory, received ${directory}`)
  const destination = await openDestination(values)

  const builder = await startBuilder(1)
  const report = await importDirectory({ builder, destination, directory, defaultGenre: values.genre }).finally(builder.stop)
  printReport(report)
  if (report.entries.length === 0) process.exitCode = 1
}

await runCommand().catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
