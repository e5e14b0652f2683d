import { runWithStallTimeout } from './stall-timeout.js'

/** Uploads the file at `path` under `key`. Also resolves if the server already has it, as after a lost confirmation. */
export async function uploadFile ({ mediaStore, clock, key, path, onProgress }) {
  try {
    await runWithStallTimeout({ clock, onProgress }, (reportProgress) => mediaStore.put(key, path, reportProgress))
  } catch (error) {
    if (error.reason !== 'alreadyConfirmed') throw error
  }
}
