import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'

export function useOpenPaywall () {
  const openSheet = useOpenSheet()
  return () => openSheet('paywall')
}

/** Calls `onUnlocked` once, when the paywall returns here after a purchase and the subscription has arrived. */
export function useTunerUnlock (onUnlocked) {
  const navigate = useNavigate()
  const { pathname, state } = useLocation()
  const isUnlocked = useSelector(selectIsEntitled) && state?.unlockedEffectType === 'vocalTuner'
  const hasFinished = useRef(false)

  useEffect(() => {
    if (!isUnlocked || hasFinished.current) return
    hasFinished.current = true
    navigate(pathname, { replace: true })
    onUnlocked()
  }, [isUnlocked, navigate, onUnlocked, pathname])
}
