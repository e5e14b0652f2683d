import fc from 'fast-check'

import { buildClip } from '#test/builders.js'

// Each takes the entities that the edit chose, a new id, and a random amount from 1 to 3000.
const editFactories = {
  addTrack: ({ id }) => ({ type: 'addTrack', track: { id } }),
  setVolume: ({ track, amount }) => ({ type: 'updateTrack', trackId: track.id, fields: { volume: amount / 3000 } }),
  reorderTrack: ({ track, amount }) => ({ type: 'reorderTrack', trackId: track.id, index: amount % 3 }),
  deleteTrack: ({ track }) => ({ type: 'deleteTrack', trackId: track.id }),
  addTake: ({ track, id, amount }) => ({ type: 'addClip', clip: buildClip({ id, trackId: track.id, startMs: amount }), isTake: true }),
  placeClip: ({ clip, track, amount }) => ({
    type: 'placeClip',
    clipId: clip.id,
    trackId: track.id,
    startMs: amount,
    offsetMs: 0,
    lengthMs: 4000
  }),
  splitClip: ({ clip, id, amount }) => ({ type: 'splitClip', clipId: clip.id, newClipId: id, positionMs: clip.startMs + amount }),
  deleteClip: ({ clip }) => ({ type: 'deleteClip', clipId: clip.id }),
  addEffect: ({ track, id }) => ({ type: 'addEffect', effect: { id, trackId: track.id, type: 'reverb' } }),
  addMarker: ({ id, amount }) => ({ type: 'addMarker', marker: { id, positionMs: amount } }),
  rename: ({ amount }) => ({ type: 'updateProject', fields: { title: `Title ${amount}` } }),
  // The range starts after the counter clip, which no edit may touch.
  rippleDelete: ({ id, amount }) => ({ type: 'rippleDelete', idPrefix: id, ranges: [{ startMs: 4000, endMs: 4000 + amount }] })
}

export const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(editFactories)),
  targetIndex: fc.nat(100),
  amount: fc.integer({ min: 1, max: 3000 })
})

function chooseEntity (entitiesById, index) {
  const candidates = Object.values(entitiesById).filter(({ id }) => id !== 'counter')
  return candidates[index % candidates.length] ?? { id: 'missing', startMs: 0 }
}

export function createEdit ({ name, targetIndex, amount }, state, id) {
  return editFactories[name]({ track: chooseEntity(state.tracks, targetIndex), clip: chooseEntity(state.clips, targetIndex), id, amount })
}
