import { useMutation } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { noticeShown } from '#core/notices/slice.js'

const CONNECTION_ERROR_CODES = ['unavailable', 'deadline-exceeded', 'auth/network-request-failed']

export const getErrorMessageKey = (error) => CONNECTION_ERROR_CODES.includes(error.code) ? 'common.needsConnection' : 'common.genericError'

/**
 * Returns a React Query mutation that dispatches `createThunk(variables)`.
 * A failure shows a notice unless `options` has `onError`. Pass `onError: undefined` to render `error` instead.
 */
export function useServerAction (createThunk, options) {
  const dispatch = useDispatch()
  return useMutation({
    mutationFn: (variables) => dispatch(createThunk(variables)),
    networkMode: 'always',
    onError: (error) => dispatch(noticeShown({ messageKey: getErrorMessageKey(error), tone: 'error' })),
    ...options
  })
}
