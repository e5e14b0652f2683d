import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { playAcrossCut } from '#core/studio/cut-preview.js'

/** Returns `[previewedCut, setPreviewedCut]`. While a cut is set, the audio around it plays as it will sound afterwards. */
export function useCutPreview () {
  const dispatch = useDispatch()
  const [cut, setCut] = useState(null)
  useEffect(() => {
    if (cut) return dispatch(playAcrossCut(cut, () => setCut(null)))
  }, [dispatch, cut])
  return [cut, setCut]
}
