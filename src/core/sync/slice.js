import { createSlice, original } from '@reduxjs/toolkit'

import { projectAccessLost, projectCreated } from '#core/project/events.js'

/**
 * @typedef {object} Queue The operations of this device on one project.
 * @property {string} clientId
 * @property {object | null} newProject The argument of `createProject`, until the server has the project.
 * @property {number} lastSequenceNumber
 * @property {number} acknowledgedSequenceNumber The server has answered for every operation up to this one.
 * @property {Array<{ sequenceNumber: number, baseVersion: number, operation: object, jsonLength: number }>} entries
 *   An entry stays after its acknowledgement, until the project's cache includes it.
 */

function createQueue ({ clientId, newProject = null }) {
  return { clientId, newProject, lastSequenceNumber: 0, acknowledgedSequenceNumber: 0, entries: [] }
}

function appendEntries (queue, entries) {
  const numberedEntries = entries.map((entry, index) => ({ ...entry, sequenceNumber: queue.lastSequenceNumber + index + 1 }))
  return { ...queue, lastSequenceNumber: queue.lastSequenceNumber + entries.length, entries: [...queue.entries, ...numberedEntries] }
}

export function listUnsentEntries (queue) {
  return queue.entries.filter((entry) => entry.sequenceNumber > queue.acknowledgedSequenceNumber)
}

/** Returns a reducer that replaces one queue. `update` gets plain objects, which spares a long queue the cost of drafts. */
function updateQueue (update) {
  return (state, { payload }) => {
    const queue = original(state).queues[payload.projectId]
    if (queue) state.queues[payload.projectId] = update(queue, payload)
  }
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isLoaded: false, queues: {} },
  reducers: {
    // Operations submitted while storage was being read go after the stored ones.
    queuesLoaded (state, { payload: storedQueues }) {
      for (const [projectId, storedQueue] of Object.entries(storedQueues)) {
        state.queues[projectId] = appendEntries(storedQueue, state.queues[projectId]?.entries ?? [])
      }
      state.isLoaded = true
    },
    queueCreated (state, { payload }) {
      state.queues[payload.projectId] = createQueue(payload)
    },
    queueRestarted: updateQueue((queue, { clientId }) => appendEntries(createQueue({ clientId }), listUnsentEntries(queue))),
    operationQueued: updateQueue((queue, { entry }) => appendEntries(queue, [entry])),
    operationsAcknowledged: updateQueue((queue, { sequenceNumber }) => ({ ...queue, acknowledgedSequenceNumber: sequenceNumber })),
    rejectedOperationsRemoved: updateQueue((queue, { sequenceNumbers }) => ({
      ...queue,
      entries: queue.entries.filter((entry) => !sequenceNumbers.includes(entry.sequenceNumber))
    })),
    operationsCached: updateQueue((queue, { sequenceNumber }) => ({
      ...queue,
      entries: queue.entries.filter((entry) => entry.sequenceNumber > Math.min(sequenceNumber, queue.acknowledgedSequenceNumber))
    }))
  },
  extraReducers: (builder) => builder
    .addCase(projectCreated, updateQueue((queue) => ({ ...queue, newProject: null })))
    .addCase(projectAccessLost, (state, { payload: { projectId } }) => {
      delete state.queues[projectId]
    })
})

export const {
  queuesLoaded,
  queueCreated,
  queueRestarted,
  operationQueued,
  operationsAcknowledged,
  rejectedOperationsRemoved,
  operationsCached
} = syncSlice.actions
