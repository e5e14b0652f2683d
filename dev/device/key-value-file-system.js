const DIRECTORY = 'directory'

function createFileError (code, path) {
  return Object.assign(new Error(`${code}: ${path}`), { code })
}

function getParentPaths (path) {
  const names = path.split('/').slice(1, -1)
  return names.map((name, index) => `/${names.slice(0, index + 1).join('/')}`)
}

/**
 * The local part of the fileSystem service over a store with Map's get, set, delete and keys, which may be asynchronous.
 * Operations run one at a time, in call order.
 */
export function createKeyValueFileSystem ({ store, getFreeBytes }) {
  async function findPaths (rootPath) {
    return [...await store.keys()].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`))
  }

  async function exists (path) {
    return await store.get(path) !== undefined
  }

  async function makeDirectory (path) {
    for (const directory of [...getParentPaths(path), path]) {
      if (!await exists(directory)) await store.set(directory, DIRECTORY)
    }
  }

  async function readBytes (path, { offset = 0, length = Infinity } = {}) {
    const bytes = await store.get(path)
    if (bytes === undefined || bytes === DIRECTORY) throw createFileError('ENOENT', path)
    return bytes.slice(offset, offset + length)
  }

  async function setEntry (path, entry) {
    const parentPath = getParentPaths(path).at(-1)
    if (parentPath && !await exists(parentPath)) await makeDirectory(parentPath)
    await store.set(path, entry)
  }

  async function writeBytes (path, bytes) {
    if (bytes.length > getFreeBytes()) throw createFileError('ENOSPC', path)
    await setEntry(path, new Uint8Array(bytes))
  }

  async function appendBytes (path, bytes) {
    if (bytes.length > getFreeBytes()) throw createFileError('ENOSPC', path)
    const existingBytes = await store.get(path) ?? new Uint8Array()
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length)
    joinedBytes.set(existingBytes)
    joinedBytes.set(bytes, existingBytes.length)
    await setEntry(path, joinedBytes)
  }

  async function remove (rootPath) {
    for (const path of await findPaths(rootPath)) await store.delete(path)
  }

  async function copy (sourcePath, destinationPath) {
    if (!await exists(sourcePath)) throw createFileError('ENOENT', sourcePath)
    for (const path of await findPaths(sourcePath)) {
      await setEntry(destinationPath + path.slice(sourcePath.length), await store.get(path))
    }
  }

  async function move (sourcePath, destinationPath) {
    await copy(sourcePath, destinationPath)
    await remove(sourcePath)
  }

  async function describeEntry (path) {
    const entry = await store.get(path)
    const isDirectory = entry === DIRECTORY
    return { name: path.split('/').at(-1), path, isDirectory, sizeBytes: isDirectory ? 0 : entry.length }
  }

  async function listDirectory (directory) {
    const paths = (await findPaths(directory)).filter((path) => getParentPaths(path).at(-1) === directory)
    return Promise.all(paths.sort().map(describeEntry))
  }

  async function getSize (rootPath) {
    let sizeBytes = 0
    for (const path of await findPaths(rootPath)) sizeBytes += (await describeEntry(path)).sizeBytes
    return sizeBytes
  }

  async function getSha256 (path) {
    const digest = await crypto.subtle.digest('SHA-256', await readBytes(path))
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
  }

  let lastOperation = Promise.resolve()

  function serialize (operation) {
    return (...parameters) => {
      const result = lastOperation.then(() => operation(...parameters))
      lastOperation = Promise.allSettled([result])
      return result
    }
  }

  return {
    documentsDirectory: '/documents',
    cachesDirectory: '/caches',
    exists: serialize(exists),
    makeDirectory: serialize(makeDirectory),
    readBytes: serialize(readBytes),
    writeBytes: serialize(writeBytes),
    appendBytes: serialize(appendBytes),
    readText: serialize(async (path) => new TextDecoder().decode(await readBytes(path))),
    writeText: serialize((path, text) => writeBytes(path, new TextEncoder().encode(text))),
    listDirectory: serialize(listDirectory),
    copy: serialize(copy),
    move: serialize(move),
    remove: serialize(remove),
    getSize: serialize(getSize),
    getSha256: serialize(getSha256),
    getFreeBytes: async () => getFreeBytes()
  }
}
