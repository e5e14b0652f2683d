import { createSlice } from '@reduxjs/toolkit'

/** Holds the imports that have no clip yet, by asset id. `phase` is 'uploading', 'checking' or 'failed'. */
export const importsSlice = createSlice({
  name: 'imports',
  initialState: {},
  reducers: {
    importStarted (state, { payload: fileImport }) {
      state[fileImport.assetId] = { ...fileImport, phase: 'uploading', progress: 0 }
    },
    importChanged (state, { payload: { assetId, ...changes } }) {
      if (assetId in state) Object.assign(state[assetId], changes)
    },
    importEnded (state, { payload: { assetId } }) {
      delete state[assetId]
    }
  }
})

export const { importStarted, importChanged, importEnded } = importsSlice.actions

export const selectImports = (state) => state.imports

/** False once the import has its clip, was canceled, or its user has signed out. */
export const selectIsImportActive = (state, assetId) => assetId in selectImports(state)
