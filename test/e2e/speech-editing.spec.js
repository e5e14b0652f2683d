import { getVoiceTrackId } from '@roomtone/domain/templates.js'

import { closeClients } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { dragBy, getClip, getPoint, openStudio, touchPoints } from './support/timeline.js'

// A podcast opens with ten seconds in this width.
const TEN_SECOND_WIDTH = 64

test.afterEach(closeClients)

/** The host is silent from 2 s to 18 s, but the guest speaks from 2 s to 8 s of that. */
async function openEpisode (openDevice) {
  const { owner, title } = await createStudioProject({
    type: 'podcast',
    assets: [{ id: 'host', durationSeconds: 20, phrases: [[0, 2], [18, 20]] }, { id: 'guest', durationSeconds: 20, phrases: [[2, 8]] }],
    createOperations: ({ uid }) => [
      { type: 'addTrack', track: { id: 'guest', kind: 'audio', name: 'Guest' } },
      { type: 'addClip', clip: { id: 'host', trackId: getVoiceTrackId(uid), name: 'Question', assetId: 'host', lengthMs: 20000 } },
      { type: 'addClip', clip: { id: 'guest', trackId: 'guest', name: 'Answer', assetId: 'guest', lengthMs: 20000 } },
      { type: 'addMarker', marker: { id: 'outro', name: 'Outro', positionMs: 18000 } }
    ]
  })
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  return page
}

test('a range that is dragged out and cut shortens every track', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)
  await getButton(page, 'Range').click()

  await dragBy(page, await getPoint(page.getByTestId('lanes').getByTestId('selected-range'), 1), { x: TEN_SECOND_WIDTH / 2 })
  await expect(page.getByText('0:10.0 selected')).toBeVisible()
  await getButton(page, 'Cut out').click()

  await expect(getClip(page, 'Question, Test Host, 0:00.0 to 0:10.0')).toBeVisible()
  await expect(getClip(page, 'Answer, Guest, 0:00.0 to 0:10.0')).toBeVisible()
})

test('a drag along the ruler marks a new range', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)
  await getButton(page, 'Range').click()
  const { x, y } = await getPoint(page.getByRole('slider', { name: 'Playhead' }), 0)

  await dragBy(page, { x: x + 2 * TEN_SECOND_WIDTH, y }, { x: -1.5 * TEN_SECOND_WIDTH })

  await expect(page.getByText('0:15.0 selected')).toBeVisible()
})

test('a hold and drag on a track marks a new range', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)
  await getButton(page, 'Range').click()
  const point = await getPoint(getClip(page, 'Answer'), 0.9)

  const touch = await touchPoints(page, [point])
  // The range shrinks to its two borders when the hold begins a new one.
  await expect(page.getByTestId('lanes').getByTestId('selected-range')).toHaveCSS('width', '2px')
  await touch.moveTo([{ ...point, x: point.x - TEN_SECOND_WIDTH }])
  await touch.lift()

  await expect(page.getByText('0:10.0 selected')).toBeVisible()
})

test('shortening silences removes only the pause that both voices share', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)

  await getButton(page, 'Silences').click()
  await expect(page.getByText('1 pause · 0:09.5 shorter')).toBeVisible()
  await getButton(page, 'Shorten').click()

  await expect(getClip(page, 'Answer, Guest, 0:00.0 to 0:08.2')).toBeVisible()
  await expect(getClip(page, 'Question, Test Host, 0:08.2 to 0:10.5')).toBeVisible()
})

test('the preview of a cut skips the pause and stops, without an edit', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)
  await getButton(page, 'Silences').click()
  const skipToCutEnd = page.waitForFunction(() => document.querySelector('[aria-label="Playhead"][aria-valuenow="17750"]'))

  await getButton(page, 'Preview').click()

  await skipToCutEnd
  await expect(getButton(page, 'Next cut')).toBeVisible()
  await expect(getButton(page, 'Undo')).toBeDisabled()
})

test('a marker in the list moves the playhead to it', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)
  await getButton(page, 'Markers').click()

  await page.getByRole('button', { name: '0:18 Outro' }).click()

  await expect(page.getByRole('slider', { name: 'Playhead' })).toHaveAttribute('aria-valuenow', '18000')
})

test('the speech editing sheets have no accessibility violations', async ({ openDevice }) => {
  const page = await openEpisode(openDevice)

  for (const [toolName, loadedText] of [['Silences', '1 pause'], ['Markers', 'Outro']]) {
    await getButton(page, toolName).click()
    await expect(page.getByRole('dialog')).toContainText(loadedText)
    await expectNoAccessibilityViolations(page)
    await getButton(page, 'Close').click()
  }
})
