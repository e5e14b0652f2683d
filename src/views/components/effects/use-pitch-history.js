import { useEffect, useState } from 'react'

import { useEffectMeters } from '#views/hooks/use-engine-status.js'

export const HISTORY_LENGTH = 60
const SAMPLE_INTERVAL_MS = 50

/** The tuner's latest readings, oldest first: `{ sungPitch, correctedPitch }`, or null where nobody sang. */
export function usePitchHistory (effectId) {
  const meters = useEffectMeters(effectId)
  const [history, setHistory] = useState(() => Array(HISTORY_LENGTH).fill(null))

  useEffect(() => {
    const intervalId = setInterval(() => {
      const [sungPitch, correctedPitch] = meters.value
      const reading = sungPitch > 0 ? { sungPitch, correctedPitch } : null
      // Keeping the same array in silence avoids a render.
      setHistory((readings) => reading || readings.some(Boolean) ? [...readings.slice(1), reading] : readings)
    }, SAMPLE_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [meters])

  return history
}
