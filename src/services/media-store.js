/**
 * The app's MediaStore. It holds no credentials: the backend checks access and signs a short-lived URL for each transfer.
 */
export function createMediaStore ({ backend, fileSystem }) {
  /** @param {(fraction: number) => void} onProgress */
  async function put (key, filePath, onProgress) {
    const sizeBytes = await fileSystem.getSize(filePath)
    const { url } = await backend.callFunction('createUploadUrl', { key, sizeBytes })
    await fileSystem.upload({ url, path: filePath, headers: {}, onProgress })
  }

  async function getUrls (keys) {
    const { urls } = await backend.callFunction('createDownloadUrls', { keys })
    return urls
  }

  async function getUrl (key) {
    const [url] = await getUrls([key])
    return url
  }

  /** Deletes the caller's own unfinished asset, given its storage key. */
  async function deleteMedia (key) {
    await backend.callFunction('deleteMedia', { key })
  }

  return { put, getUrl, getUrls, delete: deleteMedia }
}
