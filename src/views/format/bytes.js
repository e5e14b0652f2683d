const KILOBYTE = 1000
const MEGABYTE = 1000 * KILOBYTE
const GIGABYTE = 1000 * MEGABYTE

export function formatBytes (byteCount) {
  if (byteCount >= GIGABYTE) return `${(byteCount / GIGABYTE).toFixed(1)} GB`
  if (byteCount >= 10 * MEGABYTE) return `${Math.round(byteCount / MEGABYTE)} MB`
  if (byteCount >= MEGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)} MB`
  return `${Math.ceil(byteCount / KILOBYTE)} KB`
}
