// FFmpeg derives the length of WAV and Ogg files from what is present, so their framing is checked here.

const RIFF_HEADER_BYTE_COUNT = 12
const CHUNK_HEADER_BYTE_COUNT = 8
const MAX_RIFF_CHUNK_COUNT = 64
// A program that writes to a pipe cannot know the size, and declares one near 2 or 4 GiB.
const MIN_PLACEHOLDER_DATA_BYTES = 0x7F000000
// Some programs count a padding byte or their own header as data.
const DATA_SIZE_TOLERANCE_BYTES = 64

const OGG_PAGE_HEADER_BYTE_COUNT = 27
const MAX_OGG_PAGE_BYTE_COUNT = 65307

function readBytes (source, offset, byteCount) {
  const bytes = Buffer.alloc(byteCount)
  return bytes.subarray(0, source.read(offset, bytes))
}

function isWavTruncated (source) {
  let offset = RIFF_HEADER_BYTE_COUNT
  for (let chunkIndex = 0; chunkIndex < MAX_RIFF_CHUNK_COUNT; chunkIndex++) {
    const header = readBytes(source, offset, CHUNK_HEADER_BYTE_COUNT)
    if (header.length < CHUNK_HEADER_BYTE_COUNT) return true
    const chunkByteCount = header.readUInt32LE(4)
    offset += CHUNK_HEADER_BYTE_COUNT + chunkByteCount
    if (header.toString('latin1', 0, 4) === 'data') {
      return chunkByteCount < MIN_PLACEHOLDER_DATA_BYTES && offset > source.sizeBytes + DATA_SIZE_TOLERANCE_BYTES
    }
    offset += chunkByteCount % 2
  }
  return false
}

function isOggTruncated (source) {
  const tail = readBytes(source, Math.max(0, source.sizeBytes - MAX_OGG_PAGE_BYTE_COUNT), MAX_OGG_PAGE_BYTE_COUNT)
  const pageOffset = tail.lastIndexOf('OggS\0')
  if (pageOffset === -1) return false
  const tableOffset = pageOffset + OGG_PAGE_HEADER_BYTE_COUNT
  if (tableOffset > tail.length) return true
  const bodyOffset = tableOffset + tail[tableOffset - 1]
  const bodyByteCount = tail.subarray(tableOffset, bodyOffset).reduce((total, byteCount) => total + byteCount, 0)
  return bodyOffset + bodyByteCount > tail.length
}

export function isContainerTruncated (source) {
  const signature = readBytes(source, 0, RIFF_HEADER_BYTE_COUNT).toString('latin1')
  if (signature.startsWith('RIFF') && signature.endsWith('WAVE')) return isWavTruncated(source)
  return signature.startsWith('OggS') && isOggTruncated(source)
}
