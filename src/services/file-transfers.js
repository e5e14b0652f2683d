import { downloadFile, stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import { writeThroughTemporaryFile } from './file-system.js'
import { checkTransferStatus } from './transfer-error.js'

const PROGRESS_INTERVAL_MS = 200
const STALL_TIMEOUT_MS = 60000

export function download ({ url, path, onProgress }) {
  return writeThroughTemporaryFile(path, async (temporaryPath) => {
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only to a job that also has a begin callback.
      begin: () => onProgress?.(0),
      progress ({ bytesWritten, contentLength }) {
        if (contentLength > 0) onProgress?.(bytesWritten / contentLength)
      }
    }).promise
    checkTransferStatus('GET', statusCode)
  })
}

/** Resolves with the response's status, which iOS leaves undefined on a network failure. */
function sendFile ({ url, path, headers, onProgress }) {
  return new Promise((resolve, reject) => {
    let stallTimeoutId = null

    // An Android upload has no timeout and cannot be aborted, so a stalled one is abandoned.
    function restartStallTimeout () {
      clearTimeout(stallTimeoutId)
      stallTimeoutId = setTimeout(() => {
        if (Platform.OS === 'ios') stopUpload(job.jobId)
        reject(new Error(`PUT made no progress for ${STALL_TIMEOUT_MS} ms`))
      }, STALL_TIMEOUT_MS)
    }

    const job = uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      headers: { 'content-type': 'application/octet-stream', ...headers },
      files: [{ filename: 'body', filepath: path, filetype: headers?.['content-type'] ?? 'application/octet-stream' }],
      progress ({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
        // Every upload's listener receives the events of all uploads.
        if (jobId !== job.jobId) return
        restartStallTimeout()
        onProgress?.(totalBytesSent / totalBytesExpectedToSend)
      }
    })
    restartStallTimeout()

    // The library rejects a 4xx or 5xx response with the response in `error.result`.
    job.promise
      .then(({ statusCode }) => resolve(statusCode))
      .catch((error) => error.result ? resolve(error.result.statusCode) : reject(error))
      .finally(() => clearTimeout(stallTimeoutId))
  })
}

export async function upload (options) {
  checkTransferStatus('PUT', await sendFile(options))
}
