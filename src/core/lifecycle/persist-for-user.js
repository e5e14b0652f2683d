import { noticeShown } from '#core/notices/slice.js'
import { getUserStorageKey } from '#core/session/user-paths.js'
import { runWhileSignedIn } from './scopes.js'
import { forEachValue } from './watch-state.js'

const FORMAT_VERSION = 1

/**
 * Keeps a small part of the state in storage under the signed-in user. At sign-in it dispatches
 * `restored(value)`, with `defaultValue` if nothing is stored.
 */
export function persistForUser (startListening, { name, select, restored, defaultValue }) {
  runWhileSignedIn(startListening, async (scope, { uid }) => {
    const { storage } = scope.extra
    const key = getUserStorageKey(uid, name)
    const text = await scope.pause(storage.getItem(key))
    scope.dispatch(restored(text === null ? defaultValue : JSON.parse(text).value))
    const reportFailure = () => scope.dispatch(noticeShown({ messageKey: 'sync.storageFailed', tone: 'error' }))
    const writeValue = (value) => storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })).catch(reportFailure)
    await forEachValue(scope, select, writeValue)
  })
}
