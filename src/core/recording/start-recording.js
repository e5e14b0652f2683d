import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { listTrackClips } from '@roomtone/domain/project-state.js'

import { noticeShown } from '#core/notices/slice.js'
import { selectIsLoopEnabled, selectIsPlaying, selectLoopRegion } from '#core/playback/selectors.js'
import { getPlayheadMs, startPlayback } from '#core/playback/thunks.js'
import { selectPreferences } from '#core/preferences/slice.js'
import { selectOpenProjectId, selectProject, selectProjectState } from '#core/project/selectors.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'
import { addTrack } from '#core/studio/track-thunks.js'

import { measureFreeBytes, openMicrophone, releaseMicrophone } from './input-thunks.js'
import { runTake } from './run-take.js'
import { selectIsPunchEnabled } from './selectors.js'
import { dialogShown, takeRequested, takeRequestEnded } from './slice.js'
import { MIN_FREE_BYTES } from './storage-limits.js'
import { selectIsMicrophoneInUse } from './track-selectors.js'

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

/** Resolves with the take to record, or with null once the user has been told why there is none. */
function createTake () {
  return async (dispatch, getState, { createId, translate }) => {
    if (!await dispatch(prepareToRecord())) return null
    const plan = planTake(getState(), dispatch(getPlayheadMs()))
    if (plan.startMs > MAX_PROJECT_LENGTH_MS - MIN_TAKE_MS) {
      dispatch(noticeShown({ messageKey: 'recording.notices.noTimeLeft', tone: 'error' }))
      return null
    }
    const trackId = dispatch(ensureAudioTrack())
    if (trackId === null) return null
    const name = translate('recording.takeName', { number: selectTakeNumber(getState(), trackId) })
    return { ...plan, assetId: createId(), projectId: selectOpenProjectId(getState()), trackId, name }
  }
}

function startTransport ({ startMs, loopRegion }) {
  return (dispatch, getState) => {
    const countInBars = selectCountInBars(getState())
    dispatch(startPlayback({ fromMs: startMs, countInBars, isRecording: true, isLooping: Boolean(loopRegion) }))
  }
}

/** Resolves once the take has ended and is saved. */
export function startRecording () {
  return async (dispatch, getState) => {
    if (selectIsMicrophoneInUse(getState())) return
    dispatch(takeRequested())
    let take = null
    try {
      take = await dispatch(createTake())
    } finally {
      if (!take) dispatch(takeRequestEnded())
    }
    if (take) await dispatch(runTake(take, { onArmed: () => dispatch(startTransport(take)) }))
    dispatch(releaseMicrophone())
  }
}
