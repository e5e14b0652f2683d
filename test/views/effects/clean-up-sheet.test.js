import { screen, userEvent, within } from '@testing-library/react-native'

import { assetsReceived } from '#core/media/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { buildClip, buildProject, buildTrack } from '#test/builders.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { CleanUpSheet } from '#views/components/effects/clean-up-sheet.js'

const EPISODE_TRACKS = [buildTrack({ name: 'Test Host' }), buildTrack({ id: 'bed', name: 'Music', order: 1, duckingDb: 12 })]

async function renderSheet ({ tracks = EPISODE_TRACKS, clips = [], assets = [], services } = {}) {
  const { store } = await renderWithApp(<CleanUpSheet />, {
    actions: [openProjectState(buildProject({ type: 'podcast', tracks, clips })), assetsReceived(assets)],
    services,
    theme: 'dark'
  })
  return () => selectProjectState(store.getState())
}

function chooseStrength (groupName, name) {
  return userEvent.press(within(screen.getByLabelText(groupName)).getByRole('radio', { name }))
}

test('a project with no audio track explains what to do first', async () => {
  await renderSheet({ tracks: [] })

  expect(screen.getByText('No voices yet')).toBeOnTheScreen()
})

test('noise reduction goes on the voices only', async () => {
  const getState = await renderSheet()

  await chooseStrength('Reduce noise', 'Medium')

  expect(Object.values(getState().effects).map(({ trackId }) => trackId)).toEqual(['track-1'])
})

test('music that stops ducking is still not a voice', async () => {
  await renderSheet()

  await chooseStrength('Duck music', 'Off')

  expect(screen.getByRole('checkbox', { name: 'Music' })).not.toBeChecked()
})

test('Level voices names a speaker whose recording has not arrived', async () => {
  await renderSheet({ clips: [buildClip()] })

  await pressButton('Level voices')

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen()
})

test('Level voices says so when a recording cannot be read', async () => {
  await renderSheet({
    clips: [buildClip()],
    assets: [{ id: 'asset-1', uploadState: 'uploaded', frameCount: 48000, storageKey: 'asset-1' }],
    services: { mediaStore: { getUrls: () => Promise.reject(new Error('The media store is unreachable')) } }
  })

  await pressButton('Level voices')

  expect(await screen.findByText(/couldn’t be measured/)).toBeOnTheScreen()
})
