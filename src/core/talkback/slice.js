import { createSlice } from '@reduxjs/toolkit'
import { projectClosed } from '#core/project/events.js'

const initialState = {
  isMuted: false,
  // By user id: { state: 'connecting' | 'connected' | 'failed', slot }. The slot identifies the peer to the engine.
  peers: {}
}

export const talkbackSlice = createSlice({
  name: 'talkback',
  initialState,
  reducers: {
    talkbackJoined (state) {
      state.peers = {}
    },
    talkbackLeft: () => initialState,
    talkbackMuteChanged (state, { payload: isMuted }) {
      state.isMuted = isMuted
    },
    talkbackPeerChanged (state, { payload: { userId, ...peer } }) {
      state.peers[userId] = peer
    },
    talkbackPeerLeft (state, { payload: { userId } }) {
      delete state.peers[userId]
    }
  },
  extraReducers: (builder) => builder.addCase(projectClosed, () => initialState)
})

export const { talkbackJoined, talkbackLeft, talkbackMuteChanged, talkbackPeerChanged, talkbackPeerLeft } = talkbackSlice.actions
