import { createSlice } from '@reduxjs/toolkit'

import { operationRejected, projectClosed } from './events.js'

const MAX_UNDO_DEPTH = 200

const initialState = {
  projectId: null,
  status: 'closed',
  // The last state that the server confirmed, and the last of this client's operations that it includes.
  confirmed: null,
  // `confirmed.state` with the pending operations applied.
  visible: null,
  members: [],
  // Entries are { sequenceNumber, inverse }, newest last.
  undoStack: [],
  redoStack: []
}

function pushEntry (stack, entry) {
  return entry.inverse ? [...stack, entry].slice(-MAX_UNDO_DEPTH) : stack
}

export const projectSlice = createSlice({
  name: 'project',
  initialState,
  reducers: {
    projectRequested: (state, { payload: { projectId } }) => ({ ...initialState, projectId, status: 'loading' }),
    confirmedStateChanged (state, { payload: { confirmed, visible } }) {
      Object.assign(state, { status: 'ready', confirmed, visible })
    },
    visibleStateChanged (state, { payload: visible }) {
      state.visible = visible
    },
    snapshotLoadFailed (state) {
      if (state.status === 'loading') state.status = 'unavailable'
    },
    membersReceived (state, { payload: members }) {
      state.members = members
    },
    editRecorded (state, { payload: entry }) {
      state.undoStack = pushEntry(state.undoStack, entry)
      state.redoStack = []
    },
    editUndone (state, { payload: entry }) {
      state.undoStack.pop()
      state.redoStack = pushEntry(state.redoStack, entry)
    },
    editRedone (state, { payload: entry }) {
      state.redoStack.pop()
      state.undoStack = pushEntry(state.undoStack, entry)
    }
  },
  extraReducers: (builder) => builder
    .addCase(projectClosed, (state, { payload }) => {
      return payload?.reason ? { ...initialState, projectId: state.projectId, status: payload.reason } : initialState
    })
    .addCase(operationRejected, (state, { payload: { projectId, sequenceNumber } }) => {
      if (projectId !== state.projectId) return
      state.undoStack = state.undoStack.filter((entry) => entry.sequenceNumber !== sequenceNumber)
      state.redoStack = state.redoStack.filter((entry) => entry.sequenceNumber !== sequenceNumber)
    })
})

export const {
  projectRequested,
  confirmedStateChanged,
  visibleStateChanged,
  snapshotLoadFailed,
  membersReceived,
  editRecorded,
  editUndone,
  editRedone
} = projectSlice.actions
