import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { listTrackClips } from '@roomtone/domain/project-state.js'

import { selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectIsLoopEnabled, selectIsPlaying, selectLoopRegion } from '#core/playback/selectors.js'
import { getPlayheadMs, startPlayback } from '#core/playback/thunks.js'
import { selectPreferences } from '#core/preferences/slice.js'
import { selectOpenProjectId, selectProject, selectProjectState } from '#core/project/selectors.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'
import { addTrack } from '#core/studio/track-thunks.js'

import { closeMicrophone, measureFreeBytes, openMicrophone } from './input-thunks.js'
import { runTake } from './run-take.js'
import { selectIsInputKeptOpen, selectIsPunchEnabled, selectIsRecording, selectIsTakeStarting } from './selectors.js'
import { dialogShown, takeRequested, takeRequestEnded } from './slice.js'
import { MIN_FREE_BYTES } from './storage-limits.js'

const MIN_TAKE_MS = 1000

/** Resolves with whether a take can start, and explains why if it cannot. */
export function prepareToRecord () {
  return async (dispatch, getState) => {
    const projectId = selectOpenProjectId(getState())
    if (await dispatch(measureFreeBytes()) < MIN_FREE_BYTES) {
      dispatch(dialogShown('noStorage'))
      return false
    }
    // The permission prompt can outlast the Studio.
    return await dispatch(openMicrophone()) && selectOpenProjectId(getState()) === projectId
  }
}

/** Returns the selected audio track's id, or that of a new track; null if the project is full. */
export function ensureAudioTrack () {
  return (dispatch, getState, { translate }) => {
    const track = selectSelectedTrack(getState())
    return track?.kind === 'audio' ? track.id : dispatch(addTrack({ kind: 'audio', name: translate('recording.trackName') }))
  }
}

/** Returns where playback starts, and the fields of the take that depend on the loop region. */
function planTake (state, playheadMs) {
  const region = selectLoopRegion(state)
  if (region && selectIsPunchEnabled(state)) {
    return { startMs: Math.min(playheadMs, Math.round(region.startMs)), keptRange: region, isPunch: true }
  }
  if (region && selectIsLoopEnabled(state)) {
    return { startMs: playheadMs < region.endMs ? playheadMs : Math.round(region.startMs), loopRegion: region }
  }
  return { startMs: playheadMs }
}

function selectTakeNumber (state, trackId) {
  return new Set(listTrackClips(selectProjectState(state), trackId).map((clip) => clip.assetId)).size + 1
}

function selectCountInBars (state) {
  const hasCountIn = selectProject(state).type === 'music' && !selectIsPlaying(state)
  return hasCountIn ? selectPreferences(state).countInBars : 0
}

function recordTake () {
  return async (dispatch, getState, { createId, translate }) => {
    if (!await dispatch(prepareToRecord())) return
    const plan = planTake(getState(), dispatch(getPlayheadMs()))
    if (plan.startMs > MAX_PROJECT_LENGTH_MS - MIN_TAKE_MS) {
      dispatch(noticeShown({ messageKey: 'recording.notices.noTimeLeft', tone: 'error' }))
      return
    }
    const trackId = dispatch(ensureAudioTrack())
    if (trackId === null) return

    const state = getState()
    const name = translate('recording.takeName', { number: selectTakeNumber(state, trackId) })
    const take = { ...plan, assetId: createId(), projectId: selectOpenProjectId(state), trackId, name }
    const playback = { fromMs: plan.startMs, countInBars: selectCountInBars(state), isRecording: true, isLooping: Boolean(plan.loopRegion) }
    await dispatch(runTake(take, { onArmed: () => dispatch(startPlayback(playback)) }))
  }
}

export function releaseMicrophone () {
  return (dispatch, getState) => {
    const state = getState()
    const isInUse = selectIsRecording(state) || selectIsTakeStarting(state) || selectJoinedRecordingId(state) !== null
    if (!isInUse && !selectIsInputKeptOpen(state)) dispatch(closeMicrophone())
  }
}

/** Resolves once the take has ended and is saved. */
export function startRecording () {
  return async (dispatch, getState) => {
    if (selectIsRecording(getState()) || selectIsTakeStarting(getState())) return
    dispatch(takeRequested())
    try {
      await dispatch(recordTake())
    } catch {
      // Only storage can fail here. A take that had started is restored at the next launch.
      dispatch(dialogShown('noStorage'))
    }
    dispatch(takeRequestEnded())
    dispatch(releaseMicrophone())
  }
}
