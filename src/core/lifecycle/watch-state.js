/** Resolves once `predicate(state)` is truthy, at once if it already is. */
export async function waitUntil (scope, predicate) {
  while (!predicate(scope.getState())) {
    await scope.condition((action, state) => Boolean(predicate(state)))
  }
  scope.throwIfCancelled()
}

/**
 * Calls `handleValue` with the selected value, and again whenever it changes, until the scope is cancelled.
 * Calls never overlap: changes during one call are merged into the next.
 */
export async function forEachValue (scope, select, handleValue) {
  while (true) {
    scope.throwIfCancelled()
    const value = select(scope.getState())
    await handleValue(value)
    await waitUntil(scope, (state) => select(state) !== value)
  }
}
