import { randomUUID } from 'node:crypto'
import { createAccount } from '#dev/seed/create-account.js'

/** Creates an account that no other test uses. */
export async function createUser ({ displayName = 'Test User', isEmailVerified = true } = {}) {
  const uid = randomUUID()
  const user = { uid, displayName, email: `user-${uid.slice(0, 8)}@example.test`, password: 'test-password' }
  await createAccount({ ...user, isEmailVerified })
  return user
}
