import { useDispatch, useSelector } from 'react-redux'

import { selectLoopFilters } from '#core/catalog/selectors.js'
import { loopFiltersChanged } from '#core/catalog/slice.js'

export function useLoopFilters () {
  const dispatch = useDispatch()
  const filters = useSelector(selectLoopFilters)
  return {
    filters,
    changeFilters: (changes) => dispatch(loopFiltersChanged({ ...filters, ...changes })),
    replaceFilters: (nextFilters) => dispatch(loopFiltersChanged(nextFilters))
  }
}
