import { convertFramesToMs, convertMsToFrames } from '@roomtone/domain/time.js'
import { recoverCapture, runCapture, stopCapture } from '@roomtone/native-audio/capture-client.js'

import { selectLatencyCorrectionMs } from '#core/calibration/selectors.js'
import { noticeShown } from '#core/notices/slice.js'
import { stopPlayback } from '#core/playback/thunks.js'
import { submitOperation } from '#core/project/thunks.js'

import { getTakeDirectory } from './directories.js'
import { measureFreeBytes } from './input-thunks.js'
import { appendLivePeaks } from './live-peaks.js'
import { createPendingClip } from './pending-clip.js'
import { queueTakeUpload, saveTake } from './save-take.js'
import { selectIsInputOpen, selectLivePeaks, selectTake } from './selectors.js'
import { dialogShown, takeChanged, takeEnded, takeProgressed, takeRequestEnded, takeStarted } from './slice.js'
import { MIN_FREE_BYTES } from './storage-limits.js'
import { getMaxFrameCount } from './take-clips.js'
import { unfinishedTakeStorage } from './take-storage.js'

export function stopTake () {
  return (dispatch, getState, { audioEngine }) => {
    if (!selectTake(getState())) return
    stopCapture(audioEngine)
    dispatch(stopPlayback())
  }
}

/** Stops the take for a reason that the user must be told. */
export function interruptTake (dialog) {
  return (dispatch) => {
    dispatch(stopTake())
    dispatch(dialogShown(dialog))
  }
}

function shiftByLatency ({ timelineFrame, roundTripFrames }) {
  return (dispatch, getState) => {
    const startMs = convertFramesToMs(timelineFrame - roundTripFrames) - selectLatencyCorrectionMs(getState())
    dispatch(takeChanged({ startMs }))
  }
}

function handleCaptureStart () {
  return (dispatch, getState) => {
    const take = selectTake(getState())
    if (take.groupRecordingId) {
      dispatch(submitOperation({ type: 'addClip', clip: createPendingClip(take) }, { projectId: take.projectId, isUndoable: false }))
    }
    return Promise.all([dispatch(unfinishedTakeStorage.write(take.assetId, take)), dispatch(queueTakeUpload(take, { segmentCount: 0 }))])
  }
}

function handleSegmentEnd (segmentCount) {
  return async (dispatch, getState) => {
    await dispatch(queueTakeUpload(selectTake(getState()), { segmentCount }))
    if (await dispatch(measureFreeBytes()) < MIN_FREE_BYTES) dispatch(interruptTake('storageFull'))
  }
}

/** Resolves with the take's frame count, or with null if the disk refused a write. */
function captureTake ({ take, directory, clock }) {
  return (dispatch, getState, { audioEngine }) => {
    // Storage fails only on a full disk. The engine's own writes then fail too, which ends the take.
    const dispatchWrite = (thunk) => Promise.allSettled([dispatch(thunk)])
    let queuedSegmentCount = 0
    return runCapture(audioEngine, {
      directory,
      clock,
      startFrame: convertMsToFrames(take.startMs),
      maxFrameCount: getMaxFrameCount(take),
      onStart (timing) {
        if (!selectTake(getState())) return
        if (!clock) dispatch(shiftByLatency(timing))
        dispatchWrite(handleCaptureStart())
      },
      onProgress ({ peakBytes, segmentCount, ...progress }) {
        if (!selectTake(getState())) return
        dispatch(takeProgressed({ ...progress, livePeaks: appendLivePeaks(selectLivePeaks(getState()), peakBytes) }))
        if (segmentCount === queuedSegmentCount) return
        queuedSegmentCount = segmentCount
        dispatchWrite(handleSegmentEnd(segmentCount))
      }
    })
  }
}

/** Resolves with whether the take can be found again after a crash. */
function prepareStorage (take, directory) {
  return async (dispatch, getState, { fileSystem }) => {
    try {
      await dispatch(unfinishedTakeStorage.write(take.assetId, take))
      await fileSystem.makeDirectory(directory)
      return true
    } catch {
      dispatch(takeRequestEnded())
      dispatch(dialogShown('noStorage'))
      return false
    }
  }
}

function saveCapturedTake (take, { directory, frameCount }) {
  return async (dispatch, getState, { audioEngine }) => {
    if (frameCount === null) dispatch(dialogShown('storageFull'))
    const savedFrameCount = frameCount ?? await recoverCapture(audioEngine, directory)
    // If storage refuses this too, the next launch restores the take.
    await dispatch(saveTake(take, savedFrameCount)).catch(() => dispatch(dialogShown('storageFull')))
  }
}

/**
 * Records `take` and saves it. `onArmed` runs once the engine is waiting for the first frame.
 * With a `clock` the take follows it; otherwise it starts when playback does, at `take.startMs`.
 */
export function runTake (take, { clock, onArmed }) {
  return async (dispatch, getState) => {
    const directory = dispatch(getTakeDirectory(take.assetId))
    if (!await dispatch(prepareStorage(take, directory))) return

    dispatch(takeStarted(take))
    const capture = dispatch(captureTake({ take, directory, clock }))
    // The Studio can close, or a call can arrive, while storage is being prepared.
    if (selectIsInputOpen(getState())) onArmed()
    else dispatch(stopTake())

    const frameCount = await capture
    const endedTake = selectTake(getState())
    // Signing out leaves the take to be restored at the next sign-in.
    if (!endedTake) return
    dispatch(takeEnded())
    if (frameCount === getMaxFrameCount(take) && !take.isPunch) dispatch(noticeShown({ messageKey: 'recording.notices.limitReached' }))
    await dispatch(saveCapturedTake(endedTake, { directory, frameCount }))
  }
}
