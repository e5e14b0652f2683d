import dayjs from 'dayjs'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { getMessageKey } from '#core/chat/message.js'
import { selectHasOlderMessages } from '#core/chat/selectors.js'
import { loadOlderMessages } from '#core/chat/thunks.js'
import { selectUserId } from '#core/session/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { List } from '#views/components/common/list.js'
import { Text } from '#views/components/common/text.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { ChatMessage } from './chat-message.js'
import { MessageActions } from './message-actions.js'

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }

function formatDay (timeMs, t) {
  const day = dayjs(timeMs)
  if (day.isSame(dayjs(), 'day')) return t('chat.today')
  if (day.isSame(dayjs().subtract(1, 'day'), 'day')) return t('common.yesterday')
  return day.format('D MMM YYYY')
}

function describeLastMessage ({ state, senderId, senderName, text }, userId, t) {
  if (state === 'failed') return t('chat.sendFailed')
  return senderId === userId ? null : t('chat.received', { name: senderName, text })
}

export function MessageList ({ messages }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  const userId = useSelector(selectUserId)
  const hasOlderMessages = useSelector(selectHasOlderMessages)
  const paging = useServerAction(loadOlderMessages)
  const [menuMessage, setMenuMessage] = useState(null)
  const lastMessage = messages.at(-1)
  const queuedMessageId = lastMessage.state === 'queued' ? lastMessage.clientMessageId : null

  useEffect(() => {
    if (queuedMessageId) listRef.current.scrollToEnd({ animated: !isMotionReduced })
  }, [queuedMessageId, isMotionReduced])

  useAnnouncement(describeLastMessage(lastMessage, userId, t))

  function loadOlderPage () {
    if (hasOlderMessages && !paging.isPending) paging.mutate()
  }

  function renderMessage ({ item: message, index }) {
    const startsDay = index === 0 || !dayjs(message.sentAt).isSame(messages[index - 1].sentAt, 'day')
    return (
      <>
        {startsDay && <Text variant='label' color='textSecondary' style={styles.day}>{formatDay(message.sentAt, t)}</Text>}
        <ChatMessage message={message} onShowActions={setMenuMessage} />
      </>
    )
  }

  return (
    <>
      <List
        ref={listRef}
        tabIndex={0}
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        maintainVisibleContentPosition={{ ...SCROLL_ANCHORING, animateAutoScrollToBottom: !isMotionReduced }}
        onStartReached={loadOlderPage}
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={hasOlderMessages
          ? <Button variant='ghost' label={t('chat.loadOlder')} isLoading={paging.isPending} onPress={loadOlderPage} />
          : null}
      />
      <MessageActions menuMessage={menuMessage} onCloseMenu={() => setMenuMessage(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm, textAlign: 'center' }
})
