import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCatalogDownload, selectIsItemAvailable } from '#core/catalog/selectors.js'

/** An item's download, with `isAvailable` and a `label` that describes it to the user. */
export function useDownloadState (kind, id) {
  const { t } = useTranslation()
  const { status, progress } = useSelector((state) => selectCatalogDownload(state, kind, id))
  const isAvailable = useSelector((state) => selectIsItemAvailable(state, kind, id))
  const label = t(`catalog.download.${isAvailable ? status : 'unavailable'}`, { percent: Math.round(progress * 100) })
  return { status, progress, isAvailable, label }
}
