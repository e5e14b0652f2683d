import { Linking } from 'react-native'

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openUrl: (url) => Linking.openURL(url),
  subscribe (listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  }
}
