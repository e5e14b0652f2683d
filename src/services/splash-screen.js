import { hide, preventAutoHideAsync } from 'expo-splash-screen'

/** Call while the entry point loads. The splash screen then stays until `hide`. */
export function createSplashScreen () {
  preventAutoHideAsync()
  return { hide }
}
