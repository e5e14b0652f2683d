import { readFile } from 'node:fs/promises'

import { closeClients } from '#test/integration/emulator-client.js'
import { addTestClip, createTestAsset, encodeTake } from '#test/support/emulator-media.js'
import { decodeFile, describeTone, measureEbur128, synthesizeFile } from '#test/support/ffmpeg.js'
import { measureFrequencyHz, measurePeakDb } from '#test/support/measurements.js'
import { sliceSeconds } from '#test/support/signals.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { getDeviceEvents } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { measurePlayback, openInStudio, recordUntil } from './support/recording.js'
import { createSharedProject } from './support/shared-project.js'
import { createStudioProject } from './support/studio-project.js'

const getClip = (page) => page.getByTestId('clip')

test.afterEach(closeClients)

async function saveExport (page) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').click()])
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

async function importFile (page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name: 'Import audio' }).click()])
  await chooser.setFiles({ mimeType: 'audio/mpeg', ...file })
}

/** Exports a project that holds 3 s of a 440 Hz tone. */
async function exportTone (openDevice) {
  const { owner, projectId, title } = await createStudioProject({ title: 'Night/Bus' })
  const asset = await createTestAsset(owner, projectId)
  await asset.uploadTake(encodeTake(3))
  await addTestClip(owner, asset, { lengthMs: 3000 })
  const page = await openInStudio(openDevice, { user: owner, title })
  await getButton(page, 'Export').click()
  await getButton(page, 'Export MP3').click()
  return page
}

/** Exports a project whose one clip is a guest's take that is not uploaded yet. */
async function exportUnsentTake (openDevice) {
  const { owner, guest, projectId } = await createSharedProject()
  const asset = await createTestAsset(guest, projectId)
  await addTestClip(guest, asset, { lengthMs: 1000 })
  const page = await openInStudio(openDevice, { user: owner, title: 'Demo' })
  await getButton(page, 'Export').click()
  await getButton(page, 'Export MP3').click()
  await getButton(page, 'Notify me').click()
  return { page, asset }
}

test('an MP3 export downloads and opens the share sheet', async ({ openDevice }) => {
  const page = await exportTone(openDevice)
  const { bytes } = await saveExport(page)
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Share').click()

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible()
  expect(await getDeviceEvents(page, 'share')).toMatchObject([{ fileName: 'Night Bus.mp3', mimeType: 'audio/mpeg', sizeBytes: bytes.length }])
})

test('a saved MP3 export is the normalized mix', async ({ openDevice }) => {
  const page = await exportTone(openDevice)

  const { fileName, bytes } = await saveExport(page)

  const { channels: [left] } = await decodeFile(bytes)
  expect(fileName).toBe('Night Bus.mp3')
  expect(left.length / 48000).toBeCloseTo(3.05, 1)
  expect(measureFrequencyHz(sliceSeconds(left, 1, 2))).toBeCloseTo(440, 0)
  expect((await measureEbur128(bytes)).integratedLufs).toBeCloseTo(-14, 0)
})

test('a recorded take plays on a second device', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const firstPage = await openInStudio(openDevice, { user: owner, title, microphone: { type: 'tone', frequencyHz: 660, gain: 0.5 } })
  await recordUntil(firstPage, '59:56')
  await expect(getClip(firstPage)).toHaveAttribute('aria-label', /Uploaded$/)
  await firstPage.close()

  const secondPage = await openInStudio(openDevice, { user: owner, title })

  await expect.poll(async () => {
    const samples = await measurePlayback(secondPage, 200)
    return measurePeakDb(samples) > -12 && measureFrequencyHz(samples)
  }, { intervals: [0] }).toBeCloseTo(660, -1)
})

test('an export names the guest whose upload it waits for', async ({ openDevice }) => {
  const { page } = await exportUnsentTake(openDevice)

  await expect(getButton(page, 'Remove clips: Test Guest')).toBeVisible()
  await expectNoAccessibilityViolations(page)
})

test('a waiting export sends its notification once the upload ends', async ({ openDevice }) => {
  const { page, asset } = await exportUnsentTake(openDevice)
  await getButton(page, 'Close').click()

  await asset.uploadTake(encodeTake(1))

  await expect.poll(() => getDeviceEvents(page, 'notification')).toMatchObject([{ title: 'Your export is ready' }])
})

test('an imported file with a wrong extension becomes a clip of its length', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })

  await importFile(page, {
    name: 'Заметка.MP3',
    buffer: Buffer.from(await synthesizeFile(describeTone({ seconds: 2, sampleRate: 44100 }), '-f ipod'))
  })

  await expect(getClip(page)).toHaveAttribute('aria-label', 'Заметка, Vocals, 0:00.0 to 0:02.0, Uploaded')
})

test('a file that is not audio gets a message and adds no clip', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })

  await importFile(page, { name: 'lyrics.mp3', buffer: Buffer.from('Verse one') })

  await expect(page.getByText('“lyrics.mp3” isn’t audio that Roomtone can read.')).toBeVisible()
  await expect(getClip(page)).toHaveCount(0)
})
