import { encodeEffectParams, getEffectDefinition } from '../effects/definitions.js'
import { sortByField } from '../project-state.js'
import { listAudibleParts } from './audible-parts.js'
import { compileClips, getMediaEntry } from './compile-clips.js'
import { compileNotes } from './compile-notes.js'
import { mergeFrameRanges } from './frame-ranges.js'
import { estimateTrackCost, isMonoTrack } from './track-traits.js'

export function isTrackAudible (track, allTracks) {
  return !track.muted && (track.solo || !allTracks.some((other) => other.solo))
}

// The center is at unity, and the far channel falls along a quarter sine, so that panning never adds level.
export function compileGains ({ volume, pan }) {
  const farGain = Math.sin(((1 - Math.abs(pan)) * Math.PI) / 2)
  return { left: volume * (pan > 0 ? farGain : 1), right: volume * (pan < 0 ? farGain : 1) }
}

export function compileEffects (effects, project) {
  return sortByField(effects.filter((effect) => effect.enabled), 'order').map((effect) => ({
    id: effect.id,
    type: effect.type,
    typeId: getEffectDefinition(effect.type).engineTypeId,
    parameters: encodeEffectParams(effect, project)
  }))
}

/** Returns a track of the plan, without its ducking, and the audible parts that ducking derives from. */
export function compileTrack ({ track, clips, effects, isAudible }, { project, media, cache }) {
  const memoize = (name, inputs, compute) => cache.memoize(`${name} ${track.id}`, inputs, compute)
  const { tempoBpm } = project
  const volume = isAudible ? track.volume : 0

  const parts = memoize('parts', [tempoBpm, ...clips], () => listAudibleParts(sortByField([...clips], 'stackOrder'), tempoBpm))
  const mediaEntries = parts.map((part) => getMediaEntry(part.clip, media))
  const plannedTrack = {
    id: track.id,
    isAudible,
    endFrame: parts.at(-1)?.endFrame ?? 0,
    gains: memoize('gains', [volume, track.pan], () => compileGains({ volume, pan: track.pan })),
    clips: memoize('clips', [parts, project.key, ...mediaEntries], () => compileClips(parts, media, project)),
    untunedRanges: memoize('untunedRanges', [parts], () => mergeFrameRanges(parts.filter((part) => !part.clip.isTuned))),
    notes: memoize('notes', [parts], () => compileNotes(parts, tempoBpm)),
    instrumentPath: media.instruments?.[track.instrumentId]?.path ?? null,
    effects: memoize('effects', [tempoBpm, ...effects], () => compileEffects(effects, project))
  }
  const traits = { isMono: isMonoTrack(plannedTrack), cost: estimateTrackCost(plannedTrack, parts) }
  return { plannedTrack: { ...plannedTrack, ...traits }, parts, mediaEntries }
}
