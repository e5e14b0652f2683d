import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import lockfile from 'proper-lockfile'

const LOCK_OPTIONS = { realpath: false, stale: 20_000, retries: { forever: true, minTimeout: 200, maxTimeout: 500 } }
const MAX_UNUSED_AGE_MS = 60 * 60 * 1000

/** Writes through a temporary name, so that a concurrent reader never sees a partial file. */
export async function writeFileAtomically (filePath, contents) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`
  await writeFile(temporaryPath, contents)
  await rename(temporaryPath, filePath)
}

async function removeOldVersions (directory, name) {
  for (const fileName of await readdir(directory)) {
    if (!fileName.startsWith(`${name}@`)) continue
    const filePath = path.join(directory, fileName)
    const attributes = await stat(filePath).catch(() => null)
    if (attributes?.isFile() && Date.now() - attributes.mtimeMs > MAX_UNUSED_AGE_MS) await rm(filePath, { force: true })
  }
}

/**
 * Returns the path of a build product, and calls build(temporaryPath) if the cache lacks it.
 * Processes that need the same product wait for one another instead of building it twice.
 */
export async function getCachedFile ({ directory, name, hash, extension = '' }, build) {
  const filePath = path.join(directory, `${name}@${hash}${extension}`)
  if (existsSync(filePath)) return filePath

  await mkdir(directory, { recursive: true })
  const releaseLock = await lockfile.lock(filePath, LOCK_OPTIONS)
  try {
    if (existsSync(filePath)) return filePath
    await removeOldVersions(directory, name)
    await build(`${filePath}.tmp`)
    await rename(`${filePath}.tmp`, filePath)
    return filePath
  } finally {
    await releaseLock()
  }
}
