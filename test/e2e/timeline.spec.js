import { addTestMember, closeClients, createTestUser } from '#test/integration/emulator-client.js'
import { LANE_HEIGHT } from '#views/components/timeline/dimensions.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { dragBy, getClip, getPoint, openStudio, pinchLanes, selectClip, tapPoint, touchPoints } from './support/timeline.js'

// A bar lasts 2 s at 120 bpm, and a Studio opens with bars of this width.
const BAR_WIDTH = 64

test.afterEach(closeClients)

/** The clip 'Verse' covers bars 2 and 3, and its recording has one more second at each end. */
function createSong (operations = []) {
  return createStudioProject({
    assets: [{ id: 'voice', durationSeconds: 6 }],
    createOperations: () => [
      { type: 'addTrack', track: { id: 'harmony', kind: 'audio', name: 'Harmony' } },
      {
        type: 'addClip',
        clip: { id: 'verse', trackId: 'vocals', name: 'Verse', assetId: 'voice', startMs: 2000, offsetMs: 1000, lengthMs: 4000 }
      },
      ...operations
    ]
  })
}

async function openSong (openDevice, { owner, title }) {
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  await expect(getClip(page, 'Verse')).toHaveAccessibleName(/Uploaded/)
  return page
}

async function openWithSelectedVerse (openDevice) {
  const page = await openSong(openDevice, await createSong())
  await selectClip(page, 'Verse')
  return page
}

const getRuler = (page) => page.getByRole('slider', { name: 'Playhead' })

async function openWithGuest (openDevice) {
  const song = await createSong()
  const guest = await createTestUser({ displayName: 'Test Guest' })
  await addTestMember(song.owner, song.projectId, guest)
  return Promise.all([song.owner, guest].map((owner) => openSong(openDevice, { ...song, owner })))
}

async function getVocalsNamePoint (page) {
  const { x, y } = await getButton(page, 'Vocals track, selected').boundingBox()
  return { x: x + 40, y: y + 20 }
}

test("a collaborator sees a member's selection", async ({ openDevice }) => {
  const [hostPage, guestPage] = await openWithGuest(openDevice)

  await selectClip(hostPage, 'Verse')

  await expect(guestPage.getByTestId('peer-selection')).toHaveText('Test Host')
})

test("a collaborator sees a member's move", async ({ openDevice }) => {
  const [hostPage, guestPage] = await openWithGuest(openDevice)
  await selectClip(hostPage, 'Verse')

  await dragBy(hostPage, await getPoint(getClip(hostPage, 'Verse')), { x: BAR_WIDTH })

  await expect(getClip(guestPage, 'Verse, Vocals, 0:04.0 to 0:08.0')).toBeVisible()
})

test('a track that is held and dragged down swaps rows with the next', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())
  const point = await getVocalsNamePoint(page)

  const touch = await touchPoints(page, [point])
  await expect(page.getByTestId('track-drop-target')).toBeVisible()
  await touch.moveTo([{ ...point, y: point.y + LANE_HEIGHT }])
  await touch.lift()

  await expect(page.getByRole('button', { name: /^(Vocals|Harmony) track/ })).toContainText(['Harmony', 'Vocals'])
})

test('a track that is held and released in place opens its settings', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())
  const { x, y } = await getVocalsNamePoint(page)
  await page.mouse.move(x, y)

  // Chromium follows a short emulated touch with a click, which would land on the new sheet's scrim.
  await page.mouse.down()
  await expect(page.getByTestId('track-drop-target')).toBeVisible()
  await page.mouse.up()

  await expect(page.getByRole('textbox', { name: 'Track name' })).toHaveValue('Vocals')
})

test('a clip dragged to another track snaps to the beat', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)

  await dragBy(page, await getPoint(getClip(page, 'Verse')), { x: BAR_WIDTH / 2 + 5, y: LANE_HEIGHT })

  await expect(getClip(page, 'Verse, Harmony, 0:03.0 to 0:07.0')).toBeVisible()
})

test('holding a clip picks it up without a tap first', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())
  const point = await getPoint(getClip(page, 'Verse'))

  const touch = await touchPoints(page, [point])
  await expect(page.getByTestId('dragged-clip')).toBeVisible()
  await touch.moveTo([{ ...point, x: point.x - BAR_WIDTH }])
  await touch.lift()

  await expect(getClip(page, 'Verse, Vocals, 0:00.0 to 0:04.0')).toBeVisible()
})

test('the start handle trims the clip', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)

  await dragBy(page, await getPoint(getClip(page, 'Verse'), 0), { x: BAR_WIDTH / 2 })

  await expect(getClip(page, 'Verse, Vocals, 0:03.0 to 0:06.0')).toBeVisible()
})

test('the end handle extends the clip as far as the recording reaches', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)

  await dragBy(page, await getPoint(getClip(page, 'Verse'), 1), { x: BAR_WIDTH })

  await expect(getClip(page, 'Verse, Vocals, 0:02.0 to 0:07.0')).toBeVisible()
})

test('holding a clip at the edge scrolls the timeline under it', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)
  const point = await getPoint(getClip(page, 'Verse'))

  const touch = await touchPoints(page, [point])
  await touch.moveTo([{ ...point, x: page.viewportSize().width - 4 }])
  await expect(getRuler(page).getByText('1', { exact: true })).toHaveCount(0)
  await touch.lift()

  await expect.poll(async () => Number(await getClip(page, 'Verse').getAttribute('aria-valuenow'))).toBeGreaterThan(12000)
})

test('Go to start scrolls back to a playhead that is already there', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())
  const firstBarLabel = getRuler(page).getByText('1', { exact: true })
  await dragBy(page, await getPoint(page.getByTestId('lanes')), { x: -2 * BAR_WIDTH })
  await expect(firstBarLabel).not.toBeInViewport()

  await getButton(page, 'Go to start').click()

  await expect(firstBarLabel).toBeInViewport()
})

test('spreading two fingers zooms in to beats', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())

  await pinchLanes(page, 20, 280)

  await expect(getRuler(page)).toContainText(/\d\.2/)
})

test('pinching zooms out to the whole hour', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())

  for (let count = 0; count < 4; count++) await pinchLanes(page, 280, 20)

  // An hour is 1,800 bars at 120 bpm.
  await expect(getRuler(page).getByText('1537')).toBeInViewport()
})

test('a tap on the ruler places the playhead on the nearest beat', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())

  await tapPoint(page, { ...await getPoint(getRuler(page)), x: (await getPoint(getClip(page, 'Verse'))).x + 3 })

  await expect(getRuler(page)).toHaveAttribute('aria-valuenow', '4000')
})

test('dragging the end of the loop region resizes it', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)
  await page.getByRole('switch', { name: 'Loop playback' }).click()
  const region = page.getByTestId('loop-region')
  await expect(region).toHaveCSS('width', `${2 * BAR_WIDTH}px`)

  await dragBy(page, await getPoint(region, 1), { x: BAR_WIDTH })

  await expect(region).toHaveCSS('width', `${3 * BAR_WIDTH}px`)
})

test("dragging a loop's end repeats it", async ({ openDevice }) => {
  const clip = {
    id: 'beat',
    trackId: 'drums',
    name: 'Beat',
    loopId: 'hip-hop-01-drums',
    loop: { bpm: 120, bars: 1 },
    startTick: 0,
    lengthTicks: 3840
  }
  const page = await openSong(openDevice, await createSong([
    { type: 'addTrack', track: { id: 'drums', kind: 'loop', name: 'Drums' } },
    { type: 'addClip', clip }
  ]))
  await selectClip(page, 'Beat')

  await dragBy(page, await getPoint(getClip(page, 'Beat'), 1), { x: 2 * BAR_WIDTH })

  await expect(getClip(page, 'Beat, Drums, 0:00.0 to 0:06.0').getByTestId('loop-repeat')).toHaveCount(2)
})

test('one Undo reverts a whole fader drag', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())
  await getButton(page, 'Mixer').click()
  const fader = page.getByRole('slider', { name: 'Vocals volume' })
  await fader.hover()
  await dragBy(page, await getPoint(fader), { y: 60 })
  await expect(fader).toHaveAttribute('aria-valuetext', /^−/)
  await getButton(page, 'Close').click()

  await getButton(page, 'Undo').click()

  await getButton(page, 'Mixer').click()
  await expect(fader).toHaveAttribute('aria-valuetext', '0.0 dB')
})

test('the Studio and its sheets have no accessibility violations', async ({ openDevice }) => {
  const takeFields = { trackId: 'harmony', assetId: 'voice', startMs: 0, lengthMs: 3000, takeGroupId: 'takes' }
  const takes = [1, 2].map((number) => ({ type: 'addClip', clip: { ...takeFields, id: `take-${number}`, name: `Take 1.${number}` } }))
  const page = await openSong(openDevice, await createSong(takes))
  await expectNoAccessibilityViolations(page)

  for (const name of ['Mixer', 'Project', 'Add track', 'Vocals track, selected']) {
    await getButton(page, name).click({ position: { x: 20, y: 15 } })
    await expect(page.getByRole('dialog')).toBeVisible()
    await expectNoAccessibilityViolations(page)
    await getButton(page, 'Close').click()
  }
  await selectClip(page, 'Take 1.2')
  for (const name of ['Edit', 'Takes']) {
    await getButton(page, name).click()
    await expect(page.getByRole('dialog')).toBeVisible()
    await expectNoAccessibilityViolations(page)
    await getButton(page, 'Close').click()
  }
})
