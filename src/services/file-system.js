import { fromByteArray, toByteArray } from 'base64-js'

/**
 * The local part of the fileSystem service. Paths are absolute. Every write creates the parent directories and
 * replaces the destination. `nativeFiles` is the react-native-fs module, and `platform` is 'ios' or 'android'.
 */
export function createLocalFiles ({ nativeFiles, platform, createId }) {
  function makeParentDirectory (path) {
    return nativeFiles.mkdir(path.slice(0, path.lastIndexOf('/')))
  }

  async function remove (path) {
    if (await nativeFiles.exists(path)) await nativeFiles.unlink(path)
  }

  async function move (sourcePath, destinationPath) {
    await makeParentDirectory(destinationPath)
    // Android replaces the destination atomically. iOS refuses to replace it.
    if (platform === 'ios' && await nativeFiles.exists(sourcePath)) await remove(destinationPath)
    await nativeFiles.moveFile(sourcePath, destinationPath)
  }

  /** Lets `write` fill a temporary file, so that `path` never holds partial content. */
  async function writeThroughTemporaryFile (path, write) {
    const temporaryPath = `${path}.${createId()}.tmp`
    await makeParentDirectory(path)
    try {
      await write(temporaryPath)
      await move(temporaryPath, path)
    } catch (error) {
      await remove(temporaryPath)
      throw error
    }
  }

  function copy (sourcePath, destinationPath) {
    return writeThroughTemporaryFile(destinationPath, (temporaryPath) => nativeFiles.copyFile(sourcePath, temporaryPath))
  }

  async function writeAtomically (path, content, encoding) {
    if (platform === 'android') {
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

  return {
    documentsDirectory: nativeFiles.DocumentDirectoryPath,
    cachesDirectory: nativeFiles.CachesDirectoryPath,
    appendBytes,
    copy,
    getSize,
    listDirectory,
    move,
    readBytes,
    remove,
    writeThroughTemporaryFile,
    exists: (path) => nativeFiles.exists(path),
    makeDirectory: (path) => nativeFiles.mkdir(path),
    readText: (path) => nativeFiles.readFile(path, 'utf8'),
    writeText: (path, text) => writeAtomically(path, text, 'utf8'),
    writeBytes: (path, bytes) => writeAtomically(path, fromByteArray(bytes), 'base64'),
    getSha256: (path) => nativeFiles.hash(path, 'sha256'),
    getFreeBytes: async () => (await nativeFiles.getFSInfo()).freeSpace,
    getFileUri: async (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`
  }
}
