import { useEffect } from 'react'

import { useCloseSheet } from '#views/hooks/use-close-sheet.js'

/** Closes a sheet whose track or clip no longer exists. */
export function SheetRedirect () {
  const closeSheet = useCloseSheet()
  useEffect(() => { closeSheet() }, [closeSheet])
  return null
}
