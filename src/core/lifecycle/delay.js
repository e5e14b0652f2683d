/** Resolves after `durationMs` on the injected clock. */
export function waitForDuration (clock, durationMs) {
  return new Promise((resolve) => clock.setTimeout(resolve, durationMs))
}

/** Like `scope.delay`, which throws once the scope is cancelled, but on the injected clock. */
export function delayScope (scope, durationMs) {
  return scope.pause(waitForDuration(scope.extra.clock, durationMs))
}
