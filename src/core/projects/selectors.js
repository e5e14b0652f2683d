import { createSelector } from '@reduxjs/toolkit'

export const selectServerSummaries = (state) => state.projects.summaries
export const selectLocalSummaries = (state) => state.projects.localSummaries

const selectSummariesById = createSelector([selectServerSummaries, selectLocalSummaries], (serverSummaries, localSummaries) => {
  const summariesById = new Map((serverSummaries ?? []).map((summary) => [summary.id, summary]))
  for (const { members, ...fields } of Object.values(localSummaries)) {
    const summary = { members, deletedAt: null, ...summariesById.get(fields.id), ...fields }
    // Only a project created on this device has its members locally. Any other needs the server's summary.
    if (summary.members) summariesById.set(fields.id, summary)
  }
  return summariesById
})

export const selectProjects = createSelector([selectSummariesById], (summariesById) => {
  return [...summariesById.values()]
    .filter((summary) => summary.deletedAt === null)
    .sort((left, right) => right.updatedAt - left.updatedAt)
})

export const selectDeletedProjects = createSelector([selectSummariesById], (summariesById) => {
  return [...summariesById.values()]
    .filter((summary) => summary.deletedAt !== null)
    .sort((left, right) => right.deletedAt - left.deletedAt)
})

export function selectProjectSummary (state, projectId) {
  return selectSummariesById(state).get(projectId) ?? null
}

export function selectProjectsStatus (state) {
  return selectServerSummaries(state) !== null || selectProjects(state).length > 0 ? 'ready' : 'loading'
}

export function selectIsProjectCached (state, projectId) {
  return state.projects.cachedProjectIds.includes(projectId)
}
