/** Formats `timeMs` as minutes and seconds, truncated to `fractionDigitCount` decimals: "24:13.5". */
export function formatTime (timeMs, fractionDigitCount = 0) {
  'worklet'
  const wholeMs = Math.max(0, Math.round(timeMs))
  const minutes = Math.floor(wholeMs / 60000)
  const seconds = String(Math.floor(wholeMs / 1000) % 60).padStart(2, '0')
  if (fractionDigitCount === 0) return `${minutes}:${seconds}`

  const fraction = String(wholeMs % 1000).padStart(3, '0').slice(0, fractionDigitCount)
  return `${minutes}:${seconds}.${fraction}`
}

/** Returns the 1-based bar and beat that contain `timeMs`. */
export function getBarPosition (timeMs, { beatMs, beatsPerBar }) {
  'worklet'
  // Positions are rounded to whole milliseconds, so a position on a beat can precede it by 0.5 ms.
  const beatIndex = Math.floor((Math.max(0, timeMs) + 0.5) / beatMs)
  return { bar: Math.floor(beatIndex / beatsPerBar) + 1, beat: (beatIndex % beatsPerBar) + 1 }
}

/** Formats `timeMs` as its bar and beat: "6.4". */
export function formatBarPosition (timeMs, meter) {
  'worklet'
  const { bar, beat } = getBarPosition(timeMs, meter)
  return `${bar}.${beat}`
}
