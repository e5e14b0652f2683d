import { listTakes } from '@roomtone/domain/operations/takes.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { noticeShown } from '#core/notices/slice.js'
import { operationRejected } from '#core/project/events.js'
import { selectUserId } from '#core/session/selectors.js'
import { uploadRefused } from '#core/uploads/slice.js'

import { keepRecoveredTake, keepRefusedUpload } from './recovered-list.js'

function describeTake (clips, { projectId, instrumentId }) {
  const [{ id, assetId, name, notes, startMs, offsetMs = 0 }] = clips
  if (notes) return { id, projectId, name, noteClip: clips[0], instrumentId }
  const durationMs = Math.max(...clips.map((clip) => (clip.offsetMs ?? 0) + clip.lengthMs))
  return { id: assetId, projectId, name, startMs: startMs - offsetMs, durationMs }
}

/** The operation has left the queue, so until this succeeds the take is only in memory. */
function keepTakeWithRetries (take) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState())
    for (let failureCount = 1; selectUserId(getState()) === userId; failureCount++) {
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
  for (const sourceId of new Set(clips.map(getSourceId))) {
    const sourceClips = clips.filter((clip) => getSourceId(clip) === sourceId)
    await dispatch(keepTakeWithRetries(describeTake(sourceClips, { projectId, instrumentId: operation.instrumentId })))
  }
}

export function registerRefusalListeners (startListening) {
  startListening({ actionCreator: operationRejected, effect: keepRejectedTakes })
  startListening({ actionCreator: uploadRefused, effect: ({ payload }, { dispatch }) => dispatch(keepRefusedUpload(payload.assetId)) })
}
