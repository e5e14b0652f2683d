import { selectOpenProjectId } from '#core/project/selectors.js'
import { getMessagesPath, PAGE_SIZE } from './message.js'
import { selectSentMessages } from './selectors.js'
import { olderMessagesReceived } from './slice.js'

export const loadOlderMessages = () => async (dispatch, getState, { backend }) => {
  const projectId = selectOpenProjectId(getState())
  const [oldestMessage] = selectSentMessages(getState())
  const olderMessages = await backend.getDocuments({
    path: getMessagesPath(projectId),
    // sentAt has lost its sub-millisecond part here, so the bound includes the whole millisecond.
    where: [['sentAt', '<', backend.createTimestamp(Math.floor(oldestMessage.sentAt) + 1)]],
    orderBy: [['sentAt', 'desc']],
    limit: PAGE_SIZE
  })
  if (selectOpenProjectId(getState()) === projectId) dispatch(olderMessagesReceived(olderMessages))
}
