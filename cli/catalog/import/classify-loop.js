import { SEGMENT_DURATION_MS } from '@roomtone/domain/assets/layout.js'
import { parseLoopName } from './parse-loop-name.js'

const MS_PER_BAR_AT_ONE_BPM = 240_000
// The build resamples a file to its exact length, and this much changes its pitch by under 9 cents.
const MAX_LENGTH_ERROR_RATIO = 0.005

const FAILURE_REASONS = {
  empty: 'it is empty',
  truncated: 'it is cut short',
  notAudio: 'it is not audio',
  tooLong: `it is longer than ${SEGMENT_DURATION_MS / 1000} s`
}

function listFittingTempos (bpmCandidates, durationMs) {
  return bpmCandidates.flatMap((bpm) => {
    const exactBarCount = durationMs * bpm / MS_PER_BAR_AT_ONE_BPM
    const bars = Math.round(exactBarCount)
    return Math.abs(exactBarCount / bars - 1) <= MAX_LENGTH_ERROR_RATIO ? [{ bpm, bars }] : []
  })
}

/**
 * @param {{ durationMs?: number, failureReason?: string }} options.inspection the result of inspectSource
 * @returns {{ loop: object } | { reason: string }}
 */
export function classifyLoop ({ relativePath, inspection, defaultGenre }) {
  const { durationMs, failureReason } = inspection
  if (failureReason) return { reason: FAILURE_REASONS[failureReason] }

  const { name, genre, instrument, isPitched, key, bpmCandidates } = parseLoopName(relativePath)
  if (bpmCandidates.length === 0) return { reason: 'its name gives no tempo' }
  if (!instrument) return { reason: 'its name gives no instrument' }
  if (isPitched && !key) return { reason: 'its name gives no key, or more than one' }
  if (!genre && !defaultGenre) return { reason: 'its name gives no genre; pass --genre' }

  const tempos = listFittingTempos(bpmCandidates, durationMs)
  if (tempos.length === 0) return { reason: `${durationMs} ms is not a whole number of 4/4 bars at ${bpmCandidates.join(' or ')} bpm` }
  if (tempos.length > 1) return { reason: `its tempo could be ${tempos.map(({ bpm }) => bpm).join(' or ')} bpm` }

  const [{ bpm, bars }] = tempos
  if (bars * MS_PER_BAR_AT_ONE_BPM / bpm > SEGMENT_DURATION_MS) return { reason: FAILURE_REASONS.tooLong }
  return { loop: { name, setName: null, genre: genre ?? defaultGenre, instrument, bpm, key, bars } }
}
