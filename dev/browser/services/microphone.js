import { getSettings, subscribeToSetting, updateSettings } from '../device-settings.js'
import { renderTestSignal } from './test-signals.js'

const UNPROCESSED_INPUT = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }

function openTestSignal (audioContext, signal) {
  const samples = renderTestSignal(signal, audioContext.sampleRate)
  const buffer = audioContext.createBuffer(1, samples.length, audioContext.sampleRate)
  buffer.copyToChannel(samples, 0)
  const node = new AudioBufferSourceNode(audioContext, { buffer, loop: true })
  node.start()
  return { node, close: () => node.stop() }
}

async function openSource (audioContext, signal) {
  if (signal.type === 'busy') throw new Error('Another app is using the microphone')
  if (signal.type !== 'system') return openTestSignal(audioContext, signal)
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_INPUT })
    return { node: audioContext.createMediaStreamSource(stream), close: () => stream.getTracks().forEach((track) => track.stop()) }
  } catch (error) {
    console.warn(`The computer's microphone is unavailable (${error.name}), so the preview uses the synthetic voice.`)
    return openTestSignal(audioContext, { type: 'voice' })
  }
}

/** Opens the input that the device settings select, and follows later changes to that selection. */
export async function openMicrophone (audioContext) {
  const { microphonePermission, microphone } = getSettings()
  if (microphonePermission !== 'granted') {
    throw new Error(`microphonePermission must be granted, received ${microphonePermission}`)
  }

  const node = audioContext.createGain()
  async function connectSource (signal) {
    const source = await openSource(audioContext, signal)
    source.node.connect(node)
    return source
  }

  let pendingSource = connectSource(microphone)
  const closeSource = () => pendingSource.then((source) => source.close())
  const unsubscribe = subscribeToSetting('microphone', (signal) => {
    closeSource()
    pendingSource = connectSource(signal)
  })
  await pendingSource

  return {
    node,
    close () {
      unsubscribe()
      closeSource()
      node.disconnect()
    }
  }
}

export function createBrowserMicrophonePermission ({ logEvent }) {
  const getStatus = async () => getSettings().microphonePermission
  return {
    getStatus,
    async request () {
      if (await getStatus() === 'undetermined') updateSettings({ microphonePermission: 'granted' })
      return getStatus()
    },
    openSettings: async () => logEvent({ type: 'openSettings' })
  }
}
