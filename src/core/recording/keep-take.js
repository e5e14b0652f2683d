import { weakMapMemoize } from '@reduxjs/toolkit'
import { getAssetDurationMs } from '@roomtone/domain/assets/layout.js'

import { readCacheMarker } from '#core/media/asset-cache.js'
import { noticeShown } from '#core/notices/slice.js'
import { createSessionCheck } from '#core/session/session-check.js'
import { selectUpload, selectUploads } from '#core/uploads/selectors.js'
import { dequeueUpload } from '#core/uploads/thunks.js'

import { getRecoveredDirectory, getTakeDirectory } from './directories.js'
import { discardRecoveredTake, loadRecoveredTakes, storeRecoveredTake } from './recovered-list.js'
import { selectRecoveredTakes } from './selectors.js'

// A lost project refuses both a take's clip and its upload, and only one of the two may move the files.
const getIdsBeingKept = weakMapMemoize((_fileSystem) => new Set())

async function checkHasRecording (fileSystem, directory) {
  const [isPresent, marker] = await Promise.all([fileSystem.exists(directory), readCacheMarker({ fileSystem, directory })])
  return isPresent && marker?.origin !== 'download'
}

/** Resolves with whether the take's audio is in its recovered directory. After a sign-out, the next sign-in continues. */
function moveAudio (id, isSameSession) {
  return async (dispatch, getState, { fileSystem }) => {
    if (!isSameSession()) return false
    const takeDirectory = dispatch(getTakeDirectory(id))
    const recoveredDirectory = dispatch(getRecoveredDirectory(id))
    // Once the take has moved, files in its old directory are a download, and may be only a part of it.
    const isMoved = await fileSystem.exists(recoveredDirectory)
    if (!isMoved && !await checkHasRecording(fileSystem, takeDirectory)) return false
    if (!isMoved) await fileSystem.move(takeDirectory, recoveredDirectory)
    // The server's segments stay, because a clip may still wait for them or use them as a backup.
    if (selectUpload(getState(), id)) await dispatch(dequeueUpload(id))
    return true
  }
}

function listTake (take) {
  return async (dispatch, getState) => {
    const isSameSession = createSessionCheck(getState)
    const isNew = !selectRecoveredTakes(getState()).some(({ id }) => id === take.id)
    // Before any other await, so that the record reaches storage ahead of the queue that has dropped the take's clip.
    if (isNew) await dispatch(storeRecoveredTake(take))
    const hasContent = Boolean(take.noteClip) || await dispatch(moveAudio(take.id, isSameSession))
    if (!isSameSession()) return
    if (!hasContent) return dispatch(discardRecoveredTake(take.id))
    if (!isNew) return
    await dispatch(loadRecoveredTakes())
    dispatch(noticeShown({ messageKey: 'recording.notices.takeKept', values: { name: take.name } }))
  }
}

/** Lists a take under Recovered recordings, unless it is audio that this phone did not record, such as an import. */
export function keepRecoveredTake (take) {
  return async (dispatch, getState, { fileSystem }) => {
    const idsBeingKept = getIdsBeingKept(fileSystem)
    if (idsBeingKept.has(take.id)) return
    idsBeingKept.add(take.id)
    try {
      await dispatch(listTake(take))
    } finally {
      idsBeingKept.delete(take.id)
    }
  }
}

export function keepRefusedUpload (assetId) {
  return async (dispatch, getState) => {
    const { projectId, name, frameCount } = selectUpload(getState(), assetId) ?? {}
    // saveTake handles a take that has not ended yet.
    if (frameCount) await dispatch(keepRecoveredTake({ id: assetId, projectId, name, durationMs: getAssetDurationMs(frameCount) }))
  }
}

/** Completes each move to or from Recovered recordings that was interrupted in the previous launch. */
export async function resumeKeepingTakes ({ dispatch, getState, pause }) {
  const audioTakes = selectRecoveredTakes(getState()).filter((take) => !take.noteClip)
  for (const take of audioTakes) await pause(dispatch(keepRecoveredTake(take)))
  const refusedUploads = Object.values(selectUploads(getState())).filter((upload) => upload.state === 'refused')
  for (const { assetId } of refusedUploads) await pause(dispatch(keepRefusedUpload(assetId)))
}
