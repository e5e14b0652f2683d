import { GroupInvitationDialog } from './group-invitation-dialog.js'
import { MicrophoneDialog } from './microphone-dialog.js'
import { StopGroupDialog } from './stop-group-dialog.js'

export function RecordingDialogs () {
  return (
    <>
      <MicrophoneDialog />
      <StopGroupDialog />
      <GroupInvitationDialog />
    </>
  )
}
