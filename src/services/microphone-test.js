import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'

const SILENCE_DB = -160

const { ios, android, web, ...commonOptions } = RecordingPresets.HIGH_QUALITY
// The recorder's constructor takes the options flattened for one platform, as useAudioRecorder passes them.
const RECORDER_OPTIONS = { ...commonOptions, ...Platform.select({ ios, android }), numberOfChannels: 1, isMeteringEnabled: true }

function setIsRecordingAllowed (allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
}

/** Records a few seconds with expo-audio. It changes the iOS session, so the engine's input must be closed. */
export function createMicrophoneTest () {
  let recorder = null

  async function releaseRecorder (activeRecorder) {
    activeRecorder.release()
    await setIsRecordingAllowed(false)
  }

  async function start () {
    await setIsRecordingAllowed(true)
    const newRecorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS)
    try {
      await newRecorder.prepareToRecordAsync()
      newRecorder.record()
      recorder = newRecorder
    } catch (error) {
      await releaseRecorder(newRecorder)
      throw error
    }
  }

  async function stop () {
    if (!recorder) return { uri: null }
    const activeRecorder = recorder
    recorder = null
    try {
      await activeRecorder.stop()
      return { uri: activeRecorder.uri }
    } finally {
      await releaseRecorder(activeRecorder)
    }
  }

  return { start, stop, getLevelDb: () => recorder?.getStatus().metering ?? SILENCE_DB }
}
