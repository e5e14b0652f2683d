export function getProjectReference (firestore, projectId) {
  return firestore.collection('projects').doc(projectId)
}

/** Returns the project of a document in one of its subcollections. */
export function getProjectReferenceOf (document) {
  return document.ref.parent.parent
}

export function getSummaryReference (firestore, projectId) {
  return firestore.collection('projectSummaries').doc(projectId)
}

export function getMembershipReference (firestore, { projectId, userId }) {
  return getProjectReference(firestore, projectId).collection('memberships').doc(userId)
}

export function getDeletedAccountReference (firestore, userId) {
  return firestore.collection('deletedAccounts').doc(userId)
}
