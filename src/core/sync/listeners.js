import { noticeShown } from '#core/notices/slice.js'
import { projectAccessLost } from '#core/project/events.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { userSignedIn } from '#core/session/slice.js'

import { refreshProjectCache, removeProjectCache } from './project-cache.js'
import { readQueues } from './queue-storage.js'
import { selectAreQueuesLoaded, selectHasUnsentOperations, selectIsQueueCurrent, selectQueues } from './selectors.js'
import { sendQueue } from './send-queue.js'
import { queuesLoaded } from './slice.js'
import { persistQueue } from './thunks.js'

function haveQueuesChanged (action, state, previousState) {
  return selectAreQueuesLoaded(state) && state.sync !== previousState.sync
}

async function loadQueues ({ payload: user }, { dispatch, getState, extra }) {
  const queues = await readQueues(extra.storage, user.uid)
  if (selectUserId(getState()) === user.uid && !selectAreQueuesLoaded(getState())) dispatch(queuesLoaded(queues))
}

async function persistChangedQueue ({ payload }, { dispatch }) {
  // Loading changes every queue and names none. The sender persists those that have work.
  if (!payload.projectId) return
  try {
    await dispatch(persistQueue(payload.projectId))
  } catch {
    dispatch(noticeShown({ messageKey: 'sync.storageFailed', tone: 'error' }))
  }
}

function createSenderEffect () {
  const sendingClientIds = new Set()

  async function runSender (projectId, clientId, { dispatch, getState }) {
    await dispatch(sendQueue({ projectId, clientId, sendingClientIds }))
    const isClosed = selectOpenProjectId(getState()) !== projectId
    if (isClosed && selectIsQueueCurrent(getState(), projectId, clientId)) await dispatch(refreshProjectCache(projectId))
  }

  return async (action, listenerApi) => {
    const state = listenerApi.getState()
    const idleQueues = Object.entries(selectQueues(state))
      .filter(([projectId, { clientId }]) => !sendingClientIds.has(clientId) && selectHasUnsentOperations(state, projectId))
    await Promise.all(idleQueues.map(([projectId, { clientId }]) => runSender(projectId, clientId, listenerApi)))
  }
}

export function registerSyncListeners (startListening) {
  startListening({ actionCreator: userSignedIn, effect: loadQueues })
  startListening({ predicate: haveQueuesChanged, effect: persistChangedQueue })
  startListening({ predicate: haveQueuesChanged, effect: createSenderEffect() })
  startListening({
    actionCreator: projectAccessLost,
    effect: ({ payload: { projectId } }, { dispatch }) => dispatch(removeProjectCache(projectId))
  })
}
