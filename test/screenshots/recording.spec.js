import { setAirplaneMode, setFreeBytes, setMicrophone, setMicrophonePermission } from '#test/e2e/support/device.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { getButton, openTab } from '#test/e2e/support/navigation.js'
import { createPodcast, emitEngineEvent, gatherGroup, openInStudio, recordUntil, waitForTimeLeft } from '#test/e2e/support/recording.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { createStudioProject } from '#test/e2e/support/studio-project.js'
import { selectClip } from '#test/e2e/support/timeline.js'
import { submitTestOperations } from '#test/integration/emulator-client.js'

const HEADSET_PORT = { id: 'headset', name: 'Test headset with a long product name', kind: 'bluetooth', sampleRate: 16000 }
const BLUETOOTH_ROUTE = {
  input: HEADSET_PORT,
  inputs: [{ id: 'built-in', name: 'Phone', kind: 'builtInMicrophone', sampleRate: 48000 }, HEADSET_PORT],
  output: { id: 'speaker', name: 'Phone', kind: 'speaker', sampleRate: 48000 },
  roundTripMs: 180
}

async function saveWhenShown (page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible({ timeout: 60000 })
  await saveScreenshot(page, name)
}

async function openSettingsPage (page, name) {
  await openTab(page, 'Settings')
  await page.getByRole('button', { name }).click()
}

test('solo recording', async ({ openDevice }) => {
  const createOperations = () => ['compressor', 'eq', 'reverb'].map((type) => ({
    type: 'addEffect',
    effect: { id: type, trackId: 'vocals', type }
  }))
  const { owner, title } = await createStudioProject({ createOperations })
  const page = await openInStudio(openDevice, { user: owner, title, microphonePermission: 'denied', hasTouch: true })
  await getButton(page, 'Record').click()
  await saveWhenShown(page, 'Roomtone needs your microphone', 'record-permission')
  await getButton(page, 'Not now').click()
  await setMicrophonePermission(page, 'granted')

  await getButton(page, 'Mic').click()
  await page.getByRole('switch', { name: 'Hear myself' }).click()
  await saveScreenshot(page, 'record-armed')
  await getButton(page, 'Record').click()
  await waitForTimeLeft(page, '59:56')
  await saveScreenshot(page, 'record-take')
  await setMicrophone(page, { type: 'tone', gain: 1 })
  await saveWhenShown(page, 'Too loud', 'record-clipping')
  await emitEngineEvent(page, { name: 'interruptionBegan' })
  await saveWhenShown(page, 'Recording was interrupted', 'record-interrupted')
})

test('recording on the speaker with a Bluetooth microphone', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })
  await getButton(page, 'Mic').click()
  await expect(page.getByRole('switch', { name: 'Hear myself' })).toBeVisible()
  await emitEngineEvent(page, { name: 'routeChanged', text: JSON.stringify(BLUETOOTH_ROUTE) })
  await saveWhenShown(page, 'phone-call quality', 'record-bluetooth')
  await page.getByRole('button', { name: /Test headset/ }).click()
  await saveScreenshot(page, 'record-input-menu')
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await page.getByRole('switch', { name: 'Hear myself' }).click()
  await saveScreenshot(page, 'record-speaker')
})

test('recording without storage', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })
  await setFreeBytes(page, 0)
  await getButton(page, 'Record').click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await saveScreenshot(page, 'record-no-storage')
})

test('storage that fills up during a take', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })
  await getButton(page, 'Record').click()
  await waitForTimeLeft(page, '59:58')
  await setFreeBytes(page, 0)
  await saveWhenShown(page, 'Your phone is full', 'record-storage-full')
})

test('recording with a busy microphone', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title, microphone: { type: 'busy' } })
  await getButton(page, 'Record').click()
  await saveWhenShown(page, 'The microphone is busy', 'record-microphone-busy')
})

test('group sheet with nobody to record with', async ({ openDevice }) => {
  const { users: [user], title } = await createPodcast([])
  const page = await openInStudio(openDevice, { user, title })
  await getButton(page, 'Together').click()
  await saveWhenShown(page, 'How it works', 'group-sheet-alone')
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'group-sheet-offline')
})

test('takes', async ({ openDevice }) => {
  const createOperations = () => [0, 1, 2].map((index) => ({
    type: 'addClip',
    clip: {
      id: `pass-${index}`,
      trackId: 'vocals',
      assetId: 'take',
      name: `Take 1.${index + 1}`,
      startMs: 0,
      offsetMs: 4000 * index,
      lengthMs: 4000,
      takeGroupId: 'take'
    }
  }))
  const { owner, projectId, title } = await createStudioProject({ assets: [{ id: 'take', durationSeconds: 12 }], createOperations })
  const page = await openInStudio(openDevice, { user: owner, title, hasTouch: true })
  await selectClip(page, 'Take 1.3')
  await getButton(page, 'Takes').click()
  await expect(page.getByRole('radio').locator('svg')).toHaveCount(3)
  await saveWhenShown(page, 'Delete the other takes', 'takes')
  await submitTestOperations(owner, projectId, [{ type: 'deleteTrack', trackId: 'vocals' }])
  await saveWhenShown(page, 'No takes to choose from', 'takes-empty')
})

test('group recording', async ({ openDevice }) => {
  test.slow()
  const { users, title } = await createPodcast(['First Guest', 'A guest with a very long display name'])
  const [hostPage, ...guestPages] = await Promise.all(users.map((user) => openInStudio(openDevice, { user, title })))
  await getButton(hostPage, 'Together').click()
  await saveWhenShown(hostPage, 'How it works', 'group-sheet')
  await getButton(hostPage, 'Close').click()
  await gatherGroup(hostPage)
  await saveWhenShown(guestPages[0], 'wants to record together', 'group-invitation')
  await saveWhenShown(hostPage, 'Talk to check your level', 'group-lobby')
  for (const page of guestPages) await getButton(page, 'Join').click()
  for (const page of guestPages) await expect(page.getByText('Talk to check your level')).toBeVisible({ timeout: 60000 })
  await getButton(hostPage, 'Start').click()
  await saveWhenShown(hostPage, 'On in', 'group-countdown')
  await expect(hostPage.getByText(/^Backed up to/)).toHaveCount(2, { timeout: 90000 })
  await setAirplaneMode(guestPages[1], true)
  await saveWhenShown(hostPage, 'Reconnecting, still recording', 'group-recording')
  await getButton(hostPage, 'Stop recording').click()
  await saveWhenShown(hostPage, 'Stop recording?', 'group-stop')
  await getButton(hostPage, 'Stop for everyone').click()
  await expect(hostPage.getByTestId('awaited-clip')).toHaveCount(1)
  await saveScreenshot(hostPage, 'group-awaited-take')
  await getButton(hostPage, 'Together').click()
  await saveWhenShown(hostPage, 'Use backup', 'group-absent-guest')
})

test('calibration and microphone test', async ({ openDevice }) => {
  const { owner } = await createStudioProject()
  const page = await openDevice({ user: owner })
  await openSettingsPage(page, /^Calibrate/)
  await saveWhenShown(page, 'Your phone’s estimate', 'calibration')
  await getButton(page, 'Calibrate').click()
  await saveWhenShown(page, /try again/i, 'calibration-failed')
  await getButton(page, 'Back').click()

  await openSettingsPage(page, /^Microphone test/)
  await saveWhenShown(page, 'Ready when you are', 'microphone-test')
  await getButton(page, 'Start test').click()
  await saveWhenShown(page, 'Say something', 'microphone-test-recording')
  await saveWhenShown(page, 'Test finished', 'microphone-test-finished')
})

test('recovered recordings', async ({ openDevice }) => {
  const { owner, projectId, title } = await createStudioProject()
  const page = await openInStudio(openDevice, { user: owner, title })
  await setAirplaneMode(page, true)
  await recordUntil(page, '59:57')
  await getButton(page, 'Back to projects').click()
  await openSettingsPage(page, /^Recovered recordings/)
  await saveWhenShown(page, 'Nothing to recover', 'recovered-empty')
  await owner.backend.callFunction('deleteProject', { projectId })
  await setAirplaneMode(page, false)
  await saveWhenShown(page, 'Save to device', 'recovered')
  await page.getByRole('button', { name: /^Add to/ }).click()
  await saveScreenshot(page, 'recovered-project-menu')
  await getButton(page, 'Close').click()
  await page.getByRole('button', { name: /^Discard/ }).click()
  await saveScreenshot(page, 'recovered-discard')
  await getButton(page, 'Cancel').click()
  const download = page.waitForEvent('download')
  await getButton(page, 'Save to device').click()
  expect((await download).suggestedFilename()).toBe('Take 1.wav')
})
