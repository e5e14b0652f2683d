import { waitUntil } from '#core/lifecycle/watch-state.js'
import { selectProject } from '#core/project/selectors.js'
import { selectIsPlaying, selectIsPlayingForRecording } from './selectors.js'
import { stopPlayback } from './thunks.js'

// A recording has its own service.
function selectIsServiceNeeded (state) {
  return selectIsPlaying(state) && !selectIsPlayingForRecording(state)
}

/**
 * Runs the playback service while the project plays. Without it, Android stops the timer that follows the playhead,
 * so playback pauses in the background unless the service has started.
 */
export async function continuePlaybackInBackground (scope) {
  const { appState, notifications, translate } = scope.extra
  let isServiceRunning = false

  function pausePlayback () {
    if (selectIsServiceNeeded(scope.getState())) scope.dispatch(stopPlayback())
  }

  scope.addCleanup(notifications.onStopPressed(pausePlayback))
  scope.addCleanup(appState.subscribe((isActive) => {
    if (!isActive && !isServiceRunning) pausePlayback()
  }))

  while (true) {
    await waitUntil(scope, selectIsServiceNeeded)
    const notification = {
      title: selectProject(scope.getState()).title,
      body: translate('playback.service.body'),
      stopLabel: translate('playback.service.stop')
    }
    try {
      isServiceRunning = await notifications.startPlaybackService(notification).then(() => true, () => false)
      await waitUntil(scope, (state) => !selectIsServiceNeeded(state))
    } finally {
      isServiceRunning = false
      await Promise.allSettled([notifications.stopPlaybackService()])
    }
  }
}
