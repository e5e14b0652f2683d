import { readFile } from 'node:fs/promises'

import { decodeFile } from '#test/support/ffmpeg.js'
import { measureToneDb, splitIntoWindows } from '#test/support/measurements.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createPodcast, gatherGroup, measureOutput, openInStudio, waitForTimeLeft } from './support/recording.js'

// Whole cycles in a window, and no harmonics of each other.
const FREQUENCIES_HZ = [500, 1300, 2100]
const WINDOW_FRAMES = 480
const AUDIBLE_DB = -30
// The start of one tone spreads over all frequencies for a moment, so a tone must fill 200 ms in total.
const MIN_WINDOW_COUNT = 20

function listAudibleFrequencies (windows) {
  const countAudibleWindows = (frequencyHz) => windows.filter((window) => measureToneDb(window, frequencyHz) > AUDIBLE_DB).length
  return FREQUENCIES_HZ.filter((frequencyHz) => countAudibleWindows(frequencyHz) >= MIN_WINDOW_COUNT)
}

/** A busy machine drops talkback packets, so this judges all the output that it has measured so far. */
async function expectHeardFrequencies (page, expectedFrequenciesHz) {
  const windows = []
  await expect.poll(async () => {
    windows.push(...splitIntoWindows(await measureOutput(page, 500), WINDOW_FRAMES))
    return listAudibleFrequencies(windows)
  }, { intervals: [0], timeout: 60000 }).toEqual(expectedFrequenciesHz)
}

/** Resolves with the pages of a host and the guests. Each microphone hears its own tone of FREQUENCIES_HZ. */
async function openPodcast (openDevice, guestNames) {
  const { users, title } = await createPodcast(guestNames)
  return Promise.all(users.map((user, index) => {
    return openInStudio(openDevice, { user, title, microphone: { type: 'tone', frequencyHz: FREQUENCIES_HZ[index], gain: 0.2 } })
  }))
}

async function joinGroup (pages) {
  for (const guestPage of pages.slice(1)) await getButton(guestPage, 'Join').click()
  for (const page of pages) await expect(page.getByText('Talk to check your level')).toBeVisible({ timeout: 60000 })
  await expect(pages[0].getByTestId('participant')).toHaveCount(pages.length)
}

async function startGroupTake (pages) {
  await gatherGroup(pages[0])
  await joinGroup(pages)
  await getButton(pages[0], 'Start').click()
  for (const page of pages) await waitForTimeLeft(page, '59:57')
}

async function exportMix (page) {
  await getButton(page, 'Export').click()
  await page.getByRole('radio', { name: /WAV/ }).click()
  await getButton(page, 'Export WAV').click()
  const download = page.waitForEvent('download', { timeout: 90000 })
  await getButton(page, 'Save').click({ timeout: 90000 })
  const { channels } = await decodeFile(await readFile(await (await download).path()))
  return channels[0]
}

test('the steps of gathering a group have no accessibility violations', async ({ openDevice }) => {
  const [hostPage, guestPage] = await openPodcast(openDevice, ['Test Guest'])
  await getButton(hostPage, 'Together').click()
  await expectNoAccessibilityViolations(hostPage)
  await getButton(hostPage, 'Gather everyone').click()
  await expect(getButton(guestPage, 'Join')).toBeVisible()
  await expectNoAccessibilityViolations(guestPage)
  await joinGroup([hostPage, guestPage])
  await expectNoAccessibilityViolations(hostPage)
})

test('each of three people hears the other two during a take', async ({ openDevice }) => {
  test.slow()
  const pages = await openPodcast(openDevice, ['First Guest', 'Second Guest'])

  await startGroupTake(pages)

  for (const [index, page] of pages.entries()) await expectHeardFrequencies(page, FREQUENCIES_HZ.toSpliced(index, 1))
})

// A browser's audio clock falls behind when the machine is busy, so test/unit/recording/alignment.test.js checks
// the alignment on simulated clocks.
test('the export of a group take holds every participant', async ({ openDevice }) => {
  test.slow()
  const pages = await openPodcast(openDevice, ['Test Guest'])
  const [hostPage] = pages
  await startGroupTake(pages)
  await getButton(hostPage, 'Stop recording').click()
  await getButton(hostPage, 'Stop for everyone').click()
  await expect(hostPage.locator('[data-testid="clip"][aria-label$="Uploaded"]')).toHaveCount(pages.length, { timeout: 60000 })

  const mix = await exportMix(hostPage)

  expect(listAudibleFrequencies(splitIntoWindows(mix, WINDOW_FRAMES))).toEqual(FREQUENCIES_HZ.slice(0, pages.length))
})
