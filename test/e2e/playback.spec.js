import { setIsAppActive } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { measureOutput, measureOutputPeakDb } from './support/recording.js'
import { createStudioProject } from './support/studio-project.js'
import { openStudio } from './support/timeline.js'

const AUDIBLE_DB = -34

async function openProjectWithSpeech (openDevice, { lengthMs }) {
  const { owner, title } = await createStudioProject({
    assets: [{ id: 'speech', durationSeconds: 40 }],
    createOperations: () => [
      { type: 'addTrack', track: { id: 'voice', kind: 'audio', name: 'Voice' } },
      { type: 'addClip', clip: { id: 'clip-1', trackId: 'voice', name: 'Speech', assetId: 'speech', startMs: 0, lengthMs } }
    ]
  })
  const page = await openDevice({ user: owner })
  await openStudio(page, title)
  return page
}

function getPlayheadMs (page) {
  return page.evaluate(() => window.roomtoneDevice.services.audioEngine.getStatus().playheadMs)
}

test('audio from the server is heard on Play', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 40000 })

  await getButton(page, 'Play').click()

  await expect.poll(() => measureOutputPeakDb(page)).toBeGreaterThan(AUDIBLE_DB)
})

test('Pause silences the output', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 40000 })
  await getButton(page, 'Play').click()
  await expect.poll(() => measureOutputPeakDb(page)).toBeGreaterThan(AUDIBLE_DB)

  await getButton(page, 'Pause').click()

  await expect.poll(async () => (await measureOutput(page, 200)).every((sample) => sample === 0)).toBe(true)
})

test('playback stops by itself after the last clip', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 2000 })

  await getButton(page, 'Play').click()

  await expect.poll(() => getPlayheadMs(page)).toBeGreaterThanOrEqual(2000)
  await expect(getButton(page, 'Play')).toBeVisible()
})

test('playback is still heard in the background', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 40000 })
  await getButton(page, 'Play').click()

  await setIsAppActive(page, false)

  const backgroundStartMs = await getPlayheadMs(page)
  await expect.poll(() => getPlayheadMs(page)).toBeGreaterThan(backgroundStartMs + 1000)
  await expect.poll(() => measureOutputPeakDb(page)).toBeGreaterThan(AUDIBLE_DB)
})
