import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { copyFile, mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'

const STAGING_DIRECTORY_NAME = '.staging'

/** The server's MediaStore on a local directory, without the two URL methods. */
export function createDiskMediaStore (directory) {
  const rootDirectory = path.resolve(directory)

  function getFilePath (key) {
    if (key.split('/').some((component) => component.startsWith('.'))) {
      throw new RangeError(`key must have no component that starts with a dot, received ${key}`)
    }
    return path.join(rootDirectory, key)
  }

  // As in S3, an interrupted write leaves no object.
  async function writeAtomically (key, writeStagingFile) {
    const filePath = getFilePath(key)
    const stagingPath = path.join(rootDirectory, STAGING_DIRECTORY_NAME, randomUUID())
    await mkdir(path.dirname(stagingPath), { recursive: true })
    try {
      await writeStagingFile(stagingPath)
      await mkdir(path.dirname(filePath), { recursive: true })
      await rename(stagingPath, filePath)
    } finally {
      await rm(stagingPath, { force: true })
    }
  }

  function put (key, body) {
    return writeAtomically(key, (stagingPath) => writeFile(stagingPath, body))
  }

  function putFile (key, filePath) {
    return writeAtomically(key, (stagingPath) => copyFile(filePath, stagingPath))
  }

  async function get (key, range) {
    if (range === undefined) return readFile(getFilePath(key))
    const file = await open(getFilePath(key))
    const { buffer, bytesRead } = await file.read({
      buffer: Buffer.alloc(range.end - range.start),
      position: range.start
    }).finally(() => file.close())
    return buffer.subarray(0, bytesRead)
  }

  async function list (prefix) {
    const parentKey = prefix.slice(0, prefix.lastIndexOf('/') + 1)
    if (!existsSync(getFilePath(parentKey))) return []
    const relativePaths = await readdir(getFilePath(parentKey), { recursive: true })
    const keys = relativePaths
      .map((relativePath) => parentKey + relativePath.replaceAll(path.sep, '/'))
      .filter((key) => key.startsWith(prefix) && !key.startsWith(STAGING_DIRECTORY_NAME))
      .sort()
    const entries = await Promise.all(keys.map(async (key) => ({ key, stats: await stat(getFilePath(key)) })))
    return entries.filter(({ stats }) => stats.isFile()).map(({ key, stats }) => ({ key, sizeBytes: stats.size }))
  }

  function deleteObject (key) {
    return rm(getFilePath(key), { force: true })
  }

  async function deletePrefix (prefix) {
    const objects = await list(prefix)
    await Promise.all(objects.map((object) => deleteObject(object.key)))
  }

  return { put, putFile, get, list, delete: deleteObject, deletePrefix, getFilePath }
}
