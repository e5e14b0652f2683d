import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio'
import { Linking } from 'react-native'

export const microphonePermission = {
  async getStatus () {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync()
    if (granted) return 'granted'
    // Android reports an expired "Only this time" grant as denied, although it would ask again.
    return canAskAgain ? 'undetermined' : 'denied'
  },

  async request () {
    const { granted } = await requestRecordingPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },

  openSettings: () => Linking.openSettings()
}
