import { MAX_TRACK_COUNT } from '@roomtone/domain/limits.js'
import { listTracks } from '@roomtone/domain/project-state.js'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildClip, buildLoopClip, buildMarker, buildProject, buildTrack } from '#test/builders.js'

import { getSlider, pressControl, renderStudio, runAction } from './render-studio.js'

const buildSong = (fields) => buildProject({
  tracks: [buildTrack(), buildTrack({ id: 'track-2', name: 'Harmony', order: 1 })],
  clips: [buildClip()],
  ...fields
})

async function openSheet (buttonName, state = buildSong()) {
  const app = await renderStudio(state)
  await pressControl(buttonName)
  return app
}

async function openClipSheet (state = buildSong()) {
  const app = await renderStudio(state)
  await runAction(getSlider(/^Take 1/), 'activate')
  await pressControl('Edit')
  return app
}

async function typeText (label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text))
}

describe('Add track', () => {
  test('adds and selects an audio track', async () => {
    await openSheet('Add track')

    await pressControl('Voice or audio')

    expect(screen.getByRole('button', { name: 'Audio 3 track, selected' })).toBeOnTheScreen()
  })

  test('explains the track limit', async () => {
    const tracks = Array.from({ length: MAX_TRACK_COUNT }, (_, order) => buildTrack({ id: `track-${order}`, order }))

    await openSheet('Add track', buildProject({ tracks }))

    expect(screen.getByText(/holds up to 32 tracks/)).toBeOnTheScreen()
  })
})

describe('Track', () => {
  const openTrackSheet = () => openSheet('Vocals track, selected')

  test('keeps a typed name when the sheet is closed', async () => {
    const { getProjectState } = await openTrackSheet()
    await typeText('Track name', 'Lead')

    await pressControl('Close')

    expect(getProjectState().tracks['track-1'].name).toBe('Lead')
  })

  test('keeps the old name when the field is emptied', async () => {
    const { getProjectState } = await openTrackSheet()
    await typeText('Track name', '  ')

    await pressControl('Close')

    expect(getProjectState().tracks['track-1'].name).toBe('Vocals')
  })

  test('recolors the track', async () => {
    const { getProjectState } = await openTrackSheet()

    await pressControl('Blue', 'radio')

    expect(getProjectState().tracks['track-1'].colorIndex).toBe(3)
  })

  test('moves the track down', async () => {
    const { getProjectState } = await openTrackSheet()

    await pressControl('Move down')

    expect(listTracks(getProjectState()).map((track) => track.name)).toEqual(['Harmony', 'Vocals'])
  })

  test('stays selected after the first track moves down', async () => {
    await openTrackSheet()
    await pressControl('Move down')

    await pressControl('Close')

    expect(screen.getByRole('button', { name: 'Vocals track, selected' })).toBeOnTheScreen()
  })

  test('deletes a track with clips after a confirmation', async () => {
    const { getProjectState } = await openTrackSheet()
    await pressControl('Delete track')

    await pressControl('Delete')

    expect(Object.keys(getProjectState().tracks)).toEqual(['track-2'])
  })

  test('closes when its track is deleted', async () => {
    const { getPath } = await openTrackSheet()
    await pressControl('Delete track')

    await pressControl('Delete')

    expect(getPath()).toBe('/projects/project-1')
  })
})

describe('Clip', () => {
  test('sets a fade in', async () => {
    const { getProjectState } = await openClipSheet()

    await runAction(getSlider('Fade in'), 'increment')

    expect(getProjectState().clips['clip-1'].fadeInMs).toBe(10)
  })

  test('sets the gain', async () => {
    const { getProjectState } = await openClipSheet()

    await runAction(getSlider('Gain'), 'decrement')

    expect(getProjectState().clips['clip-1'].gainDb).toBe(-2.4)
  })

  test('brings a covered clip to the front', async () => {
    const { getProjectState } = await openClipSheet(buildSong({
      clips: [
        buildClip(),
        buildClip({ id: 'clip-2', name: 'Newer', stackOrder: 1 })
      ]
    }))

    await pressControl('Bring to front')

    expect(getProjectState().clips['clip-1'].stackOrder).toBe(2)
  })
})

describe('Mixer', () => {
  test('lowers the volume by a step for a screen reader', async () => {
    await openSheet('Mixer')

    await runAction(getSlider('Vocals volume'), 'decrement')

    expect(getSlider('Vocals volume')).toHaveAccessibilityValue({ text: '−1.1 dB' })
  })

  test('pans a track', async () => {
    const { getProjectState } = await openSheet('Mixer')

    await runAction(getSlider('Harmony pan'), 'increment')

    expect(getProjectState().tracks['track-2'].pan).toBe(0.1)
  })
})

describe('Project', () => {
  test('warns that audio keeps its time before the tempo changes', async () => {
    const { getProjectState } = await openSheet('Project')

    await typeText('Tempo', '90')

    expect(screen.getByText(/Recorded audio keeps its time/)).toBeOnTheScreen()
    expect(getProjectState().project.tempoBpm).toBe(120)
  })

  test('changes the tempo on request', async () => {
    const { getProjectState } = await openSheet('Project')
    await typeText('Tempo', '90')

    await pressControl('Change to 90 bpm')

    expect(getProjectState().project.tempoBpm).toBe(90)
  })

  test('refuses a tempo that overstretches a loop, with the reason', async () => {
    await openSheet('Project', buildSong({ clips: [buildLoopClip()] }))

    await typeText('Tempo', '50')

    expect(screen.getByText(/choose 60 to 240 bpm/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Change to 50 bpm' })).toBeDisabled()
  })

  test('sets the time signature', async () => {
    const { getProjectState } = await openSheet('Project')

    await pressControl('6/8', 'radio')

    expect(getProjectState().project.timeSignature).toBe('6/8')
  })

  test('sets a minor key', async () => {
    const { getProjectState } = await openSheet('Project')
    await pressControl('A', 'radio')

    await pressControl('Minor key', 'switch')

    expect(getProjectState().project.key).toBe('Am')
  })
})

describe('Markers', () => {
  test('renames a marker', async () => {
    const { getProjectState } = await openSheet('Markers', buildSong({ type: 'podcast', markers: [buildMarker()] }))
    await pressControl('Options for Intro')
    await pressControl('Rename')
    await typeText('Marker name', 'Welcome')

    await pressControl('Save')

    expect(getProjectState().markers['marker-1'].name).toBe('Welcome')
  })
})

describe('Shorten silences', () => {
  test('leaves a recording that is on another phone alone, and says so', async () => {
    await openSheet('Silences', buildSong({ type: 'podcast' }))

    expect(await screen.findByText(/1 recording isn’t on this phone yet/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Shorten' })).toBeDisabled()
  })
})
