import { closeDeviceInput, openDeviceInput, requestRoute } from '@roomtone/native-audio/device-client.js'

import { noticeShown } from '#core/notices/slice.js'
import { preferencesChanged, selectPreferences } from '#core/preferences/slice.js'

import { selectIsInputKeptOpen, selectIsMonitoring, selectIsSpeakerOutput } from './selectors.js'
import {
  dialogShown,
  freeBytesMeasured,
  inputClosed,
  inputOpened,
  monitoringChanged,
  routeChanged,
  takeRequested,
  takeRequestEnded
} from './slice.js'
import { selectIsMicrophoneInUse } from './track-selectors.js'

export function refreshRoute () {
  return (dispatch, getState, { audioEngine }) => requestRoute(audioEngine)
}

export function measureFreeBytes () {
  return async (dispatch, getState, { fileSystem }) => {
    // A phone that cannot report its free space must still record.
    const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity)
    dispatch(freeBytesMeasured(freeBytes))
    return freeBytes
  }
}

/** Resolves with whether the microphone may be used, and explains a refusal. */
export function requestMicrophonePermission () {
  return async (dispatch, getState, { microphonePermission }) => {
    const isGranted = await microphonePermission.getStatus() === 'granted' || await microphonePermission.request() === 'granted'
    if (!isGranted) dispatch(dialogShown('permission'))
    return isGranted
  }
}

/** Resolves with whether the microphone is open, and explains why if it is not. */
export function openMicrophone () {
  return async (dispatch, getState, { audioEngine }) => {
    if (!await dispatch(requestMicrophonePermission())) return false
    if (!await openDeviceInput(audioEngine, selectPreferences(getState()).inputId ?? '')) {
      dispatch(closeMicrophone())
      dispatch(dialogShown('unavailable'))
      return false
    }
    dispatch(inputOpened())
    await dispatch(measureFreeBytes())
    return true
  }
}

export function closeMicrophone () {
  return (dispatch, getState, { audioEngine }) => {
    closeDeviceInput(audioEngine)
    dispatch(inputClosed())
  }
}

/** Closes the microphone unless a take, a group or the user still needs it. */
export function releaseMicrophone () {
  return (dispatch, getState) => {
    if (!selectIsMicrophoneInUse(getState()) && !selectIsInputKeptOpen(getState())) dispatch(closeMicrophone())
  }
}

/** While `thunk` runs, Record shows as busy and no take can be started. Resolves with its result. */
export function reserveMicrophone (thunk) {
  return async (dispatch) => {
    dispatch(takeRequested())
    try {
      return await dispatch(thunk)
    } finally {
      dispatch(takeRequestEnded())
      dispatch(releaseMicrophone())
    }
  }
}

export function chooseInput (inputId) {
  return (dispatch) => {
    dispatch(preferencesChanged({ inputId }))
    return dispatch(openMicrophone())
  }
}

/** Asks first when the output is the speaker, which can feed back. */
export function requestMonitoring (isMonitoring) {
  return (dispatch, getState) => {
    const needsWarning = isMonitoring && selectIsSpeakerOutput(getState())
    dispatch(needsWarning ? dialogShown('speaker') : monitoringChanged(isMonitoring))
  }
}

export function applyRoute (route) {
  return (dispatch, getState) => {
    const hasMovedToSpeaker = route.output.kind === 'speaker' && !selectIsSpeakerOutput(getState())
    if (hasMovedToSpeaker && selectIsMonitoring(getState())) {
      dispatch(monitoringChanged(false))
      dispatch(noticeShown({ messageKey: 'recording.notices.monitoringStopped' }))
    }
    dispatch(routeChanged(route))
  }
}
