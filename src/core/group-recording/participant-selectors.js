import { createSelector } from '@reduxjs/toolkit'
import { SEGMENT_DURATION_MS } from '@roomtone/domain/assets/layout.js'
import { getGroupPositionMs } from '@roomtone/domain/group-recording.js'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectAssets } from '#core/media/selectors.js'
import { selectMembers } from '#core/project/selectors.js'
import { getPendingClipId, isPendingClip } from '#core/recording/pending-clip.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectClips } from '#core/studio/selectors.js'
import { selectTalkbackPeers } from '#core/talkback/selectors.js'

import { selectClockEstimate, selectParticipants, selectRecordings } from './selectors.js'

// Two and a half heartbeats.
const CONNECTION_TIMEOUT_MS = 25000

function getBackupMs (asset) {
  return (asset?.confirmedSegmentCount ?? 0) * SEGMENT_DURATION_MS
}

function getPeerStatus ({ participant, isConnected, talkbackState, backupMs }) {
  const isRecording = participant.state === 'recording'
  if (!isConnected) return isRecording ? 'reconnecting' : 'disconnected'
  if (participant.isMuted) return 'muted'
  if (talkbackState === 'failed') return isRecording ? 'noTalkbackRecording' : 'noTalkback'
  if (!isRecording) return 'ready'
  return backupMs > 0 ? 'backedUp' : 'recording'
}

/** Returns the other people in the joined recording: their membership, `status`, `backupMs` and pending `clip`. */
export const selectPeers = createSelector(
  [selectParticipants, selectMembers, selectUserId, selectAssets, selectClips, selectTalkbackPeers, selectClockEstimate, selectIsOffline],
  (participants, members, userId, assets, clips, talkbackPeers, clockEstimate, isOffline) => members.flatMap((member) => {
    const participant = participants.find(({ id }) => id === member.userId)
    if (!participant || member.userId === userId) return []
    const isConnected = !isOffline && (clockEstimate?.serverMs ?? 0) - participant.updatedAt < CONNECTION_TIMEOUT_MS
    const backupMs = getBackupMs(assets[participant.assetId])
    const status = getPeerStatus({ participant, isConnected, talkbackState: talkbackPeers[member.userId]?.state, backupMs })
    return [{ ...member, status, backupMs, clip: clips?.[getPendingClipId(participant.assetId)] ?? null }]
  })
)

/** Returns the peer who is recording onto a track, or undefined. */
export function selectTrackPeer (state, trackId) {
  return selectPeers(state).find((peer) => peer.clip?.trackId === trackId)
}

/** Returns `{ clip, backupMs }` for each of other people's group takes that has not arrived. */
export const selectPendingTakes = createSelector([selectClips, selectAssets, selectUserId], (clips = {}, assets, userId) => {
  return Object.values(clips)
    .filter((clip) => isPendingClip(clip) && assets[clip.assetId]?.ownerId !== userId)
    .map((clip) => ({ clip, backupMs: getBackupMs(assets[clip.assetId]) }))
})

/** Returns `{ clip, endMs }` for a stopped group take that has not arrived on a track, or undefined. */
export function selectAwaitedTake (state, trackId) {
  const clip = selectPendingTakes(state).find((take) => take.clip.trackId === trackId)?.clip
  // A clip does not name its recording, so this takes the newest one that began at or before it.
  const recording = clip && selectRecordings(state).find(({ positionMs }) => positionMs <= clip.startMs)
  return recording?.stoppedAt ? { clip, endMs: getGroupPositionMs(recording, recording.stoppedAt) } : undefined
}
