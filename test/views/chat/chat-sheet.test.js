import { act, screen, userEvent } from '@testing-library/react-native'

import { MAX_MESSAGE_LENGTH } from '#core/chat/message.js'
import { latestMessagesReceived } from '#core/chat/slice.js'
import { networkStatusChanged } from '#core/connection/slice.js'
import { buildProject } from '#test/builders.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { ChatSheet } from '#views/components/chat/chat-sheet.js'

const GUEST_MESSAGE = { id: 'message-1', clientMessageId: 'message-1', senderId: 'guest', senderName: 'Test Guest', text: 'Hello', sentAt: 0 }

const renderChat = (...actions) => renderWithApp(<ChatSheet />, { actions: [openProjectState(buildProject()), ...actions] })

test('a chat that has not arrived is loading', async () => {
  await renderChat()

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('a chat that has not arrived is not shown as empty while offline', async () => {
  await renderChat(networkStatusChanged(false))

  expect(screen.getByText('Messages aren’t on this phone yet')).toBeOnTheScreen()
})

test('an empty chat says so', async () => {
  await renderChat(latestMessagesReceived([]))

  expect(screen.getByText('No messages yet')).toBeOnTheScreen()
})

test('a message from someone else is announced', async () => {
  const { store, getAnnouncements } = await renderChat(latestMessagesReceived([]))

  await act(async () => store.dispatch(latestMessagesReceived([GUEST_MESSAGE])))

  expect(getAnnouncements()).toEqual(['Test Guest: Hello'])
})

test('a message that is too long cannot be sent', async () => {
  await renderChat()

  await userEvent.paste(screen.getByLabelText('Message'), 'a'.repeat(MAX_MESSAGE_LENGTH + 1))

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})
