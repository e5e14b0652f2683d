import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { MAX_STRETCH_RATIO, MAX_TEMPO_BPM, MIN_STRETCH_RATIO, MIN_TEMPO_BPM } from '@roomtone/domain/limits.js'
import { OperationError } from '@roomtone/domain/operations/operation-error.js'
import { isTickClip } from '@roomtone/domain/project-state.js'

export function createTempoOperation (tempoBpm) {
  return { type: 'updateProject', fields: { tempoBpm } }
}

function getLoopTempoRange (clips) {
  const loopTempos = clips.flatMap((clip) => clip.loop ? [clip.loop.bpm] : [])
  return {
    minBpm: Math.ceil(Math.max(MIN_TEMPO_BPM, ...loopTempos.map((bpm) => bpm * MIN_STRETCH_RATIO))),
    maxBpm: Math.floor(Math.min(MAX_TEMPO_BPM, ...loopTempos.map((bpm) => bpm * MAX_STRETCH_RATIO)))
  }
}

/** Returns `{ hasAudioClips, refusal }`. `refusal` is null, or `{ reason, minBpm, maxBpm }` with the tempos that the loops allow. */
export function previewTempoChange (projectState, tempoBpm) {
  const clips = Object.values(projectState.clips)
  const hasAudioClips = clips.some((clip) => !isTickClip(clip))
  try {
    applyOperation(projectState, createTempoOperation(tempoBpm))
    return { hasAudioClips, refusal: null }
  } catch (error) {
    if (!(error instanceof OperationError)) throw error
    return { hasAudioClips, refusal: { reason: error.reason, ...getLoopTempoRange(clips) } }
  }
}
