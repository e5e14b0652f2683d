import { appendFileSync, createReadStream, writeFileSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import path from 'node:path'
import { Zip, ZipPassThrough } from 'fflate'
import pLimit from 'p-limit'
import { getSafeBaseName } from '@roomtone/domain/exports/file-name.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { encodeFile } from './encode-file.js'
import { ExportError } from './export-error.js'
import { mixTracks } from './mix-tracks.js'
import { MP3_BITRATE_KBPS_BY_CHANNEL_COUNT } from './mp3-format.js'
import { WAV_BYTES_PER_SAMPLE } from './wav-encoder.js'

// The archive and its largest stem share the function's 4 GiB.
const MAX_ARCHIVE_BYTES = 2 * 1024 ** 3
const READ_BYTE_COUNT = 1024 * 1024

function getChannelCount (track) {
  return track.isMono ? 1 : 2
}

function getBytesPerSecond (format, channelCount) {
  if (format === 'wav') return SAMPLE_RATE * channelCount * WAV_BYTES_PER_SAMPLE
  return MP3_BITRATE_KBPS_BY_CHANNEL_COUNT[channelCount] * 1000 / 8
}

export function requireStemsWithinLimit ({ plan, tracks }, format) {
  const bytesPerSecond = tracks.reduce((total, track) => total + getBytesPerSecond(format, getChannelCount(track)), 0)
  if (bytesPerSecond * plan.endFrame / SAMPLE_RATE > MAX_ARCHIVE_BYTES) throw new ExportError('stemsTooLarge')
}

// Audio barely deflates, so entries are stored.
async function moveFilesToArchive (filePaths, archivePath) {
  writeFileSync(archivePath, '')
  const archive = new Zip((error, bytes) => {
    if (error) throw error
    appendFileSync(archivePath, bytes)
  })
  for (const filePath of filePaths) {
    const entry = new ZipPassThrough(path.basename(filePath))
    archive.add(entry)
    for await (const bytes of createReadStream(filePath, { highWaterMark: READ_BYTE_COUNT })) entry.push(bytes)
    entry.push(new Uint8Array(0), true)
    await rm(filePath)
  }
  archive.end()
}

/** Writes a ZIP with one file for each audible track. Each has `frameCount` frames, and the track's level in the unnormalized mix. */
export async function renderStems (source, { outputPath, format, frameCount, tags, workerCount, onProgress }) {
  let finishedCount = 0

  async function renderStem (track, index) {
    const stemPath = path.join(path.dirname(outputPath), `${String(index + 1).padStart(2, '0')} ${getSafeBaseName(track.name)}.${format}`)
    const chunks = mixTracks(source, { tracks: [track], workerCount: 1, minFrameCount: frameCount, maxFrameCount: frameCount })
    const stemTags = { ...tags, title: `${tags.title} (${track.name})` }
    await encodeFile(chunks, { outputPath: stemPath, format, channelCount: getChannelCount(track), tags: stemTags, workerCount: 1 })
    onProgress?.(++finishedCount / source.tracks.length)
    return stemPath
  }

  await moveFilesToArchive(await pLimit(workerCount).map(source.tracks, renderStem), outputPath)
}
