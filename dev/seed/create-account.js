import { adminAuth, adminFirestore } from '#dev/stack/admin.js'

/** Creates the Auth user and the profile document that signing up would create. */
export async function createAccount ({ email, password, displayName, isEmailVerified = true }) {
  const { uid } = await adminAuth.createUser({ email, password, displayName, emailVerified: isEmailVerified })
  await adminFirestore.doc(`users/${uid}`).set({ displayName })
  return { uid, email, password, displayName }
}
