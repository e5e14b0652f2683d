import { TurboModuleRegistry } from 'react-native'

/** The JSI binding of the audio core, in modules/native-audio/cpp/jsi/. */
export function createAudioBinding () {
  // A worklet may capture these functions. Capturing the module object would corrupt the UI runtime's heap.
  const { sendCommands, sendMidi, readStatus, setEventListener } = TurboModuleRegistry.getEnforcing('RoomtoneAudio')
  return { sendCommands, sendMidi, readStatus, setEventListener }
}
