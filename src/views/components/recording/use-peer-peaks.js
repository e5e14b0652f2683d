import { useEffect, useState } from 'react'

import { usePlayheadMs, useTalkbackLevel } from '#views/hooks/use-engine-status.js'

export const PEER_PEAKS_PER_SECOND = 4
const PEAK_INTERVAL_MS = 1000 / PEER_PEAKS_PER_SECOND

/** Sketches a peer's take from their talkback level, since its real peaks stay on their phone until it ends. */
export function usePeerPeaks ({ userId, startMs }) {
  const level = useTalkbackLevel(userId)
  const playheadMs = usePlayheadMs()
  const [peaks, setPeaks] = useState([])

  useEffect(() => {
    const intervalId = setInterval(() => {
      const peakCount = Math.floor((playheadMs.value - startMs) / PEAK_INTERVAL_MS)
      const amplitude = level.value
      setPeaks((previous) => {
        if (peakCount <= previous.length) return previous
        return previous.concat(new Array(peakCount - previous.length - 1).fill(0), amplitude)
      })
    }, PEAK_INTERVAL_MS / 2)
    return () => clearInterval(intervalId)
  }, [level, playheadMs, startMs])

  return peaks
}
