import { createSelector } from '@reduxjs/toolkit'
import { getSegmentCount } from '@roomtone/domain/assets/layout.js'
import { recoverCapture } from '@roomtone/native-audio/capture-client.js'
import isEqual from 'fast-deep-equal'

import { selectIsOffline } from '#core/connection/slice.js'
import { forEachValue } from '#core/lifecycle/watch-state.js'
import { selectProjects } from '#core/projects/selectors.js'
import { selectUploads } from '#core/uploads/selectors.js'

import { getRecoveredDirectory, getTakeDirectory } from './directories.js'
import { isPendingClip } from './pending-clip.js'
import { discardRecoveredTake } from './recovered-list.js'
import { queueTakeUpload } from './save-take.js'
import { selectRecoveredTakes } from './selectors.js'

/** Returns the recovered audio takes whose projects can be reached. One that has an upload is still being moved. */
const selectReachableTakes = createSelector(
  [selectRecoveredTakes, selectProjects, selectUploads, selectIsOffline],
  (takes, projects, uploads, isOffline) => takes.filter(({ id, projectId, noteClip }) => {
    return !isOffline && !noteClip && !(id in uploads) && projects.some((project) => project.id === projectId)
  }),
  { memoizeOptions: { resultEqualityCheck: isEqual } }
)

/** Resolves false too if the server refuses the reads or cannot be reached. */
async function checkIsAwaited (backend, { id, projectId }) {
  try {
    const [asset, clips] = await Promise.all([
      backend.getDocument(`projects/${projectId}/assets/${id}`),
      backend.getDocuments({ path: `projects/${projectId}/clips`, where: [['assetId', '==', id]] })
    ])
    return asset?.uploadState === 'uploading' && clips.some((clip) => !isPendingClip(clip))
  } catch {
    return false
  }
}

// The take leaves the list last, so a launch after an interruption moves its files back to it.
async function resumeUpload ({ dispatch, pause, extra: { audioEngine, fileSystem } }, { id, projectId, name }) {
  const recoveredDirectory = dispatch(getRecoveredDirectory(id))
  const takeDirectory = dispatch(getTakeDirectory(id))
  const frameCount = await pause(recoverCapture(audioEngine, recoveredDirectory))
  if (!frameCount) return
  // takeDirectory holds at most a download of the confirmed segments.
  await pause(fileSystem.remove(takeDirectory))
  await pause(fileSystem.move(recoveredDirectory, takeDirectory))
  await pause(dispatch(queueTakeUpload({ projectId, assetId: id, name }, { segmentCount: getSegmentCount(frameCount), frameCount })))
  await pause(dispatch(discardRecoveredTake(id)))
}

/** Uploads each recovered take that a clip still waits for, once its project is restored or the user is a member again. */
export function resumeAwaitedUploads (scope) {
  return forEachValue(scope, selectReachableTakes, async (takes) => {
    for (const take of takes) {
      if (await scope.pause(checkIsAwaited(scope.extra.backend, take))) await resumeUpload(scope, take)
    }
  })
}
