import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS, INVITE_LIFETIME_MS, MAX_INVITES_PER_DAY, MAX_MEMBER_COUNT } from '@roomtone/domain/limits.js'

import { addTestMember, createTestProject } from '../helpers.js'
import { createTestServer } from '../test-server.js'

async function createInviteFixture ({ type, ...overrides } = {}) {
  const server = createTestServer(overrides)
  const [owner, guest] = await Promise.all([server.createUser(), server.createUser({ displayName: 'Test Guest' })])
  const projectId = await createTestProject(owner, { type })
  return {
    server,
    owner,
    guest,
    projectId,
    invite: (email) => server.call(owner, 'createInvite', { projectId, email }),
    accept: async ({ token }, user = guest) => (await server.call(user, 'acceptInvite', { token })).outcome,
    async listGuestTrackNames () {
      const { docs } = await server.firestore.collection(`projects/${projectId}/tracks`).where('participantId', '==', guest.uid).get()
      return docs.map((track) => track.get('name'))
    },
    readRole: async (user) => (await server.firestore.doc(`projects/${projectId}/memberships/${user.uid}`).get()).get('role')
  }
}

test('a link makes its user an editor up to the end of its seventh day', async () => {
  const { server, guest, invite, accept, readRole } = await createInviteFixture()
  const link = await invite()
  await server.clock.advance(INVITE_LIFETIME_MS)

  await accept(link)

  assert.equal(await readRole(guest), 'editor')
})

test('a link that is 8 days old is expired and creates no membership', async () => {
  const { server, guest, invite, accept, readRole } = await createInviteFixture()
  const link = await invite()
  await server.clock.advance(8 * DAY_MS)

  assert.deepEqual([await accept(link), await readRole(guest)], ['expired', undefined])
})

test('a link works for a second person', async () => {
  const { server, invite, accept } = await createInviteFixture()
  const link = await invite()
  await accept(link)

  assert.equal(await accept(link, await server.createUser()), 'joined')
})

test('a pasted link or code is accepted, whatever its case and spacing', async () => {
  const { server, invite, accept } = await createInviteFixture()
  const { url, token } = await invite()

  assert.equal(await accept({ token: ` ${url}?source=mail\n` }), 'joined')
  assert.equal(await accept({ token: ` ${token.toUpperCase()} ` }, await server.createUser()), 'joined')
})

test('the owner who opens a link stays the owner', async () => {
  const { owner, invite, accept, readRole } = await createInviteFixture()

  assert.deepEqual([await accept(await invite(), owner), await readRole(owner)], ['alreadyMember', 'owner'])
})

test('an unknown token is not found', async () => {
  const { accept } = await createInviteFixture()

  assert.equal(await accept({ token: '0'.repeat(32) }), 'notFound')
})

test('a link to a deleted project is not found', async () => {
  const { server, owner, projectId, invite, accept } = await createInviteFixture()
  const link = await invite()
  await server.call(owner, 'deleteProject', { projectId })

  assert.equal(await accept(link), 'notFound')
})

test('a revoked link tells nothing about its project', async () => {
  const { server, owner, guest, invite } = await createInviteFixture()
  const { inviteId, token } = await invite()
  await server.call(owner, 'revokeInvite', { inviteId })

  assert.deepEqual(await server.call(guest, 'acceptInvite', { token }), { outcome: 'revoked' })
})

test('removing a member revokes the open links', async () => {
  const { server, owner, guest, projectId, invite, accept } = await createInviteFixture()
  const link = await invite()
  await accept(link)

  await server.call(owner, 'removeMember', { projectId, userId: guest.uid })

  assert.equal(await accept(link), 'revoked')
})

async function removeGuestWhoJoinedByLink ({ server, owner, guest, projectId }) {
  await addTestMember(owner, projectId, guest)
  await server.call(owner, 'removeMember', { projectId, userId: guest.uid })
}

test('removing a member revokes an unused invite to their address', async () => {
  const fixture = await createInviteFixture()
  const mailedInvite = await fixture.invite(fixture.guest.email)

  await removeGuestWhoJoinedByLink(fixture)

  assert.equal(await fixture.accept(mailedInvite), 'revoked')
})

test('removing a member keeps the invites to other addresses', async () => {
  const fixture = await createInviteFixture()
  const otherUser = await fixture.server.createUser()
  const mailedInvite = await fixture.invite(otherUser.email)

  await removeGuestWhoJoinedByLink(fixture)

  assert.equal(await fixture.accept(mailedInvite, otherUser), 'joined')
})

test('an e-mail invite matches the address whatever its case or surrounding spaces', async () => {
  const { guest, invite, accept } = await createInviteFixture()

  assert.equal(await accept(await invite(`  ${guest.email.toUpperCase()} `)), 'joined')
})

test('an e-mail invite refuses another address', async () => {
  const { invite, accept } = await createInviteFixture()

  assert.equal(await accept(await invite('other@example.test')), 'wrongAddress')
})

test('an e-mail invite refuses an unverified address', async () => {
  const { server, invite, accept } = await createInviteFixture()
  const user = await server.createUser({ isEmailVerified: false })

  assert.equal(await accept(await invite(user.email), user), 'unverifiedAddress')
})

test('an e-mail invite works once', async () => {
  const { server, guest, projectId, invite, accept } = await createInviteFixture()
  const emailInvite = await invite(guest.email)
  await accept(emailInvite)
  await server.call(guest, 'leaveProject', { projectId })

  assert.equal(await accept(emailInvite), 'used')
})

test('an e-mail invite is mailed with its link', async () => {
  const { server, guest, invite } = await createInviteFixture()

  const { url } = await invite(guest.email)

  const [{ to, text, html }] = server.sentMails
  assert.deepEqual([to.address, text.includes(url), html.includes(`href="${url}"`)], [guest.email, true, true])
})

test('createInvite refuses the address of a member', async () => {
  const { owner, invite } = await createInviteFixture()

  await assert.rejects(invite(owner.email), { reason: 'alreadyMember' })
})

test('createInvite refuses a list of addresses', async () => {
  const { invite } = await createInviteFixture()

  await assert.rejects(invite('one@example.test\r\nBcc: two@example.test'), { reason: 'invalidArgument' })
})

test('an invite whose mail fails is refused and withdrawn', async () => {
  const { server, guest, projectId, invite } = await createInviteFixture({ mailer: { sendMail: () => Promise.reject(new Error('Connection refused')) } })

  await assert.rejects(invite(guest.email), { reason: 'mailFailed' })

  const { docs } = await server.firestore.collection('invites').where('projectId', '==', projectId).get()
  assert.deepEqual(docs.map((document) => document.get('status')), ['revoked'])
})

test('the daily limit on invites ends after a day', async () => {
  const { server, owner, invite } = await createInviteFixture()
  const batch = server.firestore.batch()
  for (let index = 0; index < MAX_INVITES_PER_DAY; index++) {
    batch.create(server.firestore.collection('invites').doc(), { ownerId: owner.uid, createdAt: server.clock.getTimeMs() })
  }
  await batch.commit()

  await assert.rejects(invite(), { reason: 'inviteLimit' })
  await server.clock.advance(DAY_MS)
  await assert.doesNotReject(invite())
})

test('a full project takes no more members', async () => {
  const { server, invite, accept } = await createInviteFixture()
  const link = await invite()
  for (let memberCount = 1; memberCount < MAX_MEMBER_COUNT; memberCount++) await accept(link, await server.createUser())

  assert.equal(await accept(link), 'projectFull')
})

test('a guest who joins a podcast gets a voice track in their name', async () => {
  const { owner, guest, projectId, listGuestTrackNames } = await createInviteFixture({ type: 'podcast' })

  await addTestMember(owner, projectId, guest)

  assert.deepEqual(await listGuestTrackNames(), ['Test Guest'])
})

test('a guest who joins a podcast again gets no second voice track', async () => {
  const { server, owner, guest, projectId, listGuestTrackNames } = await createInviteFixture({ type: 'podcast' })
  await addTestMember(owner, projectId, guest)
  await server.call(guest, 'leaveProject', { projectId })

  await addTestMember(owner, projectId, guest)

  assert.equal((await listGuestTrackNames()).length, 1)
})

async function createUnverifiedOwnerFixture () {
  const fixture = await createInviteFixture()
  await fixture.server.auth.updateUser(fixture.owner.uid, { emailVerified: false })
  return fixture
}

test('an owner with an unverified address cannot send an invite by mail', async () => {
  const { guest, invite } = await createUnverifiedOwnerFixture()

  await assert.rejects(invite(guest.email), { reason: 'senderUnverified' })
})

test('an owner with an unverified address can invite with a link', async () => {
  const { invite, accept } = await createUnverifiedOwnerFixture()

  assert.equal(await accept(await invite()), 'joined')
})
