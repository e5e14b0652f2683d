import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { networkStatusChanged } from '#core/connection/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { closeProject, openProject } from '#core/project/thunks.js'
import { createPendingClip } from '#core/recording/pending-clip.js'
import { userSignedIn } from '#core/session/slice.js'
import { buildClip, buildTrack } from '#test/builders.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { buildAsset, createProjectBackend, createScriptedMediaStore, PROJECT_ID, scriptDownloads } from '#test/support/media-session.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { ExportSheet } from '#views/components/exports/export-sheet.js'

// A notice is announced, and lies outside the modal sheet's accessibility tree.
const findNotice = (text) => screen.findByText(text, { includeHiddenElements: true })
const openStores = []

afterEach(() => act(async () => openStores.splice(0).forEach((store) => store.dispatch(closeProject()))))

function buildExport (fields) {
  return {
    id: 'export-1',
    projectId: PROJECT_ID,
    ownerId: TEST_USER.uid,
    title: 'Demo',
    format: 'mp3',
    targetLufs: -14,
    hasStems: false,
    state: 'ready',
    progress: 1,
    projectVersion: 0,
    storageKey: 'exports/mix.mp3',
    sizeBytes: 6100000,
    durationMs: 192000,
    waveform: [0.5, 1],
    createdAt: Date.now(),
    ...fields
  }
}

async function renderSheet (projectFields) {
  const backend = createProjectBackend({ clips: [buildClip()], assets: [buildAsset()], ...projectFields })
  const app = await renderWithApp(<ExportSheet />, {
    services: { backend, mediaStore: createScriptedMediaStore() },
    actions: [(dispatch, getState, { fileSystem }) => scriptDownloads(fileSystem), userSignedIn(TEST_USER), openProject(PROJECT_ID)]
  })
  openStores.push(app.store)
  await screen.findByRole('heading', { name: 'Export' })
  await act(() => app.services.clock.advance(0))
  return { ...app, getCall: (name) => backend.calls.find((call) => call.name === name)?.data }
}

test('a project without clips has nothing to export', async () => {
  await renderSheet({ clips: [] })

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen()
})

test('the chosen options are sent with the request', async () => {
  const { getCall } = await renderSheet()

  await userEvent.press(screen.getByRole('radio', { name: /WAV/ }))
  await userEvent.press(screen.getByRole('switch', { name: 'Match streaming loudness' }))
  await pressButton('Export WAV')

  await waitFor(() => expect(getCall('createExport')).toMatchObject({ format: 'wav', isNormalized: false, hasStems: false }))
})

test('a podcast defaults to -16 LUFS', async () => {
  await renderSheet({ type: 'podcast' })

  expect(screen.getByText('−16 LUFS')).toBeOnTheScreen()
})

test('a solo is pointed out', async () => {
  await renderSheet({ tracks: [buildTrack({ solo: true })] })

  expect(screen.getByText('Solo is on: the file will have only Vocals.')).toBeOnTheScreen()
})

test('exporting is disabled offline', async () => {
  const { store } = await renderSheet()

  await act(() => store.dispatch(networkStatusChanged(false)))

  expect(await screen.findByRole('button', { name: 'Export MP3' })).toBeDisabled()
})

test('the clips of a pending upload can be removed', async () => {
  const { store } = await renderSheet({ assets: [buildAsset({ uploadState: 'uploading' })] })

  await pressButton('Remove clips: Test Guest')
  await userEvent.press((await screen.findAllByRole('button', { name: 'Remove' })).at(-1))

  expect(selectProjectState(store.getState()).clips).toEqual({})
})

test('a guest take that has not arrived is one row that offers its backup', async () => {
  const clip = buildClip(createPendingClip({ assetId: 'asset-1', trackId: 'track-1', name: 'Test Guest', startMs: 0 }))

  await renderSheet({ clips: [clip], assets: [buildAsset({ uploadState: 'uploading', confirmedSegmentCount: 1 })] })

  await screen.findByRole('button', { name: 'Use backup' })
  expect(screen.getAllByText('Test Guest')).toHaveLength(1)
})

test('a finished export is announced', async () => {
  const { getAnnouncements } = await renderSheet({ exports: [buildExport()] })

  await screen.findByRole('button', { name: 'Share' })

  expect(getAnnouncements()).toContain('Export: Ready')
})

test('a rendering export shows its progress', async () => {
  await renderSheet({ exports: [buildExport({ state: 'rendering', progress: 0.4 })] })

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 })
})

test('a rendering export can be canceled', async () => {
  const { getCall } = await renderSheet({ exports: [buildExport({ state: 'rendering' })] })

  await pressButton('Cancel export')

  expect(getCall('deleteExport')).toEqual({ projectId: PROJECT_ID, exportId: 'export-1' })
})

test('a failed export is retried with its own options', async () => {
  const { getCall } = await renderSheet({ exports: [buildExport({ state: 'failed', failureReason: 'internal', hasStems: true })] })

  await pressButton('Retry')

  await waitFor(() => expect(getCall('createExport')).toMatchObject({ format: 'mp3', hasStems: true }))
})

test('an export of an earlier version is listed and not offered as the result', async () => {
  await renderSheet({ version: 2, exports: [buildExport({ projectVersion: 1 })] })

  expect(await screen.findByText('Recent exports')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull()
})

test('the preview stops when the sheet closes', async () => {
  const { services } = await renderSheet({ exports: [buildExport()] })
  await pressButton('Play preview')
  await waitFor(() => expect(services.audioPlayer.getPlayingUri()).toBe('exports/mix.mp3'))

  screen.unmount()

  expect(services.audioPlayer.getPlayingUri()).toBeNull()
})

test('a failed download is reported', async () => {
  const { services } = await renderSheet({ exports: [buildExport()] })
  scriptDownloads(services.fileSystem, () => false)

  await pressButton('Share')

  expect(await findNotice(/couldn’t be downloaded/)).toBeOnTheScreen()
})

test('the limit on running exports is explained', async () => {
  await renderSheet({ functions: { createExport: () => Promise.reject(createCallError({ reason: 'exportLimit' })) } })

  await pressButton('Export MP3')

  expect(await findNotice(/three exports running/)).toBeOnTheScreen()
})
