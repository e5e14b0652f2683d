const STALL_TIMEOUT_MS = 60000

/**
 * Rejects when a transfer reports no progress for a minute. The phone's file transfers have no timeout and
 * cannot be aborted, so a stalled one is abandoned.
 *
 * @param {(onProgress: (fraction: number) => void) => Promise<void>} startTransfer
 */
export function runWithStallTimeout ({ clock, onProgress }, startTransfer) {
  return new Promise((resolve, reject) => {
    let timeoutId
    let isSettled = false

    function stopTimeout () {
      isSettled = true
      clock.clearTimeout(timeoutId)
    }

    function startTimeout () {
      timeoutId = clock.setTimeout(() => {
        stopTimeout()
        reject(new Error(`Transfer made no progress for ${STALL_TIMEOUT_MS} ms`))
      }, STALL_TIMEOUT_MS)
    }

    function handleProgress (fraction) {
      if (isSettled) return
      clock.clearTimeout(timeoutId)
      startTimeout()
      onProgress?.(fraction)
    }

    startTimeout()
    startTransfer(handleProgress).finally(stopTimeout).then(resolve, reject)
  })
}
