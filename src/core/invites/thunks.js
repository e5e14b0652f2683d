import { callFunction } from '#core/connection/call-function.js'
import { watchQuery } from '#core/connection/subscriptions.js'
import { selectUserId } from '#core/session/selectors.js'
import { inviteReceived } from './slice.js'

const INVITE_URL_PATTERN = /\/invite\/([\w-]+)/

/** Turns the launch link and later links into a pending invite. Returns a function that unsubscribes. */
export const watchInviteLinks = () => (dispatch, getState, { links }) => {
  function receiveUrl (url) {
    const match = INVITE_URL_PATTERN.exec(url ?? '')
    if (match) dispatch(inviteReceived(match[1]))
  }

  links.getInitialUrl().then(receiveUrl)
  return links.subscribe(receiveUrl)
}

/** Resolves with `{ outcome, projectId, title }`. `token` may also be a pasted link or code. */
export const acceptInvite = (token) => callFunction('acceptInvite', { token })

export const sendVerificationEmail = () => (dispatch, getState, { auth }) => auth.sendEmailVerification()

export const createInvite = (request) => callFunction('createInvite', request)

export const revokeInvite = (inviteId) => callFunction('revokeInvite', { inviteId })

export const removeMember = ({ projectId, userId }) => callFunction('removeMember', { projectId, userId })

/** Calls `onInvites` with the project's open invites, oldest first. Returns a function that unsubscribes. */
export const watchOpenInvites = (projectId, onInvites) => (dispatch, getState, { clock }) => {
  const where = [['ownerId', '==', selectUserId(getState())], ['projectId', '==', projectId], ['status', '==', 'pending']]
  return dispatch(watchQuery({ path: 'invites', where }, (invites) => {
    const openInvites = invites.filter((invite) => invite.expiresAt > clock.getTimeMs())
    onInvites(openInvites.sort((first, second) => first.createdAt - second.createdAt))
  }))
}
