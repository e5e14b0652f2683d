import { convertGainToDb } from '@roomtone/domain/decibels.js'
import { openMicrophone } from './microphone.js'

const SILENCE_DB = -160

export function createBrowserMicrophoneTest () {
  let session = null

  async function start () {
    const audioContext = new AudioContext()
    const microphone = await openMicrophone(audioContext)
    const analyser = audioContext.createAnalyser()
    const destination = audioContext.createMediaStreamDestination()
    microphone.node.connect(analyser).connect(destination)
    const recorder = new MediaRecorder(destination.stream)
    recorder.start()
    session = { audioContext, microphone, analyser, recorder }
  }

  function getLevelDb () {
    if (!session) return SILENCE_DB
    const samples = new Float32Array(session.analyser.fftSize)
    session.analyser.getFloatTimeDomainData(samples)
    return Math.max(SILENCE_DB, convertGainToDb(Math.max(...samples.map(Math.abs))))
  }

  async function stop () {
    if (!session) return { uri: null }
    const { audioContext, microphone, recorder } = session
    session = null
    const { data } = await new Promise((resolve) => {
      recorder.ondataavailable = resolve
      recorder.stop()
    })
    microphone.close()
    await audioContext.close()
    return { uri: URL.createObjectURL(data) }
  }

  return { start, getLevelDb, stop }
}
