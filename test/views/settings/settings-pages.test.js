import { screen, userEvent } from '@testing-library/react-native'

import { messageQueued } from '#core/chat-outbox/slice.js'
import { networkStatusChanged } from '#core/connection/slice.js'
import { blockedUsersReceived } from '#core/moderation/slice.js'
import { selectPreferences } from '#core/preferences/slice.js'
import { summariesReceived } from '#core/projects/slice.js'
import { subscriptionReceived, subscriptionStatusChanged } from '#core/subscription/slice.js'
import { createFakeAuth, TEST_USER } from '#test/fakes/create-fake-auth.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { BlockedPeoplePage } from '#views/pages/blocked-people-page.js'
import { DeleteAccountPage } from '#views/pages/delete-account-page.js'
import { RecentlyDeletedPage } from '#views/pages/recently-deleted-page.js'
import { SettingsPage } from '#views/pages/settings-page.js'

const renderSettings = (actions) => renderWithApp(<SettingsPage />, { services: { auth: createFakeAuth({ user: TEST_USER }) }, actions })

test('Sign out signs out at once without unsent work', async () => {
  const { services } = await renderSettings()

  await pressButton(/^Sign out/)

  expect(services.auth.getUser()).toBeNull()
})

test('Sign out warns first about unsent work', async () => {
  await renderSettings([messageQueued({ clientMessageId: 'message-1' })])

  await pressButton(/^Sign out/)

  expect(screen.getByText('Some work hasn’t uploaded')).toBeOnTheScreen()
})

test('an edited name appears in the profile', async () => {
  await renderSettings()
  await pressButton('Edit profile')
  await userEvent.paste(screen.getByLabelText('Name'), 'Test Producer')

  await pressButton('Save')

  expect(await screen.findByText('Test Producer')).toBeOnTheScreen()
})

test('the count-in is chosen from a menu', async () => {
  const { store } = await renderSettings()
  await pressButton(/^Count-in/)

  await pressButton('2 bars')

  expect(selectPreferences(store.getState()).countInBars).toBe(2)
})

test('a grace period asks for a payment update', async () => {
  await renderSettings([subscriptionReceived({ status: 'grace', expiresAt: Date.UTC(2030, 0, 1) }), subscriptionStatusChanged('grace')])

  expect(screen.getByText('Update your payment in the store')).toBeOnTheScreen()
})

test('account deletion stays disabled until DELETE is typed', async () => {
  await renderWithApp(<DeleteAccountPage />)

  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELET')

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled()
})

test('typing DELETE enables account deletion', async () => {
  await renderWithApp(<DeleteAccountPage />)

  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELETE')

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled()
})

test('Unblock deletes the block document', async () => {
  const { services } = await renderWithApp(<BlockedPeoplePage />, { actions: [blockedUsersReceived([{ id: 'user-2', displayName: 'Test Guest' }])] })

  await pressButton('Unblock Test Guest')

  expect(services.backend.writes).toEqual([{ type: 'delete', path: `users/${TEST_USER.uid}/blocks/user-2` }])
})

test('Recently deleted explains the 30 days while empty', async () => {
  await renderWithApp(<RecentlyDeletedPage />, { actions: [summariesReceived({ summaries: [], sentProjectIds: [] })] })

  expect(screen.getByText(/stay here for 30 days/)).toBeOnTheScreen()
})

describe.each([['Recently deleted', RecentlyDeletedPage], ['Blocked people', BlockedPeoplePage]])('%s, before its list arrives,', (title, Page) => {
  test('is loading', async () => {
    await renderWithApp(<Page />)

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('says when the phone is offline', async () => {
    await renderWithApp(<Page />, { actions: [networkStatusChanged(false)] })

    expect(screen.getByText('You’re offline')).toBeOnTheScreen()
  })
})
