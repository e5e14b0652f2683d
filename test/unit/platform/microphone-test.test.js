import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { createMicrophoneTest } from '#services/microphone-test.js'

const URI = 'file:///caches/recording.m4a'
const PRESET = { extension: '.m4a', numberOfChannels: 2, ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' }, web: {} }

function createAdapter (recorderOverrides) {
  const recorder = {
    uri: URI,
    prepareToRecordAsync: async () => {},
    record: mock.fn(),
    getStatus: () => ({ metering: -12 }),
    stop: async () => {},
    release: mock.fn(),
    ...recorderOverrides
  }
  const audioMode = {}
  const AudioRecorder = mock.fn(function () { return recorder })
  const nativeAudio = {
    AudioModule: { AudioRecorder },
    RecordingPresets: { HIGH_QUALITY: PRESET },
    setAudioModeAsync: async (mode) => Object.assign(audioMode, mode)
  }
  return { audioMode, AudioRecorder, recorder, microphoneTest: createMicrophoneTest({ nativeAudio, platform: 'android' }) }
}

async function throwRecorderError () {
  throw new Error('The microphone is in use')
}

function assertReleased ({ audioMode, recorder }) {
  assert.equal(recorder.release.mock.callCount(), 1)
  assert.equal(audioMode.allowsRecording, false)
}

test('the recorder receives mono, metered options for its platform', async () => {
  const { microphoneTest, AudioRecorder } = createAdapter()

  await microphoneTest.start()

  assert.deepEqual(AudioRecorder.mock.calls[0].arguments, [{
    extension: '.m4a',
    outputFormat: 'mpeg4',
    numberOfChannels: 1,
    isMeteringEnabled: true
  }])
})

test('starting records in a mode that allows recording', async () => {
  const { microphoneTest, audioMode, recorder } = createAdapter()

  await microphoneTest.start()

  assert.equal(audioMode.allowsRecording, true)
  assert.equal(recorder.record.mock.callCount(), 1)
})

test('the level is metered while recording and silent afterwards', async () => {
  const { microphoneTest } = createAdapter()
  await microphoneTest.start()
  const recordingLevelDb = microphoneTest.getLevelDb()

  await microphoneTest.stop()

  assert.deepEqual([recordingLevelDb, microphoneTest.getLevelDb()], [-12, -160])
})

test('only the first stop resolves with the recording', async () => {
  const { microphoneTest } = createAdapter()
  await microphoneTest.start()

  assert.deepEqual(await Promise.all([microphoneTest.stop(), microphoneTest.stop()]), [{ uri: URI }, { uri: null }])
})

test('a failed start releases the microphone', async () => {
  const adapter = createAdapter({ prepareToRecordAsync: throwRecorderError })

  await assert.rejects(adapter.microphoneTest.start(), /in use/)

  assertReleased(adapter)
})

test('a failed stop releases the microphone', async () => {
  const adapter = createAdapter({ stop: throwRecorderError })
  await adapter.microphoneTest.start()

  await assert.rejects(adapter.microphoneTest.stop(), /in use/)

  assertReleased(adapter)
})
