import { View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Avatar } from '#views/components/common/avatar.js'
import { LevelMeter } from '#views/components/common/level-meter.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'

// The rows share a short panel, and each one matters during a take.
const MAX_FONT_SCALE = 1.4

export function ParticipantRow ({ member, title, status, isWarning, level }) {
  const styles = useStyles(createStyles)
  return (
    <View accessible testID='participant' style={styles.row}>
      <Avatar name={member.displayName} colorIndex={member.colorIndex} size={40} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant='strong' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>{title}</Text>
          <Text variant='micro' color={isWarning ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.status}>
            {status}
          </Text>
        </View>
        <LevelMeter level={level} thickness={8} segmentLength={7} />
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  details: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  status: { flexShrink: 1 }
})
