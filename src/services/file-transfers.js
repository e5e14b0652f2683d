import { checkTransferStatus } from './transfer-error.js'

const PROGRESS_INTERVAL_MS = 200
const DOWNLOAD_TIMEOUT_MS = 60000

/** The download and upload of the fileSystem service. `nativeFiles` is the react-native-fs module. */
export function createFileTransfers ({ nativeFiles, localFiles }) {
  /** Resolves with the response's status. */
  function receiveFile ({ url, path, onProgress }) {
    return new Promise((resolve, reject) => {
      const job = nativeFiles.downloadFile({
        fromUrl: url,
        toFile: path,
        cacheable: false,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress ({ bytesWritten, contentLength }) {
          if (contentLength > 0) onProgress?.(bytesWritten / contentLength)
        },
        // When iOS could resume a failed download, it calls this and leaves the job's promise pending.
        resumable: () => reject(new Error('GET was interrupted before the end of the response'))
      })
      job.promise.then(({ statusCode }) => resolve(statusCode), reject)
    })
  }

  function download ({ url, path, onProgress }) {
    return localFiles.writeThroughTemporaryFile(path, async (temporaryPath) => {
      checkTransferStatus('GET', await receiveFile({ url, path: temporaryPath, onProgress }))
    })
  }

  /** Resolves with the response's status, which iOS leaves undefined on a network failure. Android has no timeout. */
  async function sendFile ({ url, path, headers, onProgress }) {
    const contentType = headers?.['content-type'] ?? 'application/octet-stream'
    const job = nativeFiles.uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      headers: { ...headers, 'content-type': contentType },
      files: [{ filename: 'body', filepath: path, filetype: contentType }],
      progress ({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
        // Every upload's listener receives the events of all uploads.
        if (jobId === job.jobId) onProgress?.(totalBytesSent / totalBytesExpectedToSend)
      }
    })

    // The library rejects a 4xx or 5xx response with the response in `error.result`.
    const { statusCode } = await job.promise.catch((error) => error.result ?? Promise.reject(error))
    return statusCode
  }

  async function upload (options) {
    checkTransferStatus('PUT', await sendFile(options))
  }

  return { download, upload }
}
