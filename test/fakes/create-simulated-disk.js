import { FILE_MISSING } from '@roomtone/native-audio/wasm-instance.js'

import { createFetchTransfers } from '#dev/device/fetch-transfers.js'
import { createKeyValueFileSystem } from '#dev/device/key-value-file-system.js'

/** Doubles the buffer behind `file` when it is full, so that a take's many appends stay cheap. */
function appendBytes (file, bytes) {
  const length = file.length + bytes.length
  const hasRoom = length <= file.buffer.byteLength
  const joined = new Uint8Array(hasRoom ? file.buffer : new ArrayBuffer(file.length === 0 ? length : 2 * length), 0, length)
  if (!hasRoom) joined.set(file)
  joined.set(bytes, file.length)
  return joined
}

/** One in-memory disk, as the app's `fileSystem` service and as the audio core's synchronous `engineFiles`. */
export function createSimulatedDisk () {
  const store = new Map()
  const savedFiles = []
  let freeBytes = 32 * 1024 ** 3
  const files = createKeyValueFileSystem({ store, getFreeBytes: () => freeBytes })

  const engineFiles = {
    getSize: (path) => store.get(path)?.length ?? FILE_MISSING,
    read (path, offset, destination) {
      if (!store.has(path)) return FILE_MISSING
      const bytes = store.get(path).subarray(offset, offset + destination.length)
      destination.set(bytes)
      return bytes.length
    },
    append (path, bytes) {
      if (bytes.length > freeBytes) return false
      store.set(path, appendBytes(store.get(path) ?? new Uint8Array(), bytes))
      return true
    },
    rename (fromPath, toPath) {
      if (!store.has(fromPath)) return false
      store.set(toPath, store.get(fromPath))
      return store.delete(fromPath)
    },
    remove: (path) => store.delete(path)
  }

  const fileSystem = {
    ...files,
    ...createFetchTransfers(files),
    async saveToDevice ({ path, fileName }) {
      savedFiles.push({ fileName, bytes: await files.readBytes(path) })
      return { isSaved: true }
    },
    setFreeBytes (byteCount) {
      freeBytes = byteCount
    }
  }

  return { engineFiles, fileSystem, savedFiles, listPaths: () => [...store.keys()] }
}
