import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile
} from 'firebase/auth'

function convertFirebaseUser (firebaseUser) {
  if (!firebaseUser) return null
  const { uid, email, displayName } = firebaseUser
  // A sign-up that was interrupted before its profile was saved has no displayName.
  return { uid, email, displayName: displayName ?? email.split('@')[0] }
}

/** Wraps Firebase Authentication. Failures reject with the SDK's `auth/…` codes. */
export function createAuth ({ auth }) {
  return {
    getUser: () => convertFirebaseUser(auth.currentUser),
    subscribe: (listener) => onAuthStateChanged(auth, (firebaseUser) => listener(convertFirebaseUser(firebaseUser))),
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    sendEmailVerification: () => sendEmailVerification(auth.currentUser),
    setDisplayName: (displayName) => updateProfile(auth.currentUser, { displayName })
  }
}
