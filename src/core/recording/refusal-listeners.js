import { getAssetDurationMs } from '@roomtone/domain/assets/layout.js'
import { listTakes } from '@roomtone/domain/operations/takes.js'

import { operationRejected } from '#core/project/events.js'
import { selectUpload } from '#core/uploads/selectors.js'
import { uploadRefused } from '#core/uploads/slice.js'

import { keepRecoveredTake } from './recovered-list.js'
import { selectTake } from './selectors.js'

function describeRejectedClip (clip, projectId) {
  const { name, startMs, offsetMs = 0, lengthMs } = clip
  if (clip.notes) return { id: clip.id, projectId, name, noteClip: clip }
  return { id: clip.assetId, projectId, name, startMs: startMs - offsetMs, durationMs: offsetMs + lengthMs }
}

async function keepRejectedTakes ({ payload: { projectId, operation, reason } }, { dispatch }) {
  // The clip is there already: the app was killed between queueing it and noting that it had.
  if (reason === 'duplicateId') return
  for (const clip of listTakes(operation)) await dispatch(keepRecoveredTake(describeRejectedClip(clip, projectId)))
}

async function keepRefusedUpload ({ payload: { assetId, projectId, name } }, { dispatch, getState }) {
  const { frameCount } = selectUpload(getState(), assetId) ?? {}
  // saveTake handles a take that has not ended yet.
  if (!frameCount || selectTake(getState())?.assetId === assetId) return
  await dispatch(keepRecoveredTake({ id: assetId, projectId, name, durationMs: getAssetDurationMs(frameCount) }))
}

export function registerRefusalListeners (startListening) {
  startListening({ actionCreator: operationRejected, effect: keepRejectedTakes })
  startListening({ actionCreator: uploadRefused, effect: keepRefusedUpload })
}
