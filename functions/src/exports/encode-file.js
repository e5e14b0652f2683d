import { encodeMp3File } from './encode-mp3-file.js'
import { encodeWavFile } from './encode-wav-file.js'

/**
 * @typedef {object} EncodedOutput
 * @property {string} outputPath
 * @property {'wav' | 'mp3'} format
 * @property {1 | 2} channelCount
 * @property {{ title?: string, artist?: string }} tags
 * @property {number} workerCount The most threads that may encode an MP3.
 */

/**
 * Encodes on worker threads, while the caller's thread produces the next chunks.
 *
 * @param {EncodedOutput} output
 */
export function encodeFile (chunks, output) {
  return output.format === 'mp3' ? encodeMp3File(chunks, output) : encodeWavFile(chunks, output)
}
