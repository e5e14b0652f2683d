import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { getClipSpan } from '#core/studio/clip-placement.js'
import { selectTrackClips } from '#core/studio/selectors.js'
import { getVisibleSpan } from '#core/studio/viewport.js'
import { NoteRecordingClip } from '#views/components/instruments/note-recording-clip.js'
import { RecordingClip } from '#views/components/recording/recording-clip.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { useBlockActions } from './accessibility-actions.js'
import { Clip } from './clip.js'
import { LANE_HEIGHT } from './dimensions.js'
import { useRenderWindow } from './timeline-context.js'

/** One track's clips within the render window. A dragged clip stays behind, dimmed, until it is dropped. */
export const Lane = memo(function Lane ({ track, rowIndex, isAudible, draggedClipId }) {
  const { trackColors } = useTheme()
  const renderWindow = useRenderWindow()
  const actions = useBlockActions()
  const clips = useSelector((state) => selectTrackClips(state, track.id), shallowEqual)

  return (
    <View style={[styles.lane, { top: rowIndex * LANE_HEIGHT }]}>
      {clips.map((clip) => {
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
    </View>
  )
})

const styles = StyleSheet.create({
  lane: { position: 'absolute', right: 0, left: 0, height: LANE_HEIGHT }
})
