const padTwoDigits = (value) => String(value).padStart(2, '0')

/** Formats `durationMs` as `m:ss`. */
export function formatDuration (durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000)
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`
}
