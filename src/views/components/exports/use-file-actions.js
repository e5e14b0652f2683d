import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { saveExportFile, shareExportFile } from '#core/exports/thunks.js'
import { noticeShown } from '#core/notices/slice.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Saves or shares an exported file. `downloadProgress` is null unless the file is being downloaded. */
export function useFileActions (file) {
  const dispatch = useDispatch()
  const [progress, setProgress] = useState(null)
  const options = {
    onError: () => dispatch(noticeShown({ messageKey: 'exports.downloadFailed', tone: 'error' })),
    onSettled: () => setProgress(null)
  }
  const saving = useServerAction(saveExportFile, options)
  const sharing = useServerAction(shareExportFile, options)
  const request = { file, onProgress: setProgress }
  return {
    saveFile: () => saving.mutate(request),
    shareFile: () => sharing.mutate(request),
    isSaving: saving.isPending,
    isSharing: sharing.isPending,
    downloadProgress: progress === 1 ? null : progress
  }
}
