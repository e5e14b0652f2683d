import { isAnyOf } from '@reduxjs/toolkit'
import { noticeShown } from '#core/notices/slice.js'
import { requestNotificationPermission, showNotification } from '#core/notifications/thunks.js'
import { projectAccessLost, projectClosed } from '#core/project/events.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { userSignedIn } from '#core/session/slice.js'
import { runUploadStep } from './run-upload-step.js'
import { selectNextUpload, selectUploads } from './selectors.js'
import { uploadCompleted, uploadRefused, uploadStepSucceeded } from './slice.js'
import { persistUpload, restoreUploads } from './thunks.js'

// In the open Studio, the clip itself shows that it is uploaded.
async function notifyOfUpload ({ payload: { assetId, projectId, name } }, { dispatch, getState, extra: { appState } }) {
  if (appState.getIsActive() && selectOpenProjectId(getState()) === projectId) return
  await dispatch(showNotification({ id: assetId, messageKey: 'media.uploadFinished', values: { name }, route: `/projects/${projectId}` }))
}

async function offerUploadNotification (action, { dispatch, getState, getOriginalState }) {
  const projectId = selectOpenProjectId(getOriginalState())
  const isUploading = Object.values(selectUploads(getState())).some((upload) => upload.projectId === projectId && upload.state === 'uploading')
  if (!isUploading) return
  dispatch(noticeShown({ messageKey: 'media.stillUploading', tone: 'info' }))
  await dispatch(requestNotificationPermission())
}

export function registerUploadsListeners (startListening) {
  startListening({ actionCreator: uploadCompleted, effect: notifyOfUpload })
  startListening({ actionCreator: projectClosed, effect: offerUploadNotification })

  startListening({
    actionCreator: userSignedIn,
    effect: (action, { dispatch }) => dispatch(restoreUploads())
  })

  startListening({
    predicate: (action, state) => selectNextUpload(state) !== undefined,
    effect: async (action, { dispatch, getState }) => {
      const upload = selectNextUpload(getState())
      if (upload !== undefined) await dispatch(runUploadStep(upload))
    }
  })

  startListening({
    matcher: isAnyOf(uploadStepSucceeded, uploadRefused, uploadCompleted),
    effect: ({ payload }, { dispatch }) => dispatch(persistUpload(payload.assetId))
  })

  startListening({
    actionCreator: projectAccessLost,
    effect: ({ payload }, { dispatch, getState }) => {
      for (const { assetId, projectId, name, state } of Object.values(selectUploads(getState()))) {
        if (projectId === payload.projectId && state !== 'refused') dispatch(uploadRefused({ assetId, projectId, name }))
      }
    }
  })
}
