import { TICKS_PER_QUARTER_NOTE, convertTicksToMs, getBarDurationMs, parseTimeSignature } from '@roomtone/domain/time.js'

import { formatBarPosition, formatTime } from './time-format.js'

export const SNAP_IDS = {
  music: ['off', 'bar', 'quarter', 'eighth', 'eighthTriplet', 'sixteenth'],
  podcast: ['off', 'second', 'tenthSecond']
}
export const DEFAULT_SNAP_IDS = { music: 'quarter', podcast: 'off' }

export const NOTE_VALUE_TICKS = {
  quarter: TICKS_PER_QUARTER_NOTE,
  eighth: TICKS_PER_QUARTER_NOTE / 2,
  eighthTriplet: TICKS_PER_QUARTER_NOTE / 3,
  sixteenth: TICKS_PER_QUARTER_NOTE / 4,
  thirtySecond: TICKS_PER_QUARTER_NOTE / 8
}

const FIXED_SNAP_INTERVALS_MS = { off: 0, second: 1000, tenthSecond: 100 }
const MIN_LABEL_SPACING = 52
const BAR_COUNTS_PER_LABEL = [1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048]
const SECONDS_PER_LABEL = [0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1200, 1800]

export function getMeter (project) {
  const { beatsPerBar } = parseTimeSignature(project.timeSignature)
  const barMs = getBarDurationMs(project)
  return { barMs, beatMs: barMs / beatsPerBar, beatsPerBar }
}

/** Returns 0 when snapping is off. */
export function getSnapIntervalMs (project, snapId) {
  if (snapId === 'bar') return getBarDurationMs(project)
  return FIXED_SNAP_INTERVALS_MS[snapId] ?? convertTicksToMs(NOTE_VALUE_TICKS[snapId], project.tempoBpm)
}

export function snapTime (timeMs, snapIntervalMs) {
  'worklet'
  return snapIntervalMs > 0 ? Math.round(timeMs / snapIntervalMs) * snapIntervalMs : timeMs
}

export function listMultiples (interval, start, end) {
  const firstIndex = Math.max(0, Math.ceil(start / interval))
  const count = Math.max(0, Math.floor(end / interval) - firstIndex + 1)
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * interval)
}

/** Returns the shortest time between ruler labels that keeps them legible at `pixelsPerMs`. */
export function getRulerIntervalMs (project, pixelsPerMs) {
  const { barMs, beatMs } = getMeter(project)
  const intervalsMs = project.type === 'podcast'
    ? SECONDS_PER_LABEL.map((seconds) => seconds * 1000)
    : [beatMs, ...BAR_COUNTS_PER_LABEL.map((barCount) => barCount * barMs)]
  return intervalsMs.find((intervalMs) => intervalMs * pixelsPerMs >= MIN_LABEL_SPACING) ?? intervalsMs.at(-1)
}

/** Lists `{ timeMs, label }` within a render window: bars for music, minutes and seconds for a podcast. */
export function listRulerTicks (project, { pixelsPerMs, startMs, endMs }) {
  const intervalMs = getRulerIntervalMs(project, pixelsPerMs)
  const meter = getMeter(project)
  const formatLabel = project.type === 'podcast'
    ? (timeMs) => formatTime(timeMs, intervalMs < 1000 ? 1 : 0)
    : (timeMs) => formatBarPosition(timeMs, meter).replace(/\.1$/, '')
  return listMultiples(intervalMs, startMs, endMs).map((timeMs) => ({ timeMs, label: formatLabel(timeMs) }))
}
