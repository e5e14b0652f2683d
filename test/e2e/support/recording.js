import { expect } from '@playwright/test'

import { addTestMember, createTestUser } from '#test/integration/emulator-client.js'
import { measurePeakDb } from '#test/support/measurements.js'

import { getButton, openProjectRow } from './navigation.js'
import { createStudioProject } from './studio-project.js'

export async function openInStudio (openDevice, { title, ...deviceOptions }) {
  const page = await openDevice(deviceOptions)
  await openProjectRow(page, title)
  return page
}

/** Resolves once the transport shows at most `timeLeft`, such as '59:50'. */
export async function waitForTimeLeft (page, timeLeft) {
  const readTimeLeft = async () => (await page.getByText(/\d+:\d\d left$/).textContent()).match(/\d+:\d\d/)[0]
  await expect.poll(async () => await readTimeLeft() <= timeLeft, { intervals: [50], timeout: 60000 }).toBe(true)
}

export async function recordUntil (page, timeLeft) {
  await getButton(page, 'Record').click()
  await waitForTimeLeft(page, timeLeft)
  await getButton(page, 'Stop recording').click()
}

/** Resolves with the next `durationMs` of the engine's left output. */
export async function measureOutput (page, durationMs) {
  const samples = await page.evaluate(async (value) => Array.from((await window.roomtoneDevice.measureOutput(value)).left), durationMs)
  return Float32Array.from(samples)
}

export async function measureOutputPeakDb (page) {
  return measurePeakDb(await measureOutput(page, 200))
}

/** Like `measureOutput`, but presses Play whenever playback is stopped, so that a slow poll cannot miss a short project. */
export async function measurePlayback (page, durationMs) {
  if (await getButton(page, 'Play').isVisible()) await getButton(page, 'Play').click()
  return measureOutput(page, durationMs)
}

export function emitEngineEvent (page, event) {
  return page.evaluate((value) => window.roomtoneDevice.emitEngineEvent(value), event)
}

/** Resolves with `{ users, projectId, title }`; the first user owns the project. */
export async function createPodcast (guestNames) {
  const { owner, ...project } = await createStudioProject({ type: 'podcast', title: 'Episode' })
  const guests = []
  for (const displayName of guestNames) {
    guests.push(await createTestUser({ displayName }))
    await addTestMember(owner, project.projectId, guests.at(-1))
  }
  return { ...project, users: [owner, ...guests] }
}

export async function gatherGroup (hostPage) {
  await getButton(hostPage, 'Together').click()
  await getButton(hostPage, 'Gather everyone').click()
}
