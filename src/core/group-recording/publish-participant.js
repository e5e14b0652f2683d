import { createSelector } from '@reduxjs/toolkit'

import { selectIsOffline } from '#core/connection/slice.js'
import { delayScope } from '#core/lifecycle/delay.js'
import { forEachValue } from '#core/lifecycle/watch-state.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { selectTake } from '#core/recording/selectors.js'
import { selectUserId } from '#core/session/selectors.js'

import { selectIsMuted } from './selectors.js'

const HEARTBEAT_MS = 10000

const selectOwnFields = createSelector(
  [(state) => selectTake(state)?.assetId, (state) => selectTake(state)?.trackId, selectIsMuted],
  (assetId = null, trackId = null, isMuted) => ({ state: assetId ? 'recording' : 'ready', assetId, trackId, isMuted })
)

/** Keeps the user's participant document current until `scope` is cancelled. */
export function publishParticipant (scope, { recordingId }) {
  const { backend } = scope.extra
  const projectId = selectOpenProjectId(scope.getState())
  const path = `projects/${projectId}/groupParticipants/${selectUserId(scope.getState())}`

  // Not awaited: offline, a write never settles. It is refused only once the user has lost the project.
  function writeFields (fields) {
    Promise.allSettled([backend.setDocument(path, { ...fields, recordingId, updatedAt: backend.createServerTimestamp() })])
  }

  async function sendHeartbeats () {
    while (true) {
      await delayScope(scope, HEARTBEAT_MS)
      if (!selectIsOffline(scope.getState())) writeFields(selectOwnFields(scope.getState()))
    }
  }

  scope.addCleanup(() => writeFields({ state: 'left', assetId: null, trackId: null, isMuted: false }))
  return Promise.all([forEachValue(scope, selectOwnFields, writeFields), sendHeartbeats()])
}
