import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectGroupPhase } from '#core/group-recording/selectors.js'
import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { selectIsRecording, selectIsTakeStarting } from '#core/recording/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'

const DISC_RATIO = 0.76
const STOP_SQUARE_RATIO = 0.38

const selectCanStop = (state) => selectIsRecording(state) || selectIsRecordingNotes(state) || selectGroupPhase(state) === 'countdown'
const selectIsBusy = (state) => selectIsTakeStarting(state) || selectGroupPhase(state) === 'joining'

export function RecordButton ({ size = 58 }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const canStop = useSelector(selectCanStop)
  const isBusy = useSelector(selectIsBusy)
  const markSize = Math.round(size * (canStop ? STOP_SQUARE_RATIO : DISC_RATIO))
  return (
    <Touchable
      aria-label={t(canStop ? 'recording.stop' : 'recording.record')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => dispatch(toggleRecording())}
      style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <View style={[styles.mark, { width: markSize, height: markSize, borderRadius: canStop ? 0 : markSize / 2 }]} />
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderColor: colors.accent },
  mark: { backgroundColor: colors.accent }
})
