import { View } from 'react-native'

import { useStyles } from '#views/hooks/use-theme.js'

export function ProgressBar ({ ratio, label, style }) {
  const styles = useStyles(createStyles)
  const percent = Math.round(ratio * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  track: { height: 4, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.accent }
})
