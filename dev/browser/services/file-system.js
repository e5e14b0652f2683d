import { createStore, del, get, keys, set } from 'idb-keyval'
import { createFetchTransfers } from '#dev/device/fetch-transfers.js'
import { createKeyValueFileSystem } from '#dev/device/key-value-file-system.js'
import { createElement } from '../create-element.js'
import { getSettings } from '../device-settings.js'

/** A file system in IndexedDB, so that files survive a reload as they survive a relaunch. */
export function createBrowserFileSystem () {
  const database = createStore('roomtone', 'files')
  const files = createKeyValueFileSystem({
    store: {
      get: (path) => get(path, database),
      set: (path, entry) => set(path, entry, database),
      delete: (path) => del(path, database),
      keys: () => keys(database)
    },
    getFreeBytes: () => getSettings().freeBytes
  })

  async function getFileUri (path) {
    return URL.createObjectURL(new Blob([await files.readBytes(path)]))
  }

  async function saveToDevice ({ path, fileName }) {
    createElement('a', { href: await getFileUri(path), download: fileName }).click()
    return { isSaved: true }
  }

  return { ...files, ...createFetchTransfers(files), getFileUri, saveToDevice }
}
