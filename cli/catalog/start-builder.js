import { createHash } from 'node:crypto'
import { getItemKey, getManifestKey } from '@roomtone/domain/catalog/catalog-files.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { startWorker } from '#functions/workers/start-worker.js'

/** Starts `workerCount` threads, and gives each job to the one with the fewest jobs waiting. */
export async function startBuilder (workerCount) {
  const input = { engineModule: await loadEngineModule() }
  const slots = Array.from({ length: workerCount }, () => ({
    worker: startWorker(new URL('./build-worker.js', import.meta.url), { input }),
    jobCount: 0
  }))

  async function runJob (name, argument) {
    const slot = slots.reduce((idlest, candidate) => candidate.jobCount < idlest.jobCount ? candidate : idlest)
    slot.jobCount++
    try {
      return await slot.worker.call(name, argument)
    } finally {
      slot.jobCount--
    }
  }

  /**
   * @param {'instrument' | 'loop'} kind
   * @param {object} definition an entry of listInstruments or listLoops
   * @returns {Promise<{ objects: Map<string, Uint8Array>, problems: string[] }>} with the audio and its manifest by key
   */
  async function buildItem (kind, definition) {
    const job = kind === 'loop' ? runJob('buildLoop', definition) : runJob('buildInstrument', definition.id)
    const { bytes, peaks, ...result } = await job
    const key = getItemKey({ kind, id: definition.id })
    const manifest = { sha256: createHash('sha256').update(bytes).digest('hex'), peaks }
    return { ...result, objects: new Map([[key, bytes], [getManifestKey(key), Buffer.from(JSON.stringify(manifest))]]) }
  }

  return {
    workerCount,
    buildItem,
    inspectFile: (path) => runJob('inspectFile', path),
    stop: () => Promise.all(slots.map(({ worker }) => worker.terminate()))
  }
}
