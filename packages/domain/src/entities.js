import { z } from 'zod'

import { getDefaultEffectParams } from './effects/definitions.js'
import * as limits from './limits.js'
import { PITCH_CLASS_NAMES } from './pitch.js'
import { TIME_SIGNATURES, convertTicksToMs } from './time.js'

const MAX_TICK = 100000000

export const PROJECT_KEYS = [...PITCH_CLASS_NAMES, ...PITCH_CLASS_NAMES.map((name) => `${name}m`)]

// An id is a Firestore path segment, a media key segment and an object key, so it must be inert in all three.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,127}$/).refine((id) => !(id in Object.prototype))
const titleSchema = z.string().trim().min(1).max(limits.MAX_TITLE_LENGTH)
const tempoSchema = z.int().min(limits.MIN_TEMPO_BPM).max(limits.MAX_TEMPO_BPM)
export const keySchema = z.string().regex(/^[A-G][#b]?m?$/)
const nameSchema = z.string().max(limits.MAX_NAME_LENGTH)

const indexSchema = z.int().min(0)
const timeMsSchema = z.int().min(0)
const tickSchema = z.int().min(0).max(MAX_TICK)

export const projectSchema = z.strictObject({
  id: idSchema,
  ownerId: idSchema,
  title: titleSchema,
  type: z.enum(['music', 'podcast']),
  tempoBpm: tempoSchema,
  timeSignature: z.enum(TIME_SIGNATURES),
  key: keySchema.nullable(),
  version: indexSchema
})

export const trackSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(['audio', 'instrument', 'loop']),
  name: nameSchema,
  colorIndex: indexSchema.max(limits.COLOR_COUNT - 1),
  instrumentId: idSchema.nullable(),
  volume: z.number().min(0).max(limits.MAX_VOLUME),
  pan: z.number().min(-1).max(1),
  muted: z.boolean(),
  solo: z.boolean(),
  order: indexSchema,
  participantId: idSchema.nullable(),
  duckingDb: z.number().min(0).max(limits.MAX_DUCKING_DB)
})

export const noteSchema = z.strictObject({
  pitch: z.int().min(limits.MIN_PITCH).max(limits.MAX_PITCH),
  velocity: z.int().min(limits.MIN_VELOCITY).max(limits.MAX_VELOCITY),
  startTick: tickSchema,
  lengthTicks: tickSchema.min(1)
})

export const clipSchema = z.strictObject({
  id: idSchema,
  trackId: idSchema,
  name: nameSchema,
  startMs: timeMsSchema,
  offsetMs: timeMsSchema,
  lengthMs: timeMsSchema.min(1),
  startTick: tickSchema.nullable(),
  offsetTicks: tickSchema.nullable(),
  lengthTicks: tickSchema.min(1).nullable(),
  assetId: idSchema.nullable(),
  loopId: idSchema.nullable(),
  loop: z.object({
    bpm: z.number().min(20).max(400),
    bars: z.number().positive().max(256),
    key: keySchema.nullable().default(null)
  }).nullable(),
  notes: z.array(noteSchema).nullable(),
  gainDb: z.number().min(limits.MIN_CLIP_GAIN_DB).max(limits.MAX_CLIP_GAIN_DB),
  fadeInMs: timeMsSchema,
  fadeOutMs: timeMsSchema,
  stackOrder: indexSchema,
  isTuned: z.boolean(),
  takeGroupId: idSchema.nullable(),
  speedRatio: z.number().min(0.9).max(1.1)
})

export const effectSchema = z.strictObject({
  id: idSchema,
  trackId: idSchema,
  type: idSchema,
  params: z.record(z.string(), z.unknown()),
  order: indexSchema,
  enabled: z.boolean()
})

export const markerSchema = z.strictObject({
  id: idSchema,
  positionMs: timeMsSchema.max(limits.MAX_PROJECT_LENGTH_MS),
  name: nameSchema
})

export function createProject (fields) {
  return { type: 'music', tempoBpm: limits.DEFAULT_TEMPO_BPM, timeSignature: '4/4', key: null, version: 0, ...fields }
}

export function createTrack (fields) {
  return {
    kind: 'audio',
    name: '',
    colorIndex: 0,
    instrumentId: null,
    volume: 1,
    pan: 0,
    muted: false,
    solo: false,
    order: 0,
    participantId: null,
    duckingDb: 0,
    ...fields
  }
}

/** Returns `clip` with the millisecond fields that its tick fields give at `tempoBpm`. An audio clip is returned as it is. */
export function deriveClipTimes (clip, tempoBpm) {
  if (clip.startTick === null) return clip
  const roundToMs = (ticks) => Math.round(convertTicksToMs(ticks, tempoBpm))
  const startMs = roundToMs(clip.startTick)
  const offsetTicks = clip.offsetTicks ?? 0
  // Rounding the end rather than the length keeps adjacent clips adjacent.
  const lengthMs = Math.max(1, roundToMs(clip.startTick + clip.lengthTicks) - startMs)
  return { ...clip, offsetTicks, startMs, offsetMs: roundToMs(offsetTicks), lengthMs }
}

export function createClip (fields, tempoBpm = limits.DEFAULT_TEMPO_BPM) {
  return deriveClipTimes({
    name: '',
    startMs: 0,
    offsetMs: 0,
    startTick: null,
    offsetTicks: null,
    lengthTicks: null,
    assetId: null,
    loopId: null,
    loop: null,
    notes: null,
    gainDb: 0,
    fadeInMs: 0,
    fadeOutMs: 0,
    stackOrder: 0,
    isTuned: false,
    takeGroupId: null,
    speedRatio: 1,
    ...fields
  }, tempoBpm)
}

export function createEffect (fields) {
  return { order: 0, enabled: true, ...fields, params: { ...getDefaultEffectParams(fields.type), ...fields.params } }
}

export function createMarker (fields) {
  return { name: '', ...fields }
}
