import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectNoteRecording } from '#core/instruments/selectors.js'
import { LiveClip } from '#views/components/timeline/live-clip.js'

const NO_PEAKS = []

/** The growing clip in the lane of the track whose notes are being recorded. */
export function NoteRecordingClip ({ trackId }) {
  const { t } = useTranslation()
  const noteRecording = useSelector(selectNoteRecording)
  if (noteRecording?.trackId !== trackId) return null
  return <LiveClip startMs={noteRecording.startMs} title={t('instruments.recording')} peaks={NO_PEAKS} peaksPerSecond={1} />
}
