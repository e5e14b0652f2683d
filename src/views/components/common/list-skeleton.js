import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { LoadingRegion } from './loading-region.js'
import { Skeleton } from './skeleton.js'

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%']

/** The loading state of a list whose rows have a square picture and two lines. */
export function ListSkeleton ({ pictureSize = 40, style }) {
  return (
    <LoadingRegion style={[styles.list, style]}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={pictureSize} height={pictureSize} />
          <View style={styles.lines}>
            <Skeleton width={width} />
            <Skeleton width='40%' height={10} />
          </View>
        </View>
      ))}
    </LoadingRegion>
  )
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.xl, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm }
})
