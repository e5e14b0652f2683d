import { convertTicksToMs } from '@roomtone/domain/time.js'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectNoteRecording, selectPlayedNotes } from '#core/instruments/selectors.js'
import { selectProject } from '#core/project/selectors.js'
import { NotesTile, Tiles } from '#views/components/timeline/clip-tiles.js'
import { GrowingClip } from '#views/components/timeline/live-clip.js'
import { useRenderWindow } from '#views/components/timeline/timeline-context.js'
import { useTheme } from '#views/hooks/use-theme.js'

function PlayedNotesClip ({ startMs }) {
  const { t } = useTranslation()
  const color = useTheme().colors.accent
  const { pixelsPerMs, startMs: windowStartMs, endMs: windowEndMs } = useRenderWindow()
  const notes = useSelector(selectPlayedNotes)
  const pixelsPerTick = convertTicksToMs(1, useSelector(selectProject).tempoBpm) * pixelsPerMs
  const getX = (timeMs) => (timeMs - startMs) * pixelsPerMs
  return (
    <GrowingClip startMs={startMs} title={t('instruments.recording')} color={color}>
      <Tiles
        Tile={NotesTile}
        notes={notes}
        pixelsPerTick={pixelsPerTick}
        originX={getX(0)}
        startX={Math.max(0, getX(windowStartMs))}
        endX={getX(windowEndMs)}
        color={color}
      />
    </GrowingClip>
  )
}

/** The growing clip in the lane of the track whose notes are being recorded. */
export function NoteRecordingClip ({ trackId }) {
  const noteRecording = useSelector(selectNoteRecording)
  return noteRecording?.trackId === trackId && <PlayedNotesClip startMs={noteRecording.startMs} />
}
