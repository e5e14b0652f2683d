import { clearCatalogDownloads, getCatalogDownloadBytes } from '#core/catalog/downloads.js'
import { clearDownloads, getDownloadedBytes } from '#core/media/thunks.js'

export const getAllDownloadedBytes = () => async (dispatch) => {
  const [recordingBytes, catalogBytes] = await Promise.all([dispatch(getDownloadedBytes()), dispatch(getCatalogDownloadBytes())])
  return recordingBytes + catalogBytes
}

export const clearAllDownloads = () => (dispatch) => Promise.all([dispatch(clearDownloads()), dispatch(clearCatalogDownloads())])
