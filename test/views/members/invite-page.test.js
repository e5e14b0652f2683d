import { screen } from '@testing-library/react-native'

import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { InvitePage } from '#views/pages/invite-page.js'

function renderInvite (acceptInvite) {
  return renderWithApp(<InvitePage token='token' />, { services: { backend: createFakeBackend({ functions: { acceptInvite } }) } })
}

test.each([
  ['joined', 'You’re in'],
  ['alreadyMember', 'Already a member'],
  ['expired', 'Invite expired'],
  ['revoked', 'Invite cancelled'],
  ['used', 'Invite already used'],
  ['notFound', 'Invite not found'],
  ['projectFull', 'Project is full'],
  ['wrongAddress', 'Wrong address'],
  ['unverifiedAddress', 'Confirm your address']
])('outcome %s shows "%s"', async (outcome, heading) => {
  await renderInvite(() => ({ outcome, title: 'Demo' }))

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
})

test('a failed call offers Retry', async () => {
  await renderInvite(() => Promise.reject(new Error('internal')))

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('Open project leads to the joined project', async () => {
  const { getPath } = await renderInvite(() => ({ outcome: 'joined', projectId: 'project-1', title: 'Demo' }))

  await pressButton('Open project')

  expect(getPath()).toBe('/projects/project-1')
})
