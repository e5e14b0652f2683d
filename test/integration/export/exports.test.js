import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import { getExportKeyPrefix } from '@roomtone/domain/assets/keys.js'
import { isExportActive, MAX_ACTIVE_EXPORT_COUNT } from '@roomtone/domain/exports/options.js'
import { DAY_MS } from '@roomtone/domain/limits.js'
import { deleteExport, resumeProjectExports } from '#functions/exports/export-requests.js'
import { renderExport } from '#functions/exports/export-task.js'
import { addTestMember, adminFirestore, createTestProject, createTestUser } from '#test/integration/helpers.js'
import { assertNear } from '#test/support/assertions.js'
import { addTestClip, createTestAsset, encodeTake, readDocument, serverMediaStore, waitForDocument } from '#test/support/emulator-media.js'
import { decodeFile, measureEbur128 } from '#test/support/ffmpeg.js'
import { engineModule } from '#test/support/scratch-store.js'

const take = encodeTake(2)
const [owner, guest] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Test Guest' })])

/** Returns the guest's asset, which has a clip and no files yet. */
async function createProjectWithPendingClip (projectFields) {
  const projectId = await createTestProject(owner, projectFields)
  await addTestMember(owner, projectId, guest)
  const asset = await createTestAsset(guest, projectId)
  await addTestClip(guest, asset, { lengthMs: 2000 })
  return asset
}

async function createUploadedProject (projectFields) {
  const asset = await createProjectWithPendingClip(projectFields)
  await asset.uploadTake(take)
  return asset.projectId
}

async function requestExport (user, projectId, options) {
  const ids = { projectId, exportId: randomUUID() }
  await user.backend.callFunction('createExport', { ...ids, format: 'wav', ...options })
  return ids
}

const getPath = ({ projectId, exportId }) => `projects/${projectId}/exports/${exportId}`
const waitForResult = (ids) => waitForDocument(getPath(ids), (value) => !isExportActive(value))
const listFiles = async (ids) => (await serverMediaStore.list(getExportKeyPrefix(ids))).map((object) => object.key)

describe('through the task queue', () => {
  test('a podcast MP3 is tagged and has podcast loudness', async () => {
    const ids = await requestExport(guest, await createUploadedProject({ type: 'podcast', title: 'Episode 1' }), { format: 'mp3' })

    const bytes = await serverMediaStore.get((await waitForResult(ids)).storageKey)

    assert.match((await decodeFile(bytes)).description, /title\s+: Episode 1\s+artist\s+: Test Guest/)
    assertNear((await measureEbur128(bytes)).integratedLufs, -16, 0.5)
  })

  test('an export that waits for an upload starts by itself when it finishes', async () => {
    const asset = await createProjectWithPendingClip()
    const ids = await requestExport(owner, asset.projectId, { hasStems: true })

    await asset.uploadTake(take)

    const { durationMs, storageKey, stems } = await waitForResult(ids)
    assert.equal(durationMs, 2000)
    assert.deepEqual(await listFiles(ids), [storageKey, stems.storageKey])
  })

  test('the unfinished upload of a removed member does not block', async () => {
    const { projectId } = await createProjectWithPendingClip()
    const ids = await requestExport(owner, projectId)

    await owner.backend.callFunction('removeMember', { projectId, userId: guest.uid })
    await owner.backend.callFunction('resumeExports', { projectId })

    assert.equal((await waitForResult(ids)).failureReason, 'empty')
  })
})

describe('requests', () => {
  test('simultaneous requests stop at the limit for one user', async () => {
    const { projectId } = await createProjectWithPendingClip()
    const user = await createTestUser()
    await addTestMember(owner, projectId, user)
    await Promise.all(Array.from({ length: MAX_ACTIVE_EXPORT_COUNT - 1 }, () => requestExport(user, projectId)))

    const outcomes = await Promise.allSettled([requestExport(user, projectId), requestExport(user, projectId)])

    assert.deepEqual(outcomes.filter((outcome) => outcome.status === 'rejected').map((outcome) => outcome.reason.reason), ['exportLimit'])
  })

  test('a stranger cannot export', async () => {
    await assert.rejects(requestExport(await createTestUser(), await createTestProject(owner)), { reason: 'notMember' })
  })

  test('an editor cannot delete the export of another member', async () => {
    const projectId = await createTestProject(owner)
    await addTestMember(owner, projectId, guest)
    const ids = await requestExport(owner, projectId)

    await assert.rejects(guest.backend.callFunction('deleteExport', ids), { reason: 'notExportOwner' })
  })
})

// These documents have no activeOwnerId, so that the emulator's own triggers leave them to the test.
describe('the task', async () => {
  const projectId = await createUploadedProject()
  const dependencies = {
    firestore: adminFirestore,
    mediaStore: serverMediaStore,
    clock: { getTimeMs: Date.now },
    loadEngine: async () => engineModule
  }

  async function writeExport (fields) {
    const ids = { projectId: fields?.projectId ?? projectId, exportId: randomUUID() }
    const defaults = {
      id: ids.exportId,
      ownerId: owner.uid,
      artist: '',
      format: 'wav',
      targetLufs: null,
      state: 'queued',
      attemptCount: 0,
      createdAt: Date.now()
    }
    await adminFirestore.doc(getPath(ids)).set({ ...defaults, ...fields })
    return ids
  }

  test('does not render while an upload is pending', async () => {
    const ids = await writeExport({ projectId: (await createProjectWithPendingClip()).projectId })

    await renderExport(dependencies, ids)

    assert.equal((await readDocument(getPath(ids))).state, 'queued')
  })

  test('leaves one result when it is delivered twice', async () => {
    const ids = await writeExport()

    await Promise.all([renderExport(dependencies, ids), renderExport(dependencies, ids)])

    const { attemptCount, storageKey } = await readDocument(getPath(ids))
    assert.deepEqual([attemptCount, await listFiles(ids)], [1, [storageKey]])
  })

  test('takes over from a task that died, and deletes its files', async () => {
    const ids = await writeExport({ state: 'rendering', attemptCount: 1, leaseId: 'dead', leaseExpiresAt: Date.now() - 1 })
    await serverMediaStore.put(`${getExportKeyPrefix(ids)}dead-spool-12`, new Uint8Array(1))

    await renderExport(dependencies, ids)

    const { state, storageKey } = await readDocument(getPath(ids))
    assert.deepEqual([state, await listFiles(ids)], ['ready', [storageKey]])
  })

  test('fails an export whose tasks keep dying', async () => {
    const ids = await writeExport({ state: 'rendering', attemptCount: 3, leaseId: 'dead', leaseExpiresAt: Date.now() - 1 })

    await renderExport(dependencies, ids)

    assert.equal((await readDocument(getPath(ids))).state, 'failed')
  })

  test('leaves nothing behind when the export is canceled while it renders', async () => {
    const ids = await writeExport()
    const cancelAndLoadEngine = () => deleteExport(dependencies, { ...ids, userId: owner.uid }).then(() => engineModule)

    await renderExport({ ...dependencies, loadEngine: cancelAndLoadEngine }, ids)

    assert.deepEqual([await readDocument(getPath(ids)), await listFiles(ids)], [undefined, []])
  })

  test('is not queued again for an export that has waited a day', async () => {
    const ids = await writeExport({
      projectId: await createTestProject(owner),
      activeOwnerId: randomUUID(),
      createdAt: Date.now() - DAY_MS
    })

    await resumeProjectExports({ ...dependencies, enqueueTask: assert.fail }, ids.projectId)

    assert.equal((await readDocument(getPath(ids))).failureReason, 'timedOut')
  })
})
