import { convertMsToFrames } from '@roomtone/domain/time.js'

import { listLoops } from '#cli/catalog/loops/list-loops.js'
import { splitIntoWindows } from '#test/support/measurements.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { measureOutputPeakDb, measurePlayback } from './support/recording.js'
import { getKeyPoint, openEmptyStudio, openSheet } from './support/sound-sheets.js'
import { getPoint, tapPoint, touchPoints } from './support/timeline.js'

const ENVELOPE_WINDOW_MS = 10
const AUDIBLE_DB = -40

// Four bars with a kick on every beat.
const LOOP_AT_90_BPM = listLoops().find(({ role, bpm, notes }) =>
  role === 'drums' && bpm === 90 && notes.filter(({ pitch, startTick }) => pitch === 36 && startTick % 960 < 20).length === 16)

/** The RMS level in each 10 ms window. */
function getEnvelope (samples) {
  return splitIntoWindows(samples, convertMsToFrames(ENVELOPE_WINDOW_MS)).map((window) => Math.hypot(...window) / Math.sqrt(window.length))
}

/** The lag, between 450 and 700 ms, at which the envelope best repeats. */
function findBeatPeriodMs (envelope) {
  const lags = Array.from({ length: 26 }, (_, index) => 45 + index)
  const scores = lags.map((lag) => envelope.slice(0, -70).reduce((sum, level, index) => sum + level * envelope[index + lag], 0))
  return lags[scores.indexOf(Math.max(...scores))] * ENVELOPE_WINDOW_MS
}

test('a 90 bpm loop is added at the playhead and stretched to 120 bpm', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  await tapPoint(page, await getPoint(page.getByRole('slider', { name: 'Playhead' }).getByText('3', { exact: true }), 0))
  const sheet = await openSheet(page, 'Loops')
  await sheet.getByRole('textbox', { name: 'Search loops' }).fill(LOOP_AT_90_BPM.name)
  await expectNoAccessibilityViolations(page)

  await sheet.getByRole('button', { name: `Add ${LOOP_AT_90_BPM.name}` }).click()
  await expect(page.getByText(`Added ${LOOP_AT_90_BPM.name}`)).toBeVisible()
  await sheet.getByRole('button', { name: 'Close' }).click()

  await expect(page.getByTestId('clip')).toHaveAccessibleName(/0:04\.0 to 0:12\.0/)
  await expect.poll(async () => findBeatPeriodMs(getEnvelope(await measurePlayback(page, 4000))), { timeout: 60000 }).toBe(500)
})

test('a loop that was never downloaded cannot be added offline', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  const sheet = await openSheet(page, 'Loops')
  const addButton = sheet.getByRole('button', { name: /^Add / }).first()
  await expect(addButton).toBeEnabled()

  await setAirplaneMode(page, true)

  await expect(addButton).toBeDisabled()
})

async function openPiano (openDevice) {
  const page = await openEmptyStudio(openDevice)
  const sheet = await openSheet(page, 'Instrument')
  await expect(sheet.getByText('Downloaded', { exact: true })).toBeVisible()
  return { page, sheet }
}

test('a pressed key is heard', async ({ openDevice }) => {
  const { page } = await openPiano(openDevice)
  await expectNoAccessibilityViolations(page)

  await expect.poll(async () => {
    const touch = await touchPoints(page, [await getKeyPoint(page, 'C3')])
    const peakDb = await measureOutputPeakDb(page)
    await touch.lift()
    return peakDb
  }).toBeGreaterThan(AUDIBLE_DB)
})

test('a held key and a glissando by a second finger are recorded as four notes', async ({ openDevice }) => {
  const { page, sheet } = await openPiano(openDevice)
  await sheet.getByRole('button', { name: 'Record', exact: true }).click()
  await page.waitForFunction(() => window.roomtoneDevice.services.audioEngine.getStatus().transportState === 'playing')
  const [heldPoint, firstPoint, lastPoint] = await Promise.all(['C3', 'E3', 'G3'].map((name) => getKeyPoint(page, name)))

  const touch = await touchPoints(page, [heldPoint, firstPoint])
  await touch.moveTo([heldPoint, lastPoint])
  await touch.lift()
  await sheet.getByRole('button', { name: 'Stop recording' }).click()

  await expect(page.getByTestId('clip')).toHaveAccessibleName(/^Grand piano/)
  await sheet.getByRole('button', { name: 'Edit notes' }).click()
  await expect(page.getByTestId('note')).toHaveCount(4)
})

test('a drum kit chosen from the instrument list shows its pads', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  const sheet = await openSheet(page, 'Instrument')
  await sheet.getByRole('radio', { name: 'Drums' }).click()
  const kitRow = page.getByRole('button', { name: /^Room kit/ })
  await expect(kitRow).toBeVisible()
  await expectNoAccessibilityViolations(page)

  await kitRow.click()

  await expect(sheet.getByText('Downloaded', { exact: true })).toBeVisible()
  await expect(getButton(page, 'Crash')).toBeVisible()
  await expectNoAccessibilityViolations(page)
})
