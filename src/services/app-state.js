import { AppState } from 'react-native'

// iOS is 'inactive' under a permission prompt or Control Center, while the app is still visible.
function isActiveState (state) {
  return state !== 'background'
}

export const appState = {
  getIsActive: () => isActiveState(AppState.currentState),
  subscribe (listener) {
    let wasActive = appState.getIsActive()
    const subscription = AppState.addEventListener('change', (state) => {
      if (isActiveState(state) === wasActive) return
      wasActive = !wasActive
      listener(wasActive)
    })
    return () => subscription.remove()
  }
}
