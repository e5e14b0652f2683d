import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { getCenterRow } from '#core/studio/note-edits.js'
import { selectIsPianoRollCompact } from '#core/studio/selectors.js'
import { pianoRollCompactToggled } from '#core/studio/slice.js'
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
  const dispatch = useDispatch()
  const { notes, rowPitches, isKit, gridMs, timebase: { bounds } } = editing
  const { barMs } = getMeter(useSelector(selectProject))
  const { headerWidth, centerPitch } = isKit ? DRUM_LAYOUT : KEY_LAYOUT
  const isCompact = useSelector(selectIsPianoRollCompact)
  const rowHeight = isCompact ? COMPACT_ROW_HEIGHT : TOUCH_TARGET_SIZE

  const frame = useMemo(() => ({
    width: size.width - headerWidth,
    height: size.height - RULER_HEIGHT,
    rowHeight,
    contentHeight: rowPitches.length * rowHeight,
    bounds,
    maxVisibleMs: Math.min(bounds.endMs - bounds.startMs, MAX_VISIBLE_BAR_COUNT * barMs),
    contentEndMs: bounds.endMs
  }), [size, headerWidth, rowHeight, rowPitches.length, bounds, barMs])

  const centerRow = getCenterRow(notes, { rowPitches, centerPitch, visibleRowCount: frame.height / rowHeight })
  // One bar fills the width, unless that would make a grid cell narrower than a touch target.
  const pixelsPerMs = Math.max(frame.width / barMs, isCompact ? 0 : TOUCH_TARGET_SIZE / gridMs)
  const initialView = { pixelsPerMs, startMs: bounds.startMs, scrollY: centerRow * rowHeight - frame.height / 2 }

  const compactItem = {
    label: t('notes.compactView'),
    icon: 'arrow-collapse-all',
    isSelected: isCompact,
    onPress: () => dispatch(pianoRollCompactToggled())
  }

  // The key applies `initialView` again, which centers the notes at the new row height.
  return (
    <TimelineProvider key={rowHeight} frame={frame} initialView={initialView}>
      <PianoRoll editing={editing} extraZoomItems={[compactItem]} />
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
