import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectChatMessages, selectIsChatLoaded } from '#core/chat/selectors.js'
import { chatRead } from '#core/chat/slice.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { selectProject } from '#core/project/selectors.js'
import { spacing } from '#styles/spacing.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { PresenceRow } from '#views/components/presence/presence-row.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { MessageComposer } from './message-composer.js'
import { MessageList } from './message-list.js'

const SKELETON_WIDTHS = ['75%', '50%', '65%']

function ChatHistory () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const messages = useSelector(selectChatMessages)
  const isLoaded = useSelector(selectIsChatLoaded)
  const isOffline = useSelector(selectIsOffline)

  useEffect(() => {
    dispatch(chatRead())
  }, [dispatch, messages])

  if (messages.length > 0) return <MessageList messages={messages} />
  if (isLoaded) return <EmptyState isScrollable title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />
  if (isOffline) return <EmptyState isScrollable title={t('chat.unloadedTitle')} message={t('chat.unloadedMessage')} />
  return (
    <LoadingRegion style={styles.skeleton}>
      {SKELETON_WIDTHS.map((width) => <Skeleton key={width} width={width} height={36} />)}
    </LoadingRegion>
  )
}

export function ChatSheet () {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const project = useSelector(selectProject)
  if (!project) return null
  return (
    <Sheet
      title={t('chat.title')}
      heightRatio={0.7}
      isScrollable={false}
      isPadded={false}
      onClose={closeSheet}
      footer={<MessageComposer />}
    >
      <PresenceRow />
      <View style={styles.history}><ChatHistory /></View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  history: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.lg, padding: spacing.lg }
})
