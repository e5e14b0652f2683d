import { createSelector } from '@reduxjs/toolkit'
import { convertTicksToMs, getTicksPerBeat, parseTimeSignature, SAMPLE_RATE } from '@roomtone/domain/time.js'
import { selectPlaybackInstruments, selectPlaybackLoops } from '#core/catalog/selectors.js'
import { selectPlaybackAssets } from '#core/media/selectors.js'
import { selectProject, selectProjectState } from '#core/project/selectors.js'
import { selectIsMetronomeEnabled } from './selectors.js'

const selectAudibleState = createSelector([selectProjectState, (state) => state.playback.silencedTrackId], (projectState, trackId) => {
  if (projectState === null || trackId === null) return projectState
  const clips = Object.entries(projectState.clips).filter(([, clip]) => clip.trackId !== trackId)
  return { ...projectState, clips: Object.fromEntries(clips) }
})

/** Returns the argument of compileRenderPlan, or null while no project is loaded. */
export const selectPlanInputs = createSelector(
  [selectAudibleState, selectPlaybackAssets, selectPlaybackLoops, selectPlaybackInstruments],
  (state, assets, loops, instruments) => state && { state, media: { assets, loops, instruments } }
)

export const selectMetronome = createSelector(
  [(state) => selectProject(state)?.tempoBpm, (state) => selectProject(state)?.timeSignature, selectIsMetronomeEnabled],
  (tempoBpm, timeSignature, isEnabled) => {
    if (tempoBpm === undefined) return null
    const beatFrames = (convertTicksToMs(getTicksPerBeat(timeSignature), tempoBpm) * SAMPLE_RATE) / 1000
    return { isEnabled, beatFrames, beatsPerBar: parseTimeSignature(timeSignature).beatsPerBar }
  }
)
