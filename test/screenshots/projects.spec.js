import { MAX_MESSAGE_LENGTH } from '#core/chat/message.js'
import { buildNote } from '#test/builders.js'
import { openLink, setAirplaneMode } from '#test/e2e/support/device.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { getButton, getField, openChat, openProjectRow, openTab, sendChatMessage, submitNewProject, submitSignIn } from '#test/e2e/support/navigation.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { failServiceCalls, stallQuerySubscriptions, stallServiceCalls } from '#test/e2e/support/service-faults.js'
import { createProjectAndGuest, createSharedProject } from '#test/e2e/support/shared-project.js'
import { createUser } from '#test/e2e/support/users.js'
import { createTestProject, submitTestOperations } from '#test/integration/emulator-client.js'

const BAR_TICKS = 3840
const LONG_TITLE = 'Episode 14: a very long title that cannot fit on one line of any phone'

function createArrangement (barSpansByTrack) {
  return barSpansByTrack.flatMap((barSpans, trackIndex) => {
    const trackId = `track-${trackIndex}`
    const clips = barSpans.map(([startBar, barCount]) => ({
      id: `${trackId}-${startBar}`, trackId, name: 'Chords', notes: [buildNote()], startTick: startBar * BAR_TICKS, lengthTicks: barCount * BAR_TICKS
    }))
    return [
      { type: 'addTrack', track: { id: trackId, kind: 'instrument', name: 'Keys', colorIndex: trackIndex + 1 } },
      ...clips.map((clip) => ({ type: 'addClip', clip }))
    ]
  })
}

test('empty project list', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await expect(page.getByText('No projects yet – start one')).toBeVisible()
  await saveScreenshot(page, 'projects-empty')
  await getButton(page, 'Join a project').click()
  await saveScreenshot(page, 'join-project')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'New').click()
  await getField(page, 'Title').fill('Demo')
  await saveScreenshot(page, 'new-project')
  await getField(page, 'Tempo').fill('999')
  await saveScreenshot(page, 'new-project-tempo-error')
  await getButton(page, 'Close').click()
  await saveScreenshot(page, 'new-project-discard')
})

test('project list that has never loaded', async ({ openDevice }) => {
  const page = await openDevice()
  await stallQuerySubscriptions(page)
  await submitSignIn(page, await createUser())
  await expect(getButton(page, 'New')).toBeVisible()
  await saveScreenshot(page, 'projects-loading')
  await setAirplaneMode(page, true)
  await expect(getButton(page, 'Start a project')).toBeVisible()
  await saveScreenshot(page, 'projects-never-loaded')
})

test('deleted projects', async ({ openDevice }) => {
  const { owner, projectId } = await createSharedProject()
  await submitTestOperations(owner, projectId, createArrangement([[[0, 8], [8, 6]], [[2, 14]]]))
  const episodeId = await createTestProject(owner, { type: 'podcast', title: LONG_TITLE })
  for (const id of [projectId, episodeId]) await owner.backend.callFunction('deleteProject', { projectId: id })
  const page = await openDevice({ user: owner })
  await openTab(page, 'Settings')
  await page.getByRole('button', { name: 'Recently deleted' }).click()
  await expect(getButton(page, 'Restore Demo')).toBeVisible()
  await saveScreenshot(page, 'recently-deleted')
})

test('full project list', async ({ openDevice }) => {
  const { owner, projectId } = await createSharedProject()
  await createTestProject(owner, { type: 'podcast', title: LONG_TITLE })
  await submitTestOperations(owner, await createTestProject(owner, { title: 'Kitchen demo', tempoBpm: 118 }), createArrangement([[[0, 8], [8, 6]], [[2, 14]]]))
  await submitTestOperations(owner, projectId, createArrangement([[[0, 16], [16, 12]], [[8, 8], [16, 16]], [[0, 32]], [[4, 8], [12, 20]]]))
  const page = await openDevice({ user: owner })
  await expect(getButton(page, 'Demo')).toBeVisible()
  await saveScreenshot(page, 'projects')
  await getField(page, 'Search').fill('nothing')
  await saveScreenshot(page, 'projects-no-matches')
  await getButton(page, 'Show all').click()
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'projects-offline')
  await getButton(page, 'Options for Demo').click()
  await saveScreenshot(page, 'project-menu')
  await getButton(page, 'Rename').click()
  await saveScreenshot(page, 'project-rename')
  await getButton(page, 'Cancel').click()
  await getButton(page, `Options for ${LONG_TITLE}`).click()
  await getButton(page, 'Delete project').click()
  await saveScreenshot(page, 'project-delete')
  await getButton(page, 'Delete').click()
  await expect(page.getByText('You need a connection')).toBeVisible()
  await saveScreenshot(page, 'error-notice', [page.viewportSize()])
})

test('invites', async ({ openDevice }) => {
  const { owner, guest, projectId } = await createProjectAndGuest()
  const link = await owner.backend.callFunction('createInvite', { projectId })
  const otherInvite = await owner.backend.callFunction('createInvite', { projectId, email: 'a.very.long.address.for.a.guest@example.test' })
  const guestPage = await openDevice({ user: guest, path: `/invite/${otherInvite.token}` })
  await expect(getButton(guestPage, 'Use another account')).toBeVisible()
  await saveScreenshot(guestPage, 'invite-wrong-address')
  await openLink(guestPage, link.url)
  await expect(getButton(guestPage, 'Open project')).toBeVisible()
  await saveScreenshot(guestPage, 'invite-joined')
  await getButton(guestPage, 'Open project').click()
  await getButton(guestPage, 'Invite').click()
  await saveScreenshot(guestPage, 'invite-sheet-editor')
  await getButton(guestPage, 'Leave project').click()
  await saveScreenshot(guestPage, 'project-leave')

  const ownerPage = await openDevice({ user: owner })
  await openProjectRow(ownerPage, 'Demo')
  await getButton(ownerPage, 'Invite').click()
  await expect(getButton(ownerPage, 'Copy link')).toBeVisible()
  await saveScreenshot(ownerPage, 'invite-sheet')
  await getField(ownerPage, 'E-mail').fill(guest.email)
  await getButton(ownerPage, 'Send').click()
  await expect(ownerPage.getByText('already in this project')).toBeVisible()
  await saveScreenshot(ownerPage, 'invite-sheet-error')
  await getButton(ownerPage, 'Remove Test Guest').click()
  await saveScreenshot(ownerPage, 'member-remove')
})

test('invites that cannot be accepted', async ({ openDevice }) => {
  const { owner, projectId } = await createProjectAndGuest()
  const guest = await createUser({ isEmailVerified: false })
  const { token, url } = await owner.backend.callFunction('createInvite', { projectId, email: guest.email })
  const page = await openDevice({ user: guest, path: `/invite/${token}` })
  await getButton(page, 'Send confirmation e-mail').click()
  await expect(getButton(page, 'Send again')).toBeVisible()
  await saveScreenshot(page, 'invite-unverified')

  await setAirplaneMode(page, true)
  await openLink(page, `${url}-offline`)
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'invite-unreachable')
  await setAirplaneMode(page, false)
  await getButton(page, 'Retry').click()
  await expect(page.getByText('Invite not found')).toBeVisible()
  await saveScreenshot(page, 'invite-not-found')

  await stallServiceCalls(page, 'backend', 'callFunction')
  await openLink(page, url)
  await saveScreenshot(page, 'invite-loading')
})

test('invite sheet of an unverified owner', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser({ isEmailVerified: false }) })
  await submitNewProject(page, { title: 'Demo', tempoBpm: 100 })
  await getButton(page, 'Invite').click()
  await getField(page, 'E-mail').fill('guest@example.test')
  await getButton(page, 'Send').click()
  await expect(getButton(page, 'Confirm my address')).toBeVisible()
  await saveScreenshot(page, 'invite-sheet-unverified')
})

test('invite sheet that has never loaded', async ({ openDevice }) => {
  const { owner } = await createSharedProject()
  const page = await openDevice({ user: owner })
  await stallQuerySubscriptions(page, 'invites')
  await openProjectRow(page, 'Demo')
  await getButton(page, 'Invite').click()
  await saveScreenshot(page, 'invite-sheet-loading')
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'invite-sheet-offline')
})

test('chat', async ({ openDevice }) => {
  const { owner, guest } = await createSharedProject()
  const [ownerPage, guestPage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: guest })])
  for (const page of [ownerPage, guestPage]) {
    await openProjectRow(page, 'Demo')
    await openChat(page)
  }
  await expect(ownerPage.getByText('No messages yet')).toBeVisible()
  await saveScreenshot(ownerPage, 'chat-empty')
  await sendChatMessage(guestPage, 'Moved the bass in half a bar. It sits better under the verse now.')
  await guestPage.getByRole('switch', { name: 'Pin to the playhead' }).click()
  await sendChatMessage(guestPage, 'Can we try a harmony on this line?')
  await expect(ownerPage.getByTestId('chat-message')).toHaveCount(2)
  await sendChatMessage(ownerPage, 'On it, give me two minutes')
  await expect(guestPage.getByTestId('chat-message')).toHaveCount(3)
  await saveScreenshot(ownerPage, 'chat')
  await setAirplaneMode(ownerPage, true)
  await sendChatMessage(ownerPage, 'Take 1 is in, have a listen')
  await saveScreenshot(ownerPage, 'chat-offline')

  await getButton(guestPage, 'Options for message from Test Host').click()
  await saveScreenshot(guestPage, 'chat-message-menu')
  await guestPage.getByRole('button', { name: 'Block Test Host' }).click()
  await saveScreenshot(guestPage, 'chat-block')
  await getButton(guestPage, 'Block').click()
  await getButton(guestPage, 'Close').click()
  await getButton(guestPage, 'Back to projects').click()
  await openTab(guestPage, 'Settings')
  await guestPage.getByRole('button', { name: 'Blocked people' }).click()
  await expect(getButton(guestPage, 'Unblock Test Host')).toBeVisible()
  await saveScreenshot(guestPage, 'blocked-people')
})

test('chat that loads slowly and refuses a message', async ({ openDevice }) => {
  const { owner } = await createSharedProject()
  const page = await openDevice({ user: owner })
  await stallQuerySubscriptions(page, '/messages')
  await openProjectRow(page, 'Demo')
  await openChat(page)
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible()
  await saveScreenshot(page, 'chat-loading')
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'chat-never-loaded')
  await setAirplaneMode(page, false)
  await failServiceCalls(page, 'backend', 'addDocument')
  await sendChatMessage(page, 'Take 1 is in, have a listen')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'chat-failed')
  await page.getByRole('switch', { name: 'Pin to the playhead' }).click()
  await getField(page, 'Message').fill('a'.repeat(MAX_MESSAGE_LENGTH + 12))
  await saveScreenshot(page, 'chat-too-long')
})
