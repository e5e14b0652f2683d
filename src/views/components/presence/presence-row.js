import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectOnlinePeers } from '#core/presence/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Avatar } from '#views/components/common/avatar.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'

const MAX_FONT_SCALE = 1.4

export function PresenceRow () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const peers = useSelector(selectOnlinePeers)
  const isOffline = useSelector(selectIsOffline)

  if (peers.length === 0) {
    return (
      <View style={styles.row}>
        <Text variant='caption' color={isOffline ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(isOffline ? 'chat.offline' : 'chat.nobodyOnline')}
        </Text>
      </View>
    )
  }
  return (
    <View style={styles.row}>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.peers}>
        {peers.map((peer) => (
          <View key={peer.userId} style={styles.peer}>
            <Avatar name={peer.displayName} colorIndex={peer.colorIndex} size={24} />
            <Text variant='caption' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>{peer.displayName}</Text>
            <Icon name='circle' size={8} color='success' />
          </View>
        ))}
      </ScrollView>
      <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
        {t('chat.onlineCount', { count: peers.length })}
      </Text>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 37,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  peers: { gap: spacing.md },
  peer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flexShrink: 0 },
  name: { maxWidth: 120 }
})
