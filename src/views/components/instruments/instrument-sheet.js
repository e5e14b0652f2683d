import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsItemAvailable } from '#core/catalog/selectors.js'
import { selectOrAddInstrumentTrack } from '#core/instruments/thunks.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'
import { CatalogPlaceholder } from '#views/components/catalog/catalog-placeholder.js'
import { useCatalog } from '#views/components/catalog/use-catalog.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { InstrumentPanel } from './instrument-panel.js'

export function InstrumentSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const catalog = useCatalog('instrument')
  const { entries: instruments } = catalog
  const track = useSelector(selectSelectedTrack)
  const hasAvailableInstrument = useSelector((state) => instruments?.some(({ id }) => selectIsItemAvailable(state, 'instrument', id)))
  const [hasRequestedTrack, setHasRequestedTrack] = useState(false)

  // Only once: the timeline stays live behind the sheet, and selecting another kind of track there must not add one.
  useEffect(() => {
    if (hasRequestedTrack || !hasAvailableInstrument) return
    dispatch(selectOrAddInstrumentTrack(instruments))
    setHasRequestedTrack(true)
  }, [dispatch, hasAvailableInstrument, hasRequestedTrack, instruments])

  if (instruments && track?.kind === 'instrument') {
    return <InstrumentPanel key={track.id} track={track} instruments={instruments} onClose={closeSheet} />
  }
  return (
    <Sheet title={t('instruments.title')} isFullWidth isModal={false} isPadded={false} onClose={closeSheet}>
      {!instruments && <CatalogPlaceholder catalog={catalog} />}
      {hasAvailableInstrument === false && (
        <EmptyState icon='cloud-off-outline' title={t('catalog.offlineTitle')} message={t('instruments.noneDownloaded')} />
      )}
      {hasAvailableInstrument && hasRequestedTrack && (
        <EmptyState
          icon='piano'
          title={t('instruments.noTrackTitle')}
          message={t('instruments.noTrackMessage')}
          actionLabel={t('instruments.addTrack')}
          onAction={() => dispatch(selectOrAddInstrumentTrack(instruments))}
        />
      )}
    </Sheet>
  )
}
