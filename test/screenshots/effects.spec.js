import { MAX_EFFECTS_PER_TRACK } from '@roomtone/domain/limits.js'
import { getVoiceTrackId } from '@roomtone/domain/templates.js'
import { setAirplaneMode } from '#test/e2e/support/device.js'
import { openCleanUpSheet, openEffectsSheet, setSubscriptionStatus } from '#test/e2e/support/effects.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { getButton } from '#test/e2e/support/navigation.js'
import { closeClients, submitTestOperations } from '#test/integration/emulator-client.js'

const LONG_NAME = 'Lead vocal with the big chorus doubles and every ad lib from the second session'

test.afterEach(closeClients)

test('effects', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, [])
  await saveScreenshot(page, 'effects-empty')
  await page.getByRole('button', { name: 'Presets for Voice' }).click()
  await saveScreenshot(page, 'effects-presets-menu')
  await page.getByRole('button', { name: /^Voice/ }).click()

  await page.getByRole('radio', { name: 'Warm vocal' }).click()
  await saveScreenshot(page, 'effects-reverb')

  await getButton(page, 'EQ settings').click()
  await page.getByRole('button', { name: /^Band 3/ }).click()
  await saveScreenshot(page, 'effects-eq')

  await getButton(page, 'Compressor settings').click()
  await getButton(page, 'Listen').click()
  await expect(page.getByLabel('Gain reduction')).toHaveValue(/^−[3-9]/)
  await saveScreenshot(page, 'effects-compressor')

  await getButton(page, 'Add effect').click()
  await page.getByRole('button', { name: /^Delay/ }).click({ trial: true })
  await saveScreenshot(page, 'effects-add')

  await setAirplaneMode(page, true)
  await page.getByRole('button', { name: /^Delay/ }).click()
  await page.getByRole('switch', { name: 'EQ' }).click()
  await saveScreenshot(page, 'effects-offline-delay')
})

test('effects without a track', async ({ openDevice }) => {
  const { page, owner, projectId } = await openEffectsSheet(openDevice, [])
  await submitTestOperations(owner, projectId, [{ type: 'deleteTrack', trackId: 'vocals' }])
  await expect(page.getByRole('dialog').getByText('No tracks yet')).toBeVisible()
  await saveScreenshot(page, 'effects-no-track')
})

test('full effect chain', async ({ openDevice }) => {
  const { page } = await openEffectsSheet(openDevice, Array(MAX_EFFECTS_PER_TRACK).fill({ type: 'noiseReduction' }))
  await page.getByRole('alert').scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'effects-full')
})

test('Vocal Tuner', async ({ openDevice }) => {
  const effects = [{ type: 'vocalTuner', params: { key: 'D', scale: 'major' } }, { type: 'reverb' }]
  const { page, owner } = await openEffectsSheet(openDevice, effects, { isSubscriber: true, trackName: LONG_NAME })
  await saveScreenshot(page, 'effects-tuner-idle')

  await getButton(page, 'Listen').click()
  await expect(page.getByText(/^F#3 −4/)).toBeVisible()
  await saveScreenshot(page, 'effects-tuner')

  await setSubscriptionStatus(owner.uid, 'expired')
  await expect(getButton(page, 'Unlock Vocal Tuner')).toBeVisible()
  await saveScreenshot(page, 'effects-tuner-locked')
})

test('clean up', async ({ openDevice }) => {
  const { page } = await openCleanUpSheet(openDevice, { guestName: LONG_NAME })
  await expect(getButton(page, 'Level voices')).toBeEnabled()
  await saveScreenshot(page, 'clean-up')

  await page.getByRole('radiogroup', { name: 'Reduce noise' }).getByRole('radio', { name: 'Medium' }).click()
  await getButton(page, 'Level voices').click()
  await expect(page.getByText(/^(Up|Down) /).first()).toBeVisible()
  await saveScreenshot(page, 'clean-up-leveled')
})

test('clean up without voices', async ({ openDevice }) => {
  const { page, owner, projectId } = await openCleanUpSheet(openDevice)
  const trackIds = [getVoiceTrackId(owner.uid), 'guest', 'music']
  await submitTestOperations(owner, projectId, trackIds.map((trackId) => ({ type: 'deleteTrack', trackId })))
  await expect(page.getByText('No voices yet')).toBeVisible()
  await saveScreenshot(page, 'clean-up-empty')
})
