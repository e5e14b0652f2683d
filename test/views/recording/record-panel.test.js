import { act, screen } from '@testing-library/react-native'

import { networkStatusChanged } from '#core/connection/slice.js'
import { clockEstimated, groupJoined, participantsReceived, recordingsReceived } from '#core/group-recording/slice.js'
import { membersReceived } from '#core/project/slice.js'
import { createPendingClip } from '#core/recording/pending-clip.js'
import { selectIsMonitoring } from '#core/recording/selectors.js'
import { dialogShown, inputOpened, routeChanged, takeStarted } from '#core/recording/slice.js'
import { clipSelected } from '#core/studio/slice.js'
import { talkbackPeerChanged } from '#core/talkback/slice.js'
import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { BLUETOOTH_HEADSET, HEADPHONES, PHONE_MICROPHONE, SPEAKER } from '#test/fakes/audio-ports.js'
import { pressControl, renderStudio } from '#test/views/studio/render-studio.js'

const TRACK = buildTrack()
const GUEST = { userId: 'guest', displayName: 'Test Guest', colorIndex: 1, role: 'editor' }

const buildRoute = (changes) => ({ input: PHONE_MICROPHONE, output: HEADPHONES, inputs: [PHONE_MICROPHONE], roundTripMs: 14, ...changes })

async function renderWithActions (actions, projectFields) {
  const app = await renderStudio(buildProject({ tracks: [TRACK], ...projectFields }))
  await act(async () => actions.forEach(app.store.dispatch))
  return app
}

function renderOpenPanel (routeChanges, projectFields) {
  return renderWithActions([routeChanged(buildRoute(routeChanges)), inputOpened()], projectFields)
}

async function renderInvitation (routeChanges) {
  const app = await renderOpenPanel(routeChanges)
  const timeMs = app.services.clock.getTimeMs()
  const recording = { id: 'recording', starterId: GUEST.userId, positionMs: 0, createdAt: timeMs, startsAt: null, stoppedAt: null }
  await act(async () => {
    app.store.dispatch(membersReceived([GUEST]))
    app.store.dispatch(recordingsReceived([recording]))
    app.store.dispatch(participantsReceived([{ id: GUEST.userId, recordingId: recording.id, state: 'ready', updatedAt: timeMs }]))
  })
  return app
}

async function renderLobby (routeChanges) {
  const app = await renderInvitation(routeChanges)
  await act(async () => {
    app.store.dispatch(groupJoined({ recordingId: 'recording' }))
    app.store.dispatch(clockEstimated({ deviceMs: 0, serverMs: app.services.clock.getTimeMs(), speed: 1 }))
  })
  return app
}

test('a refused microphone is explained, with a way to the system settings', async () => {
  const { services } = await renderWithActions([])
  services.microphonePermission.setStatus('denied')
  await pressControl('Record')

  await pressControl('Open settings')

  expect(services.deviceEvents).toContainEqual({ type: 'openSettings' })
})

test('the panel names the effects that monitoring goes through', async () => {
  await renderOpenPanel({}, { effects: [buildEffect({ trackId: TRACK.id, type: 'reverb' })] })

  expect(screen.getByText('With effects · 14 ms delay')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Reverb' })).toBeOnTheScreen()
})

test('monitoring over the speaker starts only after the warning is accepted', async () => {
  const { store } = await renderOpenPanel({ output: SPEAKER })
  await pressControl('Hear myself', 'switch')
  expect(selectIsMonitoring(store.getState())).toBe(false)

  await pressControl('Turn on anyway')

  expect(selectIsMonitoring(store.getState())).toBe(true)
})

test('a Bluetooth microphone shows a warning about quality', async () => {
  await renderOpenPanel({ input: BLUETOOTH_HEADSET })

  expect(screen.getByText(/phone-call quality/)).toBeOnTheScreen()
})

test('the input menu lists the microphones', async () => {
  await renderOpenPanel({ inputs: [PHONE_MICROPHONE, BLUETOOTH_HEADSET] })

  await pressControl('Input · Phone microphone')

  expect(screen.getByRole('button', { name: BLUETOOTH_HEADSET.name })).toBeOnTheScreen()
})

test('a take shows the time that is left', async () => {
  await renderWithActions([takeStarted({ assetId: 'asset', trackId: TRACK.id, name: 'Take 3', startMs: 6000 })])

  expect(screen.getByText('Take 3 · 59:54 left')).toBeOnTheScreen()
})

test('an interruption offers to continue', async () => {
  await renderWithActions([dialogShown('interrupted')])

  expect(screen.getByRole('button', { name: 'Continue recording' })).toBeOnTheScreen()
})

test('a clip can be edited while the microphone is on', async () => {
  const clip = buildClip({ trackId: TRACK.id })
  const { store } = await renderOpenPanel({}, { clips: [clip] })

  await act(async () => store.dispatch(clipSelected({ clipId: clip.id, trackId: TRACK.id })))

  expect(screen.getByRole('button', { name: 'Split' })).toBeOnTheScreen()
})

test('the takes sheet changes which pass is heard', async () => {
  const clips = [1, 2].map((number) => buildClip({
    id: `pass-${number}`,
    trackId: TRACK.id,
    name: `Take 1.${number}`,
    offsetMs: 4000 * number,
    stackOrder: number,
    takeGroupId: 'group'
  }))
  await renderWithActions([clipSelected({ clipId: 'pass-2', trackId: TRACK.id })], { clips })
  await pressControl('Takes')

  await pressControl('Take 1.1', 'radio')

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Take 1.1')
})

test('declining an invitation closes it', async () => {
  await renderInvitation()
  expect(screen.getByText('Test Guest wants to record together')).toBeOnTheScreen()

  await pressControl('Not now')

  expect(screen.queryByText('Test Guest wants to record together')).toBeNull()
})

test('Stop for everyone closes its dialog without waiting for the server', async () => {
  const { store, backend } = await renderLobby()
  backend.callFunction = () => new Promise(() => {})
  await act(async () => store.dispatch(dialogShown('stopGroup')))

  await pressControl('Stop for everyone')

  expect(screen.queryByText('Stop recording?')).toBeNull()
})

test('a take that has not arrived is drawn up to where its group stopped', async () => {
  const recording = { id: 'recording', starterId: GUEST.userId, positionMs: 0, createdAt: 0, startsAt: 1000, stoppedAt: 5000 }
  const clip = buildClip(createPendingClip({ assetId: 'take', trackId: TRACK.id, name: GUEST.displayName, startMs: 0 }))

  await renderWithActions([recordingsReceived([recording])], { clips: [clip] })

  // 4 s are two bars of 64 points.
  expect(screen.getByTestId('awaited-clip')).toHaveStyle({ width: 128 })
})

test('a pending clip is hidden during a group take', async () => {
  const clip = buildClip(createPendingClip({ assetId: 'take', trackId: TRACK.id, name: 'Take 1', startMs: 0 }))
  const take = { assetId: 'take', trackId: TRACK.id, name: 'Take 1', startMs: 0, groupRecordingId: 'recording' }

  await renderWithActions([takeStarted(take)], { clips: [clip] })

  expect(screen.queryByTestId('clip')).toBeNull()
})

test('a group on the speaker is asked for headphones', async () => {
  await renderLobby({ output: SPEAKER })

  expect(screen.getByText(/Put on headphones/)).toBeOnTheScreen()
})

test('the group panel says when talkback cannot reach a peer', async () => {
  const { store } = await renderLobby()

  await act(async () => store.dispatch(talkbackPeerChanged({ userId: GUEST.userId, state: 'failed', slot: 0 })))

  expect(screen.getByText('You can’t hear each other')).toBeOnTheScreen()
})

test('the group panel does not blame a peer when this phone is offline', async () => {
  const { store } = await renderLobby()

  await act(async () => store.dispatch(networkStatusChanged(false)))

  expect(screen.getByText('No news until you’re online')).toBeOnTheScreen()
})
