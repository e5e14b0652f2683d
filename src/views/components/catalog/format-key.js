import { splitKey } from '#core/instruments/scales.js'

/** 'F#m' becomes 'F# minor'. */
export function formatKey (key, t) {
  const { tonic, mode } = splitKey(key)
  return t(`catalog.keys.${mode}`, { tonic })
}
