import { createSelector } from '@reduxjs/toolkit'

import { selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectSelectedClip } from '#core/studio/selectors.js'
import { clipSelected } from '#core/studio/slice.js'

/** Returns `{ clip, isChosen }` for each pass of the selected clip's loop recording, in the order recorded. */
export const selectPasses = createSelector([selectProjectState, selectSelectedClip], (projectState, selectedClip) => {
  if (!selectedClip?.takeGroupId) return []
  const clips = Object.values(projectState.clips)
    .filter((clip) => clip.takeGroupId === selectedClip.takeGroupId && clip.trackId === selectedClip.trackId)
    .sort((first, second) => first.offsetMs - second.offsetMs)
  const isCovered = (clip) => clips.some((other) => other.stackOrder > clip.stackOrder && isOverlapping(other, clip))
  return clips.map((clip) => ({ clip, isChosen: !isCovered(clip) }))
})

function isOverlapping (first, second) {
  return first.startMs < second.startMs + second.lengthMs && second.startMs < first.startMs + first.lengthMs
}

export function choosePass ({ id, trackId }) {
  return (dispatch) => {
    dispatch(submitOperation({ type: 'bringClipToFront', clipId: id }))
    dispatch(clipSelected({ clipId: id, trackId }))
  }
}

export function deleteOtherPasses () {
  return (dispatch, getState) => {
    const operations = selectPasses(getState())
      .filter(({ isChosen }) => !isChosen)
      .map(({ clip }) => ({ type: 'deleteClip', clipId: clip.id }))
    if (operations.length > 0) dispatch(submitOperation({ type: 'batch', operations }))
  }
}
