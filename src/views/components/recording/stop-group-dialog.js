import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { groupLeft } from '#core/group-recording/slice.js'
import { stopGroupRecording } from '#core/group-recording/thunks.js'
import { selectRecordingDialog } from '#core/recording/selectors.js'
import { dialogDismissed } from '#core/recording/slice.js'
import { Dialog } from '#views/components/common/dialog.js'

export function StopGroupDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOpen = useSelector(selectRecordingDialog) === 'stopGroup'
  const closeDialog = () => dispatch(dialogDismissed())
  if (!isOpen) return null

  const actions = [
    { label: t('recording.dialogs.stopGroup.stop'), onPress: () => dispatch(stopGroupRecording()) },
    { label: t('recording.dialogs.stopGroup.leave'), onPress: () => dispatch(groupLeft()) },
    { label: t('recording.dialogs.stopGroup.close'), onPress: closeDialog }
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
