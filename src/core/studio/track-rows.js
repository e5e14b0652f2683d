/**
 * Lists `{ track, rowIndex }` in the order of `tracks`. While a track is dragged, `move` is `{ trackId, rowIndex }`,
 * and each `rowIndex` is the one that dropping it there would give.
 */
export function listTrackRows (tracks, move) {
  const movedTrack = tracks.find((track) => track.id === move?.trackId)
  const orderedTracks = tracks.filter((track) => track !== movedTrack)
  if (movedTrack) orderedTracks.splice(move.rowIndex, 0, movedTrack)
  return tracks.map((track) => ({ track, rowIndex: orderedTracks.indexOf(track) }))
}
