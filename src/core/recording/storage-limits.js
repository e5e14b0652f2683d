// 24-bit audio that does not compress at all.
const WORST_BYTES_PER_MS = 144

// Enough to finish the open segment, and for the queues that save the take.
export const MIN_FREE_BYTES = 20 * 1024 * 1024

/** Returns how long a take can still run before it has to stop. */
export function getStorageTimeLeftMs (freeBytes) {
  return Math.max(0, (freeBytes - MIN_FREE_BYTES) / WORST_BYTES_PER_MS)
}
