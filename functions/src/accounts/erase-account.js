import { DELETED_USER_NAME } from '@roomtone/domain/members.js'

import { deleteDocuments, forEachDocument } from '#functions/common/for-each-document.js'
import { queryMembershipsOfUser, readMemberships, removeMembership } from '#functions/projects/memberships.js'
import { deleteProject } from '#functions/projects/project-deletion.js'
import { deleteAssetFiles, purgeExport } from '#functions/purge/purge-media.js'

import { anonymizeProjects } from './anonymize-projects.js'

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

/** Removes a user from everything. Their own projects are only marked as deleted. Every step can be repeated. */
export async function eraseAccount (dependencies, { userId, verifiedEmail }) {
  const { firestore, auth } = dependencies
  const queryByUserId = (collectionGroup, fieldName) => firestore.collectionGroup(collectionGroup).where(fieldName, '==', userId)

  // This goes first, so that no URL of the user's audio is signed even if a later step fails.
  await forEachDocument(queryByUserId('assets', 'ownerId'), ({ ref }) => ref.update({ uploadState: 'unavailable' }))
  await forEachDocument(queryMembershipsOfUser(firestore, userId), (membership) => leaveOrDeleteProject(dependencies, membership.data()))
  await Promise.all([
    ...USER_DOCUMENT_QUERIES.map((query) => deleteDocuments(queryByUserId(...query))),
    verifiedEmail && deleteDocuments(firestore.collection('invites').where('email', '==', verifiedEmail)),
    forEachDocument(queryByUserId('messages', 'senderId'), ({ ref }) => ref.update({ senderId: null, senderName: DELETED_USER_NAME })),
    forEachDocument(queryByUserId('groupRecordings', 'starterId'), ({ ref }) => ref.update({ starterId: null })),
    forEachDocument(queryByUserId('assets', 'ownerId'), (asset) => deleteAssetFiles(dependencies, asset)),
    forEachDocument(queryByUserId('exports', 'ownerId'), (exportDocument) => purgeExport(dependencies, exportDocument)),
    anonymizeProjects(dependencies, userId),
    firestore.recursiveDelete(firestore.collection('users').doc(userId))
  ])
  // A store notification rewrites the subscription for as long as a purchase is bound, so it goes after the purchases.
  await firestore.collection('subscriptions').doc(userId).delete()
  // This goes last, so that the user can still sign in and retry after a failure.
  await deleteAuthUser(auth, userId)
}
