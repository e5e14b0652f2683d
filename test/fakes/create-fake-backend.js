import { createEmitter } from '#dev/device/create-emitter.js'

const SERVER_TIMESTAMP = 'server-timestamp'

/**
 * A scripted backend. `functions` maps a callable's name to its handler; any other call never settles.
 * Tests publish to listeners with `emit(path, value)`, and read `calls` and `writes`.
 */
export function createFakeBackend ({ functions = {}, documents = {} } = {}) {
  const emitter = createEmitter()
  const values = new Map(Object.entries(documents))
  const calls = []
  const writes = []

  function subscribe (path, onNext) {
    const deliverValue = () => onNext(values.get(path), { fromCache: false })
    if (values.has(path)) queueMicrotask(deliverValue)
    return emitter.subscribe((changedPath) => changedPath === path && deliverValue())
  }

  const logWrite = (type) => async (path, data) => {
    writes.push({ type, path, data })
  }

  return {
    calls,
    writes,
    emit (path, value) {
      values.set(path, value)
      emitter.emit(path)
    },
    async callFunction (name, data) {
      calls.push({ name, data })
      return name in functions ? functions[name](data) : new Promise(() => {})
    },
    subscribeToDocument: subscribe,
    subscribeToQuery: (query, onNext) => subscribe(query.path, onNext),
    getDocument: async (path) => values.get(path) ?? null,
    getDocuments: async (query) => values.get(query.path) ?? [],
    addDocument: logWrite('add'),
    setDocument: logWrite('set'),
    deleteDocument: logWrite('delete'),
    createServerTimestamp: () => SERVER_TIMESTAMP,
    createTimestamp: (timeMs) => timeMs,
    reconnect: async () => {}
  }
}
