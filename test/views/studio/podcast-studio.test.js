import { act, screen } from '@testing-library/react-native'

import { seekPlayback } from '#core/playback/thunks.js'
import { createPendingClip } from '#core/recording/pending-clip.js'
import { rippleDeleteRanges } from '#core/studio/range-thunks.js'
import { buildClip, buildMarker, buildProject } from '#test/builders.js'

import { getSlider, pressControl, renderStudio } from './render-studio.js'

describe('a podcast', () => {
  const buildEpisode = () => buildProject({ type: 'podcast', clips: [buildClip({ lengthMs: 30000 })], markers: [buildMarker()] })

  test('has no metronome', async () => {
    await renderStudio(buildEpisode())

    expect(screen.queryByRole('switch', { name: 'Metronome' })).toBeNull()
  })

  test('adds a numbered marker at the playhead', async () => {
    const { store, getProjectState } = await renderStudio(buildEpisode())
    await act(async () => store.dispatch(seekPlayback(7000)))

    await pressControl('Add marker')

    expect(Object.values(getProjectState().markers)).toContainEqual(expect.objectContaining({ name: 'Marker 2', positionMs: 7000 }))
  })

  test('ends the range at the playhead', async () => {
    const { store } = await renderStudio(buildEpisode())
    await pressControl('Range')
    await act(async () => store.dispatch(seekPlayback(12000)))

    await pressControl('End here')

    expect(screen.getByText('0:12.0 selected')).toBeOnTheScreen()
  })

  test('starts a range before the end when the playhead is past it', async () => {
    const { store, getProjectState } = await renderStudio(buildEpisode())
    await act(async () => store.dispatch(seekPlayback(30000)))
    await pressControl('Range')

    await pressControl('Cut out')

    expect(getProjectState().clips['clip-1'].lengthMs).toBe(25000)
  })

  test('ends a range with its last clip', async () => {
    const { store } = await renderStudio(buildEpisode())
    await act(async () => store.dispatch(seekPlayback(28000)))

    await pressControl('Range')

    expect(screen.getByText('0:02.0 selected')).toBeOnTheScreen()
  })

  test('clears the range on Android back, and stays open', async () => {
    const { services } = await renderStudio(buildEpisode())
    await pressControl('Range')

    await act(async () => services.backButton.press())

    expect(screen.getByRole('button', { name: 'Range' })).toBeOnTheScreen()
  })

  test('restores a cut range with one Undo', async () => {
    const { store, getProjectState } = await renderStudio(buildEpisode())
    await act(async () => store.dispatch(seekPlayback(10000)))
    await pressControl('Range')
    await pressControl('Cut out')
    expect(Object.values(getProjectState().clips)).toHaveLength(2)

    await pressControl('Undo')

    expect(getProjectState().clips).toEqual(buildEpisode().clips)
  })
})

describe('a podcast with a guest’s take still to arrive', () => {
  const pendingClip = buildClip(createPendingClip({ assetId: 'guest-asset', trackId: 'track-1', name: 'Guest', startMs: 0 }))
  const renderEpisode = () => renderStudio(buildProject({ type: 'podcast', clips: [buildClip({ lengthMs: 30000 }), pendingClip] }))

  async function renderAfterCutOut () {
    const app = await renderEpisode()
    await pressControl('Range')
    await pressControl('Cut out')
    return app
  }

  test('announces no end for the take', async () => {
    await renderEpisode()

    expect(getSlider(/^Guest, Vocals, from 0:00.0/)).toBeOnTheScreen()
  })

  test('refuses to cut every track', async () => {
    const { store, getProjectState } = await renderEpisode()

    await act(async () => store.dispatch(rippleDeleteRanges([{ startMs: 1000, endMs: 2000 }])))

    expect(getProjectState().clips['clip-1'].lengthMs).toBe(30000)
  })

  test('says that Cut out waits for the take', async () => {
    await renderAfterCutOut()

    expect(screen.getByText('Waiting for a take')).toBeOnTheScreen()
  })

  test('says that Silences waits for the take', async () => {
    await renderEpisode()

    await pressControl('Silences')

    expect(screen.getByText('Waiting for a take')).toBeOnTheScreen()
  })

  test('cuts once the take is left out', async () => {
    const { getProjectState } = await renderAfterCutOut()
    await pressControl('Edit without it')

    await pressControl('Cut out')

    expect(getProjectState().clips['clip-1'].lengthMs).toBe(25000)
  })
})
