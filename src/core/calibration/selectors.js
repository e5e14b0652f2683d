import { createSelector } from '@reduxjs/toolkit'

import { selectPreferences } from '#core/preferences/slice.js'
import { selectRoute } from '#core/recording/selectors.js'

// A calibration is stored as its difference from the round trip that the device reports, because that figure follows
// the buffering, which differs each time the streams start.

const NO_CALIBRATIONS = []

export function getPortKey ({ kind, name }) {
  return `${kind}:${name}`
}

/** Returns `[{ inputKey, outputKey, correctionMs, reportedMs }]`, newest first. */
export function selectCalibrations (state) {
  return selectPreferences(state).latencyCalibrations ?? NO_CALIBRATIONS
}

/** While the microphone is closed, this is the newest calibration of the current output. */
export function selectRouteCalibration (state) {
  const route = selectRoute(state)
  if (!route) return undefined
  return selectCalibrations(state).find(({ inputKey, outputKey }) => {
    return outputKey === getPortKey(route.output) && (!route.input || inputKey === getPortKey(route.input))
  })
}

export function selectLatencyCorrectionMs (state) {
  return selectRouteCalibration(state)?.correctionMs ?? 0
}

/** Returns `{ latencyMs, isCalibrated }`, or null until the route is known. */
export const selectCurrentLatency = createSelector([selectRoute, selectRouteCalibration], (route, calibration) => {
  if (!route) return null
  if (!calibration) return { latencyMs: Math.round(route.roundTripMs), isCalibrated: false }
  const reportedMs = route.input ? route.roundTripMs : calibration.reportedMs
  return { latencyMs: Math.round(reportedMs + calibration.correctionMs), isCalibrated: true }
})
