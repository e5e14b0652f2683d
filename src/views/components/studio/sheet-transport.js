import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsPodcast } from '#core/studio/selectors.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { RecordButton } from '#views/components/recording/record-button.js'

import { MetronomeButton, PlayButton, PlayheadTime } from './transport-parts.js'

/** The transport for a sheet that covers the Studio's own. `children` go between the time and the buttons. */
export function SheetTransport ({ children }) {
  const isPodcast = useSelector(selectIsPodcast)
  return (
    <View style={styles.row}>
      <PlayheadTime variant='title' />
      <View style={styles.middle}>{children}</View>
      {!isPodcast && <MetronomeButton />}
      <PlayButton size={24} />
      <RecordButton size={TOUCH_TARGET_SIZE} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  middle: { flex: 1 }
})
