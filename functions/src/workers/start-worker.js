import { MessageChannel, Worker } from 'node:worker_threads'

function serveParentCalls ({ port, replyCounter, handlers }) {
  port.on('message', async ({ callId, name, args }) => {
    try {
      port.postMessage({ callId, result: await handlers[name](...args) })
    } catch (error) {
      port.postMessage({ callId, errorMessage: error.message })
    }
    Atomics.add(replyCounter, 0, 1)
    Atomics.notify(replyCounter, 0)
  })
}

/**
 * Starts a worker thread that uses `worker-runtime.js`. It answers calls in the order in which they were made.
 *
 * @param {URL} url
 * @param {object} options
 * @param {object} options.input The worker's `workerInput`.
 * @param {Record<string, Function>} [options.handlers] Asynchronous functions that the worker runs with `startParentCall`.
 */
export function startWorker (url, { input, handlers = {} }) {
  const { port1: port, port2: workerPort } = new MessageChannel()
  const replyCounter = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT))
  serveParentCalls({ port, replyCounter, handlers })

  const worker = new Worker(url, { workerData: { input, port: workerPort, replyCounter }, transferList: [workerPort] })
  const pendingCalls = []
  let failure = null

  function rejectCalls (error) {
    failure ??= error
    for (const { reject } of pendingCalls.splice(0)) reject(failure)
  }

  worker.on('message', (result) => pendingCalls.shift()?.resolve(result))
  worker.on('error', rejectCalls)
  worker.on('exit', (exitCode) => rejectCalls(new Error(`Worker ${url} exited with code ${exitCode}`)))

  function call (name, ...args) {
    const result = new Promise((resolve, reject) => {
      pendingCalls.push({ resolve, reject })
      if (failure === null) worker.postMessage({ name, args })
      else rejectCalls(failure)
    })
    // Callers queue several calls and await them one by one, so a failure may come before its await.
    Promise.allSettled([result])
    return result
  }

  async function terminate () {
    port.close()
    await worker.terminate()
  }

  return { call, terminate }
}

/** Runs `runJob(worker)` and terminates the worker afterwards. */
export async function runWithWorker (worker, runJob) {
  try {
    return await runJob(worker)
  } finally {
    await worker.terminate()
  }
}
