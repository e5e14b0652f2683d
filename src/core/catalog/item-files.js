import { z } from 'zod'
import { CATALOG_KEY_PREFIX, getItemKey, getManifestKey, parseCatalogKey } from '@roomtone/domain/catalog/catalog-files.js'
import { downloadFile } from '#core/media/download-file.js'
import { getDownloadUrl } from '#core/media/download-urls.js'

const manifestSchema = z.object({ sha256: z.string(), peaks: z.array(z.number()).nullable() })

export class CorruptDownloadError extends Error {}

export function getLocalPath (fileSystem, key) {
  return `${fileSystem.documentsDirectory}/${key}`
}

async function readManifest (fileSystem, path) {
  const text = await fileSystem.readText(path)
  try {
    return manifestSchema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

/** @returns {Promise<object | null>} the manifest, or null unless both files exist and the checksum matches */
async function verifyFile (fileSystem, { path, manifestPath }) {
  if (!await fileSystem.exists(path) || !await fileSystem.exists(manifestPath)) return null
  const manifest = await readManifest(fileSystem, manifestPath)
  return manifest?.sha256 === await fileSystem.getSha256(path) ? manifest : null
}

function getPaths (fileSystem, item) {
  const key = getItemKey(item)
  return { path: getLocalPath(fileSystem, key), manifestPath: getLocalPath(fileSystem, getManifestKey(key)) }
}

/** @returns {Promise<{ path, peaks } | null>} null after removing a stored copy that is incomplete or corrupt */
export async function loadStoredItem (fileSystem, item) {
  const paths = getPaths(fileSystem, item)
  const manifest = await verifyFile(fileSystem, paths)
  if (manifest) return { path: paths.path, peaks: manifest.peaks }
  await fileSystem.remove(paths.path)
  await fileSystem.remove(paths.manifestPath)
  return null
}

/** Gives the file its final name only after its checksum matches the manifest. */
export async function downloadItem ({ fileSystem, mediaStore, clock }, item, onProgress) {
  const key = getItemKey(item)
  const { path, manifestPath } = getPaths(fileSystem, item)
  const partialPath = `${path}.partial`
  const getUrl = (fileKey) => getDownloadUrl({ mediaStore, projectId: null, key: fileKey })
  const [url, manifestUrl] = await Promise.all([getUrl(key), getUrl(getManifestKey(key))])
  try {
    await downloadFile({ fileSystem, clock, url: manifestUrl, path: manifestPath })
    await downloadFile({ fileSystem, clock, url, path: partialPath, onProgress })
    const manifest = await verifyFile(fileSystem, { path: partialPath, manifestPath })
    if (!manifest) throw new CorruptDownloadError(`The SHA-256 of ${key} differs from its manifest`)
    await fileSystem.move(partialPath, path)
    return { path, peaks: manifest.peaks }
  } finally {
    await fileSystem.remove(partialPath)
  }
}

export function getItemDirectories (fileSystem) {
  return ['instruments', 'loops'].map((name) => getLocalPath(fileSystem, `${CATALOG_KEY_PREFIX}/${name}`))
}

export async function listStoredItems (fileSystem) {
  const listings = await Promise.all(getItemDirectories(fileSystem).map((path) => fileSystem.listDirectory(path)))
  return listings
    .flat()
    .map(({ path }) => parseCatalogKey(path.slice(path.lastIndexOf(CATALOG_KEY_PREFIX))))
    .filter((item) => item && !item.isManifest)
}
