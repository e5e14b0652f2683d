import { act, screen } from '@testing-library/react-native'

import { submitOperation } from '#core/project/thunks.js'
import { buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'

import { getSlider, emitLayout, pressControl, renderStudio, runAction } from './render-studio.js'

const NOTES = [buildNote({ pitch: 60, startTick: 50 }), buildNote({ pitch: 64, startTick: 1000 })]

function buildInstrumentProject ({ instrumentId = 'grand-piano', clips }) {
  return buildProject({ tracks: [buildTrack({ id: 'instrument-track-1', name: 'Piano', kind: 'instrument', instrumentId })], clips })
}

async function openEditor ({ instrumentId, notes = NOTES } = {}) {
  const app = await renderStudio(buildInstrumentProject({ instrumentId, clips: [buildNoteClip({ notes })] }))
  await runAction(getSlider(/^Keys/), 'activate')
  await pressControl('Notes')
  await emitLayout('piano-roll')
  const getClip = () => app.getProjectState().clips['note-clip-1']
  return { ...app, getClip, listValues: (field) => getClip().notes.map((note) => note[field]) }
}

test('Quantize moves every note to the grid', async () => {
  const { listValues } = await openEditor()

  await pressControl('Quantize')

  expect(listValues('startTick')).toEqual([0, 960])
})

test('transposing with no selection moves every note', async () => {
  const { listValues } = await openEditor()

  await pressControl('+Oct')

  expect(listValues('pitch')).toEqual([72, 76])
})

test('transposing a selected note leaves the others', async () => {
  const { listValues } = await openEditor()
  await runAction(getSlider(/^E4/), 'activate')

  await pressControl('Lower')

  expect(listValues('pitch')).toEqual([60, 63])
})

test('the velocity fader changes the selected note', async () => {
  const { listValues } = await openEditor()
  await runAction(getSlider(/^C4/), 'activate')

  await runAction(getSlider('Velocity'), 'increment')

  expect(listValues('velocity')).toEqual([106, 100])
})

test('Delete removes the selected note', async () => {
  const { listValues } = await openEditor()
  await runAction(getSlider(/^C4/), 'activate')

  await pressControl('Delete')

  expect(listValues('pitch')).toEqual([64])
})

test('a screen reader lengthens a note by one grid step', async () => {
  const { listValues } = await openEditor()

  await runAction(getSlider(/^C4/), 'extendEnd')

  expect(listValues('lengthTicks')).toEqual([1440, 960])
})

test('Undo reverts a note edit', async () => {
  const { getClip } = await openEditor()
  await pressControl('Raise')

  await pressControl('Undo')

  expect(getClip().notes).toEqual(NOTES)
})

test('Add bar lengthens the clip by a bar', async () => {
  const { getClip } = await openEditor()

  await pressControl('Add bar')

  expect(getClip().lengthTicks).toBe(7680)
})

test('a note that is added elsewhere appears in the open editor', async () => {
  const { store } = await openEditor()

  await act(async () => store.dispatch(submitOperation({ type: 'editNotes', clipId: 'note-clip-1', added: [buildNote({ pitch: 62 })] })))

  expect(getSlider(/^D4/)).toBeOnTheScreen()
})

test('each key is a 44-point target', async () => {
  await openEditor()

  expect(screen.getByRole('button', { name: 'C4' })).toHaveStyle({ height: 44 })
})

test('Compact view shortens the rows', async () => {
  await openEditor()
  await pressControl(/^Zoom and snap/)

  await pressControl('Compact view')

  expect(screen.getByRole('button', { name: 'C4' })).toHaveStyle({ height: 28 })
})

test('a screen reader adds a note from the named row of a drum', async () => {
  const { listValues } = await openEditor({ instrumentId: 'studio-kit', notes: [] })

  await runAction(screen.getByRole('button', { name: 'Snare' }), 'addNote')

  expect(listValues('pitch')).toEqual([38])
})

test('a track without clips offers to start one of four bars', async () => {
  const { getProjectState } = await renderStudio(buildInstrumentProject({ clips: [] }))
  await pressControl('Piano track, selected')
  await pressControl('Write notes')

  await pressControl('New clip')

  expect(Object.values(getProjectState().clips)).toEqual([expect.objectContaining({ notes: [], lengthTicks: 15360 })])
})

describe('several selected notes', () => {
  const PHRASE = [[60, 0, 100], [64, 960, 50], [62, 2880, 100]].map(([pitch, startTick, velocity]) => buildNote({ pitch, startTick, velocity }))

  async function openWithSelection (names = [/^C4/, /^E4/]) {
    const editor = await openEditor({ notes: PHRASE })
    await pressControl('Select', 'switch')
    for (const name of names) await runAction(getSlider(name), 'activate')
    return editor
  }

  test('move together', async () => {
    const { listValues } = await openWithSelection()

    await runAction(getSlider(/^E4/), 'increment')

    expect(listValues('startTick')).toEqual([480, 1440, 2880])
  })

  test('keep their accents when the velocity changes', async () => {
    const { listValues } = await openWithSelection()

    await runAction(getSlider('Velocity'), 'increment')

    expect(listValues('velocity')).toEqual([106, 53, 100])
  })

  test('are deleted together', async () => {
    const { listValues } = await openWithSelection()

    await pressControl('Delete')

    expect(listValues('pitch')).toEqual([62])
  })

  test('are duplicated after themselves', async () => {
    const { listValues } = await openWithSelection()

    await pressControl('Duplicate')

    expect(listValues('startTick')).toEqual([0, 960, 1920, 2880, 2880])
  })

  test('lengthen the clip when their copies pass its end', async () => {
    const { getClip } = await openWithSelection([/^C4/, /^D4/])

    await pressControl('Duplicate')

    expect(getClip().lengthTicks).toBe(7680)
  })

  test('lose their copies and the added bar with one Undo', async () => {
    const { getClip } = await openWithSelection([/^C4/, /^D4/])
    await pressControl('Duplicate')

    await pressControl('Undo')

    expect(getClip()).toMatchObject({ notes: PHRASE, lengthTicks: 3840 })
  })

  test('lose a note that is tapped again', async () => {
    await openWithSelection([/^C4/, /^E4/, /^C4/])

    expect(screen.getByRole('button', { name: 'Deselect E4' })).toBeOnTheScreen()
  })

  test('gain the notes of a key that is tapped', async () => {
    await openWithSelection()

    await pressControl('D4')

    expect(screen.getByRole('button', { name: 'Deselect 3 notes' })).toBeOnTheScreen()
  })
})
