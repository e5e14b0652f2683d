export const selectAreQueuesLoaded = (state) => state.sync.isLoaded
export const selectQueues = (state) => state.sync.queues
export const selectQueue = (state, projectId) => state.sync.queues[projectId]

/** False once the queue with `clientId` is gone: after sign-out, lost access or a restart of the queue. */
export function selectIsQueueCurrent (state, projectId, clientId) {
  return selectQueue(state, projectId)?.clientId === clientId
}

/** A project that the server does not have yet counts as one operation. */
function countUnsentOperations (queue) {
  return queue.lastSequenceNumber - queue.acknowledgedSequenceNumber + (queue.newProject ? 1 : 0)
}

export function selectHasUnsentOperations (state, projectId) {
  const queue = selectQueue(state, projectId)
  return queue !== undefined && countUnsentOperations(queue) > 0
}

export function selectUnsentOperationCount (state) {
  return Object.values(selectQueues(state)).reduce((count, queue) => count + countUnsentOperations(queue), 0)
}

/** False while the creation of the project is queued. Until then the rules deny everything under it. */
export function selectIsProjectOnServer (state, projectId) {
  return selectAreQueuesLoaded(state) && !selectQueue(state, projectId)?.newProject
}
