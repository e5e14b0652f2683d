import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { subscribeToRoute } from '@roomtone/native-audio/device-client.js'
import { runWhileProjectOpen } from '#core/lifecycle/scopes.js'
import { forEachValue } from '#core/lifecycle/watch-state.js'
import { operationRejected } from '#core/project/events.js'
import { selectProject } from '#core/project/selectors.js'
import { continuePlaybackInBackground } from './background-playback.js'
import { selectMetronome, selectPlanInputs } from './engine-selectors.js'
import { followPlayhead } from './follow-playhead.js'
import {
  selectActiveLoopRegion,
  selectIsPlaying,
  selectIsPlayingForRecording,
  selectLoopRegion,
  selectTransportRequestCount
} from './selectors.js'
import { loopRegionChanged } from './slice.js'
import { endPreview, stopPlayback } from './thunks.js'

const EMPTY_PLAN = { tracks: [], endFrame: 0 }

function sendProjectToEngine (scope) {
  const { audioEngine } = scope.extra
  scope.addCleanup(() => {
    audioEngine.setTransport({ isPlaying: false, positionMs: 0 })
    audioEngine.setPlan(EMPTY_PLAN)
  })

  let plan = EMPTY_PLAN
  function sendPlan (inputs) {
    plan = inputs === null ? EMPTY_PLAN : compileRenderPlan(inputs, plan)
    audioEngine.setPlan(plan)
  }

  return Promise.all([
    forEachValue(scope, selectPlanInputs, sendPlan),
    forEachValue(scope, selectActiveLoopRegion, audioEngine.setLoop),
    forEachValue(scope, selectMetronome, (metronome) => metronome && audioEngine.setMetronome(metronome)),
    followPlayhead(scope)
  ])
}

/** An idle stream would keep the phone awake in the background, and hold its audio focus. */
function runOutputWhileNeeded (scope) {
  const { audioEngine, appState } = scope.extra
  const startOutput = () => audioEngine.send('startOutput')
  const stopOutput = () => audioEngine.send('stopOutput')

  // A pause does not restart the output, because another app taking the focus may be what caused it.
  function followTransport () {
    if (selectIsPlaying(scope.getState())) startOutput()
    else if (!appState.getIsActive()) stopOutput()
  }

  startOutput()
  scope.addCleanup(stopOutput)
  scope.addCleanup(appState.subscribe((isActive) => {
    if (isActive) startOutput()
    else followTransport()
  }))
  return forEachValue(scope, selectTransportRequestCount, followTransport)
}

/** Pauses for a phone call, a failed device and unplugged headphones. A recording handles these itself. */
function pauseOnDeviceEvents (scope) {
  const { audioEngine } = scope.extra
  function pausePlayback () {
    if (!selectIsPlayingForRecording(scope.getState())) scope.dispatch(stopPlayback())
  }

  let wasOnHeadphones = false
  scope.addCleanup(audioEngine.subscribe('interruptionBegan', pausePlayback))
  scope.addCleanup(audioEngine.subscribe('deviceFailed', pausePlayback))
  scope.addCleanup(subscribeToRoute(audioEngine, ({ output }) => {
    const isOnHeadphones = output.kind !== 'speaker'
    if (wasOnHeadphones && !isOnHeadphones) pausePlayback()
    wasOnHeadphones = isOnHeadphones
  }))
}

function hasTempoChanged (action, state, previousState) {
  const [project, previousProject] = [selectProject(state), selectProject(previousState)]
  return project !== null && previousProject !== null && project.tempoBpm !== previousProject.tempoBpm
}

/** Keeps the loop region on its bars, like the loops and notes in it. */
function retimeLoopRegion (action, { dispatch, getOriginalState, getState }) {
  const region = selectLoopRegion(getState())
  if (region === null) return
  const durationRatio = selectProject(getOriginalState()).tempoBpm / selectProject(getState()).tempoBpm
  const retimedRegion = { startMs: region.startMs * durationRatio, endMs: region.endMs * durationRatio }
  if (retimedRegion.endMs <= MAX_PROJECT_LENGTH_MS) dispatch(loopRegionChanged(retimedRegion))
}

export function registerPlaybackListeners (startListening) {
  runWhileProjectOpen(startListening, sendProjectToEngine)
  runWhileProjectOpen(startListening, runOutputWhileNeeded)
  runWhileProjectOpen(startListening, pauseOnDeviceEvents)
  runWhileProjectOpen(startListening, continuePlaybackInBackground)
  startListening({ predicate: hasTempoChanged, effect: retimeLoopRegion })
  startListening({ actionCreator: operationRejected, effect: (action, { dispatch }) => dispatch(endPreview()) })
}
