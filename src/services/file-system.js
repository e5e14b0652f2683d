import * as nativeFiles from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

async function getFileUri (path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

function makeParentDirectory (path) {
  return nativeFiles.mkdir(path.slice(0, path.lastIndexOf('/')))
}

async function remove (path) {
  if (await nativeFiles.exists(path)) await nativeFiles.unlink(path)
}

async function move (sourcePath, destinationPath) {
  await makeParentDirectory(destinationPath)
  // Android replaces the destination atomically. iOS refuses to replace it.
  if (Platform.OS === 'ios' && await nativeFiles.exists(sourcePath)) await remove(destinationPath)
  await nativeFiles.moveFile(sourcePath, destinationPath)
}

async function copy (sourcePath, destinationPath) {
  await writeThroughTemporaryFile(destinationPath, (temporaryPath) => nativeFiles.copyFile(sourcePath, temporaryPath))
}

/** Lets `write` fill a temporary file, so that `path` never holds partial content. */
export async function writeThroughTemporaryFile (path, write) {
  const temporaryPath = `${path}.${randomUUID()}.tmp`
  await makeParentDirectory(path)
  try {
    await write(temporaryPath)
    await move(temporaryPath, path)
  } catch (error) {
    await remove(temporaryPath)
    throw error
  }
}

async function writeAtomically (path, content, encoding) {
  if (Platform.OS === 'android') {
    return writeThroughTemporaryFile(path, (temporaryPath) => nativeFiles.writeFile(temporaryPath, content, encoding))
  }
  // NSFileManager's createFileAtPath is already atomic, and a move on iOS is not.
  await makeParentDirectory(path)
  await nativeFiles.writeFile(path, content, encoding)
}

async function readBytes (path, { offset = 0, length } = {}) {
  if (offset === 0 && length === undefined) return toByteArray(await nativeFiles.readFile(path, 'base64'))

  // A native read fails at the end of the file on Android, and takes length 0 as "everything" on iOS.
  const { size } = await nativeFiles.stat(path)
  const byteCount = Math.min(length ?? size, size - offset)
  return byteCount > 0 ? toByteArray(await nativeFiles.read(path, byteCount, offset, 'base64')) : new Uint8Array()
}

async function appendBytes (path, bytes) {
  await makeParentDirectory(path)
  await nativeFiles.appendFile(path, fromByteArray(bytes), 'base64')
}

async function listDirectory (directory) {
  if (!await nativeFiles.exists(directory)) return []
  const entries = await nativeFiles.readDir(directory)
  return entries.map((entry) => ({
    name: entry.name,
    path: `${directory}/${entry.name}`,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.isDirectory() ? 0 : entry.size
  }))
}

async function getDirectorySize (directory) {
  let sizeBytes = 0
  for (const entry of await listDirectory(directory)) {
    sizeBytes += entry.isDirectory ? await getDirectorySize(entry.path) : entry.sizeBytes
  }
  return sizeBytes
}

async function getSize (path) {
  if (!await nativeFiles.exists(path)) return 0
  const status = await nativeFiles.stat(path)
  return status.isDirectory() ? getDirectorySize(path) : status.size
}

/** Paths are absolute. Every write creates the parent directories and replaces the destination. */
export const localFiles = {
  documentsDirectory: nativeFiles.DocumentDirectoryPath,
  cachesDirectory: nativeFiles.CachesDirectoryPath,
  appendBytes,
  copy,
  getFileUri,
  getSize,
  listDirectory,
  move,
  readBytes,
  remove,
  exists: (path) => nativeFiles.exists(path),
  makeDirectory: (path) => nativeFiles.mkdir(path),
  readText: (path) => nativeFiles.readFile(path, 'utf8'),
  writeText: (path, text) => writeAtomically(path, text, 'utf8'),
  writeBytes: (path, bytes) => writeAtomically(path, fromByteArray(bytes), 'base64'),
  getSha256: (path) => nativeFiles.hash(path, 'sha256'),
  getFreeBytes: async () => (await nativeFiles.getFSInfo()).freeSpace
}
