import { getAssetDurationMs } from '@roomtone/domain/assets/layout.js'
import { getSafeBaseName } from '@roomtone/domain/exports/file-name.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { exportCapture, recoverCapture } from '@roomtone/native-audio/capture-client.js'

import { saveNoteTake } from '#core/instruments/note-takes.js'
import { noticeShown } from '#core/notices/slice.js'
import { submitOperation } from '#core/project/thunks.js'
import { createSessionCheck } from '#core/session/session-check.js'

import { getRecoveredDirectory, getTakeDirectory } from './directories.js'
import { discardRecoveredTake } from './recovered-list.js'
import { saveTake } from './save-take.js'
import { unfinishedTakeStorage } from './take-storage.js'

function showStorageError () {
  return noticeShown({ messageKey: 'recording.recovered.storageError', tone: 'error' })
}

function addOwnTrack ({ projectId, name, ...fields }) {
  return (dispatch, getState, { createId }) => {
    const trackId = createId()
    dispatch(submitOperation({ type: 'addTrack', track: { id: trackId, name, ...fields } }, { projectId }))
    return trackId
  }
}

function placeNotes ({ name, noteClip, instrumentId }, projectId) {
  return async (dispatch, getState, { createId }) => {
    const trackId = dispatch(addOwnTrack({ projectId, name, kind: 'instrument', instrumentId }))
    return dispatch(saveNoteTake({ projectId, instrumentId, clip: { ...noteClip, id: createId(), trackId } }))
  }
}

function placeAudio (recoveredTake, projectId) {
  return async (dispatch, getState, { audioEngine, createId, fileSystem }) => {
    const isSameSession = createSessionCheck(getState)
    // A new id, because the server may hold a refused or discarded asset under the old one.
    const assetId = createId()
    const recoveredDirectory = dispatch(getRecoveredDirectory(recoveredTake.id))
    const takeDirectory = dispatch(getTakeDirectory(assetId))
    const frameCount = await recoverCapture(audioEngine, recoveredDirectory)
    if (!frameCount || !isSameSession()) return false

    const { name } = recoveredTake
    const earlierStartMs = projectId === recoveredTake.projectId ? recoveredTake.startMs : 0
    const startMs = Math.min(earlierStartMs, Math.max(0, MAX_PROJECT_LENGTH_MS - getAssetDurationMs(frameCount)))
    const trackId = dispatch(addOwnTrack({ projectId, name, kind: 'audio' }))
    const take = { assetId, projectId, trackId, name, startMs }
    await dispatch(unfinishedTakeStorage.write(assetId, take))
    await fileSystem.move(recoveredDirectory, takeDirectory)
    // After a sign-out, the next sign-in restores the take.
    return isSameSession() && dispatch(saveTake(take, frameCount))
  }
}

/** Adds a recovered take to a project on a new track. If that is refused too, it returns to the list. */
export function placeRecoveredTake (recoveredTake, project) {
  return async (dispatch) => {
    const placeTake = recoveredTake.noteClip ? placeNotes : placeAudio
    if (!await dispatch(placeTake(recoveredTake, project.id))) return dispatch(showStorageError())
    await dispatch(discardRecoveredTake(recoveredTake.id))
    dispatch(noticeShown({ messageKey: 'recording.recovered.placed', values: { title: project.title }, tone: 'success' }))
  }
}

export function saveRecoveredTakeToDevice ({ id, name }) {
  return async (dispatch, getState, { audioEngine, fileSystem }) => {
    const directory = dispatch(getRecoveredDirectory(id))
    const frameCount = await recoverCapture(audioEngine, directory)
    const path = frameCount && await exportCapture(audioEngine, { directory, frameCount })
    if (!path) return dispatch(showStorageError())
    try {
      const fileName = `${getSafeBaseName(name)}.wav`
      const { isSaved } = await fileSystem.saveToDevice({ path, fileName, mimeType: 'audio/wav' })
      if (isSaved) dispatch(noticeShown({ messageKey: 'recording.recovered.saved', tone: 'success' }))
    } catch {
      dispatch(showStorageError())
    } finally {
      await fileSystem.remove(path)
    }
  }
}
