import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { userSignedOut } from '#core/session/slice.js'

import { connectionRestored } from './slice.js'

const FIRST_DELAY_MS = 1000
const MAX_DELAY_MS = 30000

function getBackoffDelayMs (failureCount) {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
}

/** Resolves after the delay for `failureCount` failures in a row, or earlier when the connection returns or the user signs out. */
export function waitForRetry (failureCount) {
  return (dispatch, getState, { clock }) => new Promise((resolve) => {
    const timer = clock.setTimeout(endWait, getBackoffDelayMs(failureCount))
    const removeListener = dispatch(addListener({ matcher: isAnyOf(connectionRestored, userSignedOut), effect: endWait }))

    function endWait () {
      clock.clearTimeout(timer)
      removeListener()
      resolve()
    }
  })
}
