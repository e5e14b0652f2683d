import { selectUserId } from '#core/session/selectors.js'

const FORMAT_VERSION = 1

/** Returns thunks that store the signed-in user's records of one kind, by id. */
export function createRecordStorage (kind) {
  const getKeyPrefix = (state) => `users/${selectUserId(state)}/${kind}/`
  return {
    write: (id, record) => (dispatch, getState, { storage }) => {
      return storage.setItem(getKeyPrefix(getState()) + id, JSON.stringify({ formatVersion: FORMAT_VERSION, record }))
    },
    remove: (id) => (dispatch, getState, { storage }) => storage.removeItem(getKeyPrefix(getState()) + id),
    readAll: () => async (dispatch, getState, { storage }) => {
      const keyPrefix = getKeyPrefix(getState())
      const keys = await storage.getAllKeys()
      const entries = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)))
      return entries
        .map(([, text]) => JSON.parse(text))
        .filter(({ formatVersion }) => formatVersion === FORMAT_VERSION)
        .map(({ record }) => record)
    }
  }
}
