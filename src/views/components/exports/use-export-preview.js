import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { noticeShown } from '#core/notices/slice.js'
import { stopPlayback } from '#core/playback/thunks.js'
import { useServices } from '#views/hooks/use-services.js'

/** Streams an exported file while `isPlaying`, and stops when the component unmounts. */
export function useExportPreview (storageKey) {
  const dispatch = useDispatch()
  const { audioPlayer, mediaStore } = useServices()
  const [isPlaying, setIsPlaying] = useState(false)
  const [positionMs, setPositionMs] = useState(0)

  useEffect(() => {
    if (!isPlaying) return
    let isCurrent = true

    async function startPreview () {
      dispatch(stopPlayback())
      const uri = await mediaStore.getUrl(storageKey)
      if (isCurrent) {
        await audioPlayer.play({
          uri,
          onProgress: (status) => setPositionMs(status.positionMs),
          onFinish: () => setIsPlaying(false)
        })
      }
    }

    startPreview().catch(() => {
      if (!isCurrent) return
      setIsPlaying(false)
      dispatch(noticeShown({ messageKey: 'common.needsConnection', tone: 'error' }))
    })
    return () => {
      isCurrent = false
      audioPlayer.stop()
      setPositionMs(0)
    }
  }, [audioPlayer, dispatch, isPlaying, mediaStore, storageKey])

  return { isPlaying, positionMs, togglePreview: () => setIsPlaying(!isPlaying) }
}
