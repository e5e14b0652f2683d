import { adminFirestore, closeClients } from '#test/integration/emulator-client.js'

import { setAirplaneMode } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, submitNewProject } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { getClip, openStudio, selectClip } from './support/timeline.js'
import { createUser } from './support/users.js'

test.afterEach(closeClients)

const addClip = (name, startMs) => ({
  type: 'addClip',
  clip: { id: name, trackId: 'vocals', name, assetId: 'voice', startMs, lengthMs: 2000 }
})

test('an edit made offline reaches another device after a relaunch', async ({ openDevice }) => {
  const { owner } = await createStudioProject({
    assets: [{ id: 'voice', durationSeconds: 2 }],
    createOperations: () => [addClip('Verse', 0), addClip('Chorus', 3000)]
  })
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, 'Demo')
  await setAirplaneMode(page, true)
  await selectClip(page, 'Verse')
  await getButton(page, 'Delete').click()
  await getButton(page, 'Back to projects').click()
  await page.reload()
  await openStudio(page, 'Demo')
  await expect(page.getByTestId('clip')).toHaveCount(1)

  await setAirplaneMode(page, false)

  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  const otherPage = await openDevice({ user: owner })
  await openStudio(otherPage, 'Demo')
  await expect(getClip(otherPage, 'Chorus')).toBeVisible()
  await expect(getClip(otherPage, 'Verse')).toHaveCount(0)
})

test('a project created offline reaches the server after a relaunch', async ({ openDevice }) => {
  const user = await createUser()
  const page = await openDevice({ user })
  await expect(getButton(page, 'New')).toBeVisible()
  await setAirplaneMode(page, true)
  await submitNewProject(page, { title: 'On the train', tempoBpm: 100 })
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await page.reload()

  await setAirplaneMode(page, false)

  const ownProjects = adminFirestore.collection('projects').where('ownerId', '==', user.uid)
  await expect.poll(async () => (await ownProjects.get()).docs.map((project) => project.get('title'))).toEqual(['On the train'])
})
