import { setAirplaneMode } from '#test/e2e/support/device.js'
import { setSubscriptionStatus } from '#test/e2e/support/effects.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { getButton, getField, openTab, submitNewProject, submitSignIn } from '#test/e2e/support/navigation.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { stallQuerySubscriptions, stallServiceCalls } from '#test/e2e/support/service-faults.js'
import { createUser } from '#test/e2e/support/users.js'

test('signed-out pages', async ({ openDevice }) => {
  const page = await openDevice()
  await expect(getButton(page, 'Sign in')).toBeVisible()
  await saveScreenshot(page, 'sign-in')
  await submitSignIn(page, { email: 'nobody@example.test', password: 'wrong-password' })
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible()
  await saveScreenshot(page, 'sign-in-error')

  await page.getByRole('link', { name: 'Forgot your password?' }).click()
  await getButton(page, 'Send reset link').click()
  await expect(page.getByText('the link is on its way')).toBeVisible()
  await saveScreenshot(page, 'reset-password-sent')

  await getButton(page, 'Back to sign in').click()
  await getButton(page, 'Create an account').click()
  await saveScreenshot(page, 'sign-up')
  await getButton(page, 'Create account').click()
  await saveScreenshot(page, 'sign-up-errors')
})

test('sign-in from an invite while offline', async ({ openDevice }) => {
  const page = await openDevice({ path: '/invite/token', colorScheme: 'dark' })
  await setAirplaneMode(page, true)
  await submitSignIn(page, { email: 'nobody@example.test', password: 'test-password' })
  await expect(page.getByText(/connection|offline/)).toBeVisible()
  await saveScreenshot(page, 'sign-in-invited-offline')
})

test('settings lists that have never loaded', async ({ openDevice }) => {
  const page = await openDevice()
  await stallQuerySubscriptions(page)
  await submitSignIn(page, await createUser())
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Recently deleted' }).click()
  await saveScreenshot(page, 'recently-deleted-loading')
  await getButton(page, 'Back').click()
  await setAirplaneMode(page, true)
  await page.getByRole('button', { name: 'Blocked people' }).click()
  await saveScreenshot(page, 'blocked-people-offline')
})

test('settings while offline with unsent work', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await expect(getButton(page, 'Start a project')).toBeVisible()
  await setAirplaneMode(page, true)
  await submitNewProject(page, { title: 'Demo', tempoBpm: 100 })
  await getButton(page, 'Back to projects').click()
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await saveScreenshot(page, 'sign-out-unsent')
  await getButton(page, 'Stay signed in').click()

  await getButton(page, 'Edit profile').click()
  await getField(page, 'Name').fill('Test Host')
  await getButton(page, 'Save').click()
  await expect(page.getByText('You need a connection')).toBeVisible()
  await saveScreenshot(page, 'edit-profile-offline')
  await getButton(page, 'Cancel').click()

  await page.getByRole('button', { name: 'Delete account' }).click()
  await getField(page, 'Type DELETE to confirm').fill('DELETE')
  await getButton(page, 'Delete my account').click()
  await expect(page.getByText('You need a connection')).toBeVisible()
  await saveScreenshot(page, 'delete-account-offline')
})

test('subscription in its grace period', async ({ openDevice }) => {
  const user = await createUser()
  await setSubscriptionStatus(user.uid, 'grace')
  const page = await openDevice({ user })
  await openTab(page, 'Settings')
  await expect(page.getByText('Update your payment in the store')).toBeVisible()
  await saveScreenshot(page, 'settings-grace')
})

test('paywall while the store loads', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await openTab(page, 'Settings')
  await stallServiceCalls(page, 'billing', 'getProducts')
  await page.getByRole('button', { name: 'Vocal Tuner' }).click()
  await saveScreenshot(page, 'paywall-loading')
})

test('crash screen', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await expect(getButton(page, 'New')).toBeVisible()
  // Settings reads the version from `config` as it renders.
  await page.evaluate(() => Object.defineProperty(window.roomtoneDevice.services.config, 'appVersion', {
    get () { throw new Error('appVersion failed in a test') }
  }))
  await openTab(page, 'Settings')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'crash')
})

test('settings pages', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser({ displayName: 'Test Host With A Very Long Display Name' }) })
  await openTab(page, 'Settings')
  await saveScreenshot(page, 'settings')

  for (const [row, name] of [
    ['Recently deleted', 'recently-deleted-empty'],
    ['Blocked people', 'blocked-people-empty'],
    ['Delete account', 'delete-account']
  ]) {
    await page.getByRole('button', { name: row }).click()
    await saveScreenshot(page, name)
    await getButton(page, 'Back').click()
  }

  await getButton(page, 'Edit profile').click()
  await getField(page, 'Name').fill('Test Host')
  await saveScreenshot(page, 'edit-profile')
  await getButton(page, 'Save').click()
  await page.getByRole('button', { name: 'Count-in' }).click()
  await saveScreenshot(page, 'count-in-menu')
})

test('paywall', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await openTab(page, 'Settings')
  await setAirplaneMode(page, true)
  await page.getByRole('button', { name: 'Vocal Tuner' }).click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'paywall-store-unreachable')

  await setAirplaneMode(page, false)
  await getButton(page, 'Retry').click()
  await saveScreenshot(page, 'paywall')

  await getButton(page, 'Subscribe').click()
  await getButton(page, 'Refuse').click()
  await saveScreenshot(page, 'paywall-refused')

  await getButton(page, 'Subscribe').click()
  await getButton(page, 'Leave pending').click()
  await getButton(page, 'Keep waiting').click()
  await saveScreenshot(page, 'paywall-pending')

  await getButton(page, 'Subscribe').click()
  await getButton(page, 'Approve').click()
  await expect(page.getByText('Active')).toBeVisible()
  await saveScreenshot(page, 'settings-subscribed')
})

test('dark appearance', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser(), colorScheme: 'dark' })
  await openTab(page, 'Settings')
  await saveScreenshot(page, 'settings-dark')
})
