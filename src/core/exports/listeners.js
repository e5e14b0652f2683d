import { isExportActive } from '@roomtone/domain/exports/options.js'
import { callFunction } from '#core/connection/call-function.js'
import { waitForDocument } from '#core/media/wait-for-document.js'
import { noticeShown } from '#core/notices/slice.js'
import { showNotification } from '#core/notifications/thunks.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { selectExportableVersion, selectPendingUploaders } from './selectors.js'
import { exportRequested } from './slice.js'

// A running task updates its export every second.
const TASK_SILENCE_TIMEOUT_MS = 60000

// The server also checks for stalled exports periodically, so this call may fail.
function resumeExports (projectId) {
  return (dispatch) => Promise.allSettled([dispatch(callFunction('resumeExports', { projectId }))])
}

/** Resolves with the finished export or null, and asks the server to resume it when its task goes silent. */
async function followExport (listenerApi, { projectId, exportId }) {
  const { dispatch, extra: { clock } } = listenerApi
  let timeoutId = null
  const exportDocument = await waitForDocument(listenerApi, `projects/${projectId}/exports/${exportId}`, {
    isFinal: (value) => !isExportActive(value),
    onChange: () => {
      clock.clearTimeout(timeoutId)
      timeoutId = clock.setTimeout(() => dispatch(resumeExports(projectId)), TASK_SILENCE_TIMEOUT_MS)
    }
  })
  clock.clearTimeout(timeoutId)
  return exportDocument
}

async function announceExport ({ payload: { projectId, exportId } }, listenerApi) {
  const { dispatch, getState, extra: { appState } } = listenerApi
  const exportDocument = await followExport(listenerApi, { projectId, exportId })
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

  // The server resumes a waiting export when an upload ends. Removing the clips or the member ends the wait too.
  startListening({
    predicate: (action, state, previousState) => selectCanRender(state) && !selectCanRender(previousState),
    effect: (action, { dispatch, getState }) => dispatch(resumeExports(selectOpenProjectId(getState())))
  })
}
