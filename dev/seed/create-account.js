import { adminAuth, adminFirestore } from '#dev/stack/admin.js'

/** Creates the Auth user and the profile document that signing up would create. */
export async function createAccount ({ uid, email, password, displayName, isEmailVerified = true }) {
  await adminAuth.createUser({ uid, email, password, displayName, emailVerified: isEmailVerified })
  await adminFirestore.doc(`users/${uid}`).set({ displayName })
}
