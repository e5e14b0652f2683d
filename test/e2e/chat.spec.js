import { adminFirestore } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, openChat, openProjectRow, sendChatMessage } from './support/navigation.js'
import { createSharedProject } from './support/shared-project.js'

test('a message written offline is sent once after a relaunch', async ({ openDevice }) => {
  const { owner, projectId } = await createSharedProject()
  const page = await openDevice({ user: owner })
  await openProjectRow(page, 'Demo')
  await openChat(page)
  await setAirplaneMode(page, true)
  await sendChatMessage(page, 'Written offline')
  await expect(page.getByText('sending…')).toBeVisible()
  await page.reload()
  await openProjectRow(page, 'Demo')
  await openChat(page)
  await expect(page.getByText('sending…')).toBeVisible()

  await setAirplaneMode(page, false)

  await expect(page.getByText('sending…')).toBeHidden()
  expect((await adminFirestore.collection(`projects/${projectId}/messages`).get()).size).toBe(1)
})

test('blocking an online member hides their messages', async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const [ownerPage, guestPage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: guest })])
  await Promise.all([openProjectRow(ownerPage, 'Demo'), openProjectRow(guestPage, 'Demo')])
  await openChat(guestPage)
  await sendChatMessage(guestPage, 'Unwelcome message')
  await getButton(ownerPage, 'Chat, 1 unread').click()
  await expect(ownerPage.getByText('1 online')).toBeVisible()
  await expectNoAccessibilityViolations(ownerPage)

  await getButton(ownerPage, 'Options for message from Test Guest').click()
  await ownerPage.getByRole('button', { name: 'Block Test Guest' }).click()
  await getButton(ownerPage, 'Block').click()

  await expect(ownerPage.getByText('No messages yet')).toBeVisible()
})
