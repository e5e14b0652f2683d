import { decodeMessages, encodeMessages } from '@roomtone/native-audio/messages.js'
import { STATUS_VALUE_COUNT } from '@roomtone/native-audio/status.js'

/** A binding that records what it is sent and makes no sound. Tests write `status` and call `emitEvent`. */
export function createFakeAudioBinding () {
  const commands = []
  const midiMessages = []
  const status = new Float64Array(STATUS_VALUE_COUNT)
  let eventListener = null

  return {
    commands,
    midiMessages,
    status,
    emitEvent: (event) => eventListener(encodeMessages([event])),
    sendCommands: (buffer) => commands.push(...decodeMessages(buffer)),
    sendMidi: (...message) => midiMessages.push(message),
    readStatus: () => status.slice().buffer,
    setEventListener: (listener) => { eventListener = listener }
  }
}
