import { isAnyOf } from '@reduxjs/toolkit'
import { stopCapture } from '@roomtone/native-audio/capture-client.js'
import { subscribeToRoute } from '@roomtone/native-audio/device-client.js'

import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { playbackStopped, trackClipsSilenced } from '#core/playback/slice.js'
import { stopPlayback } from '#core/playback/thunks.js'
import { projectClosed } from '#core/project/events.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { selectAreQueuesLoaded } from '#core/sync/selectors.js'

import { applyRoute, closeMicrophone, refreshRoute } from './input-thunks.js'
import { resumeKeepingTakes } from './keep-take.js'
import { loadRecoveredTakes } from './recovered-list.js'
import { registerRefusalListeners } from './refusal-listeners.js'
import { resumeAwaitedUploads } from './resume-uploads.js'
import { interruptTake, stopTake } from './run-take.js'
import { restoreUnfinishedTakes } from './save-take.js'
import { selectIsInputOpen, selectIsRecording } from './selectors.js'
import { routeChanged, takeEnded, takeStarted } from './slice.js'
import { selectIsCaptureNeeded, selectIsMicrophoneInUse, selectMonitoredTrackId, selectSilencedTrackId } from './track-selectors.js'

function handleMicrophoneLoss () {
  return (dispatch, getState) => {
    if (selectIsRecording(getState())) dispatch(interruptTake('interrupted'))
    if (selectIsInputOpen(getState())) dispatch(closeMicrophone())
  }
}

function followDevice ({ addCleanup, dispatch, getState, extra: { appState, audioEngine } }) {
  addCleanup(subscribeToRoute(audioEngine, (route) => dispatch(applyRoute(route))))
  addCleanup(audioEngine.subscribe('interruptionBegan', () => dispatch(handleMicrophoneLoss())))
  addCleanup(audioEngine.subscribe('deviceFailed', () => dispatch(handleMicrophoneLoss())))
  addCleanup(appState.subscribe((isActive) => {
    if (!isActive && selectIsInputOpen(getState()) && !selectIsMicrophoneInUse(getState())) dispatch(closeMicrophone())
  }))
  addCleanup(() => {
    stopCapture(audioEngine)
    dispatch(closeMicrophone())
  })
  dispatch(refreshRoute())
}

/** The system lets the app capture in the background only while it shows that it does. */
async function keepDeviceAwake (scope) {
  const { keepAwake, notifications, translate } = scope.extra
  const notification = { title: translate('recording.service.title'), body: translate('recording.service.body') }
  while (true) {
    await waitUntil(scope, selectIsCaptureNeeded)
    try {
      await Promise.allSettled([keepAwake.activate(), notifications.startRecordingService(notification)])
      await waitUntil(scope, (state) => !selectIsCaptureNeeded(state))
    } finally {
      await Promise.allSettled([keepAwake.deactivate(), notifications.stopRecordingService()])
    }
  }
}

async function restoreTakes (scope) {
  await scope.pause(scope.dispatch(loadRecoveredTakes()))
  await waitUntil(scope, selectAreQueuesLoaded)
  await scope.pause(scope.dispatch(restoreUnfinishedTakes()))
  await resumeKeepingTakes(scope)
  await resumeAwaitedUploads(scope)
}

function hasChanged (selectValue, state, previousState) {
  return selectValue(state) !== selectValue(previousState)
}

export function registerRecordingListeners (startListening) {
  registerRefusalListeners(startListening)

  runWhileSignedIn(startListening, followDevice)
  runWhileSignedIn(startListening, keepDeviceAwake)
  runWhileSignedIn(startListening, restoreTakes)

  startListening({ matcher: isAnyOf(takeStarted, takeEnded), effect: (action, { extra }) => extra.haptics.playImpact('medium') })
  startListening({ actionCreator: playbackStopped, effect: (action, { dispatch }) => dispatch(stopTake()) })
  startListening({ actionCreator: takeEnded, effect: (action, { dispatch }) => dispatch(stopPlayback()) })

  startListening({
    actionCreator: projectClosed,
    effect: (action, { dispatch, getState }) => {
      dispatch(stopTake())
      if (selectIsInputOpen(getState())) dispatch(closeMicrophone())
    }
  })

  startListening({
    predicate: (action, state, previousState) => hasChanged(selectSilencedTrackId, state, previousState),
    effect: (action, { dispatch, getState }) => dispatch(trackClipsSilenced(selectSilencedTrackId(getState())))
  })

  // The engine stops monitoring by itself at each route change, so every new route needs the setting again.
  startListening({
    predicate: (action, state, previousState) => hasChanged(selectMonitoredTrackId, state, previousState) ||
      (selectMonitoredTrackId(state) !== null && (routeChanged.match(action) || hasChanged(selectIsEntitled, state, previousState))),
    effect: (action, { getState, extra: { audioEngine } }) => {
      audioEngine.setMonitoredTrack(selectMonitoredTrackId(getState()), { isTunerAllowed: selectIsEntitled(getState()) })
    }
  })
}
