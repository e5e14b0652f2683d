import { createSelector } from '@reduxjs/toolkit'
import { connectionRestored, selectIsOffline } from '#core/connection/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { userSignedIn } from '#core/session/slice.js'
import { loadCatalogItem } from './downloads.js'
import { listStoredItems } from './item-files.js'
import { selectCatalogDownload } from './selectors.js'
import { itemDownloadFailed, storedItemsFound } from './slice.js'

const RETRY_DELAY_MS = 15_000

function listItems (kind, ids) {
  return [...new Set(ids)].filter(Boolean).map((id) => ({ kind, id }))
}

const selectUsedItems = createSelector(
  [(state) => selectProjectState(state)?.tracks, (state) => selectProjectState(state)?.clips],
  (tracks = {}, clips = {}) => [
    ...listItems('instrument', Object.values(tracks).map((track) => track.instrumentId)),
    ...listItems('loop', Object.values(clips).map((clip) => clip.loopId))
  ]
)

function loadUsedItems ({ dispatch, getState }) {
  for (const item of selectUsedItems(getState())) dispatch(loadCatalogItem(item))
}

export function registerCatalogListeners (startListening) {
  startListening({
    actionCreator: userSignedIn,
    effect: async (action, { dispatch, extra }) => {
      dispatch(storedItemsFound(await listStoredItems(extra.fileSystem)))
    }
  })

  startListening({
    predicate: (action, state, previousState) =>
      connectionRestored.match(action) || selectProjectState(state) !== selectProjectState(previousState),
    effect: (action, listenerApi) => loadUsedItems(listenerApi)
  })

  startListening({
    actionCreator: itemDownloadFailed,
    effect: ({ payload: { kind, id } }, { dispatch, extra, getState }) => {
      const needsRetry = () =>
        !selectIsOffline(getState()) &&
        selectCatalogDownload(getState(), kind, id).status === 'failed' &&
        selectUsedItems(getState()).some((item) => item.kind === kind && item.id === id)
      if (!needsRetry()) return
      extra.clock.setTimeout(() => {
        if (needsRetry()) dispatch(loadCatalogItem({ kind, id }))
      }, RETRY_DELAY_MS)
    }
  })
}
