import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getPlayheadMs } from '#core/playback/thunks.js'
import { addMarker } from '#core/studio/marker-thunks.js'
import { selectMarkers } from '#core/studio/selectors.js'
import { useServices } from '#views/hooks/use-services.js'

/** Returns a function that adds a numbered marker at the playhead. */
export function useAddMarker () {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const dispatch = useDispatch()
  const markerCount = useSelector((state) => selectMarkers(state).length)

  return function addMarkerAtPlayhead () {
    haptics.playImpact('light')
    dispatch(addMarker({ positionMs: dispatch(getPlayheadMs()), name: t('studio.markers.defaultName', { number: markerCount + 1 }) }))
  }
}
