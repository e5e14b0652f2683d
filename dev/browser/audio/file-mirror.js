/**
 * Applies the worklet's file operations to the preview's file system in order. Events pass through the same queue, so
 * that the app receives an event about a file only once the file exists.
 */
export function createFileMirror ({ fileSystem, postToWorklet }) {
  let queue = Promise.resolve()
  // Chunks for the last append in the queue. IndexedDB rewrites the whole file each time, so only joined appends keep up.
  let pendingAppends = null

  function enqueue (task) {
    queue = queue.then(task).catch((error) => console.error(error))
  }

  /** A later append must not move ahead of this operation, as it may move ahead of an event. */
  function enqueueFileOperation (task) {
    pendingAppends = null
    enqueue(task)
  }

  async function writeAppends (chunksByPath) {
    if (pendingAppends === chunksByPath) pendingAppends = null
    try {
      for (const [path, chunks] of chunksByPath) {
        await fileSystem.appendBytes(path, new Uint8Array(await new Blob(chunks).arrayBuffer()))
      }
    } catch (error) {
      console.warn(`The preview treats the disk as full: ${error.message}`)
      postToWorklet({ type: 'diskState', isFull: true })
    }
  }

  function appendFile ({ path, bytes }) {
    if (pendingAppends === null) {
      const chunksByPath = new Map()
      enqueue(() => writeAppends(chunksByPath))
      pendingAppends = chunksByPath
    }
    pendingAppends.set(path, [...(pendingAppends.get(path) ?? []), bytes])
  }

  function loadFile ({ path }) {
    enqueueFileOperation(async () => {
      const bytes = await fileSystem.exists(path) ? await fileSystem.readBytes(path) : null
      postToWorklet({ type: 'file', path, bytes })
    })
  }

  return {
    enqueue,
    handlers: {
      loadFile,
      appendFile,
      renameFile: ({ fromPath, toPath }) => enqueueFileOperation(() => fileSystem.move(fromPath, toPath)),
      removeFile: ({ path }) => enqueueFileOperation(() => fileSystem.remove(path))
    }
  }
}
