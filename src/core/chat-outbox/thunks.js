import { selectOpenProjectId } from '#core/project/selectors.js'
import { selectUser } from '#core/session/selectors.js'
import { messageQueued } from './slice.js'

/** Queues `text` for the open project, optionally pinned to `positionMs` on the timeline. */
export const sendMessage = ({ text, positionMs = null }) => (dispatch, getState, { createId, clock }) => {
  const { uid, displayName } = selectUser(getState())
  dispatch(messageQueued({
    projectId: selectOpenProjectId(getState()),
    clientMessageId: createId(),
    senderId: uid,
    senderName: displayName,
    text,
    positionMs,
    sentAt: clock.getTimeMs()
  }))
}
