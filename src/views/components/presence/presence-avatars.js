import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectOnlinePeers } from '#core/presence/selectors.js'
import { AvatarStack } from '#views/components/common/avatar-stack.js'

const MAX_AVATAR_COUNT = 2

export function PresenceAvatars () {
  const { t } = useTranslation()
  const peers = useSelector(selectOnlinePeers)
  if (peers.length === 0) return null
  return (
    <View accessible role='img' aria-label={t('chat.onlineNames', { names: peers.map((peer) => peer.displayName).join(', ') })}>
      <AvatarStack members={peers} maxCount={MAX_AVATAR_COUNT} />
    </View>
  )
}
