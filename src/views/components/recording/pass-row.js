import { useState } from 'react'
import { View } from 'react-native'

import { formatTime } from '#core/studio/time-format.js'
import { getBarAmplitudes } from '#core/studio/waveform-bars.js'
import { spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { Waveform } from '#views/components/common/waveform.js'
import { usePeaks } from '#views/hooks/use-peaks.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

const WAVEFORM_HEIGHT = 32
const BAR_PITCH = 3

function getAmplitudes (source, clip, width) {
  const barCount = Math.floor(width / BAR_PITCH)
  return getBarAmplitudes(source, { startMs: clip.offsetMs, barDurationMs: clip.lengthMs / barCount, barCount })
}

export function PassRow ({ clip, isChosen, onPress }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const [width, setWidth] = useState(0)
  const source = usePeaks(clip.assetId)
  const color = isChosen ? colors.accent : colors.textSecondary
  return (
    <Touchable
      role='radio'
      aria-checked={isChosen}
      aria-label={clip.name}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Icon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} size={20} color={color} />
      <View style={styles.labels}>
        <Text variant='smallStrong' numberOfLines={1}>{clip.name}</Text>
        <Text variant='micro' color='textSecondary'>{formatTime(clip.lengthMs)}</Text>
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.waveform}>
        {source && width > 0 && (
          <Waveform amplitudes={getAmplitudes(source, clip, width)} width={width} height={WAVEFORM_HEIGHT} color={color} />
        )}
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  labels: { minWidth: 84, maxWidth: '60%' },
  waveform: { flex: 1, height: WAVEFORM_HEIGHT }
})
