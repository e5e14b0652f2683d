import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate, useParams } from 'react-router-native'

import { Paywall } from './paywall.js'

/** The paywall over the Studio. Either way out leads back to the Effects sheet. */
export function PaywallSheet () {
  const navigate = useNavigate()
  const { projectId } = useParams()
  const effectsPath = `/projects/${projectId}/effects`
  const returnToTuner = useCallback(
    () => navigate(effectsPath, { replace: true, state: { unlockedEffectType: 'vocalTuner' } }),
    [navigate, effectsPath]
  )
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Paywall onClose={() => navigate(effectsPath, { replace: true })} onUnlocked={returnToTuner} />
    </View>
  )
}
