import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate, useParams } from 'react-router-native'

import { selectIsEntitled } from '#core/subscription/selectors.js'

export function useOpenPaywall () {
  const navigate = useNavigate()
  const { projectId } = useParams()
  return () => navigate(`/projects/${projectId}/paywall`, { replace: true })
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
