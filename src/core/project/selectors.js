import { createSelector } from '@reduxjs/toolkit'
import { listTracks } from '@roomtone/domain/project-state.js'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectHasUnsentOperations } from '#core/sync/selectors.js'

const NO_TRACKS = {}

export const selectOpenProjectId = (state) => state.project.projectId
export const selectProjectStatus = (state) => state.project.status
export const selectProjectState = (state) => state.project.visible
export const selectProject = (state) => state.project.visible?.project ?? null
export const selectConfirmed = (state) => state.project.confirmed
export const selectMembers = (state) => state.project.members
export const selectUndoEntry = (state) => state.project.undoStack.at(-1)
export const selectRedoEntry = (state) => state.project.redoStack.at(-1)
export const selectCanUndo = (state) => state.project.undoStack.length > 0
export const selectCanRedo = (state) => state.project.redoStack.length > 0

export const selectTracks = createSelector(
  [(state) => state.project.visible?.tracks ?? NO_TRACKS],
  (tracks) => listTracks({ tracks })
)

export function selectIsOwner (state) {
  const project = selectProject(state)
  return project !== null && project.ownerId === selectUserId(state)
}

export function selectSyncStatus (state) {
  if (selectIsOffline(state)) return 'offline'
  return selectHasUnsentOperations(state, selectOpenProjectId(state)) ? 'saving' : 'saved'
}
