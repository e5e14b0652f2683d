import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { COVER_SIZE } from './project-cover.js'

const TITLE_WIDTHS = ['60%', '45%', '70%', '50%']

export function ProjectListSkeleton () {
  const { t } = useTranslation()
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={COVER_SIZE} height={COVER_SIZE} />
          <View style={styles.text}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width='80%' height={10} />
            <Skeleton width='35%' height={10} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 28, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 10 }
})
