import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const TAG = 'roomtone'

// Android rejects both calls while the app has no activity, and there is then no screen to keep awake.
function reportFailure (error) {
  console.warn(`Keep awake failed: ${error.message}`)
}

export const keepAwake = {
  activate: () => activateKeepAwakeAsync(TAG).catch(reportFailure),
  deactivate: () => deactivateKeepAwake(TAG).catch(reportFailure)
}
