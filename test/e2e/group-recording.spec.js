import { readFile } from 'node:fs/promises'

import { convertFramesToMs } from '@roomtone/domain/time.js'

import { decodeFile } from '#test/support/ffmpeg.js'
import { measureToneDb, splitIntoWindows } from '#test/support/measurements.js'
import { getMedian } from '#test/support/statistics.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createPodcast, measureOutput, openInStudio, waitForTimeLeft } from './support/recording.js'

// Whole cycles in a window, and no harmonics of each other.
const FREQUENCIES_HZ = [500, 1300, 2100]
const WINDOW_FRAMES = 480
const AUDIBLE_DB = -35
// A busy browser's audio clock lags the wall clock. `npm run bench -- alignment` measures the 20 ms target.
const ALIGNMENT_TOLERANCE_MS = 400

const listLevelsDb = (samples, frequencyHz) => splitIntoWindows(samples, WINDOW_FRAMES).map((window) => measureToneDb(window, frequencyHz))

/** Resolves with the time at which the page's microphone began to hear the tone. */
function startTone (page, frequencyHz) {
  return page.evaluate((microphone) => {
    window.roomtoneDevice.updateSettings({ microphone })
    return Date.now()
  }, { type: 'tone', frequencyHz, gain: 0.2 })
}

async function listHeardFrequencies (page) {
  const samples = await measureOutput(page, 300)
  return FREQUENCIES_HZ.filter((frequencyHz) => getMedian(listLevelsDb(samples, frequencyHz)) > AUDIBLE_DB)
}

/** The start of one tone spreads over all frequencies for a moment, so an onset must last 50 ms. */
function findOnsetMs (samples, frequencyHz) {
  const levelsDb = listLevelsDb(samples, frequencyHz)
  const windowIndex = levelsDb.findIndex((_, index) => Math.min(...levelsDb.slice(index, index + 5)) > AUDIBLE_DB)
  return convertFramesToMs(windowIndex * WINDOW_FRAMES)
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

test('three people hear each other, and the export holds all three, aligned', async ({ openDevice }) => {
  test.slow()
  const { users, title } = await createPodcast(['First Guest', 'Second Guest'])
  const pages = await Promise.all(users.map((user) => openInStudio(openDevice, { user, title, microphone: { type: 'silence' } })))
  const [hostPage, ...guestPages] = pages

  await getButton(hostPage, 'Together').click()
  await expectNoAccessibilityViolations(hostPage)
  await getButton(hostPage, 'Gather everyone').click()
  await expect(getButton(guestPages[0], 'Join')).toBeVisible()
  await expectNoAccessibilityViolations(guestPages[0])
  for (const page of guestPages) await getButton(page, 'Join').click()
  for (const page of pages) await expect(page.getByText('Talk to check your level')).toBeVisible({ timeout: 60000 })
  await expect(hostPage.getByTestId('participant')).toHaveCount(3)
  await expectNoAccessibilityViolations(hostPage)
  await getButton(hostPage, 'Start').click()

  const toneStartTimesMs = []
  for (const [index, page] of pages.entries()) {
    await waitForTimeLeft(page, `59:5${8 - index}`)
    toneStartTimesMs.push(await startTone(page, FREQUENCIES_HZ[index]))
  }
  for (const [index, page] of pages.entries()) {
    await expect.poll(() => listHeardFrequencies(page)).toEqual(FREQUENCIES_HZ.toSpliced(index, 1))
  }
  await getButton(hostPage, 'Stop recording').click()
  await getButton(hostPage, 'Stop for everyone').click()
  await expect(hostPage.locator('[data-testid="clip"][aria-label$="Uploaded"]')).toHaveCount(3)

  const mix = await exportMix(hostPage)
  const onsetsMs = FREQUENCIES_HZ.map((frequencyHz) => findOnsetMs(mix, frequencyHz))
  const originsMs = onsetsMs.map((onsetMs, index) => toneStartTimesMs[index] - onsetMs)
  expect(Math.min(...onsetsMs)).toBeGreaterThan(0)
  expect(Math.max(...originsMs) - Math.min(...originsMs)).toBeLessThan(ALIGNMENT_TOLERANCE_MS)
})
