import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import appJson from '../../app.json'
import { createAuth } from './firebase/auth.js'
import { createBackend } from './firebase/backend.js'
import { createMediaStore } from './media-store.js'

/** Completes the services that an entry point hands to Root, from the parts that differ between entry points. */
export function createServices ({ config, firebase, device, audioBinding, billing }) {
  const backend = createBackend({ firestore: firebase.firestore, functions: firebase.functions })

  return {
    ...device,
    config: { ...config, appVersion: appJson.expo.version },
    backend,
    billing,
    auth: createAuth({ auth: firebase.auth }),
    audioEngine: createAudioEngine({ binding: audioBinding }),
    mediaStore: createMediaStore({ backend, fileSystem: device.fileSystem })
  }
}
