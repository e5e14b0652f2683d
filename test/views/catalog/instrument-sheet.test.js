import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { MIDI_CONTROL_CHANGE, MIDI_NOTE_OFF, MIDI_NOTE_ON } from '@roomtone/native-audio/midi.js'

import { buildTrack } from '#test/builders.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { buildCatalogInstrument } from '#test/fakes/create-fake-catalog.js'
import { flushTasks } from '#test/fakes/start-session.js'
import { pressButton } from '#test/views/press-button.js'
import { InstrumentSheet } from '#views/components/instruments/instrument-sheet.js'
import { renderSheet } from './render-sheet.js'

const INSTRUMENTS = [
  buildCatalogInstrument(),
  buildCatalogInstrument({ id: 'tine-piano', name: 'Tine piano' }),
  buildCatalogInstrument({ id: 'room-kit', name: 'Room kit', category: 'drums' })
]

async function emitSurfaceLayout (label) {
  fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { width: 352, height: 200 } } })
  // Gesture Handler attaches a changed gesture in a later task.
  await act(flushTasks)
}

async function renderInstrument (options) {
  const binding = createFakeAudioBinding()
  const app = await renderSheet(<InstrumentSheet />, {
    instruments: INSTRUMENTS,
    services: { audioEngine: createAudioEngine({ binding }) },
    ...options
  })
  await screen.findByText('Downloaded')
  await emitSurfaceLayout('Keyboard')
  return { ...app, listMidiMessages: () => binding.midiMessages.map(([, statusByte, pitch]) => [statusByte, pitch]) }
}

// The library's fireGestureHandler sends no touch events, so the tests call the gesture's handlers.
function sendTouch (handlerName, touch) {
  const { handlers } = getByGestureTestId('playing-surface')
  act(() => handlers[handlerName]({ changedTouches: [{ id: 0, y: 190, ...touch }], numberOfTouches: 1 }, { activate: () => {} }))
}

test('opening the sheet on an audio track adds an instrument track', async () => {
  const { listEntities } = await renderInstrument({ project: { tracks: [buildTrack()] } })

  expect(listEntities('tracks')).toMatchObject([{ kind: 'audio' }, { kind: 'instrument', instrumentId: 'grand-piano' }])
})

test('a slide across the keys sends each note to the engine', async () => {
  const { listMidiMessages } = await renderInstrument()

  sendTouch('onTouchesDown', { x: 20 })
  sendTouch('onTouchesMove', { x: 60 })

  expect(listMidiMessages()).toEqual([[MIDI_NOTE_ON, 48], [MIDI_NOTE_OFF, 48], [MIDI_NOTE_ON, 50]])
})

test('a cancelled touch releases its note', async () => {
  const { listMidiMessages } = await renderInstrument()
  sendTouch('onTouchesDown', { x: 20 })

  sendTouch('onTouchesCancelled', { x: 20 })

  expect(listMidiMessages().at(-1)).toEqual([MIDI_NOTE_OFF, 48])
})

test('raising the octave moves the keys up', async () => {
  await renderInstrument()

  await pressButton('Increase octave')

  expect(screen.getByRole('button', { name: 'C5' })).toBeOnTheScreen()
})

test('Sustain presses the pedal', async () => {
  const { listMidiMessages } = await renderInstrument()

  await userEvent.press(screen.getByRole('switch', { name: 'Sustain' }))

  expect(listMidiMessages()).toEqual([[MIDI_CONTROL_CHANGE, 64]])
})

test('the keyboard marks the notes of the project’s key', async () => {
  await renderInstrument({ project: { key: 'G' } })

  expect(screen.getByRole('button', { name: 'F#3, in the scale' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'F3' })).toBeOnTheScreen()
})

test('the next instrument renames a track that had the old one’s name', async () => {
  const { listEntities } = await renderInstrument()

  await pressButton('Next instrument')
  await screen.findByText('Downloaded')

  expect(listEntities('tracks')).toMatchObject([{ name: 'Tine piano', instrumentId: 'tine-piano' }])
})

test('choosing a kit shows pads', async () => {
  await renderInstrument()

  await userEvent.press(screen.getByRole('radio', { name: 'Drums' }))
  await pressButton(/^Room kit/)
  await screen.findByText('Downloaded')
  await emitSurfaceLayout('Drum pads')

  expect(screen.getByRole('button', { name: 'Kick' })).toBeOnTheScreen()
})

test('a failed download can be retried', async () => {
  await renderSheet(<InstrumentSheet />, { responses: [new Error('Connection reset')] })
  await screen.findByText('Download failed')

  await pressButton('Retry')

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen()
})

test('Edit notes opens the note editor on a new clip', async () => {
  const { getPath, listEntities } = await renderInstrument()

  await pressButton('Edit notes')

  expect(getPath()).toBe('/projects/project-1/note-editor')
  expect(listEntities('clips')).toMatchObject([{ notes: [] }])
})
