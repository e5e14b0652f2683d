import { setImmediate as flushTasks } from 'node:timers/promises'

import { createApp } from '#core/create-app.js'
import { userSignedIn } from '#core/session/slice.js'
import { createAppServices } from './create-app-services.js'
import { TEST_USER } from './create-fake-auth.js'

export { flushTasks }

/** Launches the whole store on fake services and signs `user` in. Pass the same `storage` to simulate a relaunch. */
export async function startSession ({ user = TEST_USER, preloadedState, ...serviceOverrides } = {}) {
  const app = createApp({ services: createAppServices(serviceOverrides), translate: (key) => key, preloadedState })
  app.services.queryClient.setDefaultOptions({ queries: { gcTime: Infinity } })
  app.store.dispatch(userSignedIn(user))
  await flushTasks()
  return app
}
