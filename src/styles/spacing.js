export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const TOUCH_TARGET_SIZE = 44

// Keeps forms, lists and sheets readable on tablets and in landscape.
const MAX_CONTENT_WIDTH = 640

export const centeredContent = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }
