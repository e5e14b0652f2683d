import { GroupInvitationDialog } from './group-invitation-dialog.js'
import { MicrophoneDialog } from './microphone-dialog.js'

export function RecordingDialogs () {
  return (
    <>
      <MicrophoneDialog />
      <GroupInvitationDialog />
    </>
  )
}
