import { DAY_MS } from '@roomtone/domain/limits.js'

import { runPurge } from '#functions/purge/run-purge.js'
import { buildClip } from '#test/builders.js'

import { addTestMember, createTestProject, submitTestOperations } from '../helpers.js'
import { createIsolatedFirestore, createTestServer } from '../test-server.js'

/** Returns the documents under `parent`, at any depth, as `path: JSON` lines. */
export async function listDocuments (parent) {
  const lines = await Promise.all((await parent.listCollections()).map(async (collection) => {
    return Promise.all((await collection.listDocuments()).map(async (reference) => {
      const [snapshot, descendants] = await Promise.all([reference.get(), listDocuments(reference)])
      return snapshot.exists ? [`${reference.path}: ${JSON.stringify(snapshot.data())}`, ...descendants] : descendants
    }))
  }))
  return lines.flat(2)
}

/** A database of its own, with a project that `host` owns and `guest` edits. */
export async function createAccountFixture ({ type } = {}) {
  const server = createTestServer({ firestore: createIsolatedFirestore() })
  const [host, guest] = await Promise.all([server.createUser(), server.createUser({ displayName: 'Test Guest' })])
  const projectId = await createTestProject(host, { type })
  await addTestMember(host, projectId, guest)

  async function addAsset (user, assetId, targetProjectId = projectId) {
    await server.call(user, 'createAsset', { projectId: targetProjectId, assetId, channelCount: 1 })
    await server.mediaStore.put(`projects/${targetProjectId}/assets/${assetId}/0.flac`, 'audio')
  }

  async function addTake (user, assetId) {
    await addAsset(user, assetId)
    const clip = buildClip({ id: assetId, assetId, trackId: 'vocals' })
    await submitTestOperations(user, projectId, [{ type: 'addClip', clip }])
  }

  async function addExport (user) {
    await server.call(user, 'createExport', { projectId, exportId: 'export-1', format: 'mp3' })
    await server.mediaStore.put(`projects/${projectId}/exports/export-1/mix.mp3`, 'audio')
  }

  /** Writes a document in each collection of a project that members write themselves. */
  async function addMemberActivity (user) {
    const project = server.firestore.doc(`projects/${projectId}`)
    await project.collection('messages').doc('message-1').set({ senderId: user.uid, senderName: user.displayName, text: 'Hello' })
    await Promise.all(['presence', 'groupParticipants', 'talkbackSignals'].map((name) => project.collection(name).doc(user.uid).set({})))
    await server.call(user, 'createGroupRecording', { projectId, positionMs: 0 })
  }

  async function purgeAfter (dayCount) {
    await server.clock.advance(dayCount * DAY_MS)
    await runPurge(server.dependencies)
  }

  const listMediaKeys = async () => (await server.mediaStore.list('projects/')).map(({ key }) => key.replace(`projects/${projectId}/`, ''))

  return { server, host, guest, projectId, addAsset, addTake, addExport, addMemberActivity, purgeAfter, listMediaKeys }
}
