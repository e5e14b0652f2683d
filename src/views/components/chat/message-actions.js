import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { blockUser, reportMessage } from '#core/moderation/thunks.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { Menu } from '#views/components/common/menu.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** The report and block menu for `menuMessage`. */
export function MessageActions ({ menuMessage, onCloseMenu }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const projectId = useSelector(selectOpenProjectId)
  const [userToBlock, setUserToBlock] = useState(null)
  const blocking = useServerAction(blockUser)
  const reporting = useServerAction(reportMessage, {
    onSuccess: () => dispatch(noticeShown({ messageKey: 'chat.reported', tone: 'success' }))
  })

  function confirmBlock () {
    blocking.mutate(userToBlock)
    setUserToBlock(null)
  }

  if (userToBlock) {
    return (
      <ConfirmDialog
        title={t('chat.blockTitle', { name: userToBlock.displayName })}
        message={t('chat.blockMessage')}
        confirmLabel={t('chat.block')}
        onConfirm={confirmBlock}
        onClose={() => setUserToBlock(null)}
      />
    )
  }
  if (!menuMessage) return null

  const { id: messageId, senderId, senderName } = menuMessage
  const items = [
    {
      icon: 'flag-outline',
      label: t('chat.report'),
      description: t('chat.reportDescription'),
      onPress: () => reporting.mutate({ projectId, messageId })
    },
    {
      icon: 'cancel',
      label: t('chat.blockName', { name: senderName }),
      isDestructive: true,
      onPress: () => setUserToBlock({ userId: senderId, displayName: senderName })
    }
  ]
  return <Menu title={t('chat.messageFrom', { name: senderName })} items={items} onClose={onCloseMenu} />
}
