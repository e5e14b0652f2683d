import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectRecordingDialog } from '#core/recording/selectors.js'
import { dialogDismissed, monitoringChanged } from '#core/recording/slice.js'
import { continueRecording } from '#core/recording/thunks.js'
import { Dialog } from '#views/components/common/dialog.js'

const openSystemSettings = () => (dispatch, getState, { microphonePermission }) => microphonePermission.openSettings()

// `actions` maps the name of each button, before the one that closes the dialog, to what it dispatches.
const DIALOGS = {
  permission: { icon: 'microphone-off', actions: { openSettings: openSystemSettings } },
  unavailable: { icon: 'microphone-off', actions: {} },
  speaker: { icon: 'headphones', actions: { confirm: () => monitoringChanged(true) } },
  interrupted: { icon: 'phone-in-talk-outline', actions: { continue: continueRecording } },
  noStorage: { icon: 'harddisk', actions: {} },
  storageFull: { icon: 'harddisk', actions: {} }
}

export function MicrophoneDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const name = useSelector(selectRecordingDialog)
  if (!DIALOGS[name]) return null

  const getDialogText = (key) => t(`recording.dialogs.${name}.${key}`)
  const closeDialog = () => dispatch(dialogDismissed())
  const actions = Object.entries(DIALOGS[name].actions).map(([actionName, createAction]) => ({
    label: getDialogText(actionName),
    onPress () {
      closeDialog()
      dispatch(createAction())
    }
  }))
  return (
    <Dialog
      icon={DIALOGS[name].icon}
      title={getDialogText('title')}
      message={getDialogText('message')}
      actions={[...actions, { label: getDialogText('close'), onPress: closeDialog }]}
      onClose={closeDialog}
    />
  )
}
