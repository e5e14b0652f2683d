import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say `message` when it appears or changes. Live regions exist only on Android. */
export function useAnnouncement (message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
