import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { ErrorState } from '#views/components/common/error-state.js'
import { Skeleton } from '#views/components/common/skeleton.js'

const SKELETON_WIDTHS = ['62%', '48%', '70%', '55%', '66%']

/** Stands in for a catalog whose status is not 'ready'. */
export function CatalogPlaceholder ({ catalog: { status, retry } }) {
  const { t } = useTranslation()
  if (status === 'offline') {
    return <EmptyState icon='cloud-off-outline' title={t('catalog.offlineTitle')} message={t('catalog.offlineMessage')} />
  }
  if (status === 'error') {
    return <ErrorState title={t('catalog.errorTitle')} message={t('catalog.errorMessage')} onRetry={retry} />
  }
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.rows}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width={width} />
            <Skeleton width='40%' height={10} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm }
})
