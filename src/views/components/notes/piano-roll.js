import { useCallback, useEffect, useMemo, useRef } from 'react'
import { scheduleOnUI } from 'react-native-worklets'
import { useDispatch } from 'react-redux'

import { seekPlayback } from '#core/playback/thunks.js'
import { NOTE_VALUE_TICKS } from '#core/studio/grid.js'
import { createNoteBlock, findNoteAt, placeNote } from '#core/studio/note-edits.js'
import { GridButton } from '#views/components/timeline/grid-button.js'
import { GridLines } from '#views/components/timeline/grid-lines.js'
import { RowLayer, TimeLayer } from '#views/components/timeline/layers.js'
import { Ruler } from '#views/components/timeline/ruler.js'
import { useFrame, useViewport } from '#views/components/timeline/timeline-context.js'
import { TimelineSurface } from '#views/components/timeline/timeline-surface.js'
import { useBlockDrag } from '#views/components/timeline/use-block-drag.js'
import { useLaneGesture } from '#views/components/timeline/use-lane-gesture.js'
import { scrollTimeTo } from '#views/components/timeline/viewport-motion.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Notes, SelectedNoteFrame } from './note-views.js'
import { PitchHeaders, PitchStripes } from './pitch-rows.js'

const GRID_IDS = ['off', ...Object.keys(NOTE_VALUE_TICKS)]
const MIN_HIT_WIDTH = 14

/** Scrolls to the time that "Add bar" appends, which would otherwise be out of view. */
function useAppendedTimeReveal (endMs) {
  const viewport = useViewport()
  const frame = useFrame()
  const previousEndMs = useRef(endMs)
  useEffect(() => {
    if (endMs > previousEndMs.current) scheduleOnUI(scrollTimeTo, viewport, frame, previousEndMs.current)
    previousEndMs.current = endMs
  }, [viewport, frame, endMs])
}

/** A tap on an empty cell adds a note. Notes are selected, moved and resized as clips are. Belongs in a TimelineProvider. */
export function PianoRoll ({ editing, extraZoomItems }) {
  const dispatch = useDispatch()
  const { track, notes, timebase, rowPitches, selectedNote, snapIntervalMs, selectNote, addNote, replaceNote } = editing
  const color = useTheme().trackColors[track.colorIndex]
  const selectedBlock = useMemo(() => selectedNote && createNoteBlock(selectedNote, { timebase, rowPitches }), [selectedNote, timebase, rowPitches])

  function dropBlock ({ block, placement }) {
    if (block.kind === 'playhead') dispatch(seekPlayback(placement.startMs))
    else replaceNote(block.note, placeNote(block.note, placement, editing))
  }

  const findNote = useCallback(({ timeMs, row, pixelsPerMs }) => (
    findNoteAt(notes, { pitch: rowPitches[Math.floor(row)], timeMs, minLengthMs: MIN_HIT_WIDTH / pixelsPerMs, timebase })
  ), [notes, rowPitches, timebase])

  const selectOrAddNote = useCallback((point) => {
    const note = findNote(point)
    const pitch = rowPitches[Math.floor(point.row)]
    if (note) selectNote(note === selectedNote ? null : note)
    else if (pitch !== undefined) addNote(pitch, point.timeMs)
  }, [findNote, rowPitches, selectedNote, selectNote, addNote])

  const pickUpNote = useCallback((point) => {
    const note = findNote(point)
    if (!note) return null
    selectNote(note)
    return createNoteBlock(note, { timebase, rowPitches })
  }, [findNote, selectNote, timebase, rowPitches])

  useAppendedTimeReveal(timebase.bounds.endMs)
  const { controls } = useBlockDrag({ snapIntervalMs, onDrop: dropBlock })
  const laneGesture = useLaneGesture({ controls, selectedBlock, onTap: selectOrAddNote, onPickUp: pickUpNote })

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
      {selectedBlock && <SelectedNoteFrame block={selectedBlock} color={color} />}
    </TimelineSurface>
  )
}
