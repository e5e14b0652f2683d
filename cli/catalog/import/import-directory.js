import { createHash } from 'node:crypto'
import { readFile, readdir, stat } from 'node:fs/promises'
import path from 'node:path'
import { buildItems } from '../build-items.js'
import { getLoopMetadata } from '../loops/list-loops.js'
import { classifyLoop } from './classify-loop.js'

// Imported loops are listed ahead of the built-in ones.
const IMPORTED_LOOP_ORDER = -1
const WAV_PATTERN = /\.wave?$/i
const OTHER_AUDIO_PATTERN = /\.(aiff?|flac|mp3|m4a|ogg|rx2)$/i

// Archives made on macOS hold a hidden AppleDouble metadata file for each file.
const isHidden = (relativePath) => relativePath.split(path.sep).some((name) => name.startsWith('.') || name === '__MACOSX')

async function classifyFile ({ builder, directory, relativePath, defaultGenre }) {
  if (!WAV_PATTERN.test(relativePath)) return { reason: 'it is not a WAV file' }
  const filePath = path.join(directory, relativePath)
  // The directory's own name often gives the genre of the whole pack.
  const namedPath = path.join(path.basename(path.resolve(directory)), relativePath)
  const { loop, reason } = classifyLoop({ relativePath: namedPath, inspection: await builder.inspectFile(filePath), defaultGenre })
  if (!loop) return { reason }
  // Devices cache a loop by id for good, so the id changes whenever the audio does.
  const hash = createHash('sha256').update(await readFile(filePath)).update(String(loop.bpm)).digest('hex')
  return { loop: { ...loop, id: `imported-${hash.slice(0, 20)}`, path: filePath, relativePath } }
}

/** @returns {Promise<{ entries: object[], skippedFiles: Array<{ relativePath: string, reason: string }> }>} */
export async function importDirectory ({ builder, destination, directory, defaultGenre }) {
  const definitions = []
  const skippedFiles = []
  for (const relativePath of (await readdir(directory, { recursive: true })).sort()) {
    const isAudioName = WAV_PATTERN.test(relativePath) || OTHER_AUDIO_PATTERN.test(relativePath)
    if (!isAudioName || isHidden(relativePath) || !(await stat(path.join(directory, relativePath))).isFile()) continue
    const { loop, reason } = await classifyFile({ builder, directory, relativePath, defaultGenre })
    if (loop) definitions.push(loop)
    else skippedFiles.push({ relativePath, reason })
  }

  const entries = []
  for (const { definition, thumbnail, problems } of await buildItems({
    builder,
    mediaStore: destination.mediaStore,
    kind: 'loop',
    definitions
  })) {
    if (problems.length === 0) entries.push(getLoopMetadata(definition, IMPORTED_LOOP_ORDER, thumbnail))
    else skippedFiles.push({ relativePath: definition.relativePath, reason: `it ${problems.join(' and ')}` })
  }
  await destination.publishEntries('loop', entries)
  return { entries, skippedFiles }
}
