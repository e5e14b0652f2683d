import sanitizeFileName from 'sanitize-filename'

const FALLBACK_BASE_NAME = 'Roomtone'
// At four bytes a character, this leaves room for a suffix within the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 56
// These reorder text, and could disguise the extension.
const DIRECTION_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g
const MIME_TYPES = { mp3: 'audio/mpeg', wav: 'audio/wav', zip: 'application/zip' }

export function getExtension (fileName) {
  return fileName.slice(fileName.lastIndexOf('.') + 1)
}

export function getMimeType (fileName) {
  return MIME_TYPES[getExtension(fileName)] ?? 'application/octet-stream'
}

/** Returns a name, without extension, that is valid on iOS, Android, Windows and macOS and is not hidden. */
export function getSafeBaseName (title) {
  const shortTitle = [...title.replace(DIRECTION_CONTROLS, '')].slice(0, MAX_BASE_NAME_LENGTH).join('')
  const baseName = sanitizeFileName(shortTitle, { replacement: ' ' }).replace(/\s+/g, ' ').replace(/^[. ]+|[. ]+$/g, '')
  return baseName || FALLBACK_BASE_NAME
}
