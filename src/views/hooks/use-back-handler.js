import { useEffect, useRef } from 'react'

import { useServices } from './use-services.js'

/**
 * Calls `onBack` for the Android back button while the component is mounted. The component that
 * mounted last is called first. Return `false` to pass the event on.
 */
export function useBackHandler (onBack) {
  const { backButton } = useServices()
  const onBackRef = useRef(onBack)

  useEffect(() => {
    onBackRef.current = onBack
  })

  // Subscribing once keeps the mount order, which is the priority order.
  useEffect(() => backButton.subscribe(() => onBackRef.current() !== false), [backButton])
}
