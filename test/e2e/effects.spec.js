import { createEqBand } from '@roomtone/domain/effects/tone-effects.js'
import { listTrackEffects } from '@roomtone/domain/project-state.js'

import { readProjectState } from '#functions/sync/project-store.js'
import { adminFirestore, closeClients } from '#test/integration/emulator-client.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { openCleanUpSheet, openEffectsSheet } from './support/effects.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { measureOutputPeakDb } from './support/recording.js'
import { dragBy, getPoint, touchPoints } from './support/timeline.js'

test.afterEach(closeClients)

async function readServerEffects (projectId) {
  return listTrackEffects(await readProjectState(adminFirestore, projectId), 'vocals')
}

async function getDialPoint (page, name) {
  return getPoint(page.getByRole('slider', { name }).locator('svg'))
}

const HIGH_PASS_FILTER = { type: 'filter', params: { mode: 'highPass', cutoffHz: 5000 } }

/** Resolves with the touch, which is still on the knob. */
async function turnCutoffToMinimum (page) {
  const point = await getDialPoint(page, 'Filter Cutoff')
  const touch = await touchPoints(page, [point])
  await touch.moveTo([{ x: point.x, y: point.y + 200 }])
  return touch
}

test('a knob is heard while it turns', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, [HIGH_PASS_FILTER])
  await getButton(page, 'Listen').click()

  await turnCutoffToMinimum(page)

  await expect.poll(() => measureOutputPeakDb(page)).toBeGreaterThan(-30)
})

test('a turn of a knob reaches the server as one edit', async ({ openDevice }) => {
  const { page, projectId } = await openEffectsSheet(openDevice, [HIGH_PASS_FILTER])
  const readVersion = async () => (await readProjectState(adminFirestore, projectId)).project.version
  const initialVersion = await readVersion()

  const touch = await turnCutoffToMinimum(page)
  await touch.lift()

  await expect.poll(async () => (await readServerEffects(projectId))[0].params.cutoffHz).toBe(20)
  expect(await readVersion()).toBe(initialVersion + 1)
})

test('a double tap returns a knob to its default', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, [{ type: 'reverb', params: { wetRatio: 0.8 } }])
  const { x, y } = await getDialPoint(page, 'Reverb Mix')

  await page.mouse.dblclick(x, y)

  await expect(page.getByRole('slider', { name: 'Reverb Mix' })).toHaveAttribute('aria-valuetext', '24%')
})

test('dragging a card by its handle reorders the chain', async ({ openDevice }) => {
  const { page, projectId } = await openEffectsSheet(openDevice, [{ type: 'chorus' }, { type: 'delay' }, { type: 'reverb' }])

  await dragBy(page, await getPoint(page.getByRole('slider', { name: 'Position of Reverb' })), { y: -140 })

  await expect.poll(async () => (await readServerEffects(projectId)).map(({ type }) => type)).toEqual(['reverb', 'chorus', 'delay'])
})

test('dragging a point of the EQ curve up boosts its band', async ({ openDevice }) => {
  const { page, projectId } = await openEffectsSheet(openDevice, [{ type: 'eq', params: { bands: [createEqBand('peak', 1000)] } }])

  await dragBy(page, await getPoint(page.getByRole('button', { name: /^Band 1/ })), { y: -45 })

  await expect.poll(async () => (await readServerEffects(projectId))[0].params.bands[0].gainDb).toBeGreaterThan(6)
  await expectNoAccessibilityViolations(page)
})

test('the compressor shows its gain reduction during playback', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, [{ type: 'compressor', params: { thresholdDb: -50 } }])

  await getButton(page, 'Listen').click()

  await expect(page.getByLabel('Gain reduction')).toHaveValue(/^−\d\d\.\d dB$/)
  await expectNoAccessibilityViolations(page)
})

test('the tuner shows the sung and the corrected pitch', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, [{ type: 'vocalTuner', params: { retuneMs: 0 } }], { isSubscriber: true })

  await getButton(page, 'Listen').click()

  // The recording is a 180 Hz tone.
  await expect(page.getByText(/^F#3 −4\d¢$/)).toBeVisible()
  await expect(page.getByText('F#3', { exact: true })).toBeVisible()
  await expectNoAccessibilityViolations(page)
})

test('Level voices closes the gap between two speakers', async ({ openDevice }) => {
  const { page, projectId } = await openCleanUpSheet(openDevice)

  await getButton(page, 'Level voices').click()

  await expect.poll(async () => {
    const { clips } = await readProjectState(adminFirestore, projectId)
    return Math.abs(clips.host.gainDb - clips.guest.gainDb)
  }).toBeLessThan(0.2)
  await expectNoAccessibilityViolations(page)
})
