import { projectClosed, projectOpened } from '#core/project/events.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { runBetween } from './run-between.js'

/** Runs `task(scope, user)` from sign-in to sign-out. */
export function runWhileSignedIn (startListening, task) {
  runBetween(startListening, { start: userSignedIn, ends: [userSignedOut] }, task)
}

/** Runs `task(scope, { projectId })` while a project is open. */
export function runWhileProjectOpen (startListening, task) {
  runBetween(startListening, { start: projectOpened, ends: [projectClosed, userSignedOut] }, task)
}
