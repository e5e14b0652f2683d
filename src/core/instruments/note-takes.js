import { createRecordStorage } from '#core/lifecycle/record-storage.js'
import { noticeShown } from '#core/notices/slice.js'
import { submitOperation } from '#core/project/thunks.js'
import { persistQueue } from '#core/sync/thunks.js'

/**
 * @typedef {object} NoteTake
 * @property {string} projectId
 * @property {string | null} instrumentId
 * @property {object} clip Its id is fixed when the recording starts, so a take that is submitted twice is added once.
 */

// Takes from their first note until their clip is queued. One that is found at launch was cut off.
const unfinishedNoteTakeStorage = createRecordStorage('unfinished-note-takes')

/** @param {NoteTake} take */
export function storeUnfinishedNoteTake (take) {
  return unfinishedNoteTakeStorage.write(take.clip.id, take)
}

/**
 * Submits the take's clip, and resolves with whether the operation is in storage.
 *
 * @param {NoteTake} take
 */
export function saveNoteTake ({ projectId, instrumentId, clip }) {
  return async (dispatch) => {
    dispatch(submitOperation({ type: 'addClip', clip, isTake: true, instrumentId }, { projectId }))
    // The queue reports a failed write itself, and the stored take then stays for the next launch.
    const [{ status }] = await Promise.allSettled([dispatch(persistQueue(projectId))])
    if (status === 'rejected') return false
    await dispatch(unfinishedNoteTakeStorage.remove(clip.id))
    return true
  }
}

export async function restoreNoteTakes ({ dispatch, pause }) {
  for (const take of await pause(dispatch(unfinishedNoteTakeStorage.readAll()))) {
    await pause(dispatch(saveNoteTake(take)))
    dispatch(noticeShown({ messageKey: 'recording.notices.takeRestored', values: { name: take.clip.name }, tone: 'success' }))
  }
}
