import { createElement } from '../create-element.js'

function chooseFile () {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', onchange: () => resolve(input.files[0]), oncancel: () => resolve(null) })
    input.click()
  })
}

export function createBrowserFilePicker ({ fileSystem }) {
  return {
    async pickAudioFile () {
      const file = await chooseFile()
      if (!file) return null

      const path = `${fileSystem.cachesDirectory}/picked/${crypto.randomUUID()}`
      await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()))
      return { path, name: file.name, sizeBytes: file.size, mimeType: file.type }
    }
  }
}
