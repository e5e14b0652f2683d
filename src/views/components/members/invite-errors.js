import { getErrorMessageKey } from '#views/hooks/use-server-action.js'

const EXPLAINED_REASONS = ['inviteLimit', 'alreadyMember', 'projectFull', 'mailFailed']

export function getInviteErrorKey (error) {
  return EXPLAINED_REASONS.includes(error.reason) ? `members.errors.${error.reason}` : getErrorMessageKey(error)
}
