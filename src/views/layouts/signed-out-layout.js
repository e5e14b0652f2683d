import { useSelector } from 'react-redux'
import { Navigate, Outlet } from 'react-router-native'

import { selectUserId } from '#core/session/selectors.js'

export function SignedOutLayout () {
  const userId = useSelector(selectUserId)
  return userId ? <Navigate replace to='/projects' /> : <Outlet />
}
