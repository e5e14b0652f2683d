import { useSelector } from 'react-redux'

import { selectTrackPeer } from '#core/group-recording/participant-selectors.js'
import { selectIsGroupRecording } from '#core/group-recording/selectors.js'
import { selectProjectState } from '#core/project/selectors.js'
import { LIVE_PEAKS_PER_SECOND, selectLivePass } from '#core/recording/live-peaks.js'
import { selectTake } from '#core/recording/selectors.js'
import { LiveClip } from '#views/components/timeline/live-clip.js'
import { useTheme } from '#views/hooks/use-theme.js'

const NO_PEAKS = []

function useTrackColor (trackId) {
  const { trackColors } = useTheme()
  return trackColors[useSelector((state) => selectProjectState(state).tracks[trackId]?.colorIndex ?? 0)]
}

function OwnClip ({ trackId }) {
  const { name, startMs, peaks } = useSelector(selectLivePass)
  const trackColor = useTrackColor(trackId)
  const color = useSelector(selectIsGroupRecording) ? trackColor : undefined
  return <LiveClip startMs={startMs} title={name} color={color} peaks={peaks} peaksPerSecond={LIVE_PEAKS_PER_SECOND} />
}

function PeerClip ({ clip }) {
  const color = useTrackColor(clip.trackId)
  return <LiveClip startMs={clip.startMs} title={clip.name} color={color} peaks={NO_PEAKS} peaksPerSecond={LIVE_PEAKS_PER_SECOND} />
}

/** The take that is being recorded onto a track, by the user or by someone in their group. */
export function RecordingClip ({ trackId }) {
  const isOwnTrack = useSelector((state) => selectTake(state)?.trackId === trackId)
  const peerClip = useSelector((state) => selectIsGroupRecording(state) ? selectTrackPeer(state, trackId)?.clip : null)
  if (isOwnTrack) return <OwnClip trackId={trackId} />
  return peerClip ? <PeerClip clip={peerClip} /> : null
}
