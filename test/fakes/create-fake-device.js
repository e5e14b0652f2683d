import { randomUUID } from 'node:crypto'
import { createEmitter } from '#dev/device/create-emitter.js'
import { createFetchTransfers } from '#dev/device/fetch-transfers.js'
import { createKeyValueFileSystem } from '#dev/device/key-value-file-system.js'
import { createLoggedServices } from '#dev/device/logged-services.js'
import { createFakeClock } from './create-fake-clock.js'

function createStorage () {
  const items = new Map()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => { items.set(key, value) },
    removeItem: async (key) => { items.delete(key) },
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key))
  }
}

function createFileSystem (logEvent) {
  let freeBytes = 32 * 1024 ** 3
  const files = createKeyValueFileSystem({ store: new Map(), getFreeBytes: () => freeBytes })
  return {
    ...files,
    ...createFetchTransfers(files),
    getFileUri: async (path) => `file://${path}`,
    async saveToDevice (file) {
      logEvent({ type: 'saveToDevice', ...file })
      return { isSaved: true }
    },
    setFreeBytes (byteCount) {
      freeBytes = byteCount
    }
  }
}

function createNetworkStatus () {
  const changes = createEmitter()
  let isConnected = true
  return {
    getIsConnected: async () => isConnected,
    subscribe (listener) {
      listener(isConnected)
      return changes.subscribe(listener)
    },
    setIsConnected (value) {
      isConnected = value
      changes.emit(value)
    }
  }
}

function createAppState () {
  const changes = createEmitter()
  let isActive = true
  return {
    getIsActive: () => isActive,
    subscribe: changes.subscribe,
    setIsActive (value) {
      isActive = value
      changes.emit(value)
    }
  }
}

function createMicrophonePermission (logEvent) {
  let status = 'granted'
  return {
    getStatus: async () => status,
    async request () {
      if (status === 'undetermined') status = 'granted'
      return status
    },
    openSettings: async () => logEvent({ type: 'openSettings' }),
    setStatus (value) {
      status = value
    }
  }
}

function createAudioPlayer (logEvent) {
  let playback = null
  return {
    async play (options) {
      playback = options
      logEvent({ type: 'audioPlayer', uri: options.uri })
    },
    stop () {
      playback = null
    },
    finish: () => playback?.onFinish?.(),
    getPlayingUri: () => playback?.uri ?? null
  }
}

function createFilePicker () {
  let file = null
  return {
    pickAudioFile: async () => file,
    setFile (value) {
      file = value
    }
  }
}

/** In-memory versions of the services of src/services/create-phone-device.js. */
export function createFakeDevice () {
  const deviceEvents = []

  function logEvent (event) {
    deviceEvents.push(event)
  }

  async function shareContent (content) {
    logEvent({ type: 'share', ...content })
    return { isShared: true }
  }

  return {
    ...createLoggedServices(logEvent),
    deviceEvents,
    appState: createAppState(),
    audioPlayer: createAudioPlayer(logEvent),
    clock: createFakeClock(),
    filePicker: createFilePicker(),
    fileSystem: createFileSystem(logEvent),
    microphonePermission: createMicrophonePermission(logEvent),
    microphoneTest: { start: async () => {}, getLevelDb: () => -18, stop: async () => ({ uri: 'file:///caches/microphone-test.m4a' }) },
    networkStatus: createNetworkStatus(),
    share: { shareFile: shareContent, shareText: shareContent },
    storage: createStorage(),
    createId: randomUUID
  }
}
