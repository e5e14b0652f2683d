import { clamp } from '../clamp.js'
import { convertDbToGain } from '../decibels.js'
import { MAX_VELOCITY, MIN_VELOCITY } from '../limits.js'
import { convertMsToFrames, convertTicksToFrames } from '../time.js'

function getFadeGain (distanceFrames, fadeMs) {
  return fadeMs === 0 ? 1 : Math.min(1, distanceFrames / convertMsToFrames(fadeMs))
}

// A note can outlast its clip, so a clip's gain and fades act on velocity, whose square sets a sampler's amplitude.
function scaleVelocity ({ clip, clipFrames }, { velocity, startFrame, durationFrames }) {
  const middleFrame = startFrame + durationFrames / 2
  const gain = convertDbToGain(clip.gainDb) *
    getFadeGain(middleFrame - clipFrames.startFrame, clip.fadeInMs) *
    getFadeGain(clipFrames.endFrame - middleFrame, clip.fadeOutMs)
  return clamp(Math.round(velocity * Math.sqrt(gain)), MIN_VELOCITY, MAX_VELOCITY)
}

function compilePartNotes (part, tempoBpm) {
  const sourceStartTick = part.clip.startTick - (part.clip.offsetTicks ?? 0)
  const notes = []
  for (const { pitch, velocity, startTick, lengthTicks } of part.clip.notes ?? []) {
    const startFrame = convertTicksToFrames(sourceStartTick + startTick, tempoBpm)
    if (startFrame < part.startFrame || startFrame >= part.endFrame) continue
    const endFrame = Math.min(part.endFrame, convertTicksToFrames(sourceStartTick + startTick + lengthTicks, tempoBpm))
    const note = { startFrame, durationFrames: Math.max(1, endFrame - startFrame), pitch, velocity }
    notes.push({ ...note, velocity: scaleVelocity(part, note) })
  }
  return notes
}

/** Returns the notes that start in an audible part, in timeline order. Each is released by the end of its part. */
export function compileNotes (parts, tempoBpm) {
  return parts.flatMap((part) => compilePartNotes(part, tempoBpm)).sort((left, right) => left.startFrame - right.startFrame)
}
