import { selectUserId } from '#core/session/selectors.js'
import { getUserStorageKey } from '#core/session/user-paths.js'
import { readStorageEntries } from './storage-entries.js'

const FORMAT_VERSION = 1

/** Returns thunks that store the signed-in user's records of one kind, by id. */
export function createRecordStorage (kind) {
  const getKeyPrefix = (state) => getUserStorageKey(selectUserId(state), `${kind}/`)
  return {
    write: (id, record) => (dispatch, getState, { storage }) => {
      return storage.setItem(getKeyPrefix(getState()) + id, JSON.stringify({ formatVersion: FORMAT_VERSION, record }))
    },
    remove: (id) => (dispatch, getState, { storage }) => storage.removeItem(getKeyPrefix(getState()) + id),
    readAll: () => async (dispatch, getState, { storage }) => {
      const entries = await readStorageEntries(storage, { keyPrefix: getKeyPrefix(getState()), formatVersion: FORMAT_VERSION })
      return entries.map(({ entry }) => entry.record)
    }
  }
}
