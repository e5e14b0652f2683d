import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectInvitation } from '#core/group-recording/selectors.js'
import { invitationDismissed } from '#core/group-recording/slice.js'
import { joinGroupRecording } from '#core/group-recording/thunks.js'
import { selectMembers } from '#core/project/selectors.js'
import { selectIsRecording, selectRecordingDialog } from '#core/recording/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { Dialog } from '#views/components/common/dialog.js'
import { useServerAction } from '#views/hooks/use-server-action.js'
import { useServices } from '#views/hooks/use-services.js'

export function GroupInvitationDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock } = useServices()
  const join = useServerAction(joinGroupRecording)
  const recording = useSelector((state) => selectInvitation(state, clock.getTimeMs()))
  const isBusy = useSelector((state) => selectIsRecording(state) || selectRecordingDialog(state) !== null)
  const userId = useSelector(selectUserId)
  const starter = useSelector(selectMembers).find((member) => member.userId === recording?.starterId)
  // The starter receives a new recording's document before their own join completes.
  const isOwnLobby = recording?.starterId === userId && recording.startsAt === null
  if (!recording || isBusy || isOwnLobby) return null

  const dismissInvitation = () => dispatch(invitationDismissed({ recordingId: recording.id }))
  const isNewInvitation = starter && recording.startsAt === null
  const actions = [
    { label: t('groupRecording.invitation.join'), isLoading: join.isPending, onPress: () => join.mutate() },
    { label: t('groupRecording.invitation.decline'), onPress: dismissInvitation }
  ]
  return (
    <Dialog
      icon='account-voice'
      title={isNewInvitation
        ? t('groupRecording.invitation.title', { name: starter.displayName })
        : t('groupRecording.invitation.underWay')}
      message={t('groupRecording.invitation.message')}
      actions={actions}
      onClose={dismissInvitation}
    />
  )
}
