const PROGRESS_INTERVAL_MS = 100

/**
 * Plays one file at a time beside the audio engine, which owns the iOS session and the Android audio focus.
 * `nativeAudio` is the expo-audio module, and `platform` is 'ios' or 'android'.
 */
export function createPreviewPlayer ({ nativeAudio, platform }) {
  let playback = null
  let isAudioModeSet = false

  // With any other mode, expo-audio would take the focus and so interrupt the engine. Setting a mode also turns on
  // Android's speakerphone, so it is not done at launch, when a call may be in progress.
  async function setAudioMode () {
    if (platform !== 'android' || isAudioModeSet) return
    await nativeAudio.setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true })
    isAudioModeSet = true
  }

  function stop () {
    if (!playback) return
    const { player, subscription, resolve } = playback
    playback = null
    subscription.remove()
    player.pause()
    player.remove()
    player.release()
    resolve()
  }

  /** Resolves when playback ends or is stopped. Rejects if the file cannot be loaded or decoded. */
  function play ({ uri, isLooping = false, onProgress, onFinish }) {
    stop()
    return new Promise((resolve, reject) => {
      function handleStatus ({ currentTime, duration, didJustFinish, error }) {
        if (error) return reject(new Error(`Preview playback failed: ${error}`))
        onProgress?.({ positionMs: currentTime * 1000, durationMs: duration * 1000 })
        if (!didJustFinish || isLooping) return
        resolve()
        onFinish?.()
      }

      const player = nativeAudio.createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true })
      player.loop = isLooping
      playback = { player, resolve, subscription: player.addListener('playbackStatusUpdate', handleStatus) }

      setAudioMode()
        .then(() => playback?.player === player && player.play())
        .catch(reject)
    })
  }

  return { play, stop }
}
