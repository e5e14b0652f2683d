/** Makes each later call of `services[serviceName][methodName]` reject. */
export function failServiceCalls (page, serviceName, methodName) {
  return page.evaluate((fault) => {
    const error = new Error(`${fault.methodName} failed in a test`)
    window.roomtoneDevice.services[fault.serviceName][fault.methodName] = () => Promise.reject(error)
  }, { serviceName, methodName })
}

/** Makes each later call of `services[serviceName][methodName]` return a promise that never settles. */
export function stallServiceCalls (page, serviceName, methodName) {
  return page.evaluate((fault) => {
    window.roomtoneDevice.services[fault.serviceName][fault.methodName] = () => new Promise(() => {})
  }, { serviceName, methodName })
}

/** Makes each later timer whose delay is in `delaysMs` fire at once. */
export function skipTimerDelays (page, delaysMs) {
  return page.evaluate((skippedDelaysMs) => {
    const { clock } = window.roomtoneDevice.services
    const startTimer = clock.setTimeout
    clock.setTimeout = (callback, delayMs) => startTimer(callback, skippedDelaysMs.includes(delayMs) ? 0 : delayMs)
  }, delaysMs)
}

/** Makes later subscriptions to a collection whose path ends with `pathSuffix` deliver no snapshot. */
export function stallQuerySubscriptions (page, pathSuffix = '') {
  return page.evaluate((suffix) => {
    const { backend } = window.roomtoneDevice.services
    const { subscribeToQuery } = backend
    backend.subscribeToQuery = (query, ...callbacks) => (query.path ?? '').endsWith(suffix)
      ? () => {}
      : subscribeToQuery(query, ...callbacks)
  }, pathSuffix)
}
