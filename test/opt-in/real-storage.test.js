// Runs against the S3-protocol server named in the environment. docs/media.md has the command.

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'
import { buildClip, buildProject } from '#test/builders.js'
import { describeTone, synthesizeFile } from '#test/support/ffmpeg.js'
import { testMediaStoreContract } from '#test/support/media-store-contract.js'
import { importBytes, scratchDirectory } from '#test/support/scratch-store.js'
import { loadSource, renderSource } from '#test/unit/export/render-helpers.js'

function readSetting (name) {
  assert.ok(process.env[name], `The environment variable ${name} must be set`)
  return process.env[name]
}

const mediaStore = createS3MediaStore({
  endpoint: readSetting('S3_TEST_ENDPOINT'),
  bucket: readSetting('S3_TEST_BUCKET'),
  accessKeyId: readSetting('S3_TEST_ACCESS_KEY_ID'),
  secretAccessKey: readSetting('S3_TEST_SECRET_ACCESS_KEY'),
  region: process.env.S3_TEST_REGION ?? 'us-east-1'
})

testMediaStoreContract(mediaStore, scratchDirectory)

test('a file is imported and exported through the server', async () => {
  const asset = await importBytes(await synthesizeFile(describeTone({ seconds: 40 })), {
    mediaStore,
    storageKey: `projects/${randomUUID()}/assets/tone`
  })
  const state = buildProject({ clips: [buildClip({ assetId: asset.id, lengthMs: 40000 })] })

  const { durationMs } = await renderSource(await loadSource(state, { mediaStore, assets: [asset] }))

  assert.equal(durationMs, 40000)
})
