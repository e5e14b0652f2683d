import { applyOperation } from './apply-operation.js'
import { PODCAST_VOICE_PRESET_ID, createPresetEffects } from './effects/presets.js'
import { createProject, projectSchema } from './entities.js'
import { MAX_NAME_LENGTH } from './limits.js'
import { createProjectState } from './project-state.js'

export const PODCAST_MUSIC_TRACK_ID = 'music'

const PODCAST_MUSIC_COLOR_INDEX = 6
const PODCAST_MUSIC_DUCKING_DB = 12

/** What the creator of a project chooses. */
export const newProjectSchema = projectSchema.pick({ id: true, type: true, title: true, tempoBpm: true })

/** Returns the id of the owner's voice track. It is fixed, so a project created offline has the same ids on the phone and the server. */
export function getVoiceTrackId (userId) {
  return `voice-${userId}`
}

/** Returns the operation that gives a podcast member their own voice track. */
export function createVoiceTrackOperation (trackId, { userId, displayName, colorIndex }) {
  const track = { id: trackId, kind: 'audio', name: displayName.slice(0, MAX_NAME_LENGTH), colorIndex, participantId: userId }
  let effectCount = 0
  const effects = createPresetEffects({ presetId: PODCAST_VOICE_PRESET_ID, trackId, createId: () => `${trackId}-${effectCount++}` })
  return { type: 'batch', operations: [{ type: 'addTrack', track }, { type: 'replaceEffects', trackId, effects }] }
}

function listTemplateOperations (type, owner) {
  if (type === 'music') return [{ type: 'addTrack', track: { id: 'vocals', kind: 'audio', name: 'Vocals' } }]
  const musicTrack = {
    id: PODCAST_MUSIC_TRACK_ID,
    kind: 'audio',
    name: 'Music',
    colorIndex: PODCAST_MUSIC_COLOR_INDEX,
    duckingDb: PODCAST_MUSIC_DUCKING_DB
  }
  return [createVoiceTrackOperation(getVoiceTrackId(owner.userId), owner), { type: 'addTrack', track: musicTrack }]
}

/** Returns version 0 of a project. */
export function createInitialState (newProject, owner) {
  const emptyState = createProjectState({ project: createProject({ ...newProject, ownerId: owner.userId }) })
  return listTemplateOperations(newProject.type, owner).reduce((state, operation) => applyOperation(state, operation), emptyState)
}
