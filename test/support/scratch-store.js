import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentCount } from '@roomtone/domain/assets/layout.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { convertAudio } from '#functions/imports/convert-audio.js'

export const engineModule = await loadEngineModule()

/** A directory that is deleted when the process ends, with a media store inside it. */
export const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'roomtone-test-'))
export const scratchStore = createDiskMediaStore(path.join(scratchDirectory, 'store'))
process.once('exit', () => rmSync(scratchDirectory, { recursive: true, force: true }))

/** Imports an audio file, and resolves with the fields of its asset. */
export async function importBytes (bytes, { mediaStore = scratchStore, id = randomUUID(), storageKey = `assets/${id}` } = {}) {
  const sourceKey = getImportSourceKey(storageKey)
  await mediaStore.put(sourceKey, bytes)
  const result = await convertAudio({ mediaStore, engineModule, sourceKey, storageKey })
  return { ...result, id, storageKey, segmentCount: getSegmentCount(result.frameCount) }
}
