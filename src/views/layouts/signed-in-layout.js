import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { Navigate, Outlet, useNavigate } from 'react-router-native'

import { selectPendingInviteToken } from '#core/invites/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { useServices } from '#views/hooks/use-services.js'
import { InvitePage } from '#views/pages/invite-page.js'

export function SignedInLayout () {
  const { notifications } = useServices()
  const navigate = useNavigate()
  const userId = useSelector(selectUserId)
  const inviteToken = useSelector(selectPendingInviteToken)
  const isRecording = useSelector(selectIsTransportLocked)

  useEffect(() => notifications.onPressed((route) => navigate(route)), [notifications, navigate])

  if (!userId) return <Navigate replace to='/sign-in' />
  // An invite replaces the current page, so it waits for a running take to end.
  if (inviteToken !== null && !isRecording) return <InvitePage key={inviteToken} token={inviteToken} />
  return <Outlet />
}
