import { existsSync } from 'node:fs'
import path from 'node:path'
import { getLoopKey, getManifestKey, getSampleSetKey } from '@roomtone/domain/catalog/catalog-files.js'
import { buildMissingCatalogObject } from '#dev/catalog/build-missing-object.js'
import { createDemoSong } from '#dev/catalog/demo-song.js'
import { mediaDirectory } from '#dev/stack/directories.js'

/** Renders the demo song's instruments and loops ahead of their first request, so that the song plays at once. */
export async function buildDemoSounds () {
  const { tracks, clips } = createDemoSong()
  const keys = [
    ...tracks.filter(({ instrumentId }) => instrumentId).map(({ instrumentId }) => getSampleSetKey(instrumentId)),
    ...clips.filter(({ loopId }) => loopId).map(({ loopId }) => getLoopKey(loopId))
  ]
  for (const key of keys) {
    if (!existsSync(path.join(mediaDirectory, getManifestKey(key)))) await buildMissingCatalogObject(key)
  }
}
