import { createRecordStorage } from '#core/lifecycle/record-storage.js'

/** Takes from their start until their clips are queued. One that is found at launch was cut off. */
export const unfinishedTakeStorage = createRecordStorage('unfinished-takes')

export const recoveredTakeStorage = createRecordStorage('recovered-takes')
