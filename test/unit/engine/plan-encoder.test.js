import assert from 'node:assert/strict'
import { test } from 'node:test'
import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { decodeMessages, encodeMessages } from '@roomtone/native-audio/messages.js'
import { buildClip, buildProject, buildTrack } from '#test/builders.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'

const media = { assets: { 'asset-1': { segmentPaths: ['/0.flac'] } } }

function createEngineWithProject () {
  const binding = createFakeAudioBinding()
  const audioEngine = createAudioEngine({ binding })
  let state = buildProject({ clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2' })] })
  let plan = compileRenderPlan({ state, media })
  audioEngine.setPlan(plan)

  /** Returns the commands that the edit caused. */
  function edit (operation) {
    binding.commands.length = 0
    state = applyOperation(state, operation)
    plan = compileRenderPlan({ state, media }, plan)
    audioEngine.setPlan(plan)
    return binding.commands
  }

  return { audioEngine, binding, edit }
}

test('messages survive encoding, with text in any script', () => {
  const messages = [{ name: 'example', values: [1.5, -2], text: '/音声/é.flac', bytes: Uint8Array.of(1, 2, 3) }]

  assert.deepEqual(decodeMessages(encodeMessages([...messages, ...messages])), [...messages, ...messages])
})

test('a volume change sends only the gains of that track', () => {
  const commands = createEngineWithProject().edit({ type: 'updateTrack', trackId: 'track-2', fields: { volume: 0.5 } })

  assert.deepEqual(commands.map(({ name, values }) => [name, values]), [['setTrackGains', [1, 0.5, 0.5]]])
})

test('renaming a track sends nothing', () => {
  assert.deepEqual(createEngineWithProject().edit({ type: 'updateTrack', trackId: 'track-2', fields: { name: 'Bass' } }), [])
})

test('a track keeps its slot when an earlier track is deleted', () => {
  const { audioEngine, edit } = createEngineWithProject()

  edit({ type: 'deleteTrack', trackId: 'track-1' })

  assert.equal(audioEngine.getTrackSlot('track-2'), 1)
})

test('a preview outlasts an edit of something else', () => {
  const { audioEngine, edit } = createEngineWithProject()
  audioEngine.previewTrackField('track-1', 'gains', { left: 0.2, right: 0.2 })

  const commands = edit({ type: 'updateClip', clipId: 'clip-1', fields: { gainDb: -3 } })

  assert.ok(commands.every(({ name }) => name !== 'setTrackGains'))
})

test('a preview ends when the project changes what it previews', () => {
  const { audioEngine, edit } = createEngineWithProject()
  audioEngine.previewTrackField('track-1', 'gains', { left: 0.2, right: 0.2 })

  const commands = edit({ type: 'updateTrack', trackId: 'track-1', fields: { volume: 0.7 } })

  assert.deepEqual(commands.at(-1).values, [0, 0.7, 0.7])
})

test('monitoring starts when the chosen track reaches the engine', () => {
  const { audioEngine, edit } = createEngineWithProject()
  audioEngine.setMonitoredTrack('track-3')

  const commands = edit({ type: 'addTrack', track: buildTrack({ id: 'track-3' }) })

  assert.deepEqual(commands.find(({ name }) => name === 'setMonitoring').values, [2, 0])
})

test('a note for a track that the engine lacks is not sent', () => {
  const { audioEngine, binding } = createEngineWithProject()

  audioEngine.noteOn('absent-track', 60, 100)

  assert.deepEqual(binding.midiMessages, [])
})
