import { createSlice } from '@reduxjs/toolkit'

import { projectAccessLost } from '#core/project/events.js'

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {
    // The server's list, or null before it is known.
    summaries: null,
    // By project id: fields that unsent operations have changed, and whole projects that the server does not have yet.
    localSummaries: {},
    cachedProjectIds: []
  },
  reducers: {
    projectListRestored (state, { payload: { summaries, localSummaries, cachedProjectIds } }) {
      state.summaries ??= summaries
      state.localSummaries = { ...localSummaries, ...state.localSummaries }
      state.cachedProjectIds = [...new Set([...cachedProjectIds, ...state.cachedProjectIds])]
    },
    summariesReceived (state, { payload: { summaries, sentProjectIds } }) {
      state.summaries = summaries
      for (const projectId of sentProjectIds) delete state.localSummaries[projectId]
    },
    summaryChangedLocally (state, { payload: fields }) {
      state.localSummaries[fields.id] = { ...state.localSummaries[fields.id], ...fields }
    },
    projectCached (state, { payload: { projectId } }) {
      if (!state.cachedProjectIds.includes(projectId)) state.cachedProjectIds.push(projectId)
    }
  },
  extraReducers: (builder) => builder.addCase(projectAccessLost, (state, { payload: { projectId } }) => {
    // A summary that is already marked as deleted stays, for Recently deleted.
    state.summaries &&= state.summaries.filter((summary) => summary.id !== projectId || summary.deletedAt !== null)
    state.cachedProjectIds = state.cachedProjectIds.filter((id) => id !== projectId)
    delete state.localSummaries[projectId]
  })
})

export const { projectListRestored, summariesReceived, summaryChangedLocally, projectCached } = projectsSlice.actions
