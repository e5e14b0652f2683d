import { View } from 'react-native'

import { useStyles } from '#views/hooks/use-theme.js'
import { Avatar } from './avatar.js'
import { Text } from './text.js'

const AVATAR_SIZE = 24

/** Shows at most `maxCount` squares; the last one counts the members that do not fit. */
export function AvatarStack ({ members, maxCount = 3 }) {
  const styles = useStyles(createStyles)
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members
  const hiddenCount = members.length - visibleMembers.length
  return (
    <View aria-hidden style={styles.row}>
      {visibleMembers.map((member) => (
        <Avatar key={member.userId} name={member.displayName} colorIndex={member.colorIndex} size={AVATAR_SIZE} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.overflow}>
          <Text variant='micro' allowFontScaling={false}>+{hiddenCount}</Text>
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', gap: 2 },
  overflow: { minWidth: AVATAR_SIZE, height: AVATAR_SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border }
})
