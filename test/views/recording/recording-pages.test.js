import { act, screen } from '@testing-library/react-native'

import { calibrationFailed } from '#core/calibration/slice.js'
import { loadRecoveredTakes } from '#core/recording/recovered-list.js'
import { inputOpened, routeChanged } from '#core/recording/slice.js'
import { recoveredTakeStorage } from '#core/recording/take-storage.js'
import { HEADPHONES, PHONE_MICROPHONE } from '#test/fakes/audio-ports.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { pressControl } from '#test/views/studio/render-studio.js'
import { CalibrationPage } from '#views/pages/calibration-page.js'
import { MicrophoneTestPage } from '#views/pages/microphone-test-page.js'
import { RecoveredRecordingsPage } from '#views/pages/recovered-recordings-page.js'

const ROUTE = { input: PHONE_MICROPHONE, output: HEADPHONES, inputs: [PHONE_MICROPHONE], roundTripMs: 14 }
const RECOVERED_TAKE = { id: 'take', projectId: 'project', name: 'Take 1', startMs: 0, durationMs: 65000, noteClip: null, recoveredAt: 0 }

async function runMicrophoneTest (levelDb) {
  const microphoneTest = { start: async () => {}, getLevelDb: () => levelDb, stop: async () => ({ uri: 'file:///test.m4a' }) }
  const { services } = await renderWithApp(<MicrophoneTestPage />, { services: { microphoneTest } })
  await pressControl('Start test')
  await act(() => services.clock.advance(4000))
  return services
}

test('the calibration page adjusts the delay by a millisecond', async () => {
  await renderWithApp(<CalibrationPage />, { actions: [routeChanged(ROUTE), inputOpened()] })

  await pressControl(/Increase/)

  expect(screen.getByText('15 ms')).toBeOnTheScreen()
})

test('a noisy calibration shows advice', async () => {
  await renderWithApp(<CalibrationPage />, { actions: [routeChanged(ROUTE), calibrationFailed('noisy')] })

  expect(screen.getByText(/Turn the volume up, move somewhere quieter/)).toBeOnTheScreen()
})

test('the microphone test plays back what it recorded', async () => {
  const services = await runMicrophoneTest(-18)

  expect(services.audioPlayer.getPlayingUri()).toBe('file:///test.m4a')
})

test('the microphone test says when the level is too low', async () => {
  await runMicrophoneTest(-70)

  expect(screen.getByText(/That was very quiet/)).toBeOnTheScreen()
})

test('the microphone test explains a refused permission', async () => {
  const { services } = await renderWithApp(<MicrophoneTestPage />)
  services.microphonePermission.setStatus('denied')

  await pressControl('Start test')

  expect(screen.getByText('Roomtone needs your microphone')).toBeOnTheScreen()
})

test('a recovered recording is discarded only after confirmation', async () => {
  await renderWithApp(<RecoveredRecordingsPage />, { actions: [recoveredTakeStorage.write('take', RECOVERED_TAKE), loadRecoveredTakes()] })
  await pressControl('Discard Take 1')
  expect(screen.getByText('Take 1')).toBeOnTheScreen()

  await pressControl('Discard')

  expect(await screen.findByText('Nothing to recover')).toBeOnTheScreen()
})

test('a recovered recording with no project to go to leads to a new project', async () => {
  const actions = [recoveredTakeStorage.write('take', RECOVERED_TAKE), loadRecoveredTakes()]
  const { getPath } = await renderWithApp(<RecoveredRecordingsPage />, { actions })
  await pressControl('Add to project')

  await pressControl('Start a project first')

  expect(getPath()).toBe('/projects/new')
})
