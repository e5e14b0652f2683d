/** A cursor is keyed by user as well as client, so that nobody can advance another person's. */
export function getCursorReference (projectReference, { userId, clientId }) {
  return projectReference.collection('clientCursors').doc(`${userId}:${clientId}`)
}

export function readCursor (snapshot) {
  return snapshot.data() ?? { sequenceNumber: 0, rejections: [] }
}
