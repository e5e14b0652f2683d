import { getVoiceTrackId } from '@roomtone/domain/templates.js'

import { createPendingClip } from '#core/recording/pending-clip.js'
import { RETRY_DELAYS_MS } from '#core/uploads/slice.js'
import { createDemoSong } from '#dev/catalog/demo-song.js'
import { setAirplaneMode } from '#test/e2e/support/device.js'
import { expect, PHONE_VIEWPORT, test } from '#test/e2e/support/fixtures.js'
import { getButton } from '#test/e2e/support/navigation.js'
import { recordUntil } from '#test/e2e/support/recording.js'
import { saveScreenshot } from '#test/e2e/support/screenshots.js'
import { failServiceCalls, skipTimerDelays } from '#test/e2e/support/service-faults.js'
import { createStudioProject } from '#test/e2e/support/studio-project.js'
import { dragBy, getClip, getPoint, openStudio, selectClip, tapPoint, touchPoints } from '#test/e2e/support/timeline.js'
import { addTestMember, adminFirestore, closeClients, createTestUser } from '#test/integration/emulator-client.js'

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }]
const WIDE_VIEWPORTS = [{ width: 844, height: 390 }, { width: 820, height: 1180 }, { width: 1180, height: 820 }]
const LONG_TEXT = 'The extended late night acoustic rehearsal version with everybody singing along'

test.afterEach(closeClients)

function createSong () {
  const { project, tracks, clips } = createDemoSong()
  const addVoice = (clip) => ({ type: 'addClip', clip: { assetId: 'voice', trackId: 'vocals', ...clip } })
  return createStudioProject({
    title: project.title,
    tempoBpm: project.tempoBpm,
    assets: [{ id: 'voice', durationSeconds: 12 }],
    createOperations: () => [
      { type: 'addTrack', track: { id: 'harmony', kind: 'audio', name: 'Harmony' } },
      addVoice({ id: 'verse', name: 'Verse', startMs: 12500, lengthMs: 6250, fadeOutMs: 900 }),
      addVoice({ id: 'hook', name: 'Hook', startMs: 19400, offsetMs: 6000, lengthMs: 6000 }),
      addVoice({ id: 'take', name: 'Take 1', trackId: 'harmony', startMs: 15000, offsetMs: 3000, lengthMs: 5500 }),
      ...tracks.map((track) => ({ type: 'addTrack', track })),
      ...clips.map((clip) => ({ type: 'addClip', clip })),
      { type: 'addMarker', marker: { id: 'chorus', name: 'Chorus', positionMs: 30000 } }
    ]
  })
}

function createEpisode (extraOperations = []) {
  return createStudioProject({
    type: 'podcast',
    title: 'Episode 14',
    assets: [
      { id: 'host', durationSeconds: 45, phrases: [[0, 9], [23, 30]] },
      { id: 'guest', durationSeconds: 45, phrases: [[12, 20], [34, 45]] }
    ],
    createOperations: (owner) => [
      { type: 'addTrack', track: { id: 'guest', kind: 'audio', name: 'Guest' } },
      { type: 'addClip', clip: { id: 'host', trackId: getVoiceTrackId(owner.uid), name: 'Host', assetId: 'host', lengthMs: 45000 } },
      { type: 'addClip', clip: { id: 'guest', trackId: 'guest', name: 'Guest', assetId: 'guest', lengthMs: 45000 } },
      ...extraOperations
    ]
  })
}

async function openProject (openDevice, { owner, title }) {
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  return page
}

async function openSongAtVerse (openDevice, song) {
  const page = await openProject(openDevice, song)
  await dragBy(page, await getPoint(page.getByTestId('lanes'), 0.95), { x: -264 })
  await tapPoint(page, await getPoint(page.getByRole('slider', { name: 'Playhead' }), 0.45))
  return page
}

async function saveSheet (page, name, viewports) {
  await expect(page.getByRole('dialog')).toBeVisible()
  await saveScreenshot(page, name, viewports)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
}

test('a song', async ({ openDevice }) => {
  const song = await createSong()
  const guest = await createTestUser({ displayName: 'Test Guest' })
  await addTestMember(song.owner, song.projectId, guest)
  const guestPage = await openSongAtVerse(openDevice, { ...song, owner: guest })
  await selectClip(guestPage, 'Take 1')
  const page = await openSongAtVerse(openDevice, song)
  await expect(page.getByTestId('peer-selection')).toBeVisible()
  await expect(page.getByRole('slider', { name: /ownload/ })).toHaveCount(0, { timeout: 90000 })
  await page.getByRole('switch', { name: 'Loop playback' }).click()
  await saveScreenshot(page, 'studio')
  await saveScreenshot(page, 'studio', WIDE_VIEWPORTS)
  await selectClip(page, 'Verse, ')
  await saveScreenshot(page, 'studio-clip-selected', [...VIEWPORTS, WIDE_VIEWPORTS[0]])
})

test('the sheets of a song', async ({ openDevice }) => {
  const page = await openSongAtVerse(openDevice, await createSong())
  await getButton(page, 'Mixer').click()
  await saveScreenshot(page, 'studio-mixer', WIDE_VIEWPORTS.slice(0, 1))
  await saveSheet(page, 'studio-mixer')
  await getButton(page, 'Vocals track, selected').click({ position: { x: 40, y: 15 } })
  await saveSheet(page, 'studio-track')
  await getButton(page, 'Project').click()
  await page.getByRole('textbox', { name: 'Tempo' }).fill('110')
  await saveScreenshot(page, 'studio-project-tempo-warning')
  await page.getByRole('textbox', { name: 'Tempo' }).fill('230')
  await saveSheet(page, 'studio-project-tempo-refused')
  await page.getByRole('button', { name: 'Zoom and snap' }).click()
  await saveSheet(page, 'studio-snap')
  await selectClip(page, 'Verse, ')
  await getButton(page, 'Edit').click()
  await saveSheet(page, 'studio-clip')
})

test('a track that is being reordered', async ({ openDevice }) => {
  const page = await openSongAtVerse(openDevice, await createSong())
  await expect(page.getByRole('slider', { name: /ownload/ })).toHaveCount(0, { timeout: 90000 })
  const { x, y } = await getButton(page, 'Harmony track').boundingBox()
  const touch = await touchPoints(page, [{ x: x + 40, y: y + 20 }])
  await expect(page.getByTestId('track-drop-target')).toBeVisible()
  await touch.moveTo([{ x: x + 40, y: y + 130 }])
  await saveScreenshot(page, 'studio-track-reorder', [PHONE_VIEWPORT])
})

test('the note editor', async ({ openDevice }) => {
  const page = await openSongAtVerse(openDevice, await createSong())
  await selectClip(page, 'Verse chords')
  await getButton(page, 'Notes').click()
  await page.getByRole('switch', { name: 'Select' }).click()
  await saveScreenshot(page, 'note-editor-selecting')
  await tapPoint(page, await getPoint(page.getByTestId('note').nth(2)))
  await saveScreenshot(page, 'note-editor', [...VIEWPORTS, ...WIDE_VIEWPORTS.slice(0, 2)])
  await tapPoint(page, await getPoint(page.getByTestId('note').nth(1)))
  await saveScreenshot(page, 'note-editor-group')
})

test('a drum pattern', async ({ openDevice }) => {
  const createHits = (pitch, steps) => steps.map((step) => ({
    pitch,
    velocity: step % 4 === 0 ? 120 : 70,
    startTick: step * 240,
    lengthTicks: 240
  }))
  const notes = [...createHits(36, [0, 6, 10]), ...createHits(38, [4, 12]), ...createHits(42, [0, 2, 4, 6, 8, 10, 12, 14])]
  const page = await openProject(openDevice, await createStudioProject({
    createOperations: () => [
      { type: 'addTrack', track: { id: 'kit', kind: 'instrument', name: 'Drums', instrumentId: 'studio-kit', colorIndex: 4 } },
      { type: 'addClip', clip: { id: 'beat', trackId: 'kit', name: 'Beat', notes, startTick: 0, lengthTicks: 3840 } }
    ]
  }))
  await selectClip(page, 'Beat')
  await getButton(page, 'Notes').click()
  await page.getByRole('switch', { name: 'Select' }).click()
  await getButton(page, 'Snare').click()
  await saveSheet(page, 'note-editor-drums')
})

test('an episode', async ({ openDevice }) => {
  const page = await openProject(openDevice, await createEpisode())
  for (const name of ['Host', 'Guest']) await expect(getClip(page, name).locator('svg').first()).toBeVisible()
  await getButton(page, 'Markers').click()
  await saveSheet(page, 'studio-markers-empty')
  await tapPoint(page, await getPoint(page.getByRole('slider', { name: 'Playhead' }), 0.26))
  await getButton(page, 'Add marker').click()
  await saveScreenshot(page, 'studio-podcast')
  await getButton(page, 'Markers').click()
  await saveSheet(page, 'studio-markers')
  await getButton(page, 'Silences').click()
  await expect(page.getByTestId('preview-range')).toHaveCount(3)
  await saveSheet(page, 'studio-shorten-silences')
  await getButton(page, 'Range').click()
  await saveScreenshot(page, 'studio-range')
})

test('an episode with short clips', async ({ openDevice }) => {
  const ranges = [[2000, 2500], [4000, 12000], [13500, 23000]].map(([startMs, endMs]) => ({ startMs, endMs }))
  const page = await openProject(openDevice, await createEpisode([{ type: 'rippleDelete', ranges, idPrefix: 'cut' }]))
  await selectClip(page, 'Guest, Guest, 0:03.5')
  await expect(getClip(page, 'Guest, Guest, 0:03.5').locator('svg').first()).toBeVisible()
  await saveScreenshot(page, 'studio-short-clip-selected')
})

test('an episode that waits for a take', async ({ openDevice }) => {
  const clip = createPendingClip({ assetId: 'unsent', trackId: 'guest', name: 'Test Guest', startMs: 45000 })
  const episode = await createEpisode([{ type: 'addClip', clip }])
  const guest = await createTestUser({ displayName: 'Test Guest' })
  await addTestMember(episode.owner, episode.projectId, guest)
  await adminFirestore.doc(`projects/${episode.projectId}/assets/unsent`).update({ ownerId: guest.uid, confirmedSegmentCount: 3 })
  const page = await openProject(openDevice, episode)
  await getButton(page, 'Silences').click()
  await expect(getButton(page, 'Use backup')).toBeVisible()
  await saveSheet(page, 'studio-awaited-takes')
})

test('a note clip that is empty', async ({ openDevice }) => {
  const page = await openProject(openDevice, await createStudioProject({
    createOperations: () => [{ type: 'addTrack', track: { id: 'keys', kind: 'instrument', name: 'Tine piano', instrumentId: 'tine-piano' } }]
  }))
  await getButton(page, 'Tine piano track').click({ position: { x: 40, y: 15 } })
  await getButton(page, 'Tine piano track, selected').click({ position: { x: 40, y: 15 } })
  await getButton(page, 'Write notes').click()
  await saveScreenshot(page, 'note-editor-no-clip')
  await getButton(page, 'New clip').click()
  await saveScreenshot(page, 'note-editor-empty')
})

test('an empty project', async ({ openDevice }) => {
  const page = await openProject(openDevice, await createStudioProject())
  await saveScreenshot(page, 'studio-empty')
  await saveScreenshot(page, 'studio-empty', WIDE_VIEWPORTS.slice(0, 1))
  await getButton(page, 'Add track').click()
  await saveSheet(page, 'studio-add-track')
})

test('long names, offline, with audio on another phone', async ({ openDevice }) => {
  const page = await openProject(openDevice, await createStudioProject({
    title: LONG_TEXT,
    createOperations: () => [
      { type: 'updateTrack', trackId: 'vocals', fields: { name: LONG_TEXT } },
      { type: 'addClip', clip: { id: 'take', trackId: 'vocals', name: LONG_TEXT, assetId: 'unsent', lengthMs: 6000 } }
    ]
  }))
  await expect(getClip(page, LONG_TEXT)).toContainText('Still on')
  await setAirplaneMode(page, true)
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await saveScreenshot(page, 'studio-long-text-offline')
})

test('a clip that is being imported', async ({ openDevice }) => {
  const song = await createSong()
  await adminFirestore.doc(`projects/${song.projectId}/assets/voice`).update({ uploadState: 'importing', confirmedSegmentCount: 0 })
  const page = await openSongAtVerse(openDevice, song)
  await expect(getClip(page, 'Verse, ')).toContainText('Importing')
  await saveScreenshot(page, 'studio-clip-importing')
})

test('a take whose upload fails', async ({ openDevice }) => {
  const page = await openProject(openDevice, await createStudioProject())
  await failServiceCalls(page, 'fileSystem', 'upload')
  await skipTimerDelays(page, RETRY_DELAYS_MS)
  await recordUntil(page, '59:54')
  await selectClip(page, 'Take 1')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'studio-clip-upload-failed')
})

test('a crash while rendering', async ({ openDevice }) => {
  const { owner, title } = await createStudioProject()
  const page = await openDevice({ user: owner })
  await page.evaluate(() => {
    window.roomtoneDevice.services.audioEngine.getTransportRevision = () => { throw new Error('getTransportRevision failed in a test') }
  })
  await getButton(page, title).click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'crash')
})

test('a project that cannot be shown', async ({ openDevice }) => {
  const { owner, projectId, title } = await createStudioProject()
  const page = await openDevice({ user: owner })
  await page.route('**/getProjectSnapshot', () => {})
  await getButton(page, title).click()
  await expect(page.getByRole('progressbar', { name: 'Opening the project' })).toBeVisible()
  await saveScreenshot(page, 'studio-loading')
  await page.unrouteAll()
  await page.route('**/getProjectSnapshot', (route) => route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }))
  await page.reload()
  await getButton(page, title).click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'studio-error')
  await setAirplaneMode(page, true)
  await saveScreenshot(page, 'studio-unavailable-offline')
  await page.unrouteAll()
  await setAirplaneMode(page, false)
  await expect(page.getByTestId('lanes')).toBeVisible()
  await owner.backend.callFunction('deleteProject', { projectId })
  await expect(page.getByText('This project was deleted')).toBeVisible()
  await saveScreenshot(page, 'studio-deleted')
})
