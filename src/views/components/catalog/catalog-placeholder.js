import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ErrorState } from '#views/components/common/error-state.js'
import { ListSkeleton } from '#views/components/common/list-skeleton.js'

/** Stands in for a catalog whose status is not 'ready'. */
export function CatalogPlaceholder ({ catalog: { status, retry } }) {
  const { t } = useTranslation()
  if (status === 'offline') {
    return <EmptyState isScrollable icon='cloud-off-outline' title={t('catalog.offlineTitle')} message={t('catalog.offlineMessage')} />
  }
  if (status === 'error') {
    return <ErrorState isScrollable title={t('catalog.errorTitle')} message={t('catalog.errorMessage')} onRetry={retry} />
  }
  return <ListSkeleton style={styles.skeleton} />
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg }
})
