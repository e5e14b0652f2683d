import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { selectIsRecording } from '#core/recording/selectors.js'

/** A take in progress owns the transport: seeking or pausing would misplace it. */
export function selectIsTransportLocked (state) {
  return selectIsRecording(state) || selectIsRecordingNotes(state)
}
