import { setAirplaneMode } from '#test/e2e/support/device.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { getButton, getField, openTab, submitSignIn } from '#test/e2e/support/navigation.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { createUser } from '#test/e2e/support/users.js'

test('signed-out pages', async ({ openDevice }) => {
  const page = await openDevice()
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
