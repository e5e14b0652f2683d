import { noticesSlice } from './notices/slice.js'
import { preferencesSlice } from './preferences/slice.js'
import { sessionSlice } from './session/slice.js'
import { studioSlice } from './studio/slice.js'

export const slices = [
  noticesSlice,
  preferencesSlice,
  sessionSlice,
  studioSlice
]
