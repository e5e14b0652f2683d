import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectOnlinePeers } from '#core/presence/selectors.js'
import { AvatarStack } from '#views/components/common/avatar-stack.js'

// Below this width a second avatar would leave the project's title no room.
const MIN_TWO_AVATAR_WIDTH = 360

export function PresenceAvatars () {
  const { t } = useTranslation()
  const peers = useSelector(selectOnlinePeers)
  const { width } = useWindowDimensions()
  if (peers.length === 0) return null
  return (
    <View accessible role='img' aria-label={t('chat.onlineNames', { names: peers.map((peer) => peer.displayName).join(', ') })}>
      <AvatarStack members={peers} maxCount={width < MIN_TWO_AVATAR_WIDTH ? 1 : 2} />
    </View>
  )
}
