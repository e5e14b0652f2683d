import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PODCAST_VOICE_PRESET_ID, createPresetEffects } from '@roomtone/domain/effects/presets.js'
import { chooseColorIndex, createOwnerMember } from '@roomtone/domain/members.js'
import { listTrackEffects, listTracks } from '@roomtone/domain/project-state.js'
import { summarizeProject } from '@roomtone/domain/summary.js'
import { createInitialState, getVoiceTrackId } from '@roomtone/domain/templates.js'

import { buildClip, buildProject, buildTrack } from '#test/builders.js'

const owner = createOwnerMember({ userId: 'user-1', displayName: 'Test Host' })
const createFromTemplate = (type) => createInitialState({ id: 'project-1', type, title: 'Demo', tempoBpm: 120 }, owner)
const listTrackNames = (state) => listTracks(state).map((track) => track.name)

test('a song starts with a vocal track', () => {
  assert.deepEqual(listTrackNames(createFromTemplate('music')), ['Vocals'])
})

test('a podcast starts with the owner\'s voice track and a music track', () => {
  assert.deepEqual(listTrackNames(createFromTemplate('podcast')), ['Test Host', 'Music'])
})

test('a voice track has the podcast preset', () => {
  const expected = createPresetEffects({ presetId: PODCAST_VOICE_PRESET_ID, trackId: 'track-1', createId: () => 'effect-1' })

  const effects = listTrackEffects(createFromTemplate('podcast'), getVoiceTrackId(owner.userId))

  assert.deepEqual(effects.map((effect) => effect.params), expected.map((effect) => effect.params))
})

test('a new member gets the first color that nobody has', () => {
  assert.equal(chooseColorIndex([{ colorIndex: 0 }, { colorIndex: 2 }]), 1)
})

test('the cover has a row for each track with clips, with adjacent clips merged', () => {
  const clips = [0, 1000, 3000].map((startMs) => buildClip({ id: `clip-${startMs}`, startMs, lengthMs: 1000 }))
  const tracks = [buildTrack({ colorIndex: 3 }), buildTrack({ id: 'empty-track' })]

  assert.deepEqual(summarizeProject(buildProject({ tracks, clips })).cover, [
    { colorIndex: 3, spans: [{ start: 0, length: 0.5 }, { start: 0.75, length: 0.25 }] }
  ])
})
