import { setTimeout as sleep } from 'node:timers/promises'

/** Removes from `calls`, and returns, the first call of each user. */
function takeBatch (calls) {
  const batch = calls.filter((call, index) => calls.findIndex(({ request }) => request.userId === call.request.userId) === index)
  for (const call of batch) calls.splice(calls.indexOf(call), 1)
  return batch
}

/**
 * Returns a function that handles one request, together with the others for its project that are waiting. A project runs
 * one batch at a time, and a batch holds at most one request of each user.
 *
 * @param {(requests: Array<{ projectId: string, userId: string }>) => Promise<object>} runBatch Resolves `outcomes`, as
 *   Promise.allSettled does, and `nextBatchDelayMs`, for which the project then collects requests.
 */
export function createBatcher (runBatch) {
  const waitingCallsByProjectId = new Map()

  async function settleCalls (calls) {
    try {
      const { outcomes, nextBatchDelayMs } = await runBatch(calls.map(({ request }) => request))
      outcomes.forEach(({ status, value, reason }, index) => (status === 'fulfilled' ? calls[index].resolve(value) : calls[index].reject(reason)))
      if (nextBatchDelayMs > 0) await sleep(nextBatchDelayMs)
    } catch (error) {
      if (calls.length === 1) return calls[0].reject(error)
      // One request, or their total size, can be the cause, which must not fail the others.
      for (const call of calls) await settleCalls([call])
    }
  }

  async function drainCalls (projectId, waitingCalls) {
    waitingCallsByProjectId.set(projectId, waitingCalls)
    while (waitingCalls.length > 0) await settleCalls(takeBatch(waitingCalls))
    waitingCallsByProjectId.delete(projectId)
  }

  return (request) => new Promise((resolve, reject) => {
    const call = { request, resolve, reject }
    const waitingCalls = waitingCallsByProjectId.get(request.projectId)
    if (waitingCalls) waitingCalls.push(call)
    else drainCalls(request.projectId, [call])
  })
}
