import { randomUUID } from 'node:crypto'

import { DELETED_USER_NAME } from '@roomtone/domain/members.js'
import { deleteEntities, putEntities } from '@roomtone/domain/operations/state-edits.js'
import { listTrackClips, listTrackEffects } from '@roomtone/domain/project-state.js'
import { getVoiceTrackId } from '@roomtone/domain/templates.js'

import { deleteDocuments, forEachDocument } from '#functions/common/for-each-document.js'
import { getProjectReference, getProjectReferenceOf } from '#functions/common/references.js'
import { commitServerEdit } from '#functions/sync/commit.js'

/** Gives a track and its effects random ids, and leaves no tombstone of the old ones. */
function replaceTrackId (state, trackId) {
  if (!state.tracks[trackId]) return state
  const newTrackId = randomUUID()
  const effects = listTrackEffects(state, trackId)
  const withoutTrack = deleteEntities(deleteEntities(state, 'tracks', [trackId]), 'effects', effects.map(({ id }) => id))
  const withTrack = putEntities(withoutTrack, 'tracks', [{ ...state.tracks[trackId], id: newTrackId }])
  const withClips = putEntities(withTrack, 'clips', listTrackClips(state, trackId).map((clip) => ({ ...clip, trackId: newTrackId })))
  const withEffects = putEntities(withClips, 'effects', effects.map((effect) => ({ ...effect, id: randomUUID(), trackId: newTrackId })))
  return { ...withEffects, deleted: state.deleted }
}

/** A voice track is named after its participant, and a group recording's clip after the person who recorded it. */
function anonymizeState (state, { userId, assetIds }) {
  const tracks = Object.values(state.tracks).filter((track) => track.participantId === userId)
  const clips = Object.values(state.clips).filter((clip) => assetIds.includes(clip.assetId) && clip.name !== DELETED_USER_NAME)
  const withTracks = putEntities(state, 'tracks', tracks.map((track) => ({ ...track, name: DELETED_USER_NAME, participantId: null })))
  const withClips = putEntities(withTracks, 'clips', clips.map((clip) => ({ ...clip, name: DELETED_USER_NAME })))
  // A guest's track from version 1.0.0 has the user's id in its own.
  return replaceTrackId(withClips, getVoiceTrackId(userId))
}

/** Resolves the ids of the user's assets, for each project that has an asset or a voice track of theirs. */
async function findAssetIdsByProjectId (firestore, userId) {
  const assetIdsByProjectId = {}
  const getAssetIds = (document) => (assetIdsByProjectId[getProjectReferenceOf(document).id] ??= [])
  await forEachDocument(firestore.collectionGroup('tracks').where('participantId', '==', userId), getAssetIds)
  await forEachDocument(firestore.collectionGroup('assets').where('ownerId', '==', userId), (asset) => getAssetIds(asset).push(asset.id))
  return assetIdsByProjectId
}

/** Removes a user's name and id from arrangements, and deletes the tombstones from which an undo could bring them back. */
export async function anonymizeProjects (dependencies, userId) {
  const { firestore } = dependencies
  await deleteDocuments(firestore.collectionGroup('tombstones').where('entity.participantId', '==', userId))
  for (const [projectId, assetIds] of Object.entries(await findAssetIdsByProjectId(firestore, userId))) {
    const tombstones = getProjectReference(firestore, projectId).collection('tombstones')
    await Promise.all(assetIds.map((assetId) => deleteDocuments(tombstones.where('entity.assetId', '==', assetId))))
    await commitServerEdit(dependencies, projectId, (state) => anonymizeState(state, { userId, assetIds }))
  }
}
