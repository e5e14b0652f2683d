import { isExportActive } from '@roomtone/domain/exports/options.js'
import { callFunction } from '#core/connection/call-function.js'
import { waitForDocument } from '#core/media/wait-for-document.js'
import { noticeShown } from '#core/notices/slice.js'
import { showNotification } from '#core/notifications/thunks.js'
import { selectExportableVersion, selectPendingUploaders } from './selectors.js'
import { exportRequested } from './slice.js'

async function announceExport ({ payload: { projectId, exportId } }, listenerApi) {
  const { dispatch, getState, extra: { appState } } = listenerApi
  const exportDocument = await waitForDocument(listenerApi, `projects/${projectId}/exports/${exportId}`, { isFinal: value => !isExportActive(value) })
  if (exportDocument === null || (appState.getIsActive() && getState().exports.isSheetOpen)) return

  const isReady = exportDocument.state === 'ready'
  const messageKey = isReady ? 'exports.readyNotification' : 'exports.failedNotification'
  const values = { title: exportDocument.title }
  const isShown = await dispatch(showNotification({ id: exportId, messageKey, values, route: `/projects/${projectId}/export` }))
  if (!isShown) dispatch(noticeShown({ messageKey: `${messageKey}.body`, values, tone: isReady ? 'success' : 'error' }))
}

function selectCanRender (state) {
  return state.exports.isSheetOpen && selectExportableVersion(state) !== null && selectPendingUploaders(state).length === 0
}

export function registerExportsListeners (startListening) {
  startListening({ actionCreator: exportRequested, effect: announceExport })

  // The server resumes a waiting export when an upload ends. Removing the clips or the member ends the wait too, and
  // if this call fails the server's periodic check notices that.
  startListening({
    predicate: (action, state, previousState) => selectCanRender(state) && !selectCanRender(previousState),
    effect: (action, { dispatch, getState }) => Promise.allSettled([dispatch(callFunction('resumeExports', { projectId: getState().media.projectId }))])
  })
}
