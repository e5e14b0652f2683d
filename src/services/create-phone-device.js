import * as nativeFiles from '@dr.pogodin/react-native-fs'
import * as nativeNotifications from '@notifee/react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as nativeAudio from 'expo-audio'
import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import channelNames from '#locales/en/notification-channels.json'
import { appState } from './app-state.js'
import { createPreviewPlayer } from './audio-player.js'
import { backButton } from './back-button.js'
import { clock } from './clock.js'
import { createFilePicker } from './file-picker.js'
import { createLocalFiles } from './file-system.js'
import { createFileTransfers } from './file-transfers.js'
import { haptics } from './haptics.js'
import { keepAwake } from './keep-awake.js'
import { links } from './links.js'
import { microphonePermission } from './microphone-permission.js'
import { createMicrophoneTest } from './microphone-test.js'
import { createNetworkStatus } from './network-status.js'
import { createNotifications } from './notifications.js'
import { createPeerConnection } from './peer-connection.js'
import { screenReader } from './screen-reader.js'
import { createShare, saveToDevice } from './share.js'
import { createSplashScreen } from './splash-screen.js'

/** The services that reach the phone's hardware and operating system. docs/development.md lists their interfaces. */
export function createPhoneDevice () {
  const createId = () => randomUUID()
  const localFiles = createLocalFiles({ nativeFiles, platform: Platform.OS, createId })
  const fileSystem = {
    ...localFiles,
    ...createFileTransfers({ nativeFiles, localFiles }),
    saveToDevice: (file) => saveToDevice(localFiles, file)
  }

  return {
    appState,
    backButton,
    clock,
    createId,
    createPeerConnection,
    fileSystem,
    haptics,
    keepAwake,
    links,
    microphonePermission,
    screenReader,
    storage: AsyncStorage,
    audioPlayer: createPreviewPlayer({ nativeAudio, platform: Platform.OS }),
    clipboard: { setText: (text) => setStringAsync(text) },
    filePicker: createFilePicker({ localFiles }),
    microphoneTest: createMicrophoneTest({ nativeAudio, platform: Platform.OS }),
    networkStatus: createNetworkStatus(),
    notifications: createNotifications({ nativeNotifications, appState, channelNames, clock, storage: AsyncStorage, platform: Platform.OS }),
    share: createShare({ localFiles }),
    splashScreen: createSplashScreen()
  }
}
