import { screen, userEvent } from '@testing-library/react-native'

import { selectUser } from '#core/session/selectors.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { createFakeAuth } from '#test/fakes/create-fake-auth.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { ResetPasswordPage } from '#views/pages/reset-password-page.js'
import { SignInPage } from '#views/pages/sign-in-page.js'
import { SignUpPage } from '#views/pages/sign-up-page.js'

const createRejectingCall = (code) => () => Promise.reject(createCallError({ code }))

async function submitForm (page, { auth, values, button }) {
  const app = await renderWithApp(page, {
    services: { auth: createFakeAuth(auth) },
    preloadedState: { session: { isRestored: true, user: null } }
  })
  for (const [label, value] of Object.entries(values)) await userEvent.paste(screen.getByLabelText(label), value)
  await pressButton(button)
  return app
}

const CREDENTIALS = { 'E-mail': 'host@example.test', Password: 'test-password' }
const submitSignIn = (auth, values) => submitForm(<SignInPage />, { auth, values: { ...CREDENTIALS, ...values }, button: 'Sign in' })
const submitSignUp = (auth, values) => submitForm(<SignUpPage />, {
  auth,
  values: { Name: ' Test Guest ', ...CREDENTIALS, ...values },
  button: 'Create account'
})

test.each(['auth/invalid-credential', 'auth/wrong-password', 'auth/user-not-found'])('sign-in shows one message for %s', async (code) => {
  await submitSignIn({ signIn: createRejectingCall(code) })

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen()
})

test('sign-in asks to retry when the service is unreachable', async () => {
  await submitSignIn({ signIn: createRejectingCall('auth/network-request-failed') })

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen()
})

test('sign-in explains a malformed address', async () => {
  await submitSignIn({}, { 'E-mail': 'host@' })

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen()
})

test('sign-up says when the address is taken', async () => {
  await submitSignUp({ signUp: createRejectingCall('auth/email-already-in-use') })

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen()
})

test('sign-up refuses a short password', async () => {
  await submitSignUp({}, { Password: 'short' })

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen()
})

test('sign-up starts the session under the trimmed name', async () => {
  const { store } = await submitSignUp({})

  expect(selectUser(store.getState()).displayName).toBe('Test Guest')
})

test('password reset does not reveal that an address is unknown', async () => {
  const auth = { sendPasswordReset: createRejectingCall('auth/user-not-found') }

  await submitForm(<ResetPasswordPage />, { auth, values: { 'E-mail': 'host@example.test' }, button: 'Send reset link' })

  expect(await screen.findByText(/the link is on its way/)).toBeOnTheScreen()
})
