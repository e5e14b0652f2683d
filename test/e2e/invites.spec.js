import { DAY_MS, INVITE_LIFETIME_MS } from '@roomtone/domain/limits.js'
import { randomUUID } from 'node:crypto'

import { adminFirestore } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { getDeviceEvents } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { waitForMail } from './support/mail.js'
import { getButton, openProjectRow, submitSignUp } from './support/navigation.js'
import { createProjectAndGuest, createSharedProject } from './support/shared-project.js'

async function openInviteSheet (page) {
  await openProjectRow(page, 'Demo')
  await getButton(page, 'Invite').click()
}

test('a second account joins through a link as an editor', async ({ openDevice }) => {
  const { owner, guest } = await createProjectAndGuest()
  const ownerPage = await openDevice({ user: owner })
  await openInviteSheet(ownerPage)
  await getButton(ownerPage, 'Create link').click()
  await getButton(ownerPage, 'Copy link').click()
  await expectNoAccessibilityViolations(ownerPage)
  const [{ text: inviteUrl }] = await getDeviceEvents(ownerPage, 'clipboard')

  const guestPage = await openDevice({ user: guest, path: new URL(inviteUrl).pathname })

  await expect(guestPage.getByRole('heading', { name: 'You’re in' })).toBeVisible()
  await expectNoAccessibilityViolations(guestPage)
  await getButton(guestPage, 'Go to projects').click()
  await expect(getButton(guestPage, 'Demo')).toBeVisible()
  await expect(ownerPage.getByRole('dialog')).toContainText('Test GuestEditor')
})

test('an invite that is 8 days old has expired', async ({ openDevice }) => {
  const { owner, guest, projectId } = await createProjectAndGuest()
  const { inviteId, token } = await owner.backend.callFunction('createInvite', { projectId })
  const createdAt = Date.now() - 8 * DAY_MS
  await adminFirestore.doc(`invites/${inviteId}`).update({ createdAt, expiresAt: createdAt + INVITE_LIFETIME_MS })

  const page = await openDevice({ user: guest, path: `/invite/${token}` })

  await expect(page.getByRole('heading', { name: 'Invite expired' })).toBeVisible()
  await expectNoAccessibilityViolations(page)
  expect((await adminFirestore.doc(`projects/${projectId}/memberships/${guest.uid}`).get()).exists).toBe(false)
})

test('an e-mail invite survives sign-up and address verification', async ({ openDevice }) => {
  const { owner, projectId } = await createProjectAndGuest()
  const email = `user-${randomUUID()}@example.test`
  await owner.backend.callFunction('createInvite', { projectId, email })
  const inviteMail = await waitForMail({ to: email })
  const page = await openDevice({ path: new URL(inviteMail.links[0]).pathname })
  await submitSignUp(page, { displayName: 'Test Guest', email: email.toUpperCase(), password: 'test-password' })
  await getButton(page, 'Send confirmation e-mail').click()
  const verificationMail = await waitForMail({ to: email, subject: /verify/i })
  await fetch(verificationMail.links[0])

  await getButton(page, 'I’ve confirmed it').click()

  await expect(page.getByRole('heading', { name: 'You’re in' })).toBeVisible()
})

test('a removed member’s open Studio closes with an explanation', async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const guestPage = await openDevice({ user: guest })
  await openProjectRow(guestPage, 'Demo')
  const ownerPage = await openDevice({ user: owner })
  await openInviteSheet(ownerPage)

  await getButton(ownerPage, 'Remove Test Guest').click()
  await getButton(ownerPage, 'Remove').click()

  await expect(guestPage.getByText('You no longer have access')).toBeVisible()
})
