import { TEST_ACCOUNTS } from '#dev/seed/test-accounts.js'
import { urls } from '#dev/stack/addresses.js'
import { setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'

test('a test login on the desktop panel opens the demo project', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto('/?bundle=release')

  await page.getByRole('button', { name: `Sign in as ${TEST_ACCOUNTS[1].displayName}` }).click()

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Night Bus', exact: true })).toBeVisible()
})

test('a phone-sized window gets the app without the panel', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 })

  await page.goto('/?bundle=release')

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible()
})

test('airplane mode cuts the app off from the backend', async ({ openDevice }) => {
  const page = await openDevice()
  const canReachBackend = () => page.evaluate((url) => fetch(url).then(() => true, () => false), urls.auth)
  expect(await canReachBackend()).toBe(true)

  await setAirplaneMode(page, true)

  expect(await canReachBackend()).toBe(false)
})

test('files survive a relaunch', async ({ openDevice }) => {
  const page = await openDevice()
  await page.evaluate(() => window.roomtoneDevice.services.fileSystem.writeText('/documents/note.txt', 'kept'))

  await page.reload()

  await page.waitForFunction(() => window.roomtoneDevice)
  expect(await page.evaluate(() => window.roomtoneDevice.services.fileSystem.readText('/documents/note.txt'))).toBe('kept')
})
