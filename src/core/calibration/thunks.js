import { probeLatency } from '@roomtone/native-audio/capture-client.js'

import { preferencesChanged } from '#core/preferences/slice.js'
import { closeMicrophone, openMicrophone } from '#core/recording/input-thunks.js'
import { selectIsInputOpen, selectRoute } from '#core/recording/selectors.js'

import { evaluateProbes, PROBE_COUNT } from './evaluate-probes.js'
import { getPortKey, selectCalibrations, selectCurrentLatency, selectLatencyCorrectionMs, selectRouteCalibration } from './selectors.js'
import {
  calibrationCleared,
  calibrationFailed,
  calibrationStarted,
  calibrationSucceeded,
  probeCompleted,
  selectCalibrationRun
} from './slice.js'

export const MAX_LATENCY_MS = 750

function selectOtherCalibrations (state) {
  return selectCalibrations(state).filter((calibration) => calibration !== selectRouteCalibration(state))
}

function getRouteKeys ({ input, output }) {
  return { inputKey: input && getPortKey(input), outputKey: getPortKey(output) }
}

function storeCorrection (correctionMs) {
  return (dispatch, getState) => {
    const route = selectRoute(getState())
    const calibration = { ...getRouteKeys(route), correctionMs, reportedMs: route.roundTripMs }
    dispatch(preferencesChanged({ latencyCalibrations: [calibration, ...selectOtherCalibrations(getState())] }))
  }
}

export function calibrateLatency () {
  return async (dispatch, getState, { audioEngine, createId }) => {
    if (!await dispatch(openMicrophone())) return
    const runId = createId()
    dispatch(calibrationStarted({ runId }))
    const { inputKey, outputKey } = getRouteKeys(selectRoute(getState()))
    const probes = []
    while (probes.length < PROBE_COUNT) {
      const probe = await probeLatency(audioEngine)
      if (selectCalibrationRun(getState()).runId !== runId) return
      const routeKeys = getRouteKeys(selectRoute(getState()))
      if (!probe || routeKeys.inputKey !== inputKey || routeKeys.outputKey !== outputKey) {
        dispatch(calibrationFailed('interrupted'))
        return
      }
      probes.push(probe)
      dispatch(probeCompleted())
    }
    const { correctionMs, failure } = evaluateProbes(probes)
    if (!failure) dispatch(storeCorrection(correctionMs))
    dispatch(failure ? calibrationFailed(failure) : calibrationSucceeded())
  }
}

/** The microphone is opened first, because only then is the route known. */
export function adjustLatency (changeMs) {
  return async (dispatch, getState) => {
    if (!selectIsInputOpen(getState()) && !await dispatch(openMicrophone())) return
    const latencyMs = selectCurrentLatency(getState()).latencyMs + changeMs
    if (latencyMs < 0 || latencyMs > MAX_LATENCY_MS) return
    dispatch(storeCorrection(selectLatencyCorrectionMs(getState()) + changeMs))
    dispatch(calibrationCleared())
  }
}

export function resetLatency () {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ latencyCalibrations: selectOtherCalibrations(getState()) }))
    dispatch(calibrationCleared())
  }
}

export function endCalibration () {
  return (dispatch) => {
    dispatch(calibrationCleared())
    dispatch(closeMicrophone())
  }
}
