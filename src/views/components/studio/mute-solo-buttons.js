import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { updateTrack } from '#core/studio/track-thunks.js'
import { withOpacity } from '#styles/opacity.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useStyles } from '#views/hooks/use-theme.js'

const ACTIVE_COLORS = { muted: 'accent', solo: 'warning' }

function TrackToggle ({ track, field, isOnSelectedTrack }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isOn = track[field]
  return (
    <Touchable
      role='switch'
      aria-checked={isOn}
      aria-label={t(`studio.track.${field}Label`, { name: track.name })}
      onPress={() => dispatch(updateTrack(track.id, { [field]: !isOn }))}
      style={styles.target}
    >
      <View style={[styles.box, isOnSelectedTrack && styles.onSelectedTrack, isOn && styles[field]]}>
        <Text variant='micro' color={isOn ? ACTIVE_COLORS[field] : 'textSecondary'} maxFontSizeMultiplier={1.4}>
          {t(`studio.track.${field}Letter`)}
        </Text>
      </View>
    </Touchable>
  )
}

export function MuteSoloButtons ({ track, isOnSelectedTrack = false }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      <TrackToggle track={track} field='muted' isOnSelectedTrack={isOnSelectedTrack} />
      <TrackToggle track={track} field='solo' isOnSelectedTrack={isOnSelectedTrack} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  box: { width: 36, height: 28, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.border },
  onSelectedTrack: { borderColor: withOpacity(colors.textSecondary, 0.4) },
  muted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  solo: { borderColor: colors.warning, backgroundColor: withOpacity(colors.warning, 0.14) }
})
