import { getProjectKeyPrefix } from '@roomtone/domain/assets/keys.js'

import { deleteDocuments } from '#functions/common/for-each-document.js'
import { getSummaryReference } from '#functions/common/references.js'

/** The project document goes last, because it is how the next run finds a purge that failed midway. */
export async function purgeProject ({ firestore, mediaStore }, { id: projectId, ref: projectReference }) {
  await mediaStore.deletePrefix(getProjectKeyPrefix(projectId))
  await deleteDocuments(firestore.collection('invites').where('projectId', '==', projectId))
  await deleteDocuments(firestore.collection('reports').where('projectId', '==', projectId))
  for (const subcollection of await projectReference.listCollections()) await firestore.recursiveDelete(subcollection)
  await getSummaryReference(firestore, projectId).delete()
  await projectReference.delete()
}
