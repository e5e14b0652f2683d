import { selectProjectState } from '#core/project/selectors.js'
import { selectIsProjectCached } from '#core/projects/selectors.js'
import { buildClip } from '#test/builders.js'

import { addTestMember, createTestProject, submitTestOperations } from '../helpers.js'
import { createTestDevice } from '../test-device.js'
import { createTestServer } from '../test-server.js'

export const server = createTestServer()
export const host = await server.createUser({ displayName: 'Test Host' })
export const guest = await server.createUser({ displayName: 'Test Guest' })

export const addClip = (id, fields) => ({ type: 'addClip', clip: buildClip({ id, trackId: 'vocals', ...fields }) })
export const setGain = (gainDb) => ({ type: 'updateClip', clipId: 'clip-1', fields: { gainDb } })
export const moveClip = (startMs) => ({ type: 'placeClip', clipId: 'clip-1', trackId: 'vocals', startMs, offsetMs: 0, lengthMs: 4000 })
export const selectClips = (state) => selectProjectState(state)?.clips ?? {}

/** Creates a project of the host, with the guest as an editor and one clip, `clip-1`. */
export async function createSharedProject () {
  const projectId = await createTestProject(host)
  await addTestMember(host, projectId, guest)
  await submitTestOperations(host, projectId, [addClip('clip-1')])
  return projectId
}

export function startDevice (context, user) {
  const device = createTestDevice(user)
  context.after(device.kill)
  return device
}

export async function openOnDevice (context, user, projectId) {
  const device = startDevice(context, user)
  await device.open(projectId)
  await device.waitUntil((state) => selectIsProjectCached(state, projectId))
  return device
}
