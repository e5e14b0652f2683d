import { createEmitter } from '#dev/device/create-emitter.js'

export const TEST_USER = { uid: 'user-1', email: 'host@example.test', displayName: 'Test Host' }

/** Accepts any credentials as TEST_USER. `overrides` replaces methods, for example to reject. */
export function createFakeAuth ({ user = null, ...overrides } = {}) {
  const emitter = createEmitter()
  let currentUser = user

  async function setUser (nextUser) {
    currentUser = nextUser
    emitter.emit(nextUser)
  }

  return {
    getUser: () => currentUser,
    subscribe (listener) {
      queueMicrotask(() => listener(currentUser))
      return emitter.subscribe(listener)
    },
    signUp: ({ email }) => setUser({ ...TEST_USER, email, displayName: email.split('@')[0] }),
    signIn: ({ email }) => setUser({ ...TEST_USER, email }),
    signOut: () => setUser(null),
    sendPasswordReset: async () => {},
    sendEmailVerification: async () => {},
    async setDisplayName (displayName) {
      currentUser = { ...currentUser, displayName }
    },
    ...overrides
  }
}
