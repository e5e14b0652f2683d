import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAreRecoveredTakesLoaded, selectRecoveredTakes } from '#core/recording/selectors.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { Text } from '#views/components/common/text.js'
import { RecoveredTakeCard } from '#views/components/recording/recovered-take-card.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

function RecoveredTakes () {
  const { t } = useTranslation()
  const isLoaded = useSelector(selectAreRecoveredTakesLoaded)
  const takes = useSelector(selectRecoveredTakes)
  if (!isLoaded) return <LoadingRegion><Skeleton height={116} /></LoadingRegion>
  if (takes.length === 0) {
    return <EmptyState icon='lifebuoy' title={t('recording.recovered.emptyTitle')} message={t('recording.recovered.emptyMessage')} />
  }
  return (
    <>
      <Text variant='body' color='textSecondary'>{t('recording.recovered.introduction')}</Text>
      {takes.map((take) => <RecoveredTakeCard key={take.id} take={take} />)}
    </>
  )
}

export function RecoveredRecordingsPage () {
  const { t } = useTranslation()
  return (
    <DetailLayout title={t('recording.recovered.title')}>
      <RecoveredTakes />
    </DetailLayout>
  )
}
