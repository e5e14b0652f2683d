/** The General MIDI pitch of each drum. The names are keys under `instruments.drums` in the locale files. */
export const DRUM_PITCHES = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  tightSnare: 40,
  hat: 42,
  lowTom: 43,
  pedalHat: 44,
  openHat: 46,
  midTom: 47,
  crash: 49,
  highTom: 50,
  ride: 51,
  rideBell: 53,
  tambourine: 54,
  cowbell: 56,
  highBongo: 60,
  lowBongo: 61,
  mutedConga: 62,
  highConga: 63,
  lowConga: 64,
  timbale: 65,
  shaker: 70,
  clave: 75
}

/** The drums that every kit has, in ascending pitch. */
export const DRUM_ROWS = Object.entries(DRUM_PITCHES).map(([name, pitch]) => ({
  pitch,
  nameKey: `instruments.drums.${name}`
}))

/** Kits map one drum to each pitch. Other instruments of the drums category, such as timpani, are pitched. */
export function isDrumKit (instrumentId) {
  return instrumentId?.endsWith('-kit') ?? false
}
