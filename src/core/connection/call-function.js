import { reportServerReachability } from './slice.js'

const UNREACHABLE_CODES = ['unavailable', 'deadline-exceeded']

/** Whether the same call can succeed later. Only a refusal by one of our functions, which has a `reason`, is final. */
export function isTransientError (error) {
  return !error.reason
}

/** Calls a Cloud Function, and feeds the outcome to the offline flag. */
export function callFunction (name, data, options) {
  return async (dispatch, getState, { backend }) => {
    try {
      const result = await backend.callFunction(name, data, options)
      dispatch(reportServerReachability(true))
      return result
    } catch (error) {
      dispatch(reportServerReachability(!isTransientError(error) || !UNREACHABLE_CODES.includes(error.code)))
      throw error
    }
  }
}
