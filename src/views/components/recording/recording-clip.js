import { shallowEqual, useSelector } from 'react-redux'

import { selectAwaitedTake, selectTrackPeer } from '#core/group-recording/participant-selectors.js'
import { selectIsGroupRecording } from '#core/group-recording/selectors.js'
import { selectProjectState } from '#core/project/selectors.js'
import { selectLivePass } from '#core/recording/live-peaks.js'
import { selectTake } from '#core/recording/selectors.js'
import { LiveClip } from '#views/components/timeline/live-clip.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { AwaitedClip } from './awaited-clip.js'
import { PEER_PEAKS_PER_SECOND, usePeerPeaks } from './use-peer-peaks.js'

function useTrackColor (trackId) {
  const { trackColors } = useTheme()
  return trackColors[useSelector((state) => selectProjectState(state).tracks[trackId]?.colorIndex ?? 0)]
}

function OwnClip ({ trackId }) {
  const pass = useSelector(selectLivePass)
  const trackColor = useTrackColor(trackId)
  const color = useSelector(selectIsGroupRecording) ? trackColor : undefined
  return pass && <LiveClip startMs={pass.startMs} title={pass.name} color={color} peaks={pass.peaks} peaksPerSecond={pass.peaksPerSecond} />
}

function PeerClip ({ userId, clip }) {
  const peaks = usePeerPeaks({ userId, startMs: clip.startMs })
  const color = useTrackColor(clip.trackId)
  return <LiveClip startMs={clip.startMs} title={clip.name} color={color} peaks={peaks} peaksPerSecond={PEER_PEAKS_PER_SECOND} />
}

/** The take that is being recorded onto a track, by the user or by someone in their group, or that has yet to arrive. */
export function RecordingClip ({ trackId }) {
  const isOwnTrack = useSelector((state) => selectTake(state)?.trackId === trackId)
  const peer = useSelector((state) => selectIsGroupRecording(state) ? selectTrackPeer(state, trackId) : undefined, shallowEqual)
  const awaitedTake = useSelector((state) => selectAwaitedTake(state, trackId), shallowEqual)
  const color = useTrackColor(trackId)
  if (isOwnTrack) return <OwnClip trackId={trackId} />
  if (awaitedTake) return <AwaitedClip {...awaitedTake} color={color} />
  return peer ? <PeerClip key={peer.clip.id} userId={peer.userId} clip={peer.clip} /> : null
}
