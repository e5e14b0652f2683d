import { createTestProject, createTestUser } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { openEffectsSheet, setSubscriptionStatus } from './support/effects.js'
import { expect, test } from './support/fixtures.js'
import { getButton, openProjectRow, openTab } from './support/navigation.js'

async function openPaywall (openDevice) {
  const user = await createTestUser()
  await createTestProject(user, { title: 'Demo' })
  const page = await openDevice({ user })
  await openProjectRow(page, 'Demo')
  await getButton(page, 'Effects').click()
  await getButton(page, 'Unlock Vocal Tuner').click()
  return page
}

async function answerPurchase (page, sandboxChoice) {
  await getButton(page, 'Subscribe').click()
  await getButton(page, sandboxChoice).click()
}

const getTunerSwitch = (page) => page.getByRole('switch', { name: /Vocal Tuner/ })

test('a sandbox purchase unlocks the Vocal Tuner', async ({ openDevice }) => {
  const page = await openPaywall(openDevice)
  await expect(page.getByRole('heading', { name: 'Every note in tune' })).toBeVisible()
  await expectNoAccessibilityViolations(page)

  await answerPurchase(page, 'Approve')

  await expect(getTunerSwitch(page)).toBeEnabled()
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  await expect(getButton(page, 'Unlock Vocal Tuner')).toBeHidden()
})

for (const [sandboxChoice, message] of [['Cancel', 'Purchase cancelled'], ['Refuse', 'refused the payment']]) {
  test(`the store answer "${sandboxChoice}" leaves the Vocal Tuner locked`, async ({ openDevice }) => {
    const page = await openPaywall(openDevice)

    await answerPurchase(page, sandboxChoice)

    await expect(page.getByText(message)).toBeVisible()
    await getButton(page, 'Close').click()
    await expect(getButton(page, 'Unlock Vocal Tuner')).toBeVisible()
  })
}

test('Settings shows a subscription that the store expires', async ({ openDevice }) => {
  const page = await openDevice({ user: await createTestUser() })
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: /^Vocal Tuner/ }).click()
  await answerPurchase(page, 'Approve')

  await page.getByRole('button', { name: 'Renews' }).click()
  await getButton(page, 'Expire').click()

  await expect(page.getByText('Expired')).toBeVisible()
})

test('expiry locks the settings of an existing Vocal Tuner', async ({ openDevice }) => {
  const { page, owner } = await openEffectsSheet(openDevice, [{ type: 'vocalTuner' }], { isSubscriber: true })
  await expect(getTunerSwitch(page)).toBeEnabled()

  await setSubscriptionStatus(owner.uid, 'expired')

  await expect(page.getByText('already tuned stay tuned')).toBeVisible()
})
