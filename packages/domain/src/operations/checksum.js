import stringify from 'fast-json-stable-stringify'

const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** Returns a short FNV-1a checksum of a JSON value, independent of key order. It detects change, not tampering. */
export function getChecksum (value) {
  const text = stringify(value)
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  }
  return (hash >>> 0).toString(36)
}
