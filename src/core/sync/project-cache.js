import { createEmptyCollections } from '@roomtone/domain/project-state.js'

import { convertSnapshotToConfirmed } from '#core/project/confirm.js'
import { getConfirmedSequenceNumber } from '#core/project/rebase.js'
import { selectConfirmed, selectOpenProjectId } from '#core/project/selectors.js'
import { projectCached } from '#core/projects/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { getUserPath } from '#core/session/user-paths.js'

import { readCacheFile, writeCacheFile } from './cache-files.js'
import { fetchSnapshot } from './fetch-snapshot.js'
import { selectQueue } from './selectors.js'
import { operationsCached } from './slice.js'

const DIRECTORY_NAME = 'project-cache'
const FILE_EXTENSION = '.json'

function getCachePath (fileSystem, userId, projectId) {
  return getUserPath(fileSystem, userId, `${DIRECTORY_NAME}/${projectId}${FILE_EXTENSION}`)
}

export async function listCachedProjectIds (fileSystem, userId) {
  const files = await fileSystem.listDirectory(getUserPath(fileSystem, userId, DIRECTORY_NAME))
  return files.filter(({ name }) => name.endsWith(FILE_EXTENSION)).map(({ name }) => name.slice(0, -FILE_EXTENSION.length))
}

/** Resolves `{ confirmed, members }`, or null. */
export function readProjectCache (projectId) {
  return (dispatch, getState, { fileSystem }) => {
    return readCacheFile(fileSystem, getCachePath(fileSystem, selectUserId(getState()), projectId))
  }
}

export function removeProjectCache (projectId) {
  return (dispatch, getState, { fileSystem }) => fileSystem.remove(getCachePath(fileSystem, selectUserId(getState()), projectId))
}

/** The Studio shows an operation from the queue until its own confirmed state includes it. */
function isStudioBehind (state, { project }) {
  return selectOpenProjectId(state) === project.id && (selectConfirmed(state)?.state.project.version ?? -1) < project.version
}

/** Writes the cache, and then drops the queued operations that it includes. */
export function writeProjectCache ({ userId, confirmed, members }) {
  return async (dispatch, getState, { fileSystem }) => {
    const projectId = confirmed.state.project.id
    const getQueue = () => (selectUserId(getState()) === userId ? selectQueue(getState(), projectId) : undefined)
    if (!getQueue()) return

    // Undo history ends with the session, so only pending operations can need tombstones.
    const deleted = getQueue().entries.length > 0 ? confirmed.state.deleted : createEmptyCollections()
    const content = { confirmed: { ...confirmed, state: { ...confirmed.state, deleted } }, members }
    const path = getCachePath(fileSystem, userId, projectId)
    if (!await writeCacheFile(fileSystem, path, content)) return

    const queue = getQueue()
    if (!queue) {
      // Access was lost during the write, which may have undone the removal of the file.
      if (selectUserId(getState()) === userId) await fileSystem.remove(path)
      return
    }
    dispatch(projectCached({ projectId }))
    if (queue.entries.length > 0 && !isStudioBehind(getState(), confirmed.state)) {
      dispatch(operationsCached({ projectId, sequenceNumber: getConfirmedSequenceNumber(confirmed, queue) }))
    }
  }
}

/** Brings the cache of a project that is not open up to date. A refusal drops the project from the device. */
export function refreshProjectCache (projectId) {
  return async (dispatch, getState) => {
    const snapshot = await dispatch(fetchSnapshot(projectId))
    if (!snapshot || selectOpenProjectId(getState()) === projectId) return
    const confirmed = convertSnapshotToConfirmed(snapshot)
    await dispatch(writeProjectCache({ userId: selectUserId(getState()), confirmed, members: snapshot.members }))
  }
}
