const WRONG_CREDENTIALS = { field: 'password', messageKey: 'account.errors.wrongCredentials' }
const UNKNOWN_ERROR = { field: 'root', messageKey: 'common.genericError' }

const FORM_ERRORS = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/user-disabled': { field: 'root', messageKey: 'account.errors.disabled' },
  'auth/email-already-in-use': { field: 'email', messageKey: 'account.errors.emailTaken' },
  'auth/invalid-email': { field: 'email', messageKey: 'account.errors.invalidEmail' },
  'auth/weak-password': { field: 'password', messageKey: 'account.errors.weakPassword' },
  'auth/too-many-requests': { field: 'root', messageKey: 'account.errors.tooManyAttempts' },
  'auth/network-request-failed': { field: 'root', messageKey: 'account.errors.unreachable' }
}

/** Maps a Firebase Authentication error to the form field and message that show it. `root` is the whole form. */
export function getAuthFormError (error) {
  return FORM_ERRORS[error.code] ?? UNKNOWN_ERROR
}
