export function convertDbToGain (levelDb) {
  'worklet'
  return 10 ** (levelDb / 20)
}

/** A `gain` of 0 gives -Infinity. */
export function convertGainToDb (gain) {
  'worklet'
  return 20 * Math.log10(gain)
}
