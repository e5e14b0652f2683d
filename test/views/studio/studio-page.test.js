import { act, screen } from '@testing-library/react-native'

import { seekPlayback } from '#core/playback/thunks.js'
import { buildClip, buildProject, buildTrack } from '#test/builders.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { ADD_TRACK_HEIGHT, LANE_HEIGHT } from '#views/components/timeline/dimensions.js'

import { getSlider, pressControl, renderStudio, renderStudioPage, runAction } from './render-studio.js'

const buildSong = () => buildProject({ clips: [buildClip({ name: 'Verse', startMs: 2000, lengthMs: 4000 })] })
const createRefusal = (code, reason) => () => Promise.reject(createCallError({ code, reason }))

async function renderWithSelectedClip () {
  const app = await renderStudio(buildSong())
  await runAction(getSlider(/^Verse/), 'activate')
  return app
}

describe('before the project is shown', () => {
  test('a skeleton shows while it loads', async () => {
    await renderStudioPage(() => new Promise(() => {}))

    expect(screen.getByRole('progressbar', { name: 'Opening the project' })).toBeOnTheScreen()
  })

  test('a project that is not cached explains itself offline', async () => {
    const { services } = await renderStudioPage(createRefusal('unavailable'))

    await act(async () => services.networkStatus.setIsConnected(false))

    expect(await screen.findByText('This project isn’t on this phone yet')).toBeOnTheScreen()
  })

  test('a removed member is told why the Studio closed', async () => {
    await renderStudioPage(createRefusal('permission-denied', 'notMember'))

    expect(await screen.findByText('You no longer have access')).toBeOnTheScreen()
  })
})

describe('an empty project', () => {
  test.each(['Record audio', 'Play an instrument', 'Add a loop', 'Import audio'])('offers "%s"', async (name) => {
    await renderStudio(buildProject({ tracks: [buildTrack()] }))

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })
})

describe('the header', () => {
  test('says Saving until the server has an edit', async () => {
    await renderStudio(buildSong())

    await pressControl('Mute Vocals', 'switch')

    expect(screen.getByText('Saving')).toBeOnTheScreen()
  })

  test('says Offline without a connection', async () => {
    const { services } = await renderStudio(buildSong())

    await act(async () => services.networkStatus.setIsConnected(false))

    expect(screen.getByText('Offline')).toBeOnTheScreen()
  })
})

describe('the ruler', () => {
  test('a screen reader moves the playhead by one label', async () => {
    await renderStudio(buildSong())

    await runAction(getSlider('Playhead'), 'increment')

    expect(getSlider('Playhead')).toHaveAccessibilityValue({ text: '0:02.0' })
  })
})

describe('the track headers', () => {
  test('lie within their parent, because a phone drops touches outside it', async () => {
    const tracks = Array.from({ length: 12 }, (_, index) => buildTrack({ id: `track-${index}` }))

    await renderStudio(buildProject({ tracks }))

    expect(screen.getByTestId('row-headers')).toHaveStyle({ height: 12 * LANE_HEIGHT + ADD_TRACK_HEIGHT })
  })
})

describe('clips', () => {
  test('Done returns from the tools of a clip to those of the project', async () => {
    await renderWithSelectedClip()

    await pressControl('Done')

    expect(screen.getByRole('button', { name: 'Loops' })).toBeOnTheScreen()
  })

  test('a clip far outside the view is not mounted', async () => {
    await renderStudio(buildProject({ clips: [buildClip(), buildClip({ id: 'far', startMs: 600000 })] }))

    expect(screen.getAllByTestId('clip')).toHaveLength(1)
  })

  test('the view of an hour-long clip is a few screens wide', async () => {
    await renderStudio(buildProject({ clips: [buildClip({ lengthMs: 3600000 })] }))

    expect(screen.getByTestId('clip')).toHaveStyle({ width: 511 })
  })

  test('a clip whose audio has not been uploaded by its owner says so', async () => {
    const { backend } = await renderStudio(buildSong())

    await act(async () => backend.emit('projects/project-1/assets', []))

    expect(await screen.findByText('Still on another phone')).toBeOnTheScreen()
  })

  test('a clip whose owner deleted their account says that it was removed', async () => {
    const { backend } = await renderStudio(buildSong())

    await act(async () => backend.emit('projects/project-1/assets', [{ id: 'asset-1', ownerId: 'gone', uploadState: 'unavailable' }]))

    expect(await screen.findByText('Recording removed')).toBeOnTheScreen()
  })

  test('a screen reader moves a clip by one grid step', async () => {
    await renderStudio(buildSong())

    await runAction(getSlider(/^Verse/), 'increment')

    expect(getSlider(/^Verse, Vocals, 0:02.5 to 0:06.5/)).toBeOnTheScreen()
  })

  test('Duplicate places a copy after the clip', async () => {
    await renderWithSelectedClip()

    await pressControl('Duplicate')

    expect(getSlider(/^Verse, Vocals, 0:06.0 to 0:10.0/)).toBeOnTheScreen()
  })

  test('Split cuts at the playhead', async () => {
    const { store } = await renderWithSelectedClip()
    await act(async () => store.dispatch(seekPlayback(4000)))

    await pressControl('Split')

    expect(getSlider(/^Verse, Vocals, 0:04.0 to 0:06.0/)).toBeOnTheScreen()
  })

  test('Split explains itself when the playhead is outside the clip', async () => {
    await renderWithSelectedClip()

    await pressControl('Split')

    expect(screen.getByText('Move the playhead onto the clip, then tap Split.')).toBeOnTheScreen()
  })

  test('Undo brings back a deleted clip', async () => {
    await renderWithSelectedClip()
    await pressControl('Delete')

    await pressControl('Undo')

    expect(getSlider(/^Verse/)).toBeOnTheScreen()
  })

  test('Redo deletes the clip again', async () => {
    await renderWithSelectedClip()
    await pressControl('Delete')
    await pressControl('Undo')

    await pressControl('Redo')

    expect(screen.queryByTestId('clip')).toBeNull()
  })

  test('a clip with other takes offers them', async () => {
    const { getPath } = await renderStudio(buildProject({ clips: [buildClip({ takeGroupId: 'group-1' })] }))
    await runAction(getSlider(/^Take 1/), 'activate')

    await pressControl('Takes')

    expect(getPath()).toBe('/projects/project-1/takes')
  })
})
