import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { networkStatusChanged } from '#core/connection/slice.js'
import { noteRecordingStarted } from '#core/instruments/slice.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { buildCatalogLoop, createFakeCatalog } from '#test/fakes/create-fake-catalog.js'
import { pressButton } from '#test/views/press-button.js'
import { LoopsSheet } from '#views/components/loops/loops-sheet.js'
import { renderSheet } from './render-sheet.js'

const LOOPS = [
  buildCatalogLoop(),
  buildCatalogLoop({ id: 'funk-drums', name: 'Strut drums', instrument: 'drums', key: null }),
  buildCatalogLoop({ id: 'house-keys', name: 'Terrace keys', setName: 'Terrace', genre: 'House', instrument: 'piano', bpm: 124 })
]

async function renderLoops (options) {
  const app = await renderSheet(<LoopsSheet />, { loops: LOOPS, ...options })
  await screen.findByText('3 found')
  return app
}

test('typing narrows the list', async () => {
  await renderLoops()

  await userEvent.type(screen.getByLabelText('Search loops'), 'terr')

  expect(screen.getByText('1 found')).toBeOnTheScreen()
})

test('a tempo range from the menu narrows the list', async () => {
  await renderLoops()

  await pressButton('Tempo')
  await pressButton('80–100 bpm')

  expect(screen.getByText('2 found')).toBeOnTheScreen()
})

test('a search with no match offers to clear the filters', async () => {
  await renderLoops()
  await userEvent.type(screen.getByLabelText('Search loops'), 'polka')

  await pressButton('Clear filters')

  expect(screen.getByText('3 found')).toBeOnTheScreen()
})

test('Add puts the loop in the project', async () => {
  const { listEntities } = await renderLoops()

  await pressButton('Add Strut bass')

  await screen.findByText('Added Strut bass')
  expect(listEntities('clips')).toMatchObject([{ loopId: 'funk-bass' }])
})

test('a preview plays until the sheet closes', async () => {
  const { services } = await renderLoops()
  await pressButton(/^Preview Strut bass/)
  await waitFor(() => expect(services.audioPlayer.getPlayingUri()).toMatch(/funk-bass\.flac$/))

  await pressButton('Close')

  expect(services.audioPlayer.getPlayingUri()).toBeNull()
})

test('Show set lists the loops that play with the last one used', async () => {
  await renderLoops()
  await pressButton('Add Strut bass')
  await screen.findByText('Added Strut bass')

  await pressButton('Show set')

  expect(screen.getByText('2 found')).toBeOnTheScreen()
})

test('offline, a loop that is not downloaded cannot be added', async () => {
  const { store } = await renderLoops()

  await act(() => store.dispatch(networkStatusChanged(false)))

  expect(screen.getByRole('button', { name: 'Add Strut bass' })).toBeDisabled()
})

test('offline with no cached list, the sheet says so', async () => {
  await renderSheet(<LoopsSheet />, { isOffline: true })

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
})

test('a read that fails during a reconnect is repeated', async () => {
  const { backend } = createFakeCatalog({ loops: LOOPS }).services
  const getDocument = jest.fn(backend.getDocument).mockRejectedValueOnce({ code: 'unavailable' })

  await renderSheet(<LoopsSheet />, { services: { backend: { ...backend, getDocument } } })

  expect(await screen.findByText('3 found', {}, { timeout: 10000 })).toBeOnTheScreen()
})

test('a catalog that cannot be read offers Retry', async () => {
  await renderSheet(<LoopsSheet />, { services: { backend: createFakeBackend() } })

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('a preview cannot stop the transport during a take', async () => {
  const { store } = await renderLoops()

  await act(async () => store.dispatch(noteRecordingStarted({ trackId: 'track-1', startMs: 0, loopEndMs: null })))

  expect(screen.getByRole('button', { name: /Strut drums, / })).toBeDisabled()
})
