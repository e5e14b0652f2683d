export const PROJECT_FIELDS = ['title', 'tempoBpm', 'timeSignature', 'key']
export const TRACK_FIELDS = ['name', 'colorIndex', 'instrumentId', 'volume', 'pan', 'muted', 'solo', 'participantId', 'duckingDb']
export const CLIP_FIELDS = ['name', 'gainDb', 'fadeInMs', 'fadeOutMs', 'speedRatio']
export const EFFECT_FIELDS = ['params', 'enabled']
export const MARKER_FIELDS = ['positionMs', 'name']

// Each list is written as a whole, so that concurrent moves and trims never combine into a position that nobody chose.
export const AUDIO_PLACEMENT_FIELDS = ['trackId', 'startMs', 'offsetMs', 'lengthMs']
export const TICK_PLACEMENT_FIELDS = ['trackId', 'startTick', 'offsetTicks', 'lengthTicks']

export function pickFields (object, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, object[fieldName]]))
}

/** Returns the schema of an update that sets any subset of `fieldNames`. */
export function createFieldsSchema (entitySchema, fieldNames) {
  return entitySchema.pick(Object.fromEntries(fieldNames.map((fieldName) => [fieldName, true]))).partial()
}
