import { useEffect, useRef } from 'react'
import { scheduleOnUI } from 'react-native-worklets'

import { NOTE_VALUE_TICKS } from '#core/studio/grid.js'
import { GridButton } from '#views/components/timeline/grid-button.js'
import { GridLines } from '#views/components/timeline/grid-lines.js'
import { RowLayer, TimeLayer } from '#views/components/timeline/layers.js'
import { Ruler } from '#views/components/timeline/ruler.js'
import { useFrame, useViewport } from '#views/components/timeline/timeline-context.js'
import { TimelineSurface } from '#views/components/timeline/timeline-surface.js'
import { revealSpan, scrollTimeTo } from '#views/components/timeline/viewport-motion.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Marquee, SelectedNoteFrame, SelectedNoteGroup } from './note-selection-views.js'
import { Notes } from './note-views.js'
import { PitchHeaders, PitchStripes } from './pitch-rows.js'
import { usePianoRollGestures } from './use-piano-roll-gestures.js'

const GRID_IDS = ['off', ...Object.keys(NOTE_VALUE_TICKS)]

/** Scrolls to a selection that is out of view, such as a duplicate, or else to the time that "Add bar" appends. */
function useEditReveal (selectedBlock) {
  const viewport = useViewport()
  const frame = useFrame()
  const previous = useRef({ endMs: frame.bounds.endMs, selectionStartMs: null })
  useEffect(() => {
    const { endMs, selectionStartMs } = previous.current
    previous.current = { endMs: frame.bounds.endMs, selectionStartMs: selectedBlock?.startMs }
    if (selectedBlock && selectedBlock.startMs !== selectionStartMs) {
      scheduleOnUI(revealSpan, viewport, frame, { startMs: selectedBlock.startMs, endMs: selectedBlock.endMs })
    } else if (frame.bounds.endMs > endMs) {
      scheduleOnUI(scrollTimeTo, viewport, frame, endMs)
    }
  }, [viewport, frame, selectedBlock])
}

/** A tap on an empty cell adds a note. Notes are selected, moved and resized as clips are. Belongs in a TimelineProvider. */
export function PianoRoll ({ editing, extraZoomItems }) {
  const { track, snapIntervalMs } = editing
  const color = useTheme().trackColors[track.colorIndex]
  const { controls, activeDrag, laneGesture, selectedBlock } = usePianoRollGestures(editing)
  useEditReveal(selectedBlock)

  return (
    <TimelineSurface
      corner={<GridButton snapId={editing.gridId} snapIds={GRID_IDS} onSnapChange={editing.setGridId} extraZoomItems={extraZoomItems} />}
      ruler={<Ruler controls={controls} snapIntervalMs={snapIntervalMs} />}
      rowHeaders={<PitchHeaders editing={editing} />}
      laneGesture={laneGesture}
      lanesTestId='note-lanes'
    >
      <RowLayer><PitchStripes editing={editing} /></RowLayer>
      <TimeLayer><GridLines isProminent snapIntervalMs={snapIntervalMs} /></TimeLayer>
      <RowLayer>
        <TimeLayer><Notes editing={editing} color={color} /></TimeLayer>
      </RowLayer>
      {selectedBlock?.kind === 'note' && <SelectedNoteFrame block={selectedBlock} color={color} />}
      {selectedBlock?.kind === 'noteGroup' && <SelectedNoteGroup block={selectedBlock} color={color} activeDrag={activeDrag} />}
      {activeDrag?.block.kind === 'marquee' && <Marquee block={activeDrag.block} />}
    </TimelineSurface>
  )
}
