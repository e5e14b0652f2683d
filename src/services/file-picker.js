import { getDocumentAsync } from 'expo-document-picker'

export function createFilePicker ({ localFiles }) {
  return {
    /** Resolves with a copy of the chosen file in the caches, or with null if the user cancels. */
    async pickAudioFile () {
      // Any type is offered because audio files often carry a wrong one. The server checks the content.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
      if (canceled) return null

      const [{ uri, name, mimeType }] = assets
      const path = decodeURIComponent(uri.replace(/^file:\/\//, ''))
      return { path, name, mimeType, sizeBytes: await localFiles.getSize(path) }
    }
  }
}
