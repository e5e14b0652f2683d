import { userSignedOut } from './slice.js'

export function registerSessionListeners (startListening) {
  startListening({
    actionCreator: userSignedOut,
    effect: (action, { extra }) => extra.queryClient.clear()
  })
}
