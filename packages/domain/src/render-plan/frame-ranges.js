/** Sorts ranges, and joins those that overlap or are at most `maxGapFrames` apart. */
export function mergeFrameRanges (ranges, maxGapFrames = 0) {
  const merged = []
  for (const { startFrame, endFrame } of [...ranges].sort((left, right) => left.startFrame - right.startFrame)) {
    const last = merged.at(-1)
    if (last && startFrame - last.endFrame <= maxGapFrames) last.endFrame = Math.max(last.endFrame, endFrame)
    else merged.push({ startFrame, endFrame })
  }
  return merged
}
