/** Like `scope.delay`, but on the injected clock. */
export function sleep (scope, durationMs) {
  return scope.pause(new Promise((resolve) => scope.extra.clock.setTimeout(resolve, durationMs)))
}
