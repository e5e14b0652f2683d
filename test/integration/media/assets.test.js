import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getPeaksKey } from '@roomtone/domain/assets/keys.js'
import { MAX_SEGMENT_BYTES } from '@roomtone/domain/assets/layout.js'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'
import { getLoopKey } from '@roomtone/domain/catalog/catalog-files.js'
import { addTestMember, createTestProject, createTestUser } from '#test/integration/helpers.js'
import { createTestAsset, encodeTake, readDocument, serverMediaStore, waitForDocument } from '#test/support/emulator-media.js'
import { describeTone, synthesizeFile } from '#test/support/ffmpeg.js'

const shortTake = encodeTake(1)
const longTake = encodeTake(31)
const [owner, guest, stranger] = await Promise.all([createTestUser(), createTestUser({ displayName: 'Test Guest' }), createTestUser()])

async function createSharedProject () {
  const id = await createTestProject(owner)
  await addTestMember(owner, id, guest)
  return id
}

const projectId = await createSharedProject()
const requestDownload = (user, key) => user.backend.callFunction('createDownloadUrls', { keys: [key] })
const requestUpload = (user, key, sizeBytes = 10) => user.backend.callFunction('createUploadUrl', { key, sizeBytes })

describe('uploading', () => {
  test('another member downloads the bytes of a completed take', async () => {
    const asset = await createTestAsset(guest, projectId)
    const { asset: { uploadState, durationMs } } = await asset.uploadTake(shortTake)

    const { urls } = await requestDownload(owner, `${asset.storageKey}/0.flac`)

    assert.deepEqual({ uploadState, durationMs }, { uploadState: 'uploaded', durationMs: 1000 })
    assert.deepEqual(new Uint8Array(await (await fetch(urls[0])).arrayBuffer()), shortTake.files['0.flac'])
  })

  test('completion names the first missing segment', async () => {
    const asset = await createTestAsset(guest, projectId)

    await assert.rejects(asset.uploadTake({ ...shortTake, frameCount: longTake.frameCount }), { details: { reason: 'segmentMissing', segmentIndex: 1 } })
  })

  test('a completed asset gets no upload URL', async () => {
    const asset = await createTestAsset(guest, projectId)
    await asset.uploadTake(shortTake)

    await assert.rejects(requestUpload(guest, `${asset.storageKey}/1.flac`), { reason: 'alreadyConfirmed' })
  })

  test('an oversized segment gets no upload URL', async () => {
    const asset = await createTestAsset(guest, projectId)

    await assert.rejects(requestUpload(guest, `${asset.storageKey}/0.flac`, MAX_SEGMENT_BYTES + 1), { reason: 'tooLarge' })
  })

  test('deleteMedia deletes the files of an unfinished asset', async () => {
    const asset = await createTestAsset(guest, projectId)
    await asset.putFile('0.flac', shortTake.files['0.flac'])

    await guest.backend.callFunction('deleteMedia', { key: asset.storageKey })

    assert.deepEqual(await serverMediaStore.list(asset.storageKey), [])
  })

  test('deleteMedia refuses a completed asset', async () => {
    const asset = await createTestAsset(guest, projectId)
    await asset.uploadTake(shortTake)

    await assert.rejects(guest.backend.callFunction('deleteMedia', { key: asset.storageKey }), { reason: 'alreadyConfirmed' })
  })
})

describe('access', () => {
  test('only the owner of an asset gets its upload URLs', async () => {
    const asset = await createTestAsset(guest, projectId)

    await assert.rejects(requestUpload(owner, `${asset.storageKey}/0.flac`), { reason: 'notAssetOwner' })
  })

  test('a member cannot take over the id of another asset', async () => {
    const { assetId } = await createTestAsset(guest, projectId)

    await assert.rejects(owner.backend.callFunction('createAsset', { projectId, assetId, channelCount: 1 }), { reason: 'notAssetOwner' })
  })

  test('a stranger gets no download URL', async () => {
    await assert.rejects(requestDownload(stranger, `projects/${projectId}/assets/any/0.flac`), { reason: 'notMember' })
  })

  test('a removed member gets neither kind of URL', async () => {
    const asset = await createTestAsset(guest, await createSharedProject())

    await owner.backend.callFunction('removeMember', { projectId: asset.projectId, userId: guest.uid })

    await assert.rejects(requestDownload(guest, `${asset.storageKey}/0.flac`), { reason: 'notMember' })
    await assert.rejects(requestUpload(guest, `${asset.storageKey}/0.flac`), { reason: 'notMember' })
  })

  test('the owner of a deleted project gets no URL', async () => {
    const deletedProjectId = await createTestProject(owner)

    await owner.backend.callFunction('deleteProject', { projectId: deletedProjectId })

    await assert.rejects(requestDownload(owner, `projects/${deletedProjectId}/assets/any/0.flac`), { reason: 'projectDeleted' })
  })

  test('a key with a parent directory is refused', async () => {
    await assert.rejects(requestDownload(owner, `projects/${projectId}/assets/../other`), { reason: 'invalidKey' })
  })

  test('any user may download from the catalog, and none may upload to it', async () => {
    assert.equal((await requestDownload(stranger, getLoopKey('any-loop'))).urls.length, 1)
    await assert.rejects(requestUpload(stranger, getLoopKey('any-loop')), { reason: 'invalidKey' })
  })
})

describe('the take of an absent guest', () => {
  async function createAbandonedAsset () {
    const asset = await createTestAsset(guest, projectId)
    await asset.putFile('0.flac', longTake.files['0.flac'])
    await asset.callFunction('confirmAssetSegments', { segmentCount: 1 })
    return asset
  }

  const finalizeAsset = (user, { assetId }) => user.backend.callFunction('finalizeAsset', { projectId, assetId })

  test('is finalized at its confirmed length, with peaks', async () => {
    const asset = await createAbandonedAsset()

    const { durationMs } = await finalizeAsset(owner, asset)

    assert.equal(durationMs, 30000)
    const partialPeaksBytes = await serverMediaStore.get(getPeaksKey(asset.storageKey, { isPartial: true }))
    assert.deepEqual(parsePeaks(partialPeaksBytes).peaks, parsePeaks(longTake.files['peaks.bin']).peaks.slice(0, 3000))
  })

  test('can still be completed when the guest returns', async () => {
    const asset = await createAbandonedAsset()
    await finalizeAsset(owner, asset)

    await asset.uploadTake({
      frameCount: longTake.frameCount,
      files: { '1.flac': longTake.files['1.flac'], 'peaks.bin': longTake.files['peaks.bin'] }
    })

    const { durationMs, isPartial } = await readDocument(asset.path)
    assert.deepEqual({ durationMs, isPartial }, { durationMs: 31000, isPartial: false })
  })

  test('cannot be finalized by an editor', async () => {
    await assert.rejects(finalizeAsset(guest, await createAbandonedAsset()), { reason: 'notOwner' })
  })
})

describe('importing', () => {
  async function importFile (bytes) {
    const asset = await createTestAsset(guest, projectId)
    await asset.putFile('source', bytes)
    await asset.callFunction('startImport')
    return waitForDocument(asset.path, (value) => value.uploadState !== 'importing')
  }

  test('an audio file becomes an uploaded asset', async () => {
    const { uploadState, durationMs, channelCount } = await importFile(await synthesizeFile(describeTone({ sampleRate: 44100 }), '-ac 2 -f mp3'))

    assert.deepEqual({ uploadState, durationMs, channelCount }, { uploadState: 'uploaded', durationMs: 1000, channelCount: 2 })
  })

  test('a text file fails with its cause', async () => {
    const { uploadState, failureReason } = await importFile(Buffer.from('Verse one'))

    assert.deepEqual({ uploadState, failureReason }, { uploadState: 'failed', failureReason: 'notAudio' })
  })
})
