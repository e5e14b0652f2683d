import { clipSchema, deriveClipTimes } from '../entities.js'
import { MAX_NOTES_PER_CLIP, MAX_PROJECT_LENGTH_MS } from '../limits.js'
import { getClipKind } from '../project-state.js'
import { getStretchRatio, isStretchRatioAllowed } from '../time.js'
import { OperationError, parseOrRefuse } from './operation-error.js'
import { requireEntity } from './state-edits.js'

// Notes are validated once, in the operation that carries them.
const clipWithoutNotesSchema = clipSchema.omit({ notes: true }).loose()

const REQUIRED_FIELDS_BY_KIND = {
  audio: ['assetId'],
  loop: ['loopId', 'loop', 'startTick', 'offsetTicks', 'lengthTicks'],
  instrument: ['notes', 'startTick', 'offsetTicks', 'lengthTicks']
}
const KIND_SPECIFIC_FIELDS = [...new Set(Object.values(REQUIRED_FIELDS_BY_KIND).flat())]

function checkKind (clip, track) {
  const kind = getClipKind(clip)
  const wrongField = KIND_SPECIFIC_FIELDS
    .find((fieldName) => (clip[fieldName] !== null) !== REQUIRED_FIELDS_BY_KIND[kind].includes(fieldName))
  if (wrongField) {
    throw new OperationError('invalidOperation', `${kind} clip ${clip.id} has a missing or unexpected ${wrongField}`)
  }
  if (track.kind !== kind) {
    throw new OperationError('wrongTrackKind', `${kind} clip ${clip.id} cannot be on ${track.kind} track ${track.id}`)
  }
}

function checkLimits (clip, tempoBpm) {
  const endMs = clip.startMs + clip.lengthMs
  if (endMs > MAX_PROJECT_LENGTH_MS) {
    throw new OperationError('projectTooLong', `clip ${clip.id} must end by ${MAX_PROJECT_LENGTH_MS} ms, received ${endMs}`)
  }
  if (clip.notes && clip.notes.length > MAX_NOTES_PER_CLIP) {
    throw new OperationError('noteLimit', `clip ${clip.id} can hold ${MAX_NOTES_PER_CLIP} notes, received ${clip.notes.length}`)
  }
  if (clip.loop && !isStretchRatioAllowed(getStretchRatio({ projectBpm: tempoBpm, loopBpm: clip.loop.bpm }))) {
    throw new OperationError('loopStretch', `clip ${clip.id} at ${clip.loop.bpm} bpm cannot be stretched to ${tempoBpm} bpm`)
  }
}

function clampFades (clip) {
  const fadeInMs = Math.min(clip.fadeInMs, clip.lengthMs)
  return { ...clip, fadeInMs, fadeOutMs: Math.min(clip.fadeOutMs, clip.lengthMs - fadeInMs) }
}

/** Returns `clip` with its derived fields up to date, or throws an OperationError. */
export function validateClip (clip, state) {
  const { tempoBpm } = state.project
  checkKind(clip, requireEntity(state, 'tracks', clip.trackId))
  const derivedClip = clampFades(deriveClipTimes(clip, tempoBpm))
  parseOrRefuse(clipWithoutNotesSchema, derivedClip, 'clip')
  checkLimits(derivedClip, tempoBpm)
  return derivedClip
}
