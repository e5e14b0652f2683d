import { createRecordStorage } from '#core/lifecycle/record-storage.js'

/** Imports from their start until their clip is queued. One that is found at launch was interrupted. */
export const unfinishedImportStorage = createRecordStorage('unfinished-imports')
