import { selectIsSigningUp, selectUserId } from './selectors.js'
import { profileChanged, signUpEnded, signUpStarted, userSignedIn, userSignedOut } from './slice.js'

/** Mirrors the authenticated user into the store. Returns a function that unsubscribes. */
export const watchSession = () => (dispatch, getState, { auth }) => auth.subscribe((user) => {
  if (selectIsSigningUp(getState()) || user?.uid === selectUserId(getState())) return
  // Firebase reports no sign-out when one account replaces another.
  if (!user || selectUserId(getState()) !== null) dispatch(userSignedOut())
  if (user) dispatch(userSignedIn(user))
})

async function saveDisplayName ({ auth, backend }, displayName) {
  await auth.setDisplayName(displayName)
  await backend.setDocument(`users/${auth.getUser().uid}`, { displayName }, { merge: true })
}

export const signIn = (credentials) => (dispatch, getState, { auth }) => auth.signIn(credentials)

// The session starts after the name is saved, because a pending invite copies it to the membership.
export const signUp = ({ displayName, email, password }) => async (dispatch, getState, services) => {
  dispatch(signUpStarted())
  try {
    await services.auth.signUp({ email, password })
    await saveDisplayName(services, displayName)
  } finally {
    dispatch(signUpEnded())
    const user = services.auth.getUser()
    if (user) dispatch(userSignedIn(user))
  }
}

export const signOut = () => (dispatch, getState, { auth }) => auth.signOut()

export const sendPasswordReset = (email) => async (dispatch, getState, { auth }) => {
  try {
    await auth.sendPasswordReset(email)
  } catch (error) {
    // An unknown address succeeds like a known one, so the form does not reveal who has an account.
    if (error.code !== 'auth/user-not-found') throw error
  }
}

export const changeDisplayName = (displayName) => async (dispatch, getState, services) => {
  await saveDisplayName(services, displayName)
  dispatch(profileChanged({ displayName }))
}
