import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectProjectSummary } from '#core/projects/selectors.js'
import { summariesReceived } from '#core/projects/slice.js'
import { getTakeDirectory } from '#core/recording/directories.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { loseAccess } from '#core/sync/thunks.js'
import { selectUpload } from '#core/uploads/selectors.js'

import { openStudio } from './support/phone.js'

/** Records a take, deletes its project before the upload ends, and restores the project. */
async function restoreProjectWithUnsentTake ({ hasClip = true, uploadState = 'uploading' } = {}) {
  const phone = await openStudio()
  const { projectId, services: { backend } } = phone
  await phone.record(1000)
  const [clip] = phone.listClips()
  const summary = phone.select(selectProjectSummary, projectId)
  const upload = phone.select(selectUpload, clip.assetId)
  await phone.act(loseAccess({ projectId, reason: 'deleted' }))

  backend.emit(`projects/${projectId}/clips`, hasClip ? [clip] : [])
  backend.emit(`projects/${projectId}/assets/${clip.assetId}`, { uploadState })
  await phone.act(summariesReceived({ summaries: [summary], sentProjectIds: [] }))
  return { phone, upload }
}

test('the upload of a take resumes when its deleted project is restored', async () => {
  const { phone, upload: { assetId, frameCount } } = await restoreProjectWithUnsentTake()

  assert.equal(phone.select(selectUpload, assetId)?.frameCount, frameCount)
  assert.ok(await phone.disk.fileSystem.exists(`${phone.dispatch(getTakeDirectory(assetId))}/0.flac`))
})

test('a take whose upload resumes leaves Recovered recordings', async () => {
  const { phone } = await restoreProjectWithUnsentTake()

  assert.deepEqual(phone.select(selectRecoveredTakes), [])
})

test('a take whose clip never reached the restored project stays in Recovered recordings', async () => {
  const { phone } = await restoreProjectWithUnsentTake({ hasClip: false })

  assert.equal(phone.select(selectRecoveredTakes).length, 1)
})

test('a take whose asset was discarded stays in Recovered recordings', async () => {
  const { phone } = await restoreProjectWithUnsentTake({ uploadState: 'unavailable' })

  assert.equal(phone.select(selectRecoveredTakes).length, 1)
})
