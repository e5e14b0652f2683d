import { buildItems } from './build-items.js'
import { getInstrumentMetadata, listInstruments } from './instruments/list-instruments.js'
import { getLoopMetadata, listLoops } from './loops/list-loops.js'

const KINDS = [
  { kind: 'instrument', listDefinitions: listInstruments, getMetadata: getInstrumentMetadata },
  { kind: 'loop', listDefinitions: listLoops, getMetadata: getLoopMetadata }
]

/**
 * Builds the items whose id matches `idPattern`. A kind's metadata is published only when all of its items pass.
 *
 * @returns {Promise<{ builtCounts: { instrument: number, loop: number }, problems: string[] }>}
 */
export async function buildBuiltInCatalog ({ builder, destination, idPattern = /./, onProgress }) {
  const builtCounts = {}
  const problems = []
  for (const { kind, listDefinitions, getMetadata } of KINDS) {
    const allDefinitions = listDefinitions()
    const results = await buildItems({
      builder,
      mediaStore: destination.mediaStore,
      kind,
      definitions: allDefinitions.filter(({ id }) => idPattern.test(id)),
      onProgress: (finishedCount, totalCount) => onProgress?.(kind, finishedCount, totalCount)
    })
    const kindProblems = results.flatMap((result) => result.problems.map((problem) => `${result.definition.id} ${problem}`))
    if (kindProblems.length === 0) {
      const entries = results.map(({ definition, thumbnail }) => getMetadata(definition, allDefinitions.indexOf(definition), thumbnail))
      await destination.publishEntries(kind, entries)
    }
    builtCounts[kind] = results.length
    problems.push(...kindProblems)
  }
  return { builtCounts, problems }
}
