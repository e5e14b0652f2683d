export const selectTalkbackPeers = (state) => state.talkback.peers
export const selectIsTalkbackMuted = (state) => state.talkback.isMuted
