import { initializeApp } from 'firebase/app'
import { initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'

/** Returns the SDK instances. `persistence` is where Auth keeps the session. */
export function initializeFirebase ({ options, persistence }) {
  const app = initializeApp(options)
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app)
  }
}
