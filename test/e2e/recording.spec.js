import { measurePeakDb, splitIntoWindows } from '#test/support/measurements.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { getDeviceEvents, setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, openProjectRow, openTab } from './support/navigation.js'
import { measureOutput, measurePlayback, openInStudio, recordUntil, waitForTimeLeft } from './support/recording.js'
import { createStudioProject } from './support/studio-project.js'

const TRACK_ID = 'lead'
const BURSTS = { type: 'bursts', frequencyHz: 440, onMs: 200, periodMs: 1000 }
// 10 ms
const WINDOW_FRAMES = 480

const getTake = (page) => page.getByTestId('clip')

/** Returns the level of the quietest 10 ms, which for BURSTS is the end of a gap. */
function getFloorDb (samples) {
  return Math.min(...splitIntoWindows(samples, WINDOW_FRAMES).map(measurePeakDb))
}

function parseClockSeconds (text) {
  const [minutes, seconds] = text.split(':').map(Number)
  return 60 * minutes + seconds
}

async function readPlayheadSeconds (page) {
  return parseClockSeconds(await page.getByRole('textbox', { name: 'Position' }).inputValue())
}

/** Reads the end of the take from its label, such as 'Take 1, Lead, 0:00.0 to 0:10.4, Uploaded'. */
async function readTakeEndSeconds (page) {
  const label = await getTake(page).getAttribute('aria-label')
  return parseClockSeconds(label.match(/ to ([\d:.]+),/)[1])
}

test('a refused microphone is explained with a link to settings, and no clip is created', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title, microphonePermission: 'denied' })

  await getButton(page, 'Record').click()

  await expect(page.getByText('Roomtone needs your microphone')).toBeVisible()
  await expectNoAccessibilityViolations(page)
  await getButton(page, 'Open settings').click()
  await expect.poll(() => getDeviceEvents(page, 'openSettings')).toHaveLength(1)
  await expect(getButton(page, 'Record')).toBeEnabled()
  await expect(getTake(page)).toHaveCount(0)
})

test('a 10 s take is monitored through reverb and reaches the uploaded state', async ({ openDevice }) => {
  const createOperations = () => [
    { type: 'addTrack', track: { id: TRACK_ID, kind: 'audio', name: 'Lead' } },
    { type: 'reorderTrack', trackId: TRACK_ID, index: 0 },
    { type: 'addEffect', effect: { id: 'reverb', trackId: TRACK_ID, type: 'reverb', params: { wetRatio: 0.5, decaySeconds: 3 } } }
  ]
  const { owner, title } = await createStudioProject({ createOperations })
  const page = await openInStudio(openDevice, { user: owner, title, microphone: BURSTS })
  await getButton(page, 'Mic').click()
  await page.getByRole('switch', { name: 'Hear myself' }).click()
  await expectNoAccessibilityViolations(page)

  await getButton(page, 'Record').click()
  await waitForTimeLeft(page, '59:58')
  const liveOutput = await measureOutput(page, 1200)
  await waitForTimeLeft(page, '59:49')
  await getButton(page, 'Stop recording').click()

  expect(getFloorDb(liveOutput)).toBeGreaterThan(-60)
  expect(getFloorDb(liveOutput)).toBeLessThan(measurePeakDb(liveOutput) - 10)
  await expect(getTake(page)).toHaveAttribute('aria-label', /^Take 1, Lead, 0:00.0 to .*, Uploaded$/)
  expect(await readTakeEndSeconds(page)).toBeGreaterThanOrEqual(10)
  expect(await readTakeEndSeconds(page)).toBeCloseTo(await readPlayheadSeconds(page), 0)
})

test('a take recorded offline plays, is marked local, and reaches another device after reconnecting', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title, microphone: { type: 'tone' } })
  await setAirplaneMode(page, true)

  await recordUntil(page, '59:56')

  await expect(getTake(page)).toHaveAttribute('aria-label', /On this phone$/)
  await expect.poll(async () => measurePeakDb(await measurePlayback(page, 200)), { intervals: [0] }).toBeGreaterThan(-12)

  await setAirplaneMode(page, false)
  const otherPage = await openInStudio(openDevice, { user: owner, title })
  await expect(getTake(otherPage)).toHaveAttribute('aria-label', /^Take 1, .*Uploaded$/)
})

test('a take that the app was killed in is restored at the next launch', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })
  const startTimeMs = Date.now()
  await getButton(page, 'Record').click()
  await waitForTimeLeft(page, '59:57')

  await page.reload()
  const elapsedSeconds = (Date.now() - startTimeMs) / 1000

  await expect(page.getByText('Roomtone closed during “Take 1”')).toBeVisible()
  await openProjectRow(page, title)
  await expect(getTake(page)).toHaveAttribute('aria-label', /^Take 1, .*Uploaded$/)
  expect(await readTakeEndSeconds(page)).toBeGreaterThanOrEqual(1)
  expect(await readTakeEndSeconds(page)).toBeLessThan(elapsedSeconds)
})

test('the pages in Settings have no accessibility violations', async ({ openDevice }) => {
  const { owner } = await createStudioProject()
  const page = await openDevice({ user: owner })
  await openTab(page, 'Settings')

  for (const name of [/^Calibrate/, /^Microphone test/, /^Recovered recordings/, /^Blocked people/, /^Credits/]) {
    await page.getByRole('button', { name }).click()
    await expect(getButton(page, 'Back')).toBeVisible()
    await expectNoAccessibilityViolations(page)
    await getButton(page, 'Back').click()
  }
})
