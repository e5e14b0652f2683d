import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { filterLoops } from '#core/catalog/search.js'
import { selectLoopFilters } from '#core/catalog/selectors.js'
import { CatalogPlaceholder } from '#views/components/catalog/catalog-placeholder.js'
import { useCatalog } from '#views/components/catalog/use-catalog.js'
import { Sheet } from '#views/components/common/sheet.js'
import { StatusText } from '#views/components/common/status-text.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { LoopFilters } from './loop-filters.js'
import { LoopList } from './loop-list.js'

const HEIGHT_RATIO = 0.86

export function LoopsSheet () {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const catalog = useCatalog('loop')
  const filters = useSelector(selectLoopFilters)
  const matches = useMemo(() => catalog.entries && filterLoops(catalog.entries, filters), [catalog.entries, filters])

  const countLabel = matches && (
    <StatusText variant='caption' color='textSecondary'>{t('loops.found', { count: matches.length })}</StatusText>
  )
  return (
    <Sheet
      title={t('loops.title')}
      headerAccessory={countLabel}
      heightRatio={HEIGHT_RATIO}
      isScrollable={false}
      isPadded={false}
      onClose={closeSheet}
    >
      {matches
        ? <><LoopFilters loops={catalog.entries} /><LoopList loops={matches} /></>
        : <CatalogPlaceholder catalog={catalog} />}
    </Sheet>
  )
}
