import { MAX_PROJECT_LENGTH_MS } from './limits.js'

/**
 * @typedef {object} GroupRecording Times are on the server's clock.
 * @property {string} id
 * @property {string|null} starterId Null once the starter's account is deleted.
 * @property {number} positionMs Where the takes start on the timeline.
 * @property {number} createdAt
 * @property {number|null} startsAt The end of the countdown; null while people are still joining.
 * @property {number|null} stoppedAt
 */

export const MAX_PARTICIPANT_COUNT = 6
export const COUNTDOWN_MS = 5000
const MAX_LOBBY_MS = 30 * 60 * 1000

export function isParticipantPresent ({ state }) {
  return state === 'ready' || state === 'recording'
}

/** A recording that nobody stops expires by itself. */
export function isGroupRecordingActive (recording, serverTimeMs) {
  if (!recording || recording.stoppedAt !== null) return false
  if (recording.startsAt === null) return serverTimeMs < recording.createdAt + MAX_LOBBY_MS
  return getGroupPositionMs(recording, serverTimeMs) < MAX_PROJECT_LENGTH_MS
}

/** Returns the timeline position that a started recording has at `serverTimeMs`. */
export function getGroupPositionMs (recording, serverTimeMs) {
  return recording.positionMs + serverTimeMs - recording.startsAt
}
