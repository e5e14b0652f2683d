export const selectIsPlaying = (state) => state.playback.isPlaying
export const selectIsPlayingForRecording = (state) => state.playback.isRecording
export const selectTransportRequestCount = (state) => state.playback.requestCount
export const selectLoopRegion = (state) => state.playback.loopRegion
export const selectIsLoopEnabled = (state) => state.playback.isLoopEnabled
export const selectIsMetronomeEnabled = (state) => state.playback.isMetronomeEnabled

/** Returns the position of the last start, stop or seek. The getPlayheadMs thunk gives the live one. */
export const selectPositionMs = (state) => state.playback.positionMs

/** Returns the region that playback repeats, or null. */
export function selectActiveLoopRegion (state) {
  const isLooping = state.playback.isLoopingOverride ?? selectIsLoopEnabled(state)
  return isLooping ? selectLoopRegion(state) : null
}
