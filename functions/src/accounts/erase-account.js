import { MAX_OPERATIONS_PER_BATCH } from '@roomtone/domain/limits.js'
import { DELETED_USER_NAME } from '@roomtone/domain/members.js'

import { deleteDocuments, forEachDocument } from '#functions/common/for-each-document.js'
import { queryMembershipsOfUser, readMemberships, removeMembership } from '#functions/projects/memberships.js'
import { deleteProject } from '#functions/projects/project-deletion.js'
import { applyServerOperation } from '#functions/sync/apply-server-operation.js'

// [collection group, field that holds the user's id]
const USER_DOCUMENT_QUERIES = [
  ['invites', 'ownerId'],
  ['purchases', 'userId'],
  ['purchaseAccounts', 'userId'],
  ['reports', 'reporterId'],
  ['reports', 'senderId'],
  ['blocks', 'blockedUserId'],
  ['clientCursors', 'userId']
]

/** A podcast's voice track is named after its participant. */
function anonymizeVoiceTrack (dependencies, { id: trackId, ref }) {
  const operation = { type: 'updateTrack', trackId, fields: { name: DELETED_USER_NAME, participantId: null } }
  return applyServerOperation(dependencies, ref.parent.parent.id, ({ tracks }) => (tracks[trackId] ? operation : null))
}

/** A group recording's clips are named after the person who recorded them. */
async function anonymizeClips (dependencies, { projectId, assetIds }) {
  const createRenameOperation = ({ id }) => ({ type: 'updateClip', clipId: id, fields: { name: DELETED_USER_NAME } })
  let namedClips
  do {
    await applyServerOperation(dependencies, projectId, ({ clips }) => {
      namedClips = Object.values(clips).filter((clip) => assetIds.includes(clip.assetId) && clip.name !== DELETED_USER_NAME)
      const operations = namedClips.slice(0, MAX_OPERATIONS_PER_BATCH).map(createRenameOperation)
      return operations.length > 0 ? { type: 'batch', operations } : null
    })
  } while (namedClips.length > MAX_OPERATIONS_PER_BATCH)
}

async function markAssetsUnavailable (dependencies, assetQuery) {
  const assetIdsByProjectId = {}
  await forEachDocument(assetQuery, ({ id, ref }) => {
    const projectId = ref.parent.parent.id
    assetIdsByProjectId[projectId] ??= []
    assetIdsByProjectId[projectId].push(id)
    return ref.update({ uploadState: 'unavailable' })
  })
  for (const [projectId, assetIds] of Object.entries(assetIdsByProjectId)) await anonymizeClips(dependencies, { projectId, assetIds })
}

// The membership goes last, because it is how a retry finds the project.
async function leaveOrDeleteProject (dependencies, { projectId, userId, role }) {
  const { firestore } = dependencies
  if (role === 'owner') await deleteProject(dependencies, { projectId, userId })
  await firestore.runTransaction(async (transaction) => {
    const memberships = await readMemberships(transaction, firestore, projectId)
    removeMembership(transaction, firestore, { projectId, userId, memberships })
  })
}

async function deleteAuthUser (auth, userId) {
  try {
    await auth.deleteUser(userId)
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error
  }
}

/** Removes a user from everything except the media store. Every step can be repeated. */
export async function eraseAccount (dependencies, { userId, verifiedEmail }) {
  const { firestore, auth } = dependencies
  const queryByUserId = (collectionGroup, fieldName) => firestore.collectionGroup(collectionGroup).where(fieldName, '==', userId)

  await forEachDocument(queryMembershipsOfUser(firestore, userId), (membership) => leaveOrDeleteProject(dependencies, membership.data()))
  await Promise.all([
    ...USER_DOCUMENT_QUERIES.map((query) => deleteDocuments(queryByUserId(...query))),
    verifiedEmail && deleteDocuments(firestore.collection('invites').where('email', '==', verifiedEmail)),
    forEachDocument(queryByUserId('messages', 'senderId'), ({ ref }) => ref.update({ senderId: null, senderName: DELETED_USER_NAME })),
    forEachDocument(queryByUserId('tracks', 'participantId'), (track) => anonymizeVoiceTrack(dependencies, track)),
    markAssetsUnavailable(dependencies, queryByUserId('assets', 'ownerId')),
    firestore.recursiveDelete(firestore.collection('users').doc(userId))
  ])
  // A store notification rewrites the subscription for as long as a purchase is bound, so it goes after the purchases.
  await firestore.collection('subscriptions').doc(userId).delete()
  // This goes last, so that the user can still sign in and retry after a failure.
  await deleteAuthUser(auth, userId)
}
