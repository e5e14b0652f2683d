import { isDrumKit } from '@roomtone/domain/catalog/drum-map.js'

export function getTrackIcon (track) {
  if (track.kind === 'loop') return 'repeat'
  if (track.kind === 'instrument') return isDrumKit(track.instrumentId) ? 'dots-grid' : 'piano'
  return track.duckingDb > 0 ? 'music-note' : 'microphone'
}
