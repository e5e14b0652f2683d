import { LARGE_FONT_SCALE } from '#dev/browser/device-settings.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { setAirplaneMode, setFontScale } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, getField, openChat, openProjectRow, openTab, sendChatMessage } from './support/navigation.js'
import { failServiceCalls } from './support/service-faults.js'
import { createSharedProject } from './support/shared-project.js'
import { createUser } from './support/users.js'

async function expectAccessibleWithText (page, text) {
  await expect(page.getByText(text).first()).toBeVisible()
  await expectNoAccessibilityViolations(page)
}

test('field errors have no accessibility violations', async ({ openDevice }) => {
  const page = await openDevice()
  await getButton(page, 'Create an account').click()

  await getButton(page, 'Create account').click()

  await expectAccessibleWithText(page, 'Enter your name.')
})

test('the lists, menu and dialog of Settings have no accessibility violations in dark mode', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser(), colorScheme: 'dark' })
  await openTab(page, 'Settings')

  for (const [buttonName, text, exitName] of [
    ['Edit profile', 'Name', 'Cancel'],
    ['Count-in', '4 bars', 'Close'],
    ['Blocked people', 'Nobody is blocked', 'Back'],
    ['Credits and licenses', 'Sounds', 'Back']
  ]) {
    await page.getByRole('button', { name: buttonName }).click()
    await expectAccessibleWithText(page, text)
    await getButton(page, exitName).click()
  }
})

test('the failure states of Studio sheets have no accessibility violations', async ({ openDevice }) => {
  const { owner } = await createSharedProject()
  const page = await openDevice({ user: owner })
  await openProjectRow(page, 'Demo')
  await failServiceCalls(page, 'backend', 'getDocument')
  await failServiceCalls(page, 'backend', 'addDocument')

  await getButton(page, 'Loops').click()
  await expectAccessibleWithText(page, 'Couldn’t load the sounds')
  await getButton(page, 'Close').click()

  await openChat(page)
  await sendChatMessage(page, 'Hello')
  await expectAccessibleWithText(page, 'not sent')
  await getButton(page, 'Close').click()

  await setAirplaneMode(page, true)
  await getButton(page, 'Invite').click()
  await expectAccessibleWithText(page, 'You can invite people when you’re back')
  await getButton(page, 'Remove Test Guest').click()
  await expectAccessibleWithText(page, 'Remove Test Guest?')
})

test('a project can be started on a small phone with the largest text', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser(), viewport: { width: 320, height: 568 } })
  await setFontScale(page, LARGE_FONT_SCALE)

  await getButton(page, 'Start a project').click()
  await expect(getField(page, 'Title')).toHaveCSS('font-size', '30px')
  await getButton(page, 'Open studio').click()

  await expect(getButton(page, 'Record')).toBeInViewport({ ratio: 1 })
})
