export const PHONE_MICROPHONE = { id: 'built-in', name: 'Microphone', kind: 'builtInMicrophone', sampleRate: 48000 }
export const BLUETOOTH_HEADSET = { id: 'headset', name: 'Test Headset', kind: 'bluetooth', sampleRate: 16000 }
export const HEADPHONES = { id: 'headphones', name: 'Headphones', kind: 'wired', sampleRate: 48000 }
export const SPEAKER = { id: 'speaker', name: 'Speaker', kind: 'speaker', sampleRate: 48000 }
