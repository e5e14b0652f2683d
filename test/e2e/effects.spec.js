import { createEqBand } from '@roomtone/domain/effects/tone-effects.js'
import { listTrackEffects } from '@roomtone/domain/project-state.js'

import { readProjectState } from '#functions/sync/project-store.js'
import { adminFirestore, closeClients } from '#test/integration/emulator-client.js'
import { measurePeakDb } from '#test/support/measurements.js'

import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { openCleanUpSheet, openEffectsSheet } from './support/effects.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { dragBy, getPoint, touchPoints } from './support/timeline.js'

test.afterEach(closeClients)

async function readServerEffects (projectId) {
  return listTrackEffects(await readProjectState(adminFirestore, projectId), 'vocals')
}

async function measureOutputDb (page) {
  return measurePeakDb(await page.evaluate(async () => Array.from((await window.roomtoneDevice.measureOutput(500)).left)))
}

async function getDialPoint (page, name) {
  return getPoint(page.getByRole('slider', { name }).locator('svg'))
}

test('a knob is heard while it turns, and reaches the server only on release', async ({ openDevice }) => {
  const { page, projectId } = await openEffectsSheet(openDevice, [{ type: 'filter', params: { mode: 'highPass', cutoffHz: 5000 } }])
  await getButton(page, 'Listen').click()
  const point = await getDialPoint(page, 'Filter Cutoff')

  const touch = await touchPoints(page, [point])
  await touch.moveTo([{ x: point.x, y: point.y + 200 }])

  await expect.poll(() => measureOutputDb(page)).toBeGreaterThan(-30)
  expect((await readServerEffects(projectId))[0].params.cutoffHz).toBe(5000)
  await touch.lift()
  await expect.poll(async () => (await readServerEffects(projectId))[0].params.cutoffHz).toBe(20)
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
