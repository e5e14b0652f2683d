const TOKEN_PATTERN = /(?:^|\/)([0-9a-f]{32})(?:$|[/?#])/i

/** Resolves the invite for a token, a pasted code or a pasted link, or null. */
export async function findInvite (firestore, text) {
  const token = TOKEN_PATTERN.exec(text.replace(/\s/g, ''))?.[1].toLowerCase()
  if (!token) return null
  const { docs } = await firestore.collection('invites').where('token', '==', token).limit(1).get()
  return docs[0] ?? null
}

export function getInviteStatus ({ status, expiresAt }, nowMs) {
  return status === 'pending' && nowMs > expiresAt ? 'expired' : status
}

export function normalizeEmail (email) {
  return email.trim().toLowerCase()
}
