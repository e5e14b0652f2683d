import { randomUUID } from 'node:crypto'

import { getMessagesPath } from '#core/chat/message.js'
import { adminFirestore } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, openChat, openProjectRow, sendChatMessage } from './support/navigation.js'
import { openInStudio } from './support/recording.js'
import { createSharedProject } from './support/shared-project.js'

function addMessage ({ uid, displayName, backend }, projectId) {
  return backend.addDocument(getMessagesPath(projectId), {
    senderId: uid,
    senderName: displayName,
    text: 'Hello',
    clientMessageId: randomUUID(),
    positionMs: null,
    sentAt: backend.createServerTimestamp()
  })
}

test('a message written offline is sent once after a relaunch', async ({ openDevice }) => {
  const { owner, projectId } = await createSharedProject()
  const page = await openInStudio(openDevice, { user: owner, title: 'Demo' })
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
  expect((await adminFirestore.collection(getMessagesPath(projectId)).get()).size).toBe(1)
})

test('the chat counts another member who has the project open as online', async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const [page] = await Promise.all([owner, guest].map((user) => openInStudio(openDevice, { user, title: 'Demo' })))

  await openChat(page)

  await expect(page.getByText('1 online')).toBeVisible()
})

test("a member's message appears in another member's open chat", async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const [ownerPage, guestPage] = await Promise.all([owner, guest].map((user) => openInStudio(openDevice, { user, title: 'Demo' })))
  await Promise.all([ownerPage, guestPage].map(openChat))

  await sendChatMessage(ownerPage, 'Moved the verse')

  await expect(guestPage.getByTestId('chat-message')).toContainText('Moved the verse')
})

test('a new message counts as unread', async ({ openDevice }) => {
  const { owner, guest, projectId } = await createSharedProject()
  const page = await openInStudio(openDevice, { user: owner, title: 'Demo' })

  await addMessage(guest, projectId)

  await expect(getButton(page, 'Chat, 1 unread')).toBeVisible()
})

test('blocking a member hides their messages', async ({ openDevice }) => {
  const { owner, guest, projectId } = await createSharedProject()
  await addMessage(guest, projectId)
  const page = await openInStudio(openDevice, { user: owner, title: 'Demo' })
  await openChat(page)
  await expect(page.getByText('Hello')).toBeVisible()
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Options for message from Test Guest').click()
  await page.getByRole('button', { name: 'Block Test Guest' }).click()
  await getButton(page, 'Block').click()

  await expect(page.getByText('No messages yet')).toBeVisible()
})
