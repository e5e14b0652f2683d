import { watchDocument } from '#core/connection/subscriptions.js'
import { userSignedOut } from '#core/session/slice.js'

/**
 * Follows a document from a listener until `isFinal(document)`, and resolves with it.
 * Resolves null when it is deleted, access is lost or the user signs out.
 */
export function waitForDocument ({ dispatch, take }, path, { isFinal, onChange }) {
  let unsubscribe
  const finalDocument = new Promise((resolve) => {
    function handleDocument (value) {
      if (value !== null) onChange?.(value)
      if (value === null || isFinal(value)) resolve(value)
    }
    unsubscribe = dispatch(watchDocument(path, handleDocument, () => resolve(null)))
  })
  return Promise.race([finalDocument, take(userSignedOut.match).then(() => null)]).finally(unsubscribe)
}
