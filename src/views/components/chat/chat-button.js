import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { selectUnreadCount } from '#core/chat/selectors.js'
import { IconButton } from '#views/components/common/icon-button.js'

export function ChatButton () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { projectId } = useParams()
  const unreadCount = useSelector(selectUnreadCount)
  return (
    <IconButton
      icon='message-outline'
      label={unreadCount > 0 ? t('chat.unread', { count: unreadCount }) : t('chat.title')}
      badgeCount={unreadCount}
      onPress={() => navigate(`/projects/${projectId}/chat`)}
    />
  )
}
