import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsPodcast } from '#core/studio/selectors.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { RecordButton } from '#views/components/recording/record-button.js'

import { PlayheadTime } from './playhead-time.js'
import { GoToStartButton, MetronomeButton, PlayButton } from './transport-parts.js'

/** The transport for a sheet that covers the Studio's own. */
export function SheetTransport () {
  const isPodcast = useSelector(selectIsPodcast)
  return (
    <View style={styles.row}>
      <PlayheadTime variant='title' />
      {!isPodcast && <MetronomeButton />}
      <GoToStartButton />
      <PlayButton size={24} />
      <RecordButton size={TOUCH_TARGET_SIZE} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
