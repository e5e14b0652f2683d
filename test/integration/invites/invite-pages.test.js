import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@roomtone/domain/limits.js'
import { createTransport } from 'nodemailer'

import { PROJECT_ID, urls } from '#dev/stack/addresses.js'
import { createLandingPage } from '#functions/invites/invite-pages.js'

import { createTestProject } from '../helpers.js'
import { createTestServer } from '../test-server.js'

const PAGES_URL = `${urls.functions}/${PROJECT_ID}/us-central1/invitePages`
const MARKUP_TITLE = '<b>Demo</b>\r\nBcc: other@example.test'

async function createInvite ({ title, email } = {}) {
  const server = createTestServer()
  const owner = await server.createUser({ displayName: '<i>Test Host</i>' })
  const { token } = await server.call(owner, 'createInvite', { projectId: await createTestProject(owner, { title }), email })
  return { server, token }
}

test('the landing page links to the app and shows the code', async () => {
  const { token } = await createInvite()

  const html = await (await fetch(`${PAGES_URL}/invite/${token}`)).text()

  assert.match(html, new RegExp(`href="roomtone://invite/${token}".*>${token}<`, 's'))
})

test('the landing page shows a title and a name as text', async () => {
  const { server, token } = await createInvite({ title: MARKUP_TITLE })

  const { html } = await createLandingPage(server.dependencies, `/invite/${token}`)

  assert.match(html, /&lt;b&gt;Demo/)
  assert.doesNotMatch(html, /<[bi]>/)
})

test('the landing page of an expired invite says so and hides the project', async () => {
  const { server, token } = await createInvite({ title: 'Secret' })
  await server.clock.advance(8 * DAY_MS)

  const { html } = await createLandingPage(server.dependencies, `/invite/${token}`)

  assert.match(html, /Invite expired/)
  assert.doesNotMatch(html, /Secret/)
})

test('an unknown path is not found', async () => {
  assert.equal((await fetch(`${PAGES_URL}/invite/unknown`)).status, 404)
})

test('the Apple association file opens invite links in the app', async () => {
  const { applinks } = await (await fetch(`${PAGES_URL}/.well-known/apple-app-site-association`)).json()

  assert.deepEqual(applinks.details[0].components, [{ '/': '/invite/*' }])
})

test('the Android association file names the app', async () => {
  const [{ target }] = await (await fetch(`${PAGES_URL}/.well-known/assetlinks.json`)).json()

  assert.equal(target.package_name, 'com.roomtone.app')
})

test('the invite mail shows a title and a name as text', async () => {
  const { server } = await createInvite({ title: MARKUP_TITLE, email: 'guest@example.test' })

  assert.doesNotMatch(server.sentMails[0].html, /<[bi]>/)
})

test('a title cannot add a header to the invite mail', async () => {
  const { server } = await createInvite({ title: MARKUP_TITLE, email: 'guest@example.test' })

  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(server.sentMails[0])

  const [headers] = message.toString().split(/\r?\n\r?\n/)
  assert.doesNotMatch(headers, /^Bcc:/im)
})
