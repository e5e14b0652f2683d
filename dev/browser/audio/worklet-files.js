import { FILE_BUSY, FILE_MISSING } from '@roomtone/native-audio/wasm-instance.js'

const MAX_CACHED_BYTES = 256 * 1024 * 1024
const MISSING_FILE_LIFETIME_MS = 100
const IDLE_FILE_LIFETIME_MS = 5000

function appendToEntry (entry, bytes) {
  if (entry.size + bytes.length > entry.bytes.length) {
    const grownBytes = new Uint8Array(2 * (entry.size + bytes.length))
    grownBytes.set(entry.bytes.subarray(0, entry.size))
    entry.bytes = grownBytes
  }
  entry.bytes.set(bytes, entry.size)
  entry.size += bytes.length
}

/**
 * Gives the audio core the synchronous files that it has on a phone. An AudioWorklet cannot reach IndexedDB, so reads
 * come from a cache that the page fills on request, and writes are mirrored to the page.
 */
export function createWorkletFiles (postToPage) {
  const entries = new Map()
  let isDiskFull = false

  function setEntry (path, bytes, size) {
    entries.set(path, { bytes, size, usedAtMs: Date.now() })
    return entries.get(path)
  }

  function getEntry (path) {
    const entry = entries.get(path)
    const hasExpired = entry?.size === FILE_MISSING && Date.now() - entry.usedAtMs > MISSING_FILE_LIFETIME_MS
    if (entry === undefined || hasExpired) {
      postToPage({ type: 'loadFile', path })
      return setEntry(path, null, FILE_BUSY)
    }
    if (entry.size >= 0) entry.usedAtMs = Date.now()
    return entry
  }

  function evictIdleFiles () {
    let cachedByteCount = 0
    for (const [path, { bytes, usedAtMs }] of [...entries].reverse()) {
      cachedByteCount += bytes?.length ?? 0
      if (cachedByteCount > MAX_CACHED_BYTES && Date.now() - usedAtMs > IDLE_FILE_LIFETIME_MS) entries.delete(path)
    }
  }

  /** `bytes` is null for a missing file. */
  function receiveFile ({ path, bytes }) {
    if (entries.get(path)?.size === FILE_BUSY) setEntry(path, bytes, bytes?.length ?? FILE_MISSING)
    evictIdleFiles()
  }

  function read (path, offset, destination) {
    const { bytes, size } = getEntry(path)
    if (size < 0) return size
    const source = bytes.subarray(offset, Math.min(size, offset + destination.length))
    destination.set(source)
    return source.length
  }

  // The core appends only to files that it created since launch, so an uncached path is a new file.
  function append (path, bytes) {
    if (isDiskFull) return false
    appendToEntry(entries.get(path)?.bytes ? getEntry(path) : setEntry(path, new Uint8Array(0), 0), bytes)
    postToPage({ type: 'appendFile', path, bytes: bytes.slice() })
    return true
  }

  function rename (fromPath, toPath) {
    if (entries.get(fromPath)?.bytes) entries.set(toPath, entries.get(fromPath))
    else entries.delete(toPath)
    entries.delete(fromPath)
    postToPage({ type: 'renameFile', fromPath, toPath })
    return true
  }

  function remove (path) {
    setEntry(path, null, FILE_MISSING)
    postToPage({ type: 'removeFile', path })
    return true
  }

  return {
    getSize: (path) => getEntry(path).size,
    read,
    append,
    rename,
    remove,
    receiveFile,
    setIsDiskFull: (value) => { isDiskFull = value }
  }
}
