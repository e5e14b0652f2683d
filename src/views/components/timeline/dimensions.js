import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'

export const RULER_HEIGHT = TOUCH_TARGET_SIZE
// A track header stacks two touch targets: its name, and Mute and Solo.
export const TRACK_NAME_HEIGHT = TOUCH_TARGET_SIZE
export const LANE_HEIGHT = TRACK_NAME_HEIGHT + TOUCH_TARGET_SIZE
export const ADD_TRACK_HEIGHT = 56

export const CLIP_INSET = 4
export const CLIP_HEIGHT = LANE_HEIGHT - 2 * CLIP_INSET - 1
export const CLIP_TITLE_HEIGHT = 16
export const CLIP_CONTENT_HEIGHT = CLIP_HEIGHT - CLIP_TITLE_HEIGHT

// Rows have fixed heights, so their text grows less with the system font size than other text.
export const MAX_TIMELINE_FONT_SCALE = 1.2
