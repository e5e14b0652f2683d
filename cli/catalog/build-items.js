import pLimit from 'p-limit'
import { createDuplicateFinder } from './checks.js'

// While one of a worker's results uploads, its next job renders.
const JOBS_PER_WORKER = 2

/**
 * Builds and checks each definition, and stores the ones that pass.
 *
 * @returns {Promise<Array<{ definition: object, thumbnail?: string, problems: string[] }>>} in the order of `definitions`
 */
export function buildItems ({ builder, mediaStore, kind, definitions, onProgress }) {
  const findDuplicate = createDuplicateFinder()
  let finishedCount = 0

  return pLimit(builder.workerCount * JOBS_PER_WORKER).map(definitions, async (definition) => {
    const { objects, thumbnail, problems, frameCount, signature } = await builder.buildItem(kind, definition)
    const duplicateId = findDuplicate({ id: definition.relativePath ?? definition.id, frameCount, signature })
    if (duplicateId) problems.push(`sounds the same as ${duplicateId}`)
    if (problems.length === 0) {
      for (const [key, bytes] of objects) await mediaStore.put(key, bytes)
    }
    onProgress?.(++finishedCount, definitions.length)
    return { definition, thumbnail, problems }
  })
}
