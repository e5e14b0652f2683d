import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectLoopRegion } from '#core/playback/selectors.js'
import { selectIsPunchEnabled, selectIsRecording } from '#core/recording/selectors.js'
import { punchToggled } from '#core/recording/slice.js'
import { selectArmedEffects, selectArmedTrackId } from '#core/recording/track-selectors.js'
import { trackSelected } from '#core/studio/slice.js'
import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'

/** The armed track's effect chain, and punch-in where there is a loop region. */
export function RecordChips () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const trackId = useSelector(selectArmedTrackId)
  const effects = useSelector(selectArmedEffects)
  const isPunchEnabled = useSelector(selectIsPunchEnabled)
  const canPunch = useSelector((state) => selectLoopRegion(state) !== null && !selectIsRecording(state))

  function openEffects () {
    dispatch(trackSelected({ trackId }))
    openSheet('effects')
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller} contentContainerStyle={styles.row}>
      {canPunch && (
        <Chip
          role='switch'
          aria-checked={isPunchEnabled}
          isSelected={isPunchEnabled}
          icon='ray-start-end'
          label={t('recording.punch')}
          onPress={() => dispatch(punchToggled())}
        />
      )}
      {effects.map((effect) => <Chip key={effect.id} label={t(`effects.names.${effect.type}`)} onPress={openEffects} />)}
      <Chip
        icon='tune-variant'
        label={t(effects.length > 0 ? 'recording.editEffects' : 'recording.addEffects')}
        disabled={trackId === null}
        onPress={openEffects}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg }
})
