import { createSelector } from '@reduxjs/toolkit'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectMembers, selectOpenProjectId } from '#core/project/selectors.js'

const NO_ENTRIES = {}

export function selectPresenceEntries (state, projectId) {
  if (selectIsOffline(state)) return NO_ENTRIES
  return state.presence.entriesByProjectId[projectId] ?? NO_ENTRIES
}

export const selectOnlinePeers = createSelector(
  [selectMembers, (state) => selectPresenceEntries(state, selectOpenProjectId(state))],
  (members, entries) => members
    .filter((member) => member.userId in entries)
    .map((member) => ({ ...member, ...entries[member.userId] }))
)

/** Maps the id of each clip that a peer has selected to that peer. */
export const selectPeerSelections = createSelector(
  [selectOnlinePeers],
  (peers) => Object.fromEntries(peers.filter((peer) => peer.selectedClipId).map((peer) => [peer.selectedClipId, peer]))
)
