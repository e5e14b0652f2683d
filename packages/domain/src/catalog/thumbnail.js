/** A thumbnail has one amplitude for each of a loop's first sixteenth notes, which shows its rhythm. */
export const THUMBNAIL_STEP_COUNT = 24

const RADIX = 36

/** Packs amplitudes between 0 and 1 into one character each, to keep a loop's metadata small. */
export function encodeThumbnail (amplitudes) {
  return amplitudes.map((amplitude) => Math.round(amplitude * (RADIX - 1)).toString(RADIX)).join('')
}

export function decodeThumbnail (thumbnail) {
  return [...thumbnail].map((digit) => parseInt(digit, RADIX) / (RADIX - 1))
}
