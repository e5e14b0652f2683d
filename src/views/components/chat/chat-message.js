import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { messageDequeued, messageRetried } from '#core/chat-outbox/slice.js'
import { startPlayback } from '#core/playback/thunks.js'
import { selectMembers, selectProject } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { spacing } from '#styles/spacing.js'
import { Avatar } from '#views/components/common/avatar.js'
import { Chip } from '#views/components/common/chip.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Text } from '#views/components/common/text.js'
import { formatPinnedPosition } from './format-pinned-position.js'

const STATUS_KEYS = { queued: 'chat.sending', failed: 'chat.notSent' }

function MessageChips ({ message }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const project = useSelector(selectProject)
  const isLocked = useSelector(selectIsTransportLocked)
  const { positionMs = null, clientMessageId } = message
  return (
    <View style={styles.chips}>
      {positionMs !== null && (
        <Chip
          icon='play'
          label={formatPinnedPosition({ positionMs, project }, t)}
          accessibilityHint={t('chat.playHint')}
          disabled={isLocked}
          onPress={() => dispatch(startPlayback({ fromMs: positionMs }))}
        />
      )}
      {message.state === 'failed' && (
        <>
          <Chip isSelected icon='refresh' label={t('common.retry')} onPress={() => dispatch(messageRetried(clientMessageId))} />
          <Chip label={t('common.discard')} onPress={() => dispatch(messageDequeued(clientMessageId))} />
        </>
      )}
    </View>
  )
}

export function ChatMessage ({ message, onShowActions }) {
  const { t } = useTranslation()
  const isOwnMessage = useSelector(selectUserId) === message.senderId
  const sender = useSelector(selectMembers).find((member) => member.userId === message.senderId)
  const senderName = sender?.displayName ?? message.senderName
  const statusKey = STATUS_KEYS[message.state]
  return (
    <View testID='chat-message' style={styles.message}>
      <Avatar name={senderName} colorIndex={sender?.colorIndex ?? null} size={32} />
      <View style={styles.content}>
        <View accessible style={styles.byline}>
          <Text variant='smallStrong' numberOfLines={1} style={styles.name}>{isOwnMessage ? t('chat.you') : senderName}</Text>
          <Text variant='caption' color={message.state === 'failed' ? 'accent' : 'textSecondary'}>
            {statusKey ? t(statusKey) : dayjs(message.sentAt).format('H:mm')}
          </Text>
        </View>
        <Text selectable variant='body' color={statusKey ? 'textSecondary' : 'text'}>{message.text}</Text>
        <MessageChips message={message} />
      </View>
      {!isOwnMessage && message.senderId !== null && (
        <IconButton
          icon='dots-horizontal'
          size={16}
          color='textSecondary'
          label={t('chat.messageOptions', { name: senderName })}
          onPress={() => onShowActions({ ...message, senderName })}
          style={styles.options}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  options: { marginTop: -spacing.sm, marginLeft: -spacing.md, marginRight: -spacing.md }
})
