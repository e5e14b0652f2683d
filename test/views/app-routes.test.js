import { act, screen } from '@testing-library/react-native'

import { userSignedOut } from '#core/session/slice.js'
import { AppRoutes } from '#views/routes.js'
import { pressButton } from './press-button.js'
import { renderWithApp } from './render-with-app.js'

const renderRoutes = (path) => renderWithApp(<AppRoutes />, { path, routePath: '/*' })

test('the back button leads from a settings page to Settings', async () => {
  const { services, getPath } = await renderRoutes('/settings/delete-account')

  await act(async () => services.backButton.press())

  expect(getPath()).toBe('/settings')
})

test('the back button closes a sheet', async () => {
  const { services } = await renderRoutes('/projects')
  await pressButton('New')

  await act(async () => services.backButton.press())

  expect(screen.queryByText('New project')).toBeNull()
})

test('signing out leads to the sign-in page', async () => {
  const { store, getPath } = await renderRoutes('/settings')

  await act(async () => store.dispatch(userSignedOut()))

  expect(getPath()).toBe('/sign-in')
})

test('an invite link opened while signed out asks to sign in first', async () => {
  const { store, services } = await renderRoutes('/projects')
  await act(async () => store.dispatch(userSignedOut()))

  await act(async () => services.links.receiveUrl('roomtone://invite/token'))

  expect(screen.getByText(/You’ve been invited/)).toBeOnTheScreen()
})

test('a page that throws gives way to the crash screen, whose Retry leads to Projects', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const config = { get appVersion () { throw new Error('appVersion failed in a test') } }
  const { getPath } = await renderWithApp(<AppRoutes />, { path: '/settings', routePath: '/*', services: { config } })
  logError.mockRestore()

  await pressButton('Retry')

  expect(getPath()).toBe('/projects')
})
