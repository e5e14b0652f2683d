import isEqual from 'fast-deep-equal'

// The emulator's gRPC listen stream is occasionally corrupted when a listener is added during a write, which crashes
// or silences the SDK in Node. These listeners instead read again after each function call that can write.
// The end-to-end tests cover the SDK's own listeners, over the transport that a phone uses.

const SYNC_PATH_PATTERN = /^(projectSummaries|projects\/[^/]+(\/operations|\/memberships)?)$/

const readDocument = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null)

/** Returns the backend's two subscribe methods for `userId`. Paths that sync does not use stay silent. */
export function createRefetchingListeners ({ firestore, writes, userId }) {
  async function isDenied (path) {
    const [collection, projectId] = path.split('/')
    if (collection !== 'projects') return false
    const membership = await firestore.doc(`projects/${projectId}/memberships/${userId}`).get()
    return membership.get('projectDeletedAt') !== null
  }

  function subscribe ({ path, read, onNext, onError }) {
    let isActive = SYNC_PATH_PATTERN.test(path)
    let lastValue
    let pendingRead = Promise.resolve()
    let isReadQueued = false

    async function deliverChange () {
      isReadQueued = false
      if (!isActive) return
      const [value, isAccessDenied] = await Promise.all([read(), isDenied(path)])
      if (!isActive) return
      if (isAccessDenied) {
        isActive = false
        onError({ code: 'permission-denied' })
      } else if (!isEqual(value, lastValue)) {
        lastValue = value
        onNext(value, { fromCache: false })
      }
    }

    function refetch () {
      if (!isReadQueued) pendingRead = pendingRead.then(deliverChange)
      isReadQueued = true
    }

    refetch()
    const unsubscribe = writes.subscribe(refetch)
    return () => {
      isActive = false
      unsubscribe()
    }
  }

  async function readQuery ({ path, where = [], orderBy = [], limit }) {
    let query = firestore.collection(path)
    for (const clause of where) query = query.where(...clause)
    for (const clause of orderBy) query = query.orderBy(...clause)
    const { docs } = await (limit ? query.limit(limit) : query).get()
    return docs.map(readDocument)
  }

  return {
    subscribeToDocument: (path, onNext, onError) => subscribe({
      path,
      read: () => firestore.doc(path).get().then(readDocument),
      onNext,
      onError
    }),
    subscribeToQuery: (query, onNext, onError) => subscribe({ path: query.path, read: () => readQuery(query), onNext, onError })
  }
}
