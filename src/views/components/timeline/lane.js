import { memo } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { selectIsGroupRecording } from '#core/group-recording/selectors.js'
import { isPendingClip } from '#core/recording/pending-clip.js'
import { getClipSpan } from '#core/studio/clip-placement.js'
import { selectTrackClips } from '#core/studio/selectors.js'
import { getVisibleSpan } from '#core/studio/viewport.js'
import { NoteRecordingClip } from '#views/components/instruments/note-recording-clip.js'
import { RecordingClip } from '#views/components/recording/recording-clip.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { useBlockActions } from './accessibility-actions.js'
import { Clip } from './clip.js'
import { useRenderWindow } from './timeline-context.js'

/** One track's clips within the render window. A dragged clip stays behind, dimmed, until it is dropped. */
export const Lane = memo(function Lane ({ track, isAudible, draggedClipId }) {
  const { trackColors } = useTheme()
  const renderWindow = useRenderWindow()
  const actions = useBlockActions()
  const clips = useSelector((state) => selectTrackClips(state, track.id), shallowEqual)
  // During a group take, live clips stand for the pending ones.
  const shownClips = useSelector(selectIsGroupRecording) ? clips.filter((clip) => !isPendingClip(clip)) : clips

  return (
    <>
      {shownClips.map((clip) => {
        const visibleSpan = getVisibleSpan(getClipSpan(clip), renderWindow)
        return visibleSpan && (
          <Clip
            key={clip.id}
            clip={clip}
            trackName={track.name}
            color={trackColors[track.colorIndex]}
            isAudible={isAudible && clip.id !== draggedClipId}
            actions={actions}
            visibleStartMs={visibleSpan.startMs}
            visibleEndMs={visibleSpan.endMs}
            pixelsPerMs={renderWindow.pixelsPerMs}
          />
        )
      })}
      <RecordingClip trackId={track.id} />
      <NoteRecordingClip trackId={track.id} />
    </>
  )
})
