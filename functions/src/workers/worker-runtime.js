import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads'

const { port, replyFlag } = workerData

export const workerInput = workerData.input

/** Answers the parent's `call(name, ...args)` with the synchronous function `methods[name]`. */
export function serveCalls (methods) {
  parentPort.on('message', ({ name, args }) => parentPort.postMessage(methods[name](...args)))
}

/** Blocks until the parent's handler has finished, which gives synchronous WebAssembly code access to the network. */
export function callParent (name, ...args) {
  Atomics.store(replyFlag, 0, 0)
  port.postMessage({ name, args })
  while (Atomics.load(replyFlag, 0) === 0) Atomics.wait(replyFlag, 0, 0)
  const { result, errorMessage } = receiveMessageOnPort(port).message
  if (errorMessage !== undefined) throw new Error(errorMessage)
  return result
}
