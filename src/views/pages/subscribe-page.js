import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

import { Paywall } from '#views/components/subscription/paywall.js'

export function SubscribePage () {
  const navigate = useNavigate()
  const returnToSettings = useCallback(() => navigate('/settings', { replace: true }), [navigate])
  return <Paywall onClose={returnToSettings} onUnlocked={returnToSettings} />
}
