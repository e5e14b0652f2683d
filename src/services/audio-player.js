import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'

const PROGRESS_INTERVAL_MS = 100

/** Plays one file at a time beside the audio engine, which owns the iOS session and the Android audio focus. */
export function createPreviewPlayer () {
  let playback = null

  // With any other mode, expo-audio would take the focus and so interrupt the engine.
  const audioModeSet = Platform.OS === 'android' && setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true })

  function stop () {
    if (!playback) return
    playback.subscription.remove()
    playback.player.pause()
    playback.player.remove()
    playback.player.release()
    playback = null
  }

  async function play ({ uri, isLooping = false, onProgress, onFinish }) {
    stop()
    const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true })
    const subscription = player.addListener('playbackStatusUpdate', ({ currentTime, duration, didJustFinish }) => {
      onProgress?.({ positionMs: currentTime * 1000, durationMs: duration * 1000 })
      if (didJustFinish && !isLooping) onFinish?.()
    })
    player.loop = isLooping
    playback = { player, subscription }

    await audioModeSet
    if (playback?.player === player) player.play()
  }

  return { play, stop }
}
