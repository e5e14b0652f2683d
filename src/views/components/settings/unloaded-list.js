import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ListSkeleton } from '#views/components/common/list-skeleton.js'

/** Stands in for a list that the server has not sent yet, and so may not be empty. */
export function UnloadedList () {
  const { t } = useTranslation()
  if (!useSelector(selectIsOffline)) return <ListSkeleton />
  return <EmptyState icon='cloud-off-outline' title={t('settings.offlineTitle')} message={t('settings.offlineMessage')} />
}
