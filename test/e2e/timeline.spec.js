import { addTestMember, closeClients, createTestUser } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton, openChat, sendChatMessage } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { dragBy, getClip, getPoint, openStudio, pinchLanes, selectClip, tapPoint, touchPoints } from './support/timeline.js'

// A bar lasts 2 s at 120 bpm, and a Studio opens with bars of this width.
const BAR_WIDTH = 64
const LANE_HEIGHT = 74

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

test("a collaborator sees a member's selection, move and chat message", async ({ openDevice }) => {
  const song = await createSong()
  const guest = await createTestUser({ displayName: 'Test Guest' })
  await addTestMember(song.owner, song.projectId, guest)
  const [hostPage, guestPage] = await Promise.all([song.owner, guest].map((owner) => openSong(openDevice, { ...song, owner })))

  await selectClip(hostPage, 'Verse')
  await expect(guestPage.getByTestId('peer-selection')).toHaveText('Test Host')

  await dragBy(hostPage, await getPoint(getClip(hostPage, 'Verse')), { x: BAR_WIDTH })
  await expect(getClip(guestPage, 'Verse, Vocals, 0:04.0 to 0:08.0')).toBeVisible()

  await Promise.all([hostPage, guestPage].map(openChat))
  await sendChatMessage(hostPage, 'Moved the verse')
  await expect(guestPage.getByText('Moved the verse')).toBeVisible()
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

test('each handle trims its end of the clip, as far as the recording reaches', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)

  await dragBy(page, await getPoint(getClip(page, 'Verse'), 0), { x: BAR_WIDTH / 2 })
  await expect(getClip(page, 'Verse, Vocals, 0:03.0 to 0:06.0')).toBeVisible()
  await dragBy(page, await getPoint(getClip(page, 'Verse'), 1), { x: BAR_WIDTH })

  await expect(getClip(page, 'Verse, Vocals, 0:03.0 to 0:07.0')).toBeVisible()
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

test('pinching zooms in to beats and out to the whole hour', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong())

  await pinchLanes(page, 20, 280)
  await expect(getRuler(page)).toContainText(/\d\.2/)
  for (let count = 0; count < 5; count++) await pinchLanes(page, 280, 20)

  // An hour is 1,800 bars at 120 bpm.
  await expect(getRuler(page).getByText('1537')).toBeInViewport()
})

test('a tap on the ruler places the playhead where Split cuts', async ({ openDevice }) => {
  const page = await openWithSelectedVerse(openDevice)

  await tapPoint(page, { ...await getPoint(getRuler(page)), x: (await getPoint(getClip(page, 'Verse'))).x + 3 })
  await expect(getRuler(page)).toHaveAttribute('aria-valuenow', '4000')
  await getButton(page, 'Split').click()

  await expect(getClip(page, 'Verse, Vocals, 0:04.0 to 0:06.0')).toBeVisible()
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

test('a fader drag sets the volume in one undo step', async ({ openDevice }) => {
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

test('a note is added with a tap, then moved and lengthened by dragging', async ({ openDevice }) => {
  const page = await openSong(openDevice, await createSong([
    { type: 'addTrack', track: { id: 'keys', kind: 'instrument', name: 'Keys', instrumentId: 'tine-piano' } },
    { type: 'addClip', clip: { id: 'riff', trackId: 'keys', name: 'Riff', notes: [], startTick: 0, lengthTicks: 3840 } }
  ]))
  await selectClip(page, 'Riff')
  await getButton(page, 'Notes').click()
  await getButton(page, 'C4').hover()
  const [lanes, middleC] = await Promise.all([page.getByTestId('note-lanes'), getButton(page, 'C4')].map((locator) => locator.boundingBox()))
  const beatWidth = lanes.width / 4
  const note = page.getByTestId('note')

  await tapPoint(page, { x: lanes.x + 1.1 * beatWidth, y: middleC.y + middleC.height / 2 })
  await expect(note).toHaveAccessibleName(/^C4, bar 1\.2/)
  await dragBy(page, await getPoint(note), { x: beatWidth, y: -2 * middleC.height })
  await expect(note).toHaveAccessibleName(/^D4, bar 1\.3/)
  await dragBy(page, await getPoint(note, 1), { x: beatWidth / 2 })

  await expect.poll(async () => (await note.boundingBox()).width).toBeGreaterThan(beatWidth - 2)
  await expectNoAccessibilityViolations(page)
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
