import { useMutation } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { isTransientError } from '#core/connection/call-function.js'
import { noticeShown } from '#core/notices/slice.js'

export const getErrorMessageKey = (error) => isTransientError(error) ? 'common.needsConnection' : 'common.genericError'

/**
 * Returns a React Query mutation that dispatches `createThunk(variables)`.
 * A failure shows a notice unless `options.onError` handles it.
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
