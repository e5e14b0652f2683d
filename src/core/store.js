import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'

import { registerListeners } from './register-listeners.js'
import { userSignedOut } from './session/slice.js'
import { slices } from './slices.js'

const combinedReducer = combineSlices(...slices)

// Signing out drops all state, so the next account starts from nothing.
function rootReducer (state, action) {
  return combinedReducer(userSignedOut.match(action) ? undefined : state, action)
}

/** Thunks receive `services` as their third argument, and listeners as `extra`. */
export function createStore ({ services, preloadedState }) {
  const listenerMiddleware = createListenerMiddleware({ extra: services })
  registerListeners(listenerMiddleware.startListening)

  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both checks walk the whole state on every action, which stalls a project of 2,000 clips.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({
      thunk: { extraArgument: services },
      immutableCheck: false,
      serializableCheck: false
    }).prepend(listenerMiddleware.middleware)
  })
}
