import {
  Timestamp, addDoc, collection, deleteDoc, disableNetwork, doc, enableNetwork, getDocFromServer, getDocsFromServer,
  limit, onSnapshot, orderBy, query, serverTimestamp, setDoc, where
} from 'firebase/firestore'
import { httpsCallable } from 'firebase/functions'

const DEFAULT_CALL_TIMEOUT_MS = 30000

/**
 * @typedef {object} Query
 * @property {string} path
 * @property {Array<[string, string, unknown]>} [where]
 * @property {Array<[string, 'asc' | 'desc']>} [orderBy]
 * @property {number} [limit]
 * @property {boolean} [includeMetadataChanges] Adds `hasPendingWrites` to each document.
 */

function readDocument (snapshot) {
  if (!snapshot.exists()) return null
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }))
    .map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value])
  return { ...Object.fromEntries(fields), id: snapshot.id }
}

function convertCallError (error) {
  // The SDK reports a request that got no response as `internal`, and appends the HTTP status 0 to the message.
  const isNetworkFailure = error.code === 'functions/internal' && error.message.endsWith('[0]')
  const code = isNetworkFailure ? 'unavailable' : String(error.code ?? 'unknown').replace('functions/', '')
  const details = error.details ?? null
  return Object.assign(new Error(error.message, { cause: error }), { code, details, reason: details?.reason ?? null })
}

/** Firestore and Cloud Functions as plain data: a document is `{ id, ...fields }`, with time stamps in epoch milliseconds. */
export function createBackend ({ firestore, functions }) {
  /** @param {Query} description */
  function buildQuery (description) {
    const constraints = [
      ...(description.where ?? []).map((clause) => where(...clause)),
      ...(description.orderBy ?? []).map((clause) => orderBy(...clause))
    ]
    if (description.limit) constraints.push(limit(description.limit))
    return query(collection(firestore, description.path), ...constraints)
  }

  function subscribeToQuery (description, onNext, onError) {
    const { includeMetadataChanges = false } = description
    // Converting only what changed keeps the other documents' identity, and a long list cheap.
    const documentsById = new Map()
    let wasFromCache = true

    return onSnapshot(buildQuery(description), { includeMetadataChanges: true }, (snapshot) => {
      const changes = snapshot.docChanges({ includeMetadataChanges })
      const { fromCache } = snapshot.metadata
      for (const { type, doc: changed } of changes) {
        const metadata = includeMetadataChanges && { hasPendingWrites: changed.metadata.hasPendingWrites }
        if (type === 'removed') documentsById.delete(changed.id)
        else documentsById.set(changed.id, { ...readDocument(changed), ...metadata })
      }
      const isFirstServerAnswer = wasFromCache && !fromCache
      wasFromCache = fromCache
      if (changes.length > 0 || isFirstServerAnswer) onNext(snapshot.docs.map(({ id }) => documentsById.get(id)), { fromCache })
    }, onError)
  }

  return {
    /** Rejects with an error that has the status `code` and the function's refusal `reason`, or null. */
    async callFunction (name, data, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
      try {
        const response = await httpsCallable(functions, name, { timeout: timeoutMs })(data)
        return response.data
      } catch (error) {
        throw convertCallError(error)
      }
    },

    subscribeToDocument (path, onNext, onError) {
      const handleSnapshot = (snapshot) => onNext(readDocument(snapshot), { fromCache: snapshot.metadata.fromCache })
      return onSnapshot(doc(firestore, path), { includeMetadataChanges: true }, handleSnapshot, onError)
    },

    subscribeToQuery,
    getDocument: async (path) => readDocument(await getDocFromServer(doc(firestore, path))),
    getDocuments: async (description) => (await getDocsFromServer(buildQuery(description))).docs.map(readDocument),
    addDocument: async (path, data) => (await addDoc(collection(firestore, path), data)).id,
    setDocument: (path, data, { merge = false } = {}) => setDoc(doc(firestore, path), data, { merge }),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)),
    createServerTimestamp: () => serverTimestamp(),
    createTimestamp: (timeMs) => Timestamp.fromMillis(timeMs),

    /** On a phone the SDK gets no `online` event, and would wait out a backoff of up to a minute. */
    async reconnect () {
      await disableNetwork(firestore)
      await enableNetwork(firestore)
    }
  }
}
