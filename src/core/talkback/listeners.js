import { createSelector } from '@reduxjs/toolkit'
import { playTalkbackPacket, setTalkbackMode, subscribeToTalkbackPackets } from '@roomtone/native-audio/talkback-client.js'
import { watchQuery } from '#core/connection/subscriptions.js'
import { runBetween } from '#core/lifecycle/run-between.js'
import { forEachValue } from '#core/lifecycle/watch-state.js'
import { projectClosed } from '#core/project/events.js'
import { selectMembers } from '#core/project/selectors.js'
import { selectIsSpeakerOutput } from '#core/recording/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { userSignedOut } from '#core/session/slice.js'
import { createMesh } from './mesh.js'
import { selectIsTalkbackMuted } from './selectors.js'
import { talkbackJoined, talkbackLeft, talkbackPeerChanged, talkbackPeerLeft } from './slice.js'

const selectTalkbackMode = createSelector(
  [selectIsTalkbackMuted, selectIsSpeakerOutput],
  (isMuted, isOnSpeaker) => ({ isSending: !isMuted, isOnSpeaker })
)

// A write fails only after access to the project is lost, and peers then report the connection as failed.
function warnOfSignalFailure (error) {
  console.warn(`A talkback signal was not written: ${error.message}`)
}

function runTalkback (scope, { projectId, sessionId }) {
  const { audioEngine, backend } = scope.extra
  const userId = selectUserId(scope.getState())
  const collectionPath = `projects/${projectId}/talkbackSignals`
  const signalPath = `${collectionPath}/${userId}`

  const mesh = createMesh(scope.extra, {
    userId,
    onSignal (signal) {
      backend.setDocument(signalPath, { ...signal, sessionId, updatedAt: backend.createServerTimestamp() }).catch(warnOfSignalFailure)
    },
    onPeerChange: (peer) => scope.dispatch(talkbackPeerChanged(peer)),
    onPeerLeft: (peer) => scope.dispatch(talkbackPeerLeft(peer)),
    onPacket: (packet) => playTalkbackPacket(audioEngine, packet)
  })

  // A removed member's signal can outlive their membership, and they must not keep listening.
  let signals = []
  function updatePeers () {
    const memberIds = selectMembers(scope.getState()).map((member) => member.userId)
    mesh.receiveSignals(signals.filter((signal) => memberIds.includes(signal.id)))
  }

  scope.addCleanup(scope.dispatch(watchQuery({ path: collectionPath, where: [['sessionId', '==', sessionId]] }, (documents) => {
    signals = documents
    updatePeers()
  })))
  scope.addCleanup(subscribeToTalkbackPackets(audioEngine, mesh.sendPacket))
  scope.addCleanup(() => {
    mesh.close()
    setTalkbackMode(audioEngine, { isSending: false, isOnSpeaker: false })
    backend.deleteDocument(signalPath).catch(warnOfSignalFailure)
  })

  return Promise.all([
    forEachValue(scope, selectMembers, updatePeers),
    forEachValue(scope, selectTalkbackMode, (mode) => setTalkbackMode(audioEngine, mode))
  ])
}

export function registerTalkbackListeners (startListening) {
  runBetween(startListening, { start: talkbackJoined, ends: [talkbackLeft, projectClosed, userSignedOut] }, runTalkback)
}
