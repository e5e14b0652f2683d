import AsyncStorage from '@react-native-async-storage/async-storage'
import { createLoggedServices } from '#dev/device/logged-services.js'
import { clock } from '#services/clock.js'
import { getSettings, subscribeToSetting } from '../device-settings.js'
import { createBrowserAudioPlayer } from './audio-player.js'
import { createBrowserFilePicker } from './file-picker.js'
import { createBrowserFileSystem } from './file-system.js'
import { createBrowserMicrophoneTest } from './microphone-test.js'
import { createBrowserMicrophonePermission } from './microphone.js'
import { createBrowserShare } from './share.js'

const networkStatus = {
  getIsConnected: async () => !getSettings().isAirplaneMode,
  subscribe (listener) {
    listener(!getSettings().isAirplaneMode)
    return subscribeToSetting('isAirplaneMode', (isOn) => listener(!isOn))
  }
}

const appState = {
  getIsActive: () => getSettings().isAppActive,
  subscribe: (listener) => subscribeToSetting('isAppActive', listener)
}

/** The page's path is the link that launched the app. It is cleared, so that a reload is a plain launch. */
function consumeLaunchUrl ({ linkBaseUrl }) {
  const { pathname, search } = location
  history.replaceState(null, '', `/${search}`)
  return pathname === '/' ? null : linkBaseUrl + pathname
}

/** The browser's stand-ins for the services of src/services/create-phone-device.js. */
export function createBrowserDevice ({ config, logEvent }) {
  const loggedServices = createLoggedServices(logEvent)
  const fileSystem = createBrowserFileSystem()
  const launchUrl = consumeLaunchUrl(config)

  window.addEventListener('keydown', ({ key }) => {
    const isSystemDialogOpen = document.querySelector('dialog[open]') !== null
    if (key === 'Escape' && !isSystemDialogOpen) loggedServices.backButton.press()
  })

  const clipboard = {
    async setText (text) {
      await loggedServices.clipboard.setText(text)
      await navigator.clipboard.writeText(text).catch((error) => console.warn(`The browser refused the clipboard write: ${error.message}`))
    }
  }

  return {
    ...loggedServices,
    appState,
    clipboard,
    clock,
    fileSystem,
    networkStatus,
    storage: AsyncStorage,
    audioPlayer: createBrowserAudioPlayer({ logEvent }),
    filePicker: createBrowserFilePicker({ fileSystem }),
    links: { ...loggedServices.links, getInitialUrl: async () => launchUrl },
    microphonePermission: createBrowserMicrophonePermission({ logEvent }),
    microphoneTest: createBrowserMicrophoneTest(),
    share: createBrowserShare({ fileSystem, clipboard, logEvent }),
    createId: () => crypto.randomUUID(),
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration)
  }
}
