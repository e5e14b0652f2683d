import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { convertMsToTicks, getBarDurationMs } from '@roomtone/domain/time.js'

import { buildClip, buildLoopClip, buildNoteClip, buildProject } from '#test/builders.js'

import { assertRefusal } from './assert-refusal.js'

const setTempo = (tempoBpm) => ({ type: 'updateProject', fields: { tempoBpm } })

test('a tempo change keeps a note clip on its bar', () => {
  const project = buildProject({ tempoBpm: 120, clips: [buildNoteClip({ startTick: 3840 })] })

  const { startTick, startMs } = applyOperation(project, setTempo(60)).clips['note-clip-1']

  assert.deepEqual({ startTick, startMs }, { startTick: 3840, startMs: 4000 })
})

test('a tempo change leaves an audio clip at its time', () => {
  const project = buildProject({ clips: [buildClip({ startMs: 2000 })] })

  assert.equal(applyOperation(project, setTempo(60)).clips['clip-1'], project.clips['clip-1'])
})

test('a tempo change that would stretch a loop below half speed is refused', () => {
  assertRefusal(buildProject({ clips: [buildLoopClip()] }), setTempo(59), 'loopStretch')
})

test('a tempo change that would make the project longer than 60 minutes is refused', () => {
  const lastBar = buildNoteClip({ startTick: convertMsToTicks(MAX_PROJECT_LENGTH_MS, 120) - 3840 })

  assertRefusal(buildProject({ tempoBpm: 120, clips: [lastBar] }), setTempo(119), 'projectTooLong')
})

test('adjacent loop clips stay adjacent at a tempo with fractional milliseconds', () => {
  const clips = [0, 1, 2].map((index) => buildLoopClip({ id: `bar-${index}`, startTick: index * 3840, lengthTicks: 3840 }))

  const result = applyOperation(buildProject({ clips }), setTempo(97))

  assert.equal(result.clips['bar-1'].startMs + result.clips['bar-1'].lengthMs, result.clips['bar-2'].startMs)
})

test('a bar of 6/8 lasts three quarter notes', () => {
  assert.equal(getBarDurationMs({ timeSignature: '6/8', tempoBpm: 120 }), 1500)
})
