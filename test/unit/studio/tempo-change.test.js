import assert from 'node:assert/strict'
import { test } from 'node:test'

import { previewTempoChange } from '#core/studio/tempo-change.js'
import { buildClip, buildLoopClip, buildNoteClip, buildProject } from '#test/builders.js'

test('a tempo change reports the audio clips that will not follow it', () => {
  assert.deepEqual(previewTempoChange(buildProject({ clips: [buildClip()] }), 90), { hasAudioClips: true, refusal: null })
})

test('a tempo that overstretches a loop is refused with the tempos that fit', () => {
  const project = buildProject({ clips: [buildLoopClip({ loop: { bpm: 90, bars: 2, key: null } })] })

  assert.deepEqual(previewTempoChange(project, 200).refusal, { reason: 'loopStretch', minBpm: 45, maxBpm: 180 })
})

test('a tempo that takes the project past 60 minutes is refused', () => {
  const project = buildProject({ tempoBpm: 120, clips: [buildNoteClip({ startTick: 6000000 })] })

  assert.equal(previewTempoChange(project, 60).refusal.reason, 'projectTooLong')
})
