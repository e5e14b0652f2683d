import AsyncStorage from '@react-native-async-storage/async-storage'
import { getReactNativePersistence } from 'firebase/auth'
import { initializeFirebase } from './initialize-firebase.js'

export function initializePhoneFirebase (options) {
  return initializeFirebase({ options, persistence: getReactNativePersistence(AsyncStorage) })
}
