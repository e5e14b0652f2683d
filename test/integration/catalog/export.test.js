import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { isExportActive } from '@roomtone/domain/exports/options.js'
import { findLoop } from '#cli/catalog/loops/list-loops.js'
import { buildLoopClip, buildNoteClip, buildTrack } from '#test/builders.js'
import { createTestProject, createTestUser, submitTestOperations } from '#test/integration/helpers.js'
import { serverMediaStore, waitForDocument } from '#test/support/emulator-media.js'
import { decodeFile } from '#test/support/ffmpeg.js'
import { measurePeakDb } from '#test/support/measurements.js'

const owner = await createTestUser()

async function measureExportPeakDb (trackFields, clip) {
  const ids = { projectId: await createTestProject(owner), exportId: randomUUID() }
  const track = buildTrack({ id: clip.trackId, ...trackFields })
  await submitTestOperations(owner, ids.projectId, [{ type: 'addTrack', track }, { type: 'addClip', clip }])
  await owner.backend.callFunction('createExport', { ...ids, format: 'wav' })
  const { storageKey } = await waitForDocument(`projects/${ids.projectId}/exports/${ids.exportId}`, (value) => !isExportActive(value))
  const { channels } = await decodeFile(await serverMediaStore.get(storageKey))
  return measurePeakDb(channels[0])
}

test('the server renders notes with their catalog instrument', async () => {
  assert.ok(await measureExportPeakDb({ kind: 'instrument', instrumentId: 'tine-piano' }, buildNoteClip()) > -20)
})

test('the server renders a catalog loop', async () => {
  const { id: loopId, bpm, bars, key } = findLoop('hip-hop-01-drums')

  assert.ok(await measureExportPeakDb({ kind: 'loop' }, buildLoopClip({ loopId, loop: { bpm, bars, key } })) > -20)
})
