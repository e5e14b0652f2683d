import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { RadioChips } from './radio-chips.js'

/** RadioChips in one horizontally scrolling row. */
export function ChipRow ({ style, ...props }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' style={[styles.scroll, style]}>
      <RadioChips {...props} style={styles.row} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg }
})
