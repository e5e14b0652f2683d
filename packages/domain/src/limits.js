export const DAY_MS = 24 * 60 * 60 * 1000
export const RETENTION_MS = 30 * DAY_MS
export const INVITE_LIFETIME_MS = 7 * DAY_MS

export const MAX_PROJECT_LENGTH_MS = 60 * 60 * 1000
export const MIN_TEMPO_BPM = 40
export const MAX_TEMPO_BPM = 240
export const DEFAULT_TEMPO_BPM = 120
export const MIN_STRETCH_RATIO = 0.5
export const MAX_STRETCH_RATIO = 2

export const MAX_TITLE_LENGTH = 80
export const MAX_NAME_LENGTH = 80
export const COLOR_COUNT = 7
export const MAX_VOLUME = 1.5
export const MIN_CLIP_GAIN_DB = -60
export const MAX_CLIP_GAIN_DB = 24
export const MAX_DUCKING_DB = 40

export const MIN_PITCH = 0
export const MAX_PITCH = 127
export const MIN_VELOCITY = 1
export const MAX_VELOCITY = 127

export const MAX_TRACK_COUNT = 32
export const MAX_CLIP_COUNT = 6000
export const MAX_EFFECTS_PER_TRACK = 12
export const MAX_MARKER_COUNT = 500
// A note takes at most 72 bytes of JSON, which keeps a clip under Firestore's 1 MiB document limit.
export const MAX_NOTES_PER_CLIP = 8000
export const MAX_NOTES_PER_PROJECT = 100000

export const MAX_MEMBER_COUNT = 16
export const MAX_INVITES_PER_DAY = 50

export const MAX_RIPPLE_RANGE_COUNT = 2000
export const MAX_OPERATIONS_PER_BATCH = 500
export const MAX_OPERATIONS_PER_CALL = 100
export const MAX_OPERATION_JSON_LENGTH = 1000000
