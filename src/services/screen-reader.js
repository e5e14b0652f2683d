import { AccessibilityInfo } from 'react-native'

export const screenReader = {
  // Without `queue`, VoiceOver cuts off what it is saying.
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
}
