export function createBrowserAudioPlayer ({ logEvent }) {
  let element = null

  function stop () {
    if (!element) return
    element.ontimeupdate = null
    element.pause()
    element = null
  }

  async function play ({ uri, isLooping = false, onProgress, onFinish }) {
    stop()
    logEvent({ type: 'audioPlayer', uri })
    element = Object.assign(new Audio(uri), {
      loop: isLooping,
      onended: () => onFinish?.(),
      ontimeupdate: ({ target }) => onProgress?.({ positionMs: target.currentTime * 1000, durationMs: target.duration * 1000 })
    })
    try {
      await element.play()
    } catch (error) {
      const wasStoppedWhileLoading = error.name === 'AbortError'
      if (!wasStoppedWhileLoading) throw error
    }
  }

  return { play, stop }
}
