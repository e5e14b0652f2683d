import { randomUUID } from 'node:crypto'
import { createAccount } from '#dev/seed/create-account.js'

/** Creates an account that no other test uses, and resolves with { uid, email, password, displayName }. */
export function createUser ({ displayName = 'Test User', isEmailVerified = true } = {}) {
  const email = `user-${randomUUID().slice(0, 8)}@example.test`
  return createAccount({ email, password: 'test-password', displayName, isEmailVerified })
}
