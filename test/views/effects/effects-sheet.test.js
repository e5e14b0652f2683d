import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { EFFECT_TYPES, getEffectDefinition } from '@roomtone/domain/effects/definitions.js'
import { EFFECT_PRESETS } from '@roomtone/domain/effects/presets.js'
import { MAX_EFFECTS_PER_TRACK } from '@roomtone/domain/limits.js'

import { selectTrackEffects } from '#core/effects/selectors.js'
import { noteRecordingStarted } from '#core/instruments/slice.js'
import { i18n } from '#locales/i18n.js'
import { buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { openProjectState } from '#test/support/open-project-state.js'
import { pressButton } from '#test/views/press-button.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { EffectsSheet } from '#views/components/effects/effects-sheet.js'

const SHEET_PATH = '/projects/project-1/effects'

async function renderSheet (types, { subscriptionStatus, tracks = [buildTrack()], routerState } = {}) {
  const effects = types.map((type, order) => buildEffect({ id: `effect-${order}`, type, order }))
  const app = await renderWithApp(<EffectsSheet />, {
    actions: [openProjectState(buildProject({ tracks, effects }), { subscriptionStatus })],
    path: { pathname: SHEET_PATH, state: routerState },
    routePath: '/projects/:projectId/effects',
    theme: 'dark'
  })
  const getEffects = () => selectTrackEffects(app.store.getState(), 'track-1')
  return { ...app, getEffects, getTypes: () => getEffects().map(({ type }) => type) }
}

function adjustSlider (name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } })
}

test.each(EFFECT_TYPES)('%s has a card with no untranslated text', async (type) => {
  await renderSheet([type], { subscriptionStatus: 'active' })

  expect(screen.getByRole('switch', { name: i18n.t(`effects.names.${type}`) })).toBeChecked()
  expect(screen.queryByText(/effects\./)).toBeNull()
})

test('every preset has a name', () => {
  expect(EFFECT_PRESETS.filter(({ id }) => !i18n.exists(`effects.presets.${id}`))).toEqual([])
})

test('a project with no track explains why there are no effects', async () => {
  await renderSheet([], { tracks: [] })

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen()
})

test('an effect from the menu opens with its knobs', async () => {
  await renderSheet([])

  await pressButton('Add effect')
  await pressButton(/^Reverb/)

  expect(screen.getByRole('adjustable', { name: 'Reverb Decay' })).toHaveAccessibilityValue({ text: '1.8 s' })
})

test('a full chain offers no more effects', async () => {
  await renderSheet(Array(MAX_EFFECTS_PER_TRACK).fill('tremolo'))

  expect(screen.queryByRole('button', { name: 'Add effect' })).toBeNull()
})

test('the switch bypasses an effect', async () => {
  const { getEffects } = await renderSheet(['reverb'])

  await userEvent.press(screen.getByRole('switch', { name: 'Reverb' }))

  expect(getEffects()[0].enabled).toBe(false)
})

test('a whole turn of a knob is one edit', async () => {
  const { getEffects, store } = await renderSheet(['reverb'])
  const upwardDrag = [0, -9, -18, -36].map((translationY) => ({ translationX: 0, translationY }))

  act(() => fireGestureHandler(getByGestureTestId('knob-Reverb Mix'), upwardDrag))

  expect(getEffects()[0].params.wetRatio).toBe(0.44)
  expect(store.getState().project.undoStack).toHaveLength(1)
})

test('a screen reader turns a knob', async () => {
  const { getEffects } = await renderSheet(['reverb'])

  adjustSlider('Reverb Mix', 'increment')

  expect(getEffects()[0].params.wetRatio).toBe(0.29)
})

test('a screen reader resets a knob', async () => {
  const { getEffects } = await renderSheet(['reverb'])
  adjustSlider('Reverb Mix', 'increment')

  adjustSlider('Reverb Mix', 'reset')

  expect(getEffects()[0].params.wetRatio).toBe(getEffectDefinition('reverb').params.wetRatio.defaultValue)
})

test('a screen reader reorders the chain', async () => {
  const { getTypes } = await renderSheet(['reverb', 'delay'])

  adjustSlider('Position of Delay', 'decrement')

  expect(getTypes()).toEqual(['delay', 'reverb'])
})

test('a preset is selected once it is applied', async () => {
  await renderSheet([])

  await userEvent.press(screen.getByRole('radio', { name: 'Warm vocal' }))

  expect(screen.getByRole('radio', { name: 'Warm vocal' })).toBeChecked()
})

test('an EQ band changes its type', async () => {
  const { getEffects } = await renderSheet(['eq'])

  await pressButton('Band 1, Bass at 100 Hz')
  await userEvent.press(screen.getByRole('radio', { name: 'Lo cut' }))

  expect(getEffects()[0].params.bands[0].type).toBe('highPass')
})

test('the tuner leads a non-subscriber to the paywall', async () => {
  const { getPath } = await renderSheet([])

  await pressButton('Unlock Vocal Tuner')

  expect(getPath()).toBe('/projects/project-1/paywall')
})

test('the name of the locked tuner also leads to the paywall', async () => {
  const { getPath } = await renderSheet([])

  await userEvent.press(screen.getByText('Vocal Tuner'))

  expect(getPath()).toBe('/projects/project-1/paywall')
})

test('returning from a purchase adds the tuner once', async () => {
  const { getTypes } = await renderSheet([], { subscriptionStatus: 'active', routerState: { unlockedEffectType: 'vocalTuner' } })

  expect(getTypes()).toEqual(['vocalTuner'])
})

test('an instrument track is not offered the tuner', async () => {
  await renderSheet([], { tracks: [buildTrack({ kind: 'instrument', instrumentId: 'piano' })] })

  expect(screen.queryByText('Vocal Tuner')).toBeNull()
})

test('after expiry the settings of the tuner are locked', async () => {
  await renderSheet(['vocalTuner'], { subscriptionStatus: 'expired' })

  expect(screen.getByRole('adjustable', { name: 'Vocal Tuner Retune' })).toBeDisabled()
  expect(screen.getByRole('radio', { name: 'Major' })).toBeDisabled()
})

test('after expiry the tuner can still be removed', async () => {
  const { getTypes } = await renderSheet(['vocalTuner'], { subscriptionStatus: 'expired' })

  await pressButton('Remove Vocal Tuner')

  expect(getTypes()).toEqual([])
})

test.each(['Undo', 'Listen'])('"%s" is disabled during a recording', async (name) => {
  const { store } = await renderSheet(['reverb'])
  await userEvent.press(screen.getByRole('switch', { name: 'Reverb' }))

  await act(async () => store.dispatch(noteRecordingStarted({ trackId: 'track-1', startMs: 0, loopEndMs: null })))

  expect(screen.getByRole('button', { name })).toBeDisabled()
})
