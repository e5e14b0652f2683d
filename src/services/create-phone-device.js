import AsyncStorage from '@react-native-async-storage/async-storage'
import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { RTCPeerConnection } from 'react-native-webrtc'
import { appState } from './app-state.js'
import { createPreviewPlayer } from './audio-player.js'
import { backButton } from './back-button.js'
import { clock } from './clock.js'
import { filePicker } from './file-picker.js'
import { localFiles } from './file-system.js'
import { download, upload } from './file-transfers.js'
import { haptics } from './haptics.js'
import { keepAwake } from './keep-awake.js'
import { links } from './links.js'
import { microphonePermission } from './microphone-permission.js'
import { createMicrophoneTest } from './microphone-test.js'
import { createNetworkStatus } from './network-status.js'
import { createNotifications } from './notifications.js'
import { saveToDevice, share } from './share.js'
import { createSplashScreen } from './splash-screen.js'

/** The services that reach the phone's hardware and operating system. docs/development.md lists their interfaces. */
export function createPhoneDevice () {
  return {
    appState,
    backButton,
    clock,
    filePicker,
    haptics,
    keepAwake,
    links,
    microphonePermission,
    share,
    storage: AsyncStorage,
    audioPlayer: createPreviewPlayer(),
    clipboard: { setText: (text) => setStringAsync(text) },
    fileSystem: { ...localFiles, download, upload, saveToDevice },
    microphoneTest: createMicrophoneTest(),
    networkStatus: createNetworkStatus(),
    notifications: createNotifications(),
    splashScreen: createSplashScreen(),
    createId: () => randomUUID(),
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration)
  }
}
