import { readFile } from 'node:fs/promises'

import { convertFramesToMs } from '@roomtone/domain/time.js'

import { decodeFile } from '#test/support/ffmpeg.js'
import { measureToneDb, splitIntoWindows } from '#test/support/measurements.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { setMicrophone } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createPodcast, gatherGroup, measureOutput, openInStudio, waitForTimeLeft } from './support/recording.js'

// Whole cycles in a window, and no harmonics of each other.
const FREQUENCIES_HZ = [500, 1300, 2100]
const WINDOW_FRAMES = 480
const AUDIBLE_DB = -30
// The start of one tone spreads over all frequencies for a moment, so a tone must fill 200 ms in total.
const MIN_WINDOW_COUNT = 20
const ONSET_WINDOW_COUNT = 5
// A busy browser's audio clock lags the wall clock. test/unit/recording/alignment.test.js checks the 20 ms target.
const ALIGNMENT_TOLERANCE_MS = 400

const createTone = (frequencyHz) => ({ type: 'tone', frequencyHz, gain: 0.2 })

function listAudibleFrequencies (windows) {
  const countAudibleWindows = (frequencyHz) => windows.filter((window) => measureToneDb(window, frequencyHz) > AUDIBLE_DB).length
  return FREQUENCIES_HZ.filter((frequencyHz) => countAudibleWindows(frequencyHz) >= MIN_WINDOW_COUNT)
}

/** Returns a negative time if `samples` lack the tone. */
function findOnsetMs (samples, frequencyHz) {
  const levelsDb = splitIntoWindows(samples, WINDOW_FRAMES).map((window) => measureToneDb(window, frequencyHz))
  const windowIndex = levelsDb.findIndex((_, index) => Math.min(...levelsDb.slice(index, index + ONSET_WINDOW_COUNT)) > AUDIBLE_DB)
  return convertFramesToMs(windowIndex * WINDOW_FRAMES)
}

/** Resolves with the time at which the page's microphone began to hear the tone. */
function startTone (page, frequencyHz) {
  return page.evaluate((microphone) => {
    window.roomtoneDevice.updateSettings({ microphone })
    return Date.now()
  }, createTone(frequencyHz))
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
  return Promise.all(users.map((user, index) => openInStudio(openDevice, { user, title, microphone: createTone(FREQUENCIES_HZ[index]) })))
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

test('the export of a group take holds three people, aligned', async ({ openDevice }) => {
  test.slow()
  const pages = await openPodcast(openDevice, ['First Guest', 'Second Guest'])
  const [hostPage] = pages
  for (const page of pages) await setMicrophone(page, { type: 'silence' })
  await startGroupTake(pages)
  const toneStartTimesMs = []
  for (const [index, page] of pages.entries()) {
    toneStartTimesMs.push(await startTone(page, FREQUENCIES_HZ[index]))
    await waitForTimeLeft(page, `59:5${5 - index}`)
  }
  await expectHeardFrequencies(hostPage, FREQUENCIES_HZ.slice(1))
  await getButton(hostPage, 'Stop recording').click()
  await getButton(hostPage, 'Stop for everyone').click()
  await expect(hostPage.locator('[data-testid="clip"][aria-label$="Uploaded"]')).toHaveCount(pages.length, { timeout: 60000 })

  const mix = await exportMix(hostPage)

  const onsetsMs = FREQUENCIES_HZ.map((frequencyHz) => findOnsetMs(mix, frequencyHz))
  const originsMs = onsetsMs.map((onsetMs, index) => toneStartTimesMs[index] - onsetMs)
  expect(Math.min(...onsetsMs)).toBeGreaterThan(0)
  expect(Math.max(...originsMs) - Math.min(...originsMs)).toBeLessThan(ALIGNMENT_TOLERANCE_MS)
})
