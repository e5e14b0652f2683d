import { createClip, createEffect, createMarker, createProject, createTrack, deriveClipTimes } from '@roomtone/domain/entities.js'
import { createProjectState, getClipKind } from '@roomtone/domain/project-state.js'

export function buildTrack (fields) {
  return createTrack({ id: 'track-1', name: 'Vocals', ...fields })
}

export function buildClip (fields) {
  return createClip({ id: 'clip-1', trackId: 'track-1', name: 'Take 1', assetId: 'asset-1', lengthMs: 4000, ...fields })
}

export function buildLoopClip (fields) {
  return createClip({
    id: 'loop-clip-1',
    trackId: 'loop-track-1',
    name: 'Drum loop',
    loopId: 'loop-1',
    loop: { bpm: 120, bars: 2, key: null },
    startTick: 0,
    lengthTicks: 7680,
    ...fields
  })
}

export function buildNote (fields) {
  return { pitch: 60, velocity: 100, startTick: 0, lengthTicks: 960, ...fields }
}

export function buildNoteClip (fields) {
  return createClip({
    id: 'note-clip-1',
    trackId: 'instrument-track-1',
    name: 'Keys',
    notes: [buildNote()],
    startTick: 0,
    lengthTicks: 3840,
    ...fields
  })
}

export function buildEffect (fields) {
  return createEffect({ id: 'effect-1', trackId: 'track-1', type: 'reverb', ...fields })
}

export function buildMarker (fields) {
  return createMarker({ id: 'marker-1', positionMs: 0, name: 'Intro', ...fields })
}

/** Returns a project state. A track that a clip or an effect refers to is added if `tracks` lacks it. */
export function buildProject ({ tracks = [], clips = [], effects = [], markers = [], ...fields } = {}) {
  const project = createProject({ id: 'project-1', ownerId: 'user-1', title: 'Demo', ...fields })
  const allTracks = [...tracks]
  const addMissingTrack = (id, kind) => {
    if (!allTracks.some((track) => track.id === id)) allTracks.push(buildTrack({ id, kind, order: allTracks.length }))
  }
  for (const clip of clips) addMissingTrack(clip.trackId, getClipKind(clip))
  for (const effect of effects) addMissingTrack(effect.trackId, 'audio')
  const timedClips = clips.map((clip) => deriveClipTimes(clip, project.tempoBpm))
  return createProjectState({ project, tracks: allTracks, clips: timedClips, effects, markers })
}
