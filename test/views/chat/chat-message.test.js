import { screen } from '@testing-library/react-native'

import { noteRecordingStarted } from '#core/instruments/slice.js'
import { buildProject } from '#test/builders.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { ChatMessage } from '#views/components/chat/chat-message.js'

const PINNED_MESSAGE = { senderId: 'guest', senderName: 'Test Guest', text: 'Listen here', sentAt: 0, positionMs: 4000 }

test('a pinned position cannot move the playhead while notes are recorded', async () => {
  await renderWithApp(<ChatMessage message={PINNED_MESSAGE} />, {
    actions: [openProjectState(buildProject()), noteRecordingStarted({ trackId: 'track-1', startMs: 0, loopEndMs: null })]
  })

  expect(screen.getByRole('button', { name: '0:04 · Bar 3' })).toBeDisabled()
})
