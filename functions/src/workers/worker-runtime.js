import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads'

const { port, replyCounter } = workerData
const repliesByCallId = new Map()
let callCount = 0

export const workerInput = workerData.input

/** Answers the parent's `call(name, ...args)` with the synchronous function `methods[name]`. */
export function serveCalls (methods) {
  parentPort.on('message', ({ name, args }) => parentPort.postMessage(methods[name](...args)))
}

function waitForReply (callId) {
  while (!repliesByCallId.has(callId)) {
    const replyCount = Atomics.load(replyCounter, 0)
    const received = receiveMessageOnPort(port)
    if (received === undefined) Atomics.wait(replyCounter, 0, replyCount)
    else repliesByCallId.set(received.message.callId, received.message)
  }
  const reply = repliesByCallId.get(callId)
  repliesByCallId.delete(callId)
  return reply
}

/** Starts one of the parent's handlers. `waitForResult` blocks until it has finished, and throws if it failed. */
export function startParentCall (name, ...args) {
  const callId = callCount++
  let reply = null
  port.postMessage({ callId, name, args })

  function waitUntilSettled () {
    reply ??= waitForReply(callId)
  }

  function waitForResult () {
    waitUntilSettled()
    if (reply.errorMessage !== undefined) throw new Error(reply.errorMessage)
    return reply.result
  }

  return { waitUntilSettled, waitForResult }
}
