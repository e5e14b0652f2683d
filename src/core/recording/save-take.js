import { getAssetDurationMs, getSegmentCount } from '@roomtone/domain/assets/layout.js'
import { recoverCapture } from '@roomtone/native-audio/capture-client.js'

import { noticeShown } from '#core/notices/slice.js'
import { selectOpenProjectId, selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { createSessionCheck } from '#core/session/session-check.js'
import { persistQueue } from '#core/sync/thunks.js'
import { selectUpload } from '#core/uploads/selectors.js'
import { discardUpload, queueAssetUpload, restoreUploads } from '#core/uploads/thunks.js'

import { getTakeDirectory } from './directories.js'
import { keepRecoveredTake } from './keep-take.js'
import { getPendingClipId } from './pending-clip.js'
import { selectTake } from './selectors.js'
import { createTakeClips } from './take-clips.js'
import { unfinishedTakeStorage } from './take-storage.js'

// A group take has no clip if it began after the group's Stop. One this long was recorded unaware of that Stop.
const MIN_UNPLACED_GROUP_TAKE_MS = 5000

export function queueTakeUpload ({ projectId, assetId, name }, { segmentCount, frameCount }) {
  return queueAssetUpload({ projectId, assetId, name, channelCount: 1, segmentCount, frameCount })
}

function removePendingClip ({ projectId, assetId, groupRecordingId }) {
  return (dispatch, getState) => {
    if (!groupRecordingId) return
    const clipId = getPendingClipId(assetId)
    const openState = selectOpenProjectId(getState()) === projectId ? selectProjectState(getState()) : null
    if (openState && !openState.clips[clipId]) return
    dispatch(submitOperation({ type: 'deleteClip', clipId }, { projectId, isUndoable: false }))
  }
}

function submitTake (take, { clips, frameCount }) {
  return async (dispatch) => {
    const { projectId } = take
    const upload = dispatch(queueTakeUpload(take, { segmentCount: getSegmentCount(frameCount), frameCount }))
    const pendingClipId = take.groupRecordingId ? getPendingClipId(take.assetId) : undefined
    const operations = clips.map((clip) => ({ type: 'addClip', clip, isTake: true, pendingClipId }))
    // In this order every version of the project has a clip of the take, for which an export waits.
    dispatch(submitOperation({ type: 'batch', operations }, { projectId }))
    dispatch(removePendingClip(take))
    await Promise.all([upload, dispatch(persistQueue(projectId))])
  }
}

function endTakeWithoutClips (take, durationMs) {
  return (dispatch) => {
    dispatch(removePendingClip(take))
    const isKept = take.groupRecordingId && durationMs >= MIN_UNPLACED_GROUP_TAKE_MS
    return dispatch(isKept ? keepRecoveredTake({ ...take, id: take.assetId, durationMs }) : discardUpload(take.assetId))
  }
}

/**
 * Turns a captured take into clips and an upload. `frameCount` is null if its files could not be completed.
 * Resolves with whether it went into its project.
 */
export function saveTake (take, frameCount) {
  return async (dispatch, getState) => {
    const { assetId } = take
    const isRefused = selectUpload(getState(), assetId)?.state === 'refused'
    const durationMs = frameCount === null ? null : getAssetDurationMs(frameCount)
    const clips = createTakeClips(take, durationMs ?? 0)
    const isPlaced = clips.length > 0 && !isRefused

    if (isPlaced) {
      await dispatch(submitTake(take, { clips, frameCount }))
    } else if (frameCount === null || clips.length > 0) {
      await dispatch(keepRecoveredTake({ ...take, id: assetId, durationMs }))
    } else {
      await dispatch(endTakeWithoutClips(take, durationMs))
    }
    await dispatch(unfinishedTakeStorage.remove(assetId))
    return isPlaced
  }
}

/** Saves the takes that the previous launch did not finish. */
export function restoreUnfinishedTakes () {
  return async (dispatch, getState, { audioEngine }) => {
    const isSameSession = createSessionCheck(getState)
    const takes = await dispatch(unfinishedTakeStorage.readAll())
    await dispatch(restoreUploads())
    for (const take of takes.filter(({ assetId }) => assetId !== selectTake(getState())?.assetId)) {
      const frameCount = await recoverCapture(audioEngine, dispatch(getTakeDirectory(take.assetId)))
      if (!isSameSession()) return
      if (!await dispatch(saveTake(take, frameCount))) continue
      dispatch(noticeShown({ messageKey: 'recording.notices.takeRestored', values: { name: take.name }, tone: 'success' }))
    }
  }
}
