import { checkTransferStatus } from '#services/transfer-error.js'

/** The download and upload of the fileSystem service, over fetch. Progress is reported once, at the end. */
export function createFetchTransfers ({ readBytes, writeBytes }) {
  return {
    async download ({ url, path, onProgress }) {
      const response = await fetch(url)
      checkTransferStatus('GET', response.status)
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()))
      onProgress?.(1)
    },

    async upload ({ url, path, headers, onProgress }) {
      const response = await fetch(url, { method: 'PUT', headers, body: await readBytes(path) })
      checkTransferStatus('PUT', response.status)
      onProgress?.(1)
    }
  }
}
