import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { RULER_HEIGHT } from '#views/components/timeline/dimensions.js'
import { TimelineProvider } from '#views/components/timeline/timeline-provider.js'
import { useMeasuredSize } from '#views/components/timeline/use-measured-size.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { NoteTools, VelocityRow } from './note-tools.js'
import { PianoRoll } from './piano-roll.js'
import { useNoteEditing } from './use-note-editing.js'

const KEY_LAYOUT = { headerWidth: 64, centerPitch: 60 }
const DRUM_LAYOUT = { headerWidth: 92, centerPitch: 36 }
const COMPACT_ROW_HEIGHT = 28
// Every visible note is a view, so zooming out stops here.
const MAX_VISIBLE_BAR_COUNT = 16

function SizedPianoRoll ({ editing, size }) {
  const { t } = useTranslation()
  const { notes, rowPitches, isKit, timebase: { bounds } } = editing
  const { barMs } = getMeter(useSelector(selectProject))
  const { headerWidth, centerPitch } = isKit ? DRUM_LAYOUT : KEY_LAYOUT
  // Keys start in compact rows so that a chord fits on the screen.
  const [hasTallRows, setHasTallRows] = useState(isKit)
  const rowHeight = hasTallRows ? TOUCH_TARGET_SIZE : COMPACT_ROW_HEIGHT

  const frame = useMemo(() => ({
    width: size.width - headerWidth,
    height: size.height - RULER_HEIGHT,
    rowHeight,
    contentHeight: rowPitches.length * rowHeight,
    bounds,
    maxVisibleMs: Math.min(bounds.endMs - bounds.startMs, MAX_VISIBLE_BAR_COUNT * barMs),
    contentEndMs: bounds.endMs
  }), [size, headerWidth, rowHeight, rowPitches.length, bounds, barMs])

  const pitches = notes.map((note) => note.pitch).sort((left, right) => left - right)
  const centerRowIndex = rowPitches.indexOf(pitches[Math.floor(pitches.length / 2)] ?? centerPitch)
  const initialView = { pixelsPerMs: frame.width / barMs, startMs: bounds.startMs, scrollY: centerRowIndex * rowHeight - frame.height / 2 }

  const tallRowsItem = {
    label: t('notes.tallRows'),
    icon: 'arrow-expand-vertical',
    isSelected: hasTallRows,
    onPress: () => setHasTallRows(!hasTallRows)
  }

  // The key applies `initialView` again, which centers the notes at the new row height.
  return (
    <TimelineProvider key={rowHeight} frame={frame} initialView={initialView}>
      <PianoRoll editing={editing} extraZoomItems={[tallRowsItem]} />
    </TimelineProvider>
  )
}

export function NoteEditor ({ clip, track }) {
  const styles = useStyles(createStyles)
  const editing = useNoteEditing(clip, track)
  const [size, onLayout] = useMeasuredSize()
  const { width, height } = useWindowDimensions()
  const isLandscape = width > height

  return (
    <View style={[styles.editor, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <View testID='piano-roll' onLayout={onLayout} style={styles.fill}>{size && <SizedPianoRoll editing={editing} size={size} />}</View>
        <VelocityRow editing={editing} />
      </View>
      <View><NoteTools editing={editing} isVertical={isLandscape} /></View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  editor: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  fill: { flex: 1, overflow: 'hidden' }
})
