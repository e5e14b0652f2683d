import { selectOutboxMessages } from '#core/chat-outbox/slice.js'
import { selectUnsentOperationCount } from '#core/sync/selectors.js'
import { selectUnsentTakeCount } from '#core/uploads/selectors.js'

export function selectHasUnsentWork (state) {
  return selectUnsentOperationCount(state) > 0 || selectUnsentTakeCount(state) > 0 || selectOutboxMessages(state).length > 0
}
