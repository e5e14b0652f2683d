import { isTrackAudible } from '@roomtone/domain/render-plan/compile-track.js'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectProject, selectTracks } from '#core/project/selectors.js'
import { SNAP_IDS } from '#core/studio/grid.js'
import { selectSelectedClip, selectSelectedTrack, selectSnapId } from '#core/studio/selectors.js'
import { snapChanged } from '#core/studio/slice.js'
import { listTrackRows } from '#core/studio/track-rows.js'
import { withOpacity } from '#styles/opacity.js'
import { TOUCH_TARGET_SIZE, spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

import { LANE_HEIGHT, MAX_TIMELINE_FONT_SCALE } from './dimensions.js'
import { GridButton } from './grid-button.js'
import { GridLines } from './grid-lines.js'
import { Lane } from './lane.js'
import { RowLayer, TimeLayer } from './layers.js'
import { PeerSelections } from './peer-selections.js'
import { Ruler } from './ruler.js'
import { SelectedClipFrame } from './selected-clip-frame.js'
import { LoopRegion, MarkerFlags, MarkerLines, PreviewRanges, SelectedRange } from './time-overlays.js'
import { useRenderWindow } from './timeline-context.js'
import { TimelineSurface } from './timeline-surface.js'
import { TrackHeader } from './track-header.js'
import { TrackRow } from './track-row.js'
import { useArrangementEditing } from './use-arrangement-editing.js'
import { useSelectionReveal } from './use-selection-reveal.js'
import { useTrackDrag } from './use-track-drag.js'

function AddTrackButton ({ top }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const openSheet = useOpenSheet()
  return (
    <Touchable aria-label={t('studio.addTrack.title')} onPress={() => openSheet('add-track')} style={[styles.addTrack, { top }]}>
      <Icon name='plus' size={14} color='textSecondary' />
      <Text variant='micro' color='textSecondary' maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>{t('studio.addTrack.title')}</Text>
    </Touchable>
  )
}

function SnapButton () {
  const dispatch = useDispatch()
  const snapId = useSelector(selectSnapId)
  const projectType = useSelector((state) => selectProject(state).type)
  return <GridButton snapId={snapId} snapIds={SNAP_IDS[projectType]} onSnapChange={(id) => dispatch(snapChanged({ snapId: id }))} />
}

/** The project's tracks and clips. Belongs in a TimelineProvider. */
export function Arrangement () {
  const { trackColors } = useTheme()
  const styles = useStyles(createStyles)
  const tracks = useSelector(selectTracks)
  const selectedTrack = useSelector(selectSelectedTrack)
  const selectedClip = useSelector(selectSelectedClip)
  const { startRowIndex, endRowIndex } = useRenderWindow()
  const { controls, activeDrag, laneGesture, clipBlock, rangeBlock, loopBlock, snapIntervalMs } = useArrangementEditing()
  const { gesture: headerGesture, move, liftedTop } = useTrackDrag({ controls, activeDrag })
  useSelectionReveal()

  const rows = listTrackRows(tracks, move).filter(({ rowIndex }) => rowIndex >= startRowIndex && rowIndex < endRowIndex)
  const renderRows = (renderTrack) => rows.map(({ track, rowIndex }) => (
    <TrackRow key={track.id} rowIndex={rowIndex} isLifted={track.id === move?.trackId} liftedTop={liftedTop}>{renderTrack(track)}</TrackRow>
  ))

  const ruler = (
    <Ruler controls={controls} spanBlock={rangeBlock ?? loopBlock} snapIntervalMs={snapIntervalMs}>
      {loopBlock && <LoopRegion region={loopBlock} />}
      <TimeLayer><MarkerFlags /></TimeLayer>
      {rangeBlock && <SelectedRange range={rangeBlock} handleHeight={0} />}
    </Ruler>
  )

  return (
    <TimelineSurface
      corner={<SnapButton />}
      ruler={ruler}
      rowHeaders={renderRows((track) => <TrackHeader track={track} isSelected={track === selectedTrack} isLifted={track.id === move?.trackId} />)}
      headerGesture={headerGesture}
      overlay={<RowLayer><AddTrackButton top={tracks.length * LANE_HEIGHT} /></RowLayer>}
      laneGesture={laneGesture}
      lanesTestId='lanes'
    >
      <TimeLayer><GridLines snapIntervalMs={snapIntervalMs} /></TimeLayer>
      <RowLayer>
        {rows.map(({ track, rowIndex }) => <View key={track.id} style={[styles.separator, { top: (rowIndex + 1) * LANE_HEIGHT - 1 }]} />)}
        {move && <View testID='track-drop-target' style={[styles.dropTarget, { top: move.rowIndex * LANE_HEIGHT }]} />}
        <TimeLayer>
          {renderRows((track) => (
            <Lane
              track={track}
              isAudible={isTrackAudible(track, tracks)}
              draggedClipId={track === selectedTrack ? activeDrag?.block.clipId : undefined}
            />
          ))}
        </TimeLayer>
      </RowLayer>
      <TimeLayer>
        <PreviewRanges />
        <MarkerLines />
      </TimeLayer>
      {!move && <PeerSelections />}
      {clipBlock && (
        <SelectedClipFrame clip={selectedClip} block={clipBlock} color={trackColors[selectedTrack.colorIndex]} activeDrag={activeDrag} />
      )}
      {rangeBlock && <SelectedRange range={rangeBlock} handleHeight={TOUCH_TARGET_SIZE} />}
    </TimelineSurface>
  )
}

const createStyles = ({ colors }) => ({
  separator: { position: 'absolute', right: 0, left: 0, height: 1, backgroundColor: colors.border },
  dropTarget: { position: 'absolute', right: 0, left: 0, height: LANE_HEIGHT, backgroundColor: withOpacity(colors.text, 0.08) },
  addTrack: {
    position: 'absolute',
    left: 0,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingLeft: 2,
    paddingRight: spacing.xl
  }
})
