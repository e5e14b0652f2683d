import { z } from 'zod'
import { EFFECT_TYPES } from '@roomtone/domain/effects/definitions.js'
import { clipSchema, effectSchema, idSchema, noteSchema, projectSchema, trackSchema } from '@roomtone/domain/entities.js'
import { MAX_CLIP_COUNT, MAX_TRACK_COUNT } from '@roomtone/domain/limits.js'

const MIN_TARGET_LUFS = -60
const MAX_TARGET_LUFS = -5
const DEFAULT_VELOCITY = 100

// Stored documents have these fields, which do not affect the sound.
const METADATA_FIELD_NAMES = [
  'projectId', 'ownerId', 'createdAt', 'updatedAt', 'deletedAt', 'markers', 'name', 'format', 'state',
  'storageKey', 'durationMs', 'sampleRate', 'uploadState', 'sizeBytes', 'genre', 'instrument'
]

/** Returns the schema of PROJECT.json. A null field counts as omitted, and `onUnknownField(name)` is called for each unknown one. */
export function createProjectFileSchema (onUnknownField) {
  function createObjectSchema (optionalShape, requiredShape = {}) {
    const schema = z.object(optionalShape).partial().extend(requiredShape)
    return z.preprocess((value) => {
      if (typeof value !== 'object' || value === null || Array.isArray(value)) return value
      Object.keys(value).filter((name) => !(name in schema.shape) && !METADATA_FIELD_NAMES.includes(name)).forEach(onUnknownField)
      return Object.fromEntries(Object.entries(value).filter(([, fieldValue]) => fieldValue !== null))
    }, schema)
  }

  const timeMsSchema = z.number().min(0).transform(Math.round)
  const fileFields = { id: idSchema, path: z.string().min(1) }
  const loopShape = clipSchema.shape.loop.unwrap().shape
  const clipShape = {
    ...clipSchema.shape,
    startMs: timeMsSchema,
    offsetMs: timeMsSchema,
    lengthMs: timeMsSchema.pipe(clipSchema.shape.lengthMs),
    notes: z.array(noteSchema.extend({ velocity: noteSchema.shape.velocity.default(DEFAULT_VELOCITY) }))
  }

  return createObjectSchema({}, {
    project: createObjectSchema(projectSchema.shape).prefault({}),
    tracks: z.array(createObjectSchema(trackSchema.shape, { id: idSchema })).max(MAX_TRACK_COUNT),
    clips: z.array(createObjectSchema(clipShape, { trackId: idSchema })).max(MAX_CLIP_COUNT),
    effects: z.array(createObjectSchema(effectSchema.shape, { trackId: idSchema, type: z.enum(EFFECT_TYPES) })).default([]),
    assets: z.array(createObjectSchema({}, fileFields)).default([]),
    loops: z.array(createObjectSchema({}, { ...fileFields, ...loopShape })).default([]),
    export: createObjectSchema({ targetLufs: z.number().min(MIN_TARGET_LUFS).max(MAX_TARGET_LUFS) }).prefault({})
  })
}
