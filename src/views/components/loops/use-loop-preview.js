import { useCallback, useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { loadLoop } from '#core/catalog/add-loop.js'
import { noticeShown } from '#core/notices/slice.js'
import { stopPlayback } from '#core/playback/thunks.js'
import { useServices } from '#views/hooks/use-services.js'

/** Plays one loop at a time, until it is toggled off or the component unmounts. */
export function useLoopPreview () {
  const dispatch = useDispatch()
  const { audioPlayer, fileSystem } = useServices()
  const [previewedLoop, setPreviewedLoop] = useState(null)

  useEffect(() => {
    if (!previewedLoop) return
    let isCurrent = true

    async function playLoop () {
      dispatch(stopPlayback())
      const file = await dispatch(loadLoop(previewedLoop))
      const uri = file && await fileSystem.getFileUri(file.path)
      if (!isCurrent) return
      if (uri) await audioPlayer.play({ uri, isLooping: true })
      else setPreviewedLoop(null)
    }

    playLoop().catch(() => {
      if (!isCurrent) return
      setPreviewedLoop(null)
      dispatch(noticeShown({ messageKey: 'loops.previewFailed', tone: 'error' }))
    })
    return () => {
      isCurrent = false
      audioPlayer.stop()
    }
  }, [audioPlayer, dispatch, fileSystem, previewedLoop])

  const togglePreview = useCallback((loop) => setPreviewedLoop((current) => current?.id === loop.id ? null : loop), [])
  return { previewedLoopId: previewedLoop?.id ?? null, togglePreview }
}
