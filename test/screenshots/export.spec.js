import { setAirplaneMode } from '#test/e2e/support/device.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { getButton } from '#test/e2e/support/navigation.js'
import { openInStudio } from '#test/e2e/support/recording.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { failServiceCalls, stallQuerySubscriptions } from '#test/e2e/support/service-faults.js'
import { createStudioProject } from '#test/e2e/support/studio-project.js'
import { addTestMember, closeClients, createTestUser } from '#test/integration/emulator-client.js'
import { addTestClip, createTestAsset } from '#test/support/emulator-media.js'

const LONG_TITLE = 'The extended late night acoustic rehearsal version with everybody singing along'

test.afterEach(closeClients)

function createSong (title, trackFields) {
  return createStudioProject({
    title,
    assets: [{ id: 'voice', durationSeconds: 12 }],
    createOperations: () => [
      { type: 'addClip', clip: { id: 'verse', name: 'Verse', assetId: 'voice', trackId: 'vocals', startMs: 0, lengthMs: 12000 } },
      { type: 'updateTrack', trackId: 'vocals', fields: trackFields }
    ]
  })
}

async function openExportSheet (openDevice, { owner, title }) {
  const page = await openInStudio(openDevice, { user: owner, title })
  await getButton(page, 'Export').click()
  return page
}

test('export', async ({ openDevice }) => {
  const page = await openExportSheet(openDevice, await createSong('Night Bus', { volume: 1 }))
  await expect(page.getByTestId('export-skeleton')).toBeHidden()
  await saveScreenshot(page, 'export-options')
  await getButton(page, 'Export MP3').click()
  await expect(getButton(page, 'Share')).toBeVisible()
  await saveScreenshot(page, 'export-ready')
  await page.getByRole('button', { name: /^Delete/ }).click()
  await saveScreenshot(page, 'export-delete')
  await getButton(page, 'Cancel').click()

  await page.getByRole('radio', { name: 'WAV' }).click()
  await page.getByRole('switch', { name: 'Include stems' }).click()
  await getButton(page, 'Export WAV').click()
  await expect(getButton(page, 'Play preview')).toBeVisible()
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'export-stems-offline')
})

test('export waiting for an upload', async ({ openDevice }) => {
  const project = await createSong(LONG_TITLE, { solo: true })
  const guest = await createTestUser({ displayName: 'Test Guest' })
  await addTestMember(project.owner, project.projectId, guest)
  await addTestClip(guest, await createTestAsset(guest, project.projectId), { lengthMs: 4000 })
  const page = await openExportSheet(openDevice, project)
  await getButton(page, 'Export MP3').click()
  await expect(getButton(page, 'Cancel export')).toBeVisible()
  await saveScreenshot(page, 'export-waiting')
  await getButton(page, 'Remove clips: Test Guest').click()
  await saveScreenshot(page, 'export-remove-clips')
})

test('recent exports that fail to load', async ({ openDevice }) => {
  const { owner, title } = await createSong('Night Bus', { volume: 1 })
  const page = await openInStudio(openDevice, { user: owner, title })
  await stallQuerySubscriptions(page, 'exports')
  await failServiceCalls(page, 'backend', 'getDocuments')
  await getButton(page, 'Export').click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'export-load-failed')
})

test('failed export', async ({ openDevice }) => {
  const page = await openExportSheet(openDevice, await createSong('Night Bus', { volume: 0 }))
  await getButton(page, 'Export MP3').click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'export-failed')
})

test('empty export, and import', async ({ openDevice }) => {
  const page = await openExportSheet(openDevice, await createStudioProject())
  await saveScreenshot(page, 'export-empty')
  await getButton(page, 'Back to the studio').click()

  await page.route('**/source?*', (route) => route.abort())
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name: 'Import audio' }).click()])
  await chooser.setFiles({ name: `${LONG_TITLE}.m4a`, mimeType: 'audio/mp4', buffer: Buffer.alloc(1000) })
  await expect(page.getByText('Upload stopped')).toBeVisible()
  await saveScreenshot(page, 'import-failed')
})
