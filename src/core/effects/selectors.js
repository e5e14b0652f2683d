import { createSelector } from '@reduxjs/toolkit'
import { listTrackEffects } from '@roomtone/domain/project-state.js'

import { selectProjectState } from '#core/project/selectors.js'

/** The track's effects in chain order. */
export const selectTrackEffects = createSelector(
  [(state) => selectProjectState(state)?.effects, (state, trackId) => trackId],
  (effects = {}, trackId) => listTrackEffects({ effects }, trackId)
)
