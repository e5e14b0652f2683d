import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { MAX_PITCH } from '@roomtone/domain/limits.js'
import { MAJOR_SCALE_SEMITONES, SEMITONES_PER_OCTAVE } from '@roomtone/domain/pitch.js'

// A key is { pitch, x, y, width, height } in points. Later keys lie on top of earlier ones.

export const MIN_OCTAVE = 0
export const MAX_OCTAVE = 7

const WHITE_KEYS_PER_OCTAVE = MAJOR_SCALE_SEMITONES.length
const MIN_WHITE_KEY_COUNT = 8
const MIN_WHITE_KEY_WIDTH = 44
const BLACK_KEY_WIDTH_RATIO = 0.68
const BLACK_KEY_HEIGHT_RATIO = 0.6
const PAD_GAP = 6

export const PAD_BANKS = {
  kit: [['crash', 'ride', 'shaker', 'cowbell'], ['lowTom', 'midTom', 'highTom', 'openHat'], ['kick', 'snare', 'clap', 'hat']],
  percussion: [
    ['rideBell', 'tambourine', 'clave', 'timbale'],
    ['lowBongo', 'highBongo', 'mutedConga', 'pedalHat'],
    ['lowConga', 'highConga', 'rim', 'tightSnare']
  ]
}

/** Lays out a piano keyboard from the C of `octave`, where middle C is in octave 4. A wider surface gets more keys. */
export function layOutKeyboard ({ width, height, octave }) {
  const whiteKeyCount = Math.max(MIN_WHITE_KEY_COUNT, Math.floor(width / MIN_WHITE_KEY_WIDTH))
  const keyWidth = width / whiteKeyCount
  const whiteKeys = Array.from({ length: whiteKeyCount }, (_, index) => {
    const keyOctave = octave + Math.floor(index / WHITE_KEYS_PER_OCTAVE)
    const pitch = (keyOctave + 1) * SEMITONES_PER_OCTAVE + MAJOR_SCALE_SEMITONES[index % WHITE_KEYS_PER_OCTAVE]
    return { pitch, x: index * keyWidth, y: 0, width: keyWidth, height, isBlack: false }
  })
  const blackKeys = whiteKeys
    .filter((key, index) => index > 0 && key.pitch - whiteKeys[index - 1].pitch === 2)
    .map((key) => ({
      pitch: key.pitch - 1,
      x: key.x - keyWidth * BLACK_KEY_WIDTH_RATIO / 2,
      y: 0,
      width: keyWidth * BLACK_KEY_WIDTH_RATIO,
      height: height * BLACK_KEY_HEIGHT_RATIO,
      isBlack: true
    }))
  return [...whiteKeys, ...blackKeys].filter((key) => key.pitch <= MAX_PITCH)
}

export function layOutPads ({ width, height, bankId }) {
  const rows = PAD_BANKS[bankId]
  const rowStride = (height + PAD_GAP) / rows.length
  return rows.flatMap((drumNames, rowIndex) => drumNames.map((drumName, columnIndex) => {
    const columnStride = (width + PAD_GAP) / drumNames.length
    const frame = { x: columnIndex * columnStride, y: rowIndex * rowStride, width: columnStride - PAD_GAP, height: rowStride - PAD_GAP }
    return { pitch: DRUM_PITCHES[drumName], drumName, ...frame }
  }))
}

export function findKey (keys, { x, y }) {
  'worklet'
  for (let index = keys.length - 1; index >= 0; index--) {
    const key = keys[index]
    if (x >= key.x && x < key.x + key.width && y >= key.y && y < key.y + key.height) return key
  }
  return null
}
