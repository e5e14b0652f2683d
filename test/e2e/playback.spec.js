import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { openStudio } from './support/timeline.js'

const AUDIBLE_PEAK = 0.02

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

function measureOutputPeak (page) {
  return page.evaluate(async () => {
    const { left } = await window.roomtoneDevice.measureOutput(200)
    return left.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
  })
}

test('audio from the server is heard on Play and ends on Pause', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 40000 })

  await getButton(page, 'Play').click()
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(AUDIBLE_PEAK)

  await getButton(page, 'Pause').click()
  await expect.poll(() => measureOutputPeak(page)).toBe(0)
})

test('playback stops by itself after the last clip', async ({ openDevice }) => {
  const page = await openProjectWithSpeech(openDevice, { lengthMs: 2000 })

  await getButton(page, 'Play').click()

  const getStatus = () => page.evaluate(() => window.roomtoneDevice.services.audioEngine.getStatus())
  await expect.poll(async () => (await getStatus()).playheadMs).toBeGreaterThanOrEqual(2000)
  await expect(getButton(page, 'Play')).toBeVisible()
})
