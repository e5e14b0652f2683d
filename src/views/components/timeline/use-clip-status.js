import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectCatalogDownload } from '#core/catalog/selectors.js'
import { selectAssetStatus } from '#core/media/selectors.js'
import { selectProjectState } from '#core/project/selectors.js'

// `hasPercent` puts the progress in the title strip. `isExplained` writes the state across the clip's body.
const PRESENTATIONS = {
  uploaded: {},
  local: { icon: 'cellphone' },
  uploading: { icon: 'cloud-upload-outline', hasPercent: true },
  failed: { icon: 'alert', isExplained: true },
  importing: { icon: 'file-import-outline', isExplained: true },
  remote: { icon: 'cloud-clock-outline', isExplained: true },
  removed: { icon: 'cancel', isExplained: true, isSilent: true },
  downloading: { icon: 'cloud-download-outline', hasPercent: true },
  notDownloaded: { icon: 'cloud-off-outline' }
}
const STATES_BY_DOWNLOAD_STATUS = { missing: 'notDownloaded', failed: 'notDownloaded', downloading: 'downloading' }

function selectClipStatus (state, clip) {
  if (clip.assetId !== null) return selectAssetStatus(state, clip.assetId)
  const { status, progress } = clip.loopId === null
    ? selectCatalogDownload(state, 'instrument', selectProjectState(state)?.tracks[clip.trackId]?.instrumentId)
    : selectCatalogDownload(state, 'loop', clip.loopId)
  return { state: STATES_BY_DOWNLOAD_STATUS[status], percent: Math.floor(progress * 100) }
}

/** Returns `{ description, title, icon, isExplained, isSilent }`. `description` is null when there is nothing to say. */
export function useClipStatus (clip) {
  const { t } = useTranslation()
  const { state, percent, ownerName } = useSelector((rootState) => selectClipStatus(rootState, clip), shallowEqual)
  const presentation = PRESENTATIONS[state]
  const name = clip.name || t('studio.clip.untitled')
  if (!presentation) return { description: null, title: name }

  const key = state === 'remote' && !ownerName ? 'remoteUnknownOwner' : state
  return {
    ...presentation,
    description: t(`studio.clip.states.${key}`, { percent, ownerName }),
    title: presentation.hasPercent ? t('studio.clip.titleWithPercent', { percent, name }) : name
  }
}
