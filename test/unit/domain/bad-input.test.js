import { test } from 'node:test'

import * as limits from '@roomtone/domain/limits.js'

import { buildClip, buildEffect, buildMarker, buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'

import { assertRefusal } from './assert-refusal.js'

const project = buildProject({ clips: [buildClip(), buildNoteClip()], effects: [buildEffect()] })
const buildMany = (length, build) => Array.from({ length }, (_, index) => build({ id: `entity-${index}` }))
const buildNotes = (length) => Array.from({ length }, (_, startTick) => buildNote({ startTick }))
const addClip = (fields) => ({ type: 'addClip', clip: buildClip({ id: 'added', ...fields }) })
const updateTrack = (fields) => ({ type: 'updateTrack', trackId: 'track-1', fields })
const updateParams = (params) => ({ type: 'updateEffect', effectId: 'effect-1', fields: { params } })

const invalidOperations = {
  null: null,
  'an unknown type': { type: 'transferOwnership' },
  'a change of owner': { type: 'updateProject', fields: { ownerId: 'user-2' } },
  'a blank title': { type: 'updateProject', fields: { title: '   ' } },
  'a title of 81 characters': { type: 'updateProject', fields: { title: 'x'.repeat(81) } },
  'a tempo of 241': { type: 'updateProject', fields: { tempoBpm: 241 } },
  'a volume above 1.5': updateTrack({ volume: 1.6 }),
  'a volume of NaN': updateTrack({ volume: NaN }),
  'a change of track kind': updateTrack({ kind: 'loop' }),
  'an infinite tick': addClip({ startTick: Infinity }),
  'a negative start': addClip({ startMs: -1 }),
  'a clip without a length': addClip({ lengthMs: undefined }),
  'a clip without a source': addClip({ assetId: null }),
  'a clip with two sources': addClip({ loopId: 'loop-1' }),
  'an id with a slash': addClip({ id: '../other' }),
  'an id that names an Object property': { type: 'deleteClip', clipId: 'constructor' },
  'a pitch of 128': { type: 'editNotes', clipId: 'note-clip-1', added: [buildNote({ pitch: 128 })] },
  'notes for an audio clip': { type: 'editNotes', clipId: 'clip-1', added: [buildNote()] },
  'an unknown effect type': { type: 'addEffect', effect: { id: 'added', trackId: 'track-1', type: 'theremin' } },
  'an effect parameter out of range': updateParams({ wetRatio: 2 }),
  'an unknown effect parameter': updateParams({ sparkle: 1 }),
  'an empty ripple range': { type: 'rippleDelete', idPrefix: 'cut', ranges: [{ startMs: 5, endMs: 5 }] },
  'a nested batch': { type: 'batch', operations: [{ type: 'batch', operations: [] }] },
  'a new asset under an existing clip id': {
    type: 'batch',
    operations: [{ type: 'deleteClip', clipId: 'clip-1' }, addClip({ id: 'clip-1', assetId: 'asset-2' })]
  }
}

for (const [description, operation] of Object.entries(invalidOperations)) {
  test(`applyOperation refuses ${description}`, () => assertRefusal(project, operation, 'invalidOperation'))
}

test('applyOperation refuses an unknown id', () => {
  assertRefusal(project, { type: 'deleteClip', clipId: 'unknown' }, 'notFound')
})

test('applyOperation refuses an id that is in use', () => {
  assertRefusal(project, addClip({ id: 'clip-1' }), 'duplicateId')
})

test('applyOperation refuses a clip that ends after 60 minutes', () => {
  assertRefusal(project, addClip({ startMs: limits.MAX_PROJECT_LENGTH_MS - 3999 }), 'projectTooLong')
})

test('applyOperation refuses a 33rd track', () => {
  const fullProject = buildProject({ tracks: buildMany(limits.MAX_TRACK_COUNT, buildTrack) })

  assertRefusal(fullProject, { type: 'addTrack', track: { id: 'added' } }, 'trackLimit')
})

test('applyOperation refuses a clip past the limit', () => {
  assertRefusal(buildProject({ clips: buildMany(limits.MAX_CLIP_COUNT, buildClip) }), addClip(), 'clipLimit')
})

test('applyOperation refuses an effect past the limit of a track', () => {
  const fullProject = buildProject({ effects: buildMany(limits.MAX_EFFECTS_PER_TRACK, buildEffect) })

  assertRefusal(fullProject, { type: 'addEffect', effect: buildEffect() }, 'effectLimit')
})

test('applyOperation refuses a marker past the limit', () => {
  const fullProject = buildProject({ markers: buildMany(limits.MAX_MARKER_COUNT, buildMarker) })

  assertRefusal(fullProject, { type: 'addMarker', marker: buildMarker() }, 'markerLimit')
})

test('applyOperation refuses more notes than a clip can hold', () => {
  assertRefusal(project, { type: 'editNotes', clipId: 'note-clip-1', added: buildNotes(limits.MAX_NOTES_PER_CLIP + 1) }, 'noteLimit')
})

test('applyOperation refuses an operation past the size limit', () => {
  assertRefusal(project, updateTrack({ name: 'x'.repeat(limits.MAX_OPERATION_JSON_LENGTH) }), 'tooLarge')
})
