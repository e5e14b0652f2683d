import { DEFAULT_INSTRUMENT_ID } from '@roomtone/domain/catalog/categories.js'
import { createClip, createEffect, createProject, createTrack } from '@roomtone/domain/entities.js'
import { MAX_PROJECT_LENGTH_MS, MAX_STRETCH_RATIO, MIN_STRETCH_RATIO } from '@roomtone/domain/limits.js'
import { createProjectState } from '@roomtone/domain/project-state.js'
import { convertMsToTicks, getStretchRatio, getTicksPerBar, isStretchRatioAllowed } from '@roomtone/domain/time.js'

const LOOP_TIME_SIGNATURE = '4/4'

/** Loop and instrument clips are positioned in ticks. A file may give milliseconds instead. */
function getTickFields (clip, { tempoBpm }, defaultLengthTicks) {
  const convertToTicks = (timeMs) => timeMs === undefined ? undefined : Math.round(convertMsToTicks(timeMs, tempoBpm))
  return {
    startTick: clip.startTick ?? convertToTicks(clip.startMs) ?? 0,
    offsetTicks: clip.offsetTicks ?? convertToTicks(clip.offsetMs) ?? 0,
    lengthTicks: Math.max(1, clip.lengthTicks ?? convertToTicks(clip.lengthMs) ?? defaultLengthTicks)
  }
}

function getLoopFields (clip, project, { id, bpm, bars, key }) {
  const stretchRatio = getStretchRatio({ projectBpm: project.tempoBpm, loopBpm: bpm })
  if (!isStretchRatioAllowed(stretchRatio)) {
    throw new RangeError(`tempoBpm / bpm of loop "${id}" must be from ${MIN_STRETCH_RATIO} to ${MAX_STRETCH_RATIO}, received ${stretchRatio.toFixed(2)}`)
  }
  return { loop: { bpm, bars, key }, ...getTickFields(clip, project, Math.round(bars * getTicksPerBar(LOOP_TIME_SIGNATURE))) }
}

function getAudioFields ({ assetId, offsetMs = 0, lengthMs }, asset) {
  if (offsetMs >= asset.durationMs) throw new RangeError(`offsetMs must be within the ${asset.durationMs} ms of asset "${assetId}", received ${offsetMs}`)
  return { lengthMs: lengthMs ?? asset.durationMs - offsetMs }
}

function getSourceFields (clip, { project, assets, loops }) {
  if (clip.assetId !== undefined) return getAudioFields(clip, assets.find((asset) => asset.id === clip.assetId))
  if (clip.loopId !== undefined) return getLoopFields(clip, project, loops.find((loop) => loop.id === clip.loopId))
  return getTickFields(clip, project, clip.notes.reduce((endTick, note) => Math.max(endTick, note.startTick + note.lengthTicks), 0))
}

function createFileClip (fields, index, context) {
  const clip = createClip({
    id: `clips[${index}]`,
    stackOrder: index,
    isTuned: true,
    ...fields,
    ...getSourceFields(fields, context)
  }, context.project.tempoBpm)
  const endMs = clip.startMs + clip.lengthMs
  if (endMs > MAX_PROJECT_LENGTH_MS) throw new RangeError(`clips[${index}] must end by ${MAX_PROJECT_LENGTH_MS} ms, received ${endMs}`)
  return clip
}

function createFileTrack (fields, index, clips) {
  const hasNotes = clips.some((clip) => clip.trackId === fields.id && clip.notes !== undefined)
  return createTrack({ order: index, instrumentId: hasNotes ? DEFAULT_INSTRUMENT_ID : null, ...fields })
}

/** Gives a project file's omitted fields their defaults. `assets` are its imported assets. */
export function createState ({ tracks, clips, effects, loops, ...projectFile }, assets) {
  const project = createProject({ id: 'project', title: '', ...projectFile.project })
  return createProjectState({
    project,
    tracks: tracks.map((track, index) => createFileTrack(track, index, clips)),
    clips: clips.map((clip, index) => createFileClip(clip, index, { project, assets, loops })),
    effects: effects.map((effect, index) => createEffect({ id: `effects[${index}]`, order: index, ...effect }))
  })
}
