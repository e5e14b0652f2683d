import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsPlaying } from '#core/playback/selectors.js'
import { togglePlayback } from '#core/playback/thunks.js'
import { selectCanUndo } from '#core/project/selectors.js'
import { undoEdit } from '#core/project/thunks.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { IconButton } from '#views/components/common/icon-button.js'

/** Undo and play, for the header of a sheet that covers the Studio's own. */
export function AuditionButtons () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canUndo = useSelector(selectCanUndo)
  const isPlaying = useSelector(selectIsPlaying)
  const isLocked = useSelector(selectIsTransportLocked)
  return (
    <View style={styles.row}>
      <IconButton
        icon='undo'
        color='textSecondary'
        label={t('effects.undo')}
        disabled={!canUndo || isLocked}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'effects.stopListening' : 'effects.listen')}
        disabled={isLocked}
        onPress={() => dispatch(togglePlayback())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm }
})
