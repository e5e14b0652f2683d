import { QueryClient } from '@tanstack/react-query'

import { createStore } from './store.js'

/** Creates the state containers for one launch. Core code calls `translate` for text that it stores or hands to the system. */
export function createApp ({ services: entryServices, translate, preloadedState }) {
  const services = { ...entryServices, translate, queryClient: new QueryClient() }
  return { services, store: createStore({ services, preloadedState }) }
}
