import { isAnyOf } from '@reduxjs/toolkit'
import { findActiveRanges } from '@roomtone/domain/render-plan/find-active-ranges.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { runWhileProjectOpen } from '#core/lifecycle/scopes.js'
import { projectAccessLost } from '#core/project/events.js'
import { projectRequested } from '#core/project/slice.js'
import { uploadCompleted } from '#core/uploads/slice.js'
import { downloadSegments } from './download-segments.js'
import { selectAssetIdWithoutActiveRanges, selectQueuedSegments } from './download-selectors.js'
import { warmUpUrlSigning } from './download-urls.js'
import { selectPeaksVersion } from './selectors.js'
import { activeRangesFound, assetsReceived, downloadRetryElapsed, segmentDownloadFailed } from './slice.js'
import { loadPeaks } from './thunks.js'
import { deleteProjectDownloads, saveAssetList, watchAssets } from './watch-assets.js'

const DOWNLOAD_BATCH_SIZE = 4
const RETRY_DELAY_MS = 10000

function selectHasQueuedSegments (state) {
  return !selectIsOffline(state) && selectQueuedSegments(state).length > 0
}

function downloadNextBatch (dispatch, getState) {
  return dispatch(downloadSegments(selectQueuedSegments(getState()).slice(0, DOWNLOAD_BATCH_SIZE)))
}

async function findNextActiveRanges (dispatch, getState) {
  const assetId = selectAssetIdWithoutActiveRanges(getState())
  const peaksVersion = selectPeaksVersion(getState(), assetId)
  const ranges = await dispatch(loadPeaks(assetId)).then(findActiveRanges, () => null)
  dispatch(activeRangesFound({ assetId, peaksVersion, ranges }))
}

/** Returns listener options that run the thunk `runNextJob`, one run at a time, for as long as `selectHasJob` holds. */
function createQueueListener (selectHasJob, runNextJob) {
  return {
    predicate: (action, state) => selectHasJob(state),
    effect: async (action, { dispatch, getState, subscribe, unsubscribe }) => {
      unsubscribe()
      try {
        while (selectHasJob(getState())) await dispatch(runNextJob)
      } finally {
        subscribe()
      }
    }
  }
}

export function registerMediaListeners (startListening) {
  runWhileProjectOpen(startListening, watchAssets)
  startListening({ matcher: isAnyOf(assetsReceived, uploadCompleted), effect: saveAssetList })
  startListening({ actionCreator: projectAccessLost, effect: deleteProjectDownloads })
  startListening({
    predicate: (action, state) => projectRequested.match(action) && !selectIsOffline(state),
    effect: ({ payload: { projectId } }, { extra: { mediaStore } }) => warmUpUrlSigning({ mediaStore, projectId })
  })
  startListening(createQueueListener(selectHasQueuedSegments, downloadNextBatch))
  startListening(createQueueListener((state) => selectAssetIdWithoutActiveRanges(state) !== undefined, findNextActiveRanges))

  startListening({
    predicate: (action) => segmentDownloadFailed.match(action) || (activeRangesFound.match(action) && action.payload.ranges === null),
    effect: (action, { dispatch, subscribe, unsubscribe, extra: { clock } }) => {
      unsubscribe()
      clock.setTimeout(() => {
        subscribe()
        dispatch(downloadRetryElapsed())
      }, RETRY_DELAY_MS)
    }
  })
}
