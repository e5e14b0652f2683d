import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { MAX_PITCH } from '@roomtone/domain/limits.js'
import { MAJOR_SCALE_SEMITONES, SEMITONES_PER_OCTAVE } from '@roomtone/domain/pitch.js'

import { MIN_TARGET_SIZE } from '#core/studio/hit-testing.js'

// A key is { pitch, x, y, width, height, insetX, insetY } in points: its touch target, and how far inside that it is drawn.
// Later keys lie on top of earlier ones.

export const MIN_OCTAVE = 0
export const MAX_OCTAVE = 7

const WHITE_KEYS_PER_OCTAVE = MAJOR_SCALE_SEMITONES.length
const BLACK_KEY_WIDTH_RATIO = 0.68
const BLACK_KEY_HEIGHT_RATIO = 0.6
export const PAD_INSET = 3

export const PAD_BANKS = {
  kit: [['crash', 'ride', 'shaker', 'cowbell'], ['lowTom', 'midTom', 'highTom', 'openHat'], ['kick', 'snare', 'clap', 'hat']],
  percussion: [
    ['rideBell', 'tambourine', 'clave', 'timbale'],
    ['lowBongo', 'highBongo', 'mutedConga', 'pedalHat'],
    ['lowConga', 'highConga', 'rim', 'tightSnare']
  ]
}

// The narrowest keyboard that spans a C to the next C.
export const FULL_OCTAVE_WIDTH = (WHITE_KEYS_PER_OCTAVE + 1) * MIN_TARGET_SIZE
// Below these heights a key's target would be shorter than MIN_TARGET_SIZE.
export const MIN_KEYBOARD_HEIGHT = Math.ceil(MIN_TARGET_SIZE / (1 - BLACK_KEY_HEIGHT_RATIO))
export const MIN_PADS_HEIGHT = PAD_BANKS.kit.length * MIN_TARGET_SIZE

/**
 * Lays out a piano keyboard from the C of `octave`, where middle C is in octave 4. A wider surface gets more keys.
 * A black key's target is as wide as a white key's, and covers the backs of its neighbors.
 */
export function layOutKeyboard ({ width, height, octave }) {
  const whiteKeyCount = Math.max(WHITE_KEYS_PER_OCTAVE, Math.floor(width / MIN_TARGET_SIZE))
  const keyWidth = width / whiteKeyCount
  const whiteKeys = Array.from({ length: whiteKeyCount }, (_, index) => {
    const keyOctave = octave + Math.floor(index / WHITE_KEYS_PER_OCTAVE)
    const pitch = (keyOctave + 1) * SEMITONES_PER_OCTAVE + MAJOR_SCALE_SEMITONES[index % WHITE_KEYS_PER_OCTAVE]
    return { pitch, x: index * keyWidth, y: 0, width: keyWidth, height, insetX: 0, insetY: 0, isBlack: false }
  })
  const blackKeys = whiteKeys
    .filter((key, index) => index > 0 && key.pitch - whiteKeys[index - 1].pitch === 2)
    .map((key) => ({
      ...key,
      pitch: key.pitch - 1,
      x: key.x - keyWidth / 2,
      height: height * BLACK_KEY_HEIGHT_RATIO,
      insetX: keyWidth * (1 - BLACK_KEY_WIDTH_RATIO) / 2,
      isBlack: true
    }))
  return [...whiteKeys, ...blackKeys].filter((key) => key.pitch <= MAX_PITCH)
}

export function layOutPads ({ width, height, bankId }) {
  const rows = PAD_BANKS[bankId]
  const padHeight = height / rows.length
  return rows.flatMap((drumNames, rowIndex) => drumNames.map((drumName, columnIndex) => {
    const padWidth = width / drumNames.length
    const target = { x: columnIndex * padWidth, y: rowIndex * padHeight, width: padWidth, height: padHeight }
    return { pitch: DRUM_PITCHES[drumName], drumName, ...target, insetX: PAD_INSET, insetY: PAD_INSET }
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
