import isEqual from 'fast-deep-equal'
import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { updateEffect } from '#core/effects/thunks.js'
import { endPreview, previewEffect } from '#core/playback/thunks.js'

/** `previewParams` is heard on this phone only. `commitParams` ends the preview with one operation. */
export function useEffectParams (effect) {
  const dispatch = useDispatch()
  const [previewedChanges, setPreviewedChanges] = useState(null)
  const isPreviewing = previewedChanges !== null

  // This also ends the preview of a card that unmounts in the middle of a drag.
  useEffect(() => {
    if (isPreviewing) return () => { dispatch(endPreview()) }
  }, [dispatch, isPreviewing])

  function previewParams (changes) {
    setPreviewedChanges(changes)
    dispatch(previewEffect(effect.id, { ...effect.params, ...changes }))
  }

  function commitParams (changes) {
    if (!isEqual({ ...effect.params, ...changes }, effect.params)) dispatch(updateEffect(effect.id, { params: changes }))
    setPreviewedChanges(null)
  }

  return { params: { ...effect.params, ...previewedChanges }, previewParams, commitParams }
}
