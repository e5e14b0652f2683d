import { screen, waitFor } from '@testing-library/react-native'

import { createFakeBilling } from '#dev/billing/create-fake-billing.js'
import { userSignedIn } from '#core/session/slice.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { createFakeServices } from '#test/fakes/create-fake-services.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { SubscribePage } from '#views/pages/subscribe-page.js'

const functions = {
  getPurchaseAccountToken: () => ({ accountToken: 'token' }),
  verifyPurchase: () => ({ subscription: { status: 'active', expiresAt: Number.MAX_SAFE_INTEGER } })
}

function renderPaywall ({ sandboxChoice, isConnected = true } = {}) {
  const services = createFakeServices({ backend: createFakeBackend({ functions }) })
  services.networkStatus.setIsConnected(isConnected)
  const billing = createFakeBilling({ ...services, requestSandboxChoice: async () => sandboxChoice })
  return renderWithApp(<SubscribePage />, {
    services: { ...services, billing },
    actions: [userSignedIn(TEST_USER)],
    path: '/settings/subscribe'
  })
}

test('the yearly plan shows the store’s price and its saving', async () => {
  await renderPaywall()

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent('Yearly$39.99 a yearSave 33%')
})

test('an unreachable store is explained', async () => {
  await renderPaywall({ isConnected: false })

  expect(await screen.findByText(/can’t reach the store/)).toBeOnTheScreen()
})

test.each([['Cancel', /Purchase cancelled/], ['Refuse', /refused the payment/], ['Leave pending', /waiting for approval/]])(
  'store answer "%s" leaves the tuner locked, with its explanation',
  async (sandboxChoice, message) => {
    const { store } = await renderPaywall({ sandboxChoice })

    await pressButton('Subscribe')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(selectIsEntitled(store.getState())).toBe(false)
  }
)

test('an approved purchase closes the paywall', async () => {
  const { getPath } = await renderPaywall({ sandboxChoice: 'Approve' })

  await pressButton('Subscribe')

  await waitFor(() => expect(getPath()).toBe('/settings'))
})

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall()

  await pressButton('Restore')

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen()
})
