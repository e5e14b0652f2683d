import { BackHandler } from 'react-native'

export const backButton = {
  /** The latest handler is asked first, and returns true when it has handled the press. */
  subscribe (handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler)
    return () => subscription.remove()
  }
}
