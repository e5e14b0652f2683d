import { addListener } from '@reduxjs/toolkit'

/** A thunk that resolves once `predicate(state)` holds. */
export function waitForState (predicate) {
  return (dispatch, getState) => new Promise((resolve) => {
    if (predicate(getState())) return resolve()
    dispatch(addListener({
      predicate: (action, state) => predicate(state),
      effect: (action, { unsubscribe }) => {
        unsubscribe()
        resolve()
      }
    }))
  })
}
