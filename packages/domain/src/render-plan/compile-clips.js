import { convertDbToGain } from '../decibels.js'
import { BEATS_PER_LOOP_BAR, convertMsToFrames, SAMPLE_RATE } from '../time.js'
import { getTranspositionSemitones } from './transposition.js'

const FRAMES_PER_MINUTE = 60 * SAMPLE_RATE

// Rounding ticks to frames can leave the halves of a split clip this far apart.
const MAX_SEAMLESS_ERROR_FRAMES = 1

function compileSource (clip, mediaEntry, project) {
  const files = { paths: mediaEntry.segmentPaths, channelCount: mediaEntry.channelCount ?? 2 }
  if (clip.loopId === null) return { ...files, loop: null }
  const beatCount = clip.loop.bars * BEATS_PER_LOOP_BAR
  const loop = {
    frameCount: Math.round((beatCount * FRAMES_PER_MINUTE) / clip.loop.bpm),
    periodFrames: (beatCount * FRAMES_PER_MINUTE) / project.tempoBpm,
    semitones: getTranspositionSemitones({ loopKey: clip.loop.key, projectKey: project.key })
  }
  return { ...files, loop }
}

function compileRegion ({ clip, clipFrames, startFrame, endFrame }, sourceIndex) {
  const speedRatio = clip.loopId === null ? clip.speedRatio : 1
  const sourceFrame = clipFrames.offsetFrames + (startFrame - clipFrames.startFrame) * speedRatio
  return {
    startFrame,
    endFrame,
    sourceIndex,
    sourceFrame,
    speedRatio,
    gain: convertDbToGain(clip.gainDb),
    fadeInStartFrame: clipFrames.startFrame,
    fadeInFrames: convertMsToFrames(clip.fadeInMs),
    fadeOutEndFrame: clipFrames.endFrame,
    fadeOutFrames: convertMsToFrames(clip.fadeOutMs),
    // The start of a source is not a cut, and a fade there would dull a downbeat.
    isStartCut: sourceFrame > 0,
    isEndCut: true
  }
}

function isSeamless (previous, region, source) {
  if (previous.endFrame !== region.startFrame || previous.sourceIndex !== region.sourceIndex) return false
  const expectedSourceFrame = previous.sourceFrame + (previous.endFrame - previous.startFrame) * previous.speedRatio
  const errorFrames = expectedSourceFrame - region.sourceFrame
  const repeatFrames = source.loop ? Math.round(errorFrames / source.loop.periodFrames) * source.loop.periodFrames : 0
  return previous.gain === region.gain && Math.abs(errorFrames - repeatFrames) <= MAX_SEAMLESS_ERROR_FRAMES
}

export function getMediaEntry (clip, media) {
  return clip.loopId === null ? media.assets?.[clip.assetId] : media.loops?.[clip.loopId]
}

/** Returns the sources and regions of a track's audio and loop clips. A clip whose media is absent is left out. */
export function compileClips (parts, media, project) {
  const sourceIndexes = new Map()
  const sources = []
  const regions = []

  for (const part of parts) {
    const mediaEntry = getMediaEntry(part.clip, media)
    if (!mediaEntry?.segmentPaths.length) continue
    const sourceId = part.clip.loopId ?? part.clip.assetId
    if (!sourceIndexes.has(sourceId)) {
      sourceIndexes.set(sourceId, sources.length)
      sources.push(compileSource(part.clip, mediaEntry, project))
    }

    const region = compileRegion(part, sourceIndexes.get(sourceId))
    const previous = regions.at(-1)
    if (previous && isSeamless(previous, region, sources[region.sourceIndex])) {
      previous.isEndCut = false
      region.isStartCut = false
    }
    regions.push(region)
  }
  return { sources, regions }
}
