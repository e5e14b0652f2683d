import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { groupLeft } from '#core/group-recording/slice.js'
import { stopGroupRecording } from '#core/group-recording/thunks.js'
import { selectRecordingDialog } from '#core/recording/selectors.js'
import { dialogDismissed } from '#core/recording/slice.js'
import { Dialog } from '#views/components/common/dialog.js'
import { useServerAction } from '#views/hooks/use-server-action.js'

/** Stays open until the server has stopped the recording, because the take continues until then. */
export function StopGroupDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOpen = useSelector(selectRecordingDialog) === 'stopGroup'
  const closeDialog = () => dispatch(dialogDismissed())
  const stopping = useServerAction(stopGroupRecording, { onSettled: closeDialog })
  if (!isOpen) return null

  function leaveGroup () {
    closeDialog()
    dispatch(groupLeft())
  }

  const actions = [
    { label: t('recording.dialogs.stopGroup.stop'), isLoading: stopping.isPending, onPress: () => stopping.mutate() },
    { label: t('recording.dialogs.stopGroup.leave'), disabled: stopping.isPending, onPress: leaveGroup },
    { label: t('recording.dialogs.stopGroup.close'), disabled: stopping.isPending, onPress: closeDialog }
  ]
  return (
    <Dialog
      icon='account-multiple-outline'
      title={t('recording.dialogs.stopGroup.title')}
      message={t('recording.dialogs.stopGroup.message')}
      actions={actions}
      onClose={closeDialog}
    />
  )
}
