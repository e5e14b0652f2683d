const SILENCE_DB = -160

// The recorder's constructor takes the options flattened for one platform, as useAudioRecorder passes them.
function getRecorderOptions (preset, platform) {
  const { ios, android, web, ...commonOptions } = preset
  return { ...commonOptions, ...preset[platform], numberOfChannels: 1, isMeteringEnabled: true }
}

/**
 * Records a few seconds. It changes the iOS session, so the engine's input must be closed.
 * `nativeAudio` is the expo-audio module, and `platform` is 'ios' or 'android'.
 */
export function createMicrophoneTest ({ nativeAudio, platform }) {
  const recorderOptions = getRecorderOptions(nativeAudio.RecordingPresets.HIGH_QUALITY, platform)
  let recorder = null

  function setIsRecordingAllowed (allowsRecording) {
    return nativeAudio.setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
  }

  async function releaseRecorder (activeRecorder) {
    activeRecorder.release()
    await setIsRecordingAllowed(false)
  }

  async function start () {
    await setIsRecordingAllowed(true)
    const newRecorder = new nativeAudio.AudioModule.AudioRecorder(recorderOptions)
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
