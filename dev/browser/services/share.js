import { createElement } from '../create-element.js'

/** Stands in for the system share sheet. Resolves when it closes. */
function showShareSheet ({ description, actionLabel, onAction }) {
  return new Promise((resolve) => {
    const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: 'Share sheet' }, [
      createElement('h2', { textContent: 'Share' }),
      createElement('p', { textContent: description }),
      createElement('button', { textContent: actionLabel, onclick: onAction }),
      createElement('button', { textContent: 'Done', onclick: () => dialog.close() })
    ])
    dialog.onclose = () => {
      dialog.remove()
      resolve({ isShared: true })
    }
    document.body.append(dialog)
    dialog.showModal()
  })
}

export function createBrowserShare ({ fileSystem, clipboard, logEvent }) {
  return {
    async shareFile ({ path, fileName, mimeType }) {
      logEvent({ type: 'share', path, fileName, mimeType, sizeBytes: await fileSystem.getSize(path) })
      return showShareSheet({
        description: fileName,
        actionLabel: 'Save file',
        onAction: () => fileSystem.saveToDevice({ path, fileName })
      })
    },

    shareText ({ text, title }) {
      logEvent({ type: 'share', text, title })
      return showShareSheet({ description: text, actionLabel: 'Copy', onAction: () => clipboard.setText(text) })
    }
  }
}
