import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { selectCanRedo, selectCanUndo, selectConfirmed, selectProjectState } from '#core/project/selectors.js'
import { redoEdit, submitOperation, undoEdit } from '#core/project/thunks.js'
import { selectUnsentOperationCount } from '#core/sync/selectors.js'
import { persistQueue } from '#core/sync/thunks.js'
import { createNetworkError } from '#test/fakes/call-errors.js'

import { adminFirestore, submitTestOperations } from '../helpers.js'
import { createEdit, editArbitrary } from './random-edits.js'
import { addClip, createSharedProject, guest, host, openOnDevice } from './set-up.js'

const SEED = 20260115
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 6)
const RUN_TIMEOUT_MS = 60000
const USERS = [host, guest, guest]
const MAX_BACKOFF_MS = 30000
// A power of two, so that the sum of any number of increments is exact.
const COUNTER_INCREMENT_DB = 0.125

/** Replaces the device's next call of submitOperations with `sendFaultily(send)`. */
function injectFault (device, sendFaultily) {
  device.interceptCall = (name, send) => {
    if (name !== 'submitOperations') return send()
    device.interceptCall = (nextName, sendNext) => sendNext()
    return sendFaultily(send)
  }
}

const commands = {
  edit: ({ device, edit }) => device.dispatch(submitOperation(createEdit(edit, device.select(selectProjectState), device.createId()))),
  undo: ({ device }) => device.select(selectCanUndo) && device.dispatch(undoEdit()),
  redo: ({ device }) => device.select(selectCanRedo) && device.dispatch(redoEdit()),
  // Adding to a gain is not idempotent, so the final gain counts how many increments the server applied.
  increment ({ device, run }) {
    device.dispatch(submitOperation({ type: 'shiftClipGains', trackId: 'counter', gainDb: COUNTER_INCREMENT_DB }, { isUndoable: false }))
    run.incrementCount++
  },
  disconnect: ({ device }) => device.networkStatus.setIsConnected(false),
  connect: ({ device }) => device.networkStatus.setIsConnected(true),
  duplicateCall: ({ device }) => injectFault(device, async (send) => (await Promise.all([send(), send()]))[1]),
  loseResponse: ({ device }) => injectFault(device, (send) => send().then(() => Promise.reject(createNetworkError()))),
  advanceClock: ({ device }) => device.clock.advance(MAX_BACKOFF_MS),
  async restart ({ device, run }) {
    await device.dispatch(persistQueue(run.projectId))
    device.restart()
    await device.open(run.projectId)
  },
  // A round trip to the database gives the calls in flight time to overlap with later commands.
  yieldToServer: ({ run }) => adminFirestore.doc(`projects/${run.projectId}`).get()
}

const COMMAND_WEIGHTS = { edit: 8, increment: 4, undo: 3, connect: 2, yieldToServer: 6 }

const stepsArbitrary = fc.array(fc.record({
  deviceIndex: fc.nat(USERS.length - 1),
  name: fc.oneof(...Object.keys(commands).map((name) => ({ arbitrary: fc.constant(name), weight: COMMAND_WEIGHTS[name] ?? 1 }))),
  edit: editArbitrary
}), { minLength: 60, maxLength: 100 })

async function drainQueue (device) {
  device.interceptCall = (name, send) => send()
  device.networkStatus.setIsConnected(true)
  await device.advanceClockUntil((state) => selectUnsentOperationCount(state) === 0)
}

/** Reads the documents themselves, not the functions' cache of them. */
async function readStoredState (projectId) {
  const projectReference = adminFirestore.doc(`projects/${projectId}`)
  const collections = await Promise.all(['tracks', 'clips', 'effects', 'markers'].map(async (name) => {
    const { docs } = await projectReference.collection(name).get()
    return [name, Object.fromEntries(docs.map((document) => [document.id, document.data()]))]
  }))
  const { version, title } = (await projectReference.get()).data()
  return { version, title, ...Object.fromEntries(collections) }
}

function selectComparableState (state) {
  const { project: { version, title }, tracks, clips, effects, markers } = selectProjectState(state)
  return { version, title, tracks, clips, effects, markers }
}

async function checkRun (context, steps) {
  const run = { projectId: await createSharedProject(), incrementCount: 0 }
  await submitTestOperations(host, run.projectId, [
    { type: 'addTrack', track: { id: 'counter' } },
    addClip('counter', { trackId: 'counter' })
  ])
  const devices = await Promise.all(USERS.map((user) => openOnDevice(context, user, run.projectId)))

  for (const { deviceIndex, name, edit } of steps) await commands[name]({ device: devices[deviceIndex], edit, run })
  await Promise.all(devices.map(drainQueue))

  const expected = await readStoredState(run.projectId)
  for (const device of devices) {
    await device.advanceClockUntil((state) => selectConfirmed(state).state.project.version === expected.version)
    assert.deepEqual(device.select(selectComparableState), expected)
    device.kill()
  }
  assert.equal(expected.clips.counter.gainDb / COUNTER_INCREMENT_DB, run.incrementCount)
}

test('clients converge on the server\'s state through faults, with no operation lost or applied twice', { timeout: RUN_COUNT * RUN_TIMEOUT_MS }, async (context) => {
  await fc.assert(fc.asyncProperty(stepsArbitrary, (steps) => checkRun(context, steps)), { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true })
})
