import { listTakes } from '@roomtone/domain/operations/takes.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { noticeShown } from '#core/notices/slice.js'
import { operationRejected } from '#core/project/events.js'
import { createSessionCheck } from '#core/session/session-check.js'
import { uploadRefused } from '#core/uploads/slice.js'

import { keepRecoveredTake, keepRefusedUpload } from './keep-take.js'

function describeTake (clips, { projectId, instrumentId }) {
  const [{ id, assetId, name, notes }] = clips
  if (notes) return { id, projectId, name, noteClip: clips[0], instrumentId }
  const durationMs = Math.max(...clips.map((clip) => (clip.offsetMs ?? 0) + clip.lengthMs))
  // Each later pass of a loop recording puts the take's first frame one loop earlier.
  const startMs = Math.max(...clips.map((clip) => clip.startMs - (clip.offsetMs ?? 0)))
  return { id: assetId, projectId, name, startMs, durationMs }
}

/** The operation has left the queue, so until this succeeds the take is only in memory. */
function keepTakeWithRetries (take) {
  return async (dispatch, getState) => {
    const isSameSession = createSessionCheck(getState)
    for (let failureCount = 1; isSameSession(); failureCount++) {
      try {
        return await dispatch(keepRecoveredTake(take))
      } catch {
        dispatch(noticeShown({ messageKey: 'sync.storageFailed', tone: 'error' }))
        await dispatch(waitForRetry(failureCount))
      }
    }
  }
}

async function keepRejectedTakes ({ payload: { projectId, operation, reason } }, { dispatch }) {
  // The clip is there already: the app was killed between queueing it and noting that it had.
  if (reason === 'duplicateId') return
  const clips = listTakes(operation)
  // The passes of a loop recording share one asset.
  const getSourceId = (clip) => clip.assetId ?? clip.id
  await Promise.all([...new Set(clips.map(getSourceId))].map((sourceId) => {
    const sourceClips = clips.filter((clip) => getSourceId(clip) === sourceId)
    return dispatch(keepTakeWithRetries(describeTake(sourceClips, { projectId, instrumentId: operation.instrumentId })))
  }))
}

export function registerRefusalListeners (startListening) {
  startListening({ actionCreator: operationRejected, effect: keepRejectedTakes })
  startListening({ actionCreator: uploadRefused, effect: ({ payload }, { dispatch }) => dispatch(keepRefusedUpload(payload.assetId)) })
}
