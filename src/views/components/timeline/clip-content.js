import { convertTicksToMs, TICKS_PER_LOOP_BAR } from '@roomtone/domain/time.js'
import { getClipKind } from '@roomtone/domain/project-state.js'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLoopPeaks } from '#core/catalog/selectors.js'
import { selectProject } from '#core/project/selectors.js'
import { listMultiples } from '#core/studio/grid.js'
import { usePeaks } from '#views/hooks/use-peaks.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { FadeTile, NotesTile, Tiles, WaveformTile } from './clip-tiles.js'
import { CLIP_CONTENT_HEIGHT } from './dimensions.js'

const MIN_REPEAT_WIDTH = 10

const selectTempoBpm = (state) => selectProject(state).tempoBpm

function AudioContent ({ clip, ...tileProps }) {
  const parsedPeaks = usePeaks(clip.assetId)
  const source = useMemo(
    () => parsedPeaks && { peaks: parsedPeaks.peaks, peakDurationMs: parsedPeaks.peakDurationMs / clip.speedRatio },
    [parsedPeaks, clip.speedRatio]
  )
  return source && <Tiles Tile={WaveformTile} source={source} gainDb={clip.gainDb} {...tileProps} />
}

function LoopContent ({ clip, ...tileProps }) {
  const { colors } = useTheme()
  const { startX, endX, originX, pixelsPerMs } = tileProps
  const peaks = useSelector((state) => selectLoopPeaks(state, clip.loopId))
  const repeatMs = convertTicksToMs(clip.loop.bars * TICKS_PER_LOOP_BAR, useSelector(selectTempoBpm))
  const source = useMemo(() => peaks && { peaks, peakDurationMs: repeatMs / peaks.length, isRepeating: true }, [peaks, repeatMs])
  const repeatWidth = repeatMs * pixelsPerMs
  const repeatOffsets = repeatWidth < MIN_REPEAT_WIDTH ? [] : listMultiples(repeatWidth, startX - originX + 1, endX - originX - 1)

  return (
    <>
      {source && <Tiles Tile={WaveformTile} source={source} gainDb={clip.gainDb} {...tileProps} />}
      {repeatOffsets.map((offset) => (
        <View
          key={offset}
          testID='loop-repeat'
          style={[styles.repeat, { left: originX + offset - 1, backgroundColor: colors.background }]}
        />
      ))}
    </>
  )
}

function NotesContent ({ clip, pixelsPerMs, ...tileProps }) {
  const pixelsPerTick = convertTicksToMs(1, useSelector(selectTempoBpm)) * pixelsPerMs
  return <Tiles Tile={NotesTile} notes={clip.notes} pixelsPerTick={pixelsPerTick} {...tileProps} />
}

const CONTENT_BY_KIND = { audio: AudioContent, loop: LoopContent, instrument: NotesContent }

/** Draws the clip's waveform or notes between `startX` and `endX`, which are measured from the clip's start. */
export function ClipContent ({ clip, startX, endX, pixelsPerMs, color }) {
  const Content = CONTENT_BY_KIND[getClipKind(clip)]
  const originX = -clip.offsetMs / clip.speedRatio * pixelsPerMs
  return <Content clip={clip} startX={Math.max(startX, originX)} endX={endX} originX={originX} pixelsPerMs={pixelsPerMs} color={color} />
}

export function ClipFades ({ clip, startX, endX, pixelsPerMs }) {
  const width = clip.lengthMs * pixelsPerMs
  const fadeInEndX = clip.fadeInMs * pixelsPerMs
  const fadeOutStartX = width - clip.fadeOutMs * pixelsPerMs
  return (
    <>
      {clip.fadeInMs > 0 && <Tiles Tile={FadeTile} startX={startX} endX={Math.min(endX, fadeInEndX)} silentX={0} fullX={fadeInEndX} />}
      {clip.fadeOutMs > 0 && (
        <Tiles Tile={FadeTile} startX={Math.max(startX, fadeOutStartX)} endX={endX} silentX={width} fullX={fadeOutStartX} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  repeat: { position: 'absolute', top: 0, width: 2, height: CLIP_CONTENT_HEIGHT }
})
