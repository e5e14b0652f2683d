import { act, screen, userEvent } from '@testing-library/react-native'

import { networkStatusChanged } from '#core/connection/slice.js'
import { projectCreated } from '#core/project/events.js'
import { userSignedIn } from '#core/session/slice.js'
import { queueCreated, queuesLoaded } from '#core/sync/slice.js'
import { buildProject } from '#test/builders.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { createFakeAuth, TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { InviteSheet } from '#views/components/members/invite-sheet.js'

const GUEST_EMAIL = 'guest@example.test'

function renderSheet ({ ownerId = TEST_USER.uid, refusalReason, auth = createFakeAuth() } = {}) {
  const createInvite = () => refusalReason ? Promise.reject(createCallError({ code: 'failed-precondition', reason: refusalReason })) : {}
  return renderWithApp(<InviteSheet />, {
    services: { auth, backend: createFakeBackend({ documents: { invites: [] }, functions: { createInvite } }) },
    actions: [userSignedIn(TEST_USER), openProjectState(buildProject({ ownerId }))]
  })
}

async function sendInvite () {
  await userEvent.paste(await screen.findByLabelText('E-mail'), GUEST_EMAIL)
  await pressButton('Send')
}

test('a sent invite is confirmed', async () => {
  const { getAnnouncements } = await renderSheet()

  await sendInvite()

  expect(getAnnouncements()).toContain(`Invite sent to ${GUEST_EMAIL}.`)
})

test('a refused invite is explained beside the field', async () => {
  await renderSheet({ refusalReason: 'alreadyMember' })

  await sendInvite()

  expect(await screen.findByText('They’re already in this project.')).toBeOnTheScreen()
})

test('an unverified sender keeps the typed address', async () => {
  await renderSheet({ refusalReason: 'senderUnverified' })

  await sendInvite()

  await screen.findByText(/^Confirm your own address/)
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(GUEST_EMAIL)
})

test('an unverified sender can request the verification e-mail', async () => {
  const auth = { ...createFakeAuth(), sendEmailVerification: jest.fn(async () => {}) }
  await renderSheet({ refusalReason: 'senderUnverified', auth })
  await sendInvite()

  await pressButton('Confirm my address')

  await screen.findByText(/^Check your inbox/)
  expect(auth.sendEmailVerification).toHaveBeenCalledTimes(1)
})

test('offline, the sheet says that invites must wait', async () => {
  const { store } = await renderSheet()

  await act(async () => store.dispatch(networkStatusChanged(false)))

  expect(screen.getByText(/invite people when you’re back/)).toBeOnTheScreen()
})

test('an editor is told that only the owner invites', async () => {
  await renderSheet({ ownerId: 'another-user' })

  expect(screen.getByText('Only the owner can invite or remove people.')).toBeOnTheScreen()
})

test('a sheet that opens before the server has the project loads afterwards', async () => {
  const projectState = buildProject({ ownerId: TEST_USER.uid })
  const projectId = projectState.project.id
  const backend = createFakeBackend({ documents: { invites: [] } })
  const subscribeToQuery = jest.spyOn(backend, 'subscribeToQuery').mockImplementation((query, onNext, onError) => {
    queueMicrotask(() => onError({ code: 'permission-denied' }))
    return () => {}
  })
  const { store } = await renderWithApp(<InviteSheet />, {
    services: { backend },
    actions: [queuesLoaded({}), queueCreated({ projectId, clientId: 'client-1', newProject: {} }), openProjectState(projectState)]
  })

  subscribeToQuery.mockRestore()
  await act(async () => store.dispatch(projectCreated({ projectId })))

  expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen()
})
