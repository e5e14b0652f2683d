import { addListener } from '@reduxjs/toolkit'
import { QueryClient } from '@tanstack/react-query'

import { selectProjectStatus } from '#core/project/selectors.js'
import { openProject } from '#core/project/thunks.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { createStore } from '#core/store.js'
import { selectUnsentOperationCount } from '#core/sync/selectors.js'
import { createNetworkError } from '#test/fakes/call-errors.js'
import { createAppServices } from '#test/fakes/create-app-services.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'
import { waitForState } from '#test/support/wait-for-state.js'

const CLOCK_STEP_MS = 2000
const CLOCK_TICK_INTERVAL_MS = 20
const REQUEST_METHOD_NAMES = ['getDocument', 'getDocuments', 'addDocument', 'setDocument', 'deleteDocument', 'reconnect']

const waitForever = () => new Promise(() => {})

/** Returns `service` with methods that never settle once `isRunning` is false, as in a killed process. */
function stopWithProcess (service, isRunning) {
  return Object.fromEntries(Object.entries(service).map(([name, member]) => {
    if (typeof member !== 'function') return [name, member]
    return [name, (...parameters) => (isRunning() ? member(...parameters) : waitForever())]
  }))
}

/** While the network is off, calls fail and listeners stay silent, as they do on a phone. */
function connectThroughNetwork (getBackend, { networkStatus, interceptCall, isRunning }) {
  let isConnected
  networkStatus.subscribe((value) => { isConnected = value })

  const subscribeWhileConnected = (methodName) => (...parameters) => {
    let unsubscribe = null
    const stopFollowingNetwork = networkStatus.subscribe((value) => {
      unsubscribe?.()
      unsubscribe = value ? getBackend()[methodName](...parameters) : null
    })
    return () => {
      stopFollowingNetwork()
      unsubscribe?.()
    }
  }
  const send = (name, data) => (isConnected ? getBackend().callFunction(name, data) : Promise.reject(createNetworkError()))

  const requestMethods = REQUEST_METHOD_NAMES.map((name) => [name, (...parameters) => getBackend()[name](...parameters)])
  const callFunction = (name, data) => interceptCall(name, () => send(name, data))

  return {
    ...getBackend(),
    ...stopWithProcess({ ...Object.fromEntries(requestMethods), callFunction }, isRunning),
    subscribeToDocument: subscribeWhileConnected('subscribeToDocument'),
    subscribeToQuery: subscribeWhileConnected('subscribeToQuery')
  }
}

/**
 * A phone that runs the app's whole store for `user`, on in-memory storage that survives `restart`.
 * Assign `interceptCall(name, send)` to lose, repeat or hold function calls.
 */
export function createTestDevice (user, overrides = {}) {
  const hardware = { ...createFakeDevice(), ...overrides }
  const device = { ...hardware, actions: [], interceptCall: (name, send) => send() }
  let currentUser = user
  let store = null
  let activeCallCount = 0

  async function interceptCall (name, send) {
    activeCallCount++
    try {
      return await device.interceptCall(name, send)
    } finally {
      activeCallCount--
    }
  }

  // Time stands still during a call, so a slow machine does not look like a slow server.
  function advanceClockIfIdle () {
    if (activeCallCount === 0) device.clock.advance(CLOCK_STEP_MS)
  }

  device.launch = () => {
    const isRunning = () => store === launchedStore
    const services = createAppServices({
      ...hardware,
      storage: stopWithProcess(hardware.storage, isRunning),
      fileSystem: stopWithProcess(hardware.fileSystem, isRunning),
      backend: connectThroughNetwork(() => currentUser.backend, { ...hardware, interceptCall, isRunning })
    })
    const launchedStore = createStore({ services: { ...services, queryClient: new QueryClient() } })
    store = launchedStore
    store.dispatch(addListener({ predicate: isRunning, effect: (action) => { device.actions.push(action) } }))
    device.signIn(currentUser)
  }

  device.signIn = (nextUser) => {
    currentUser = nextUser
    store.dispatch(userSignedIn({ uid: nextUser.uid, email: nextUser.email, displayName: nextUser.displayName }))
  }

  device.kill = () => {
    const killedStore = store
    store = null
    // Nothing that this causes reaches storage. It only ends the killed store's listeners and timers.
    killedStore?.dispatch(userSignedOut())
  }

  device.restart = () => {
    device.kill()
    device.launch()
  }

  device.dispatch = (action) => store.dispatch(action)
  device.select = (selector, ...parameters) => selector(store.getState(), ...parameters)
  device.subscribe = (listener) => store.subscribe(listener)
  device.listPayloads = (actionCreator) => device.actions.filter(actionCreator.match).map((action) => action.payload)

  device.waitUntil = (predicate) => waitForState(store, predicate)

  device.advanceClockUntil = async (predicate) => {
    const tickTimer = setInterval(advanceClockIfIdle, CLOCK_TICK_INTERVAL_MS)
    try {
      await device.waitUntil(predicate)
    } finally {
      clearInterval(tickTimer)
    }
  }

  device.open = (projectId) => {
    device.dispatch(openProject(projectId))
    return device.waitUntil((state) => selectProjectStatus(state) !== 'loading')
  }

  device.waitUntilSaved = () => device.waitUntil((state) => state.sync.isLoaded && selectUnsentOperationCount(state) === 0)

  device.launch()
  return device
}
