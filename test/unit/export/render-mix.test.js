import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { unzipSync } from 'fflate'
import { renderStems, requireStemsWithinLimit } from '#functions/exports/render-stems.js'
import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { assertNear } from '#test/support/assertions.js'
import { decodeFile, describeTone, synthesizeFile } from '#test/support/ffmpeg.js'
import { measurePeakDb, measureSineAmplitude } from '#test/support/measurements.js'
import { importBytes, scratchDirectory } from '#test/support/scratch-store.js'
import { sliceSeconds } from '#test/support/signals.js'
import { loadSource, renderSource } from './render-helpers.js'

const assets = [await importBytes(await synthesizeFile(describeTone({ seconds: 2 })), { id: 'asset-1' })]
const toneClip = buildClip({ lengthMs: 2000 })

async function renderProject (fields, options) {
  const result = await renderSource(await loadSource(buildProject({ clips: [toneClip], ...fields }), { assets }), options)
  return { ...result, ...await decodeFile(result.bytes) }
}

test('a WAV export is 24-bit stereo at 48 kHz and ends with its last clip', async () => {
  const { description, channels } = await renderProject({ clips: [buildClip({ startMs: 500, lengthMs: 2000 })] })

  assert.match(description, /pcm_s24le.*48000 Hz, (stereo|2 channels)/)
  assert.equal(channels[0].length, 2.5 * 48000)
})

for (const [format, type] of [['wav', 'music'], ['mp3', 'music'], ['mp3', 'podcast']]) {
  test(`a ${type} ${format} export without normalization keeps the level`, async () => {
    const { channels } = await renderProject({ type }, { format })

    assertNear(measureSineAmplitude(sliceSeconds(channels[0], 0.5, 1.5)), 0.25, 0.002)
  })
}

for (const format of ['wav', 'mp3']) {
  test(`a ${format} export carries its title and artist in any script`, async () => {
    const { description } = await renderProject({}, { format, tags: { title: 'Ночь 夜 🎵', artist: 'Test Hôst' } })

    assert.match(description, /title\s+: Ночь 夜 🎵\n/)
    assert.match(description, /artist\s+: Test Hôst\n/)
  })
}

test('a podcast with a mono mix exports a mono MP3', async () => {
  const { channels } = await renderProject({ type: 'podcast' }, { format: 'mp3' })

  assert.equal(channels.length, 1)
})

test('a podcast with a panned voice exports a stereo MP3', async () => {
  const { channels } = await renderProject({ type: 'podcast', tracks: [buildTrack({ pan: -0.5 })] }, { format: 'mp3' })

  assert.equal(channels.length, 2)
})

test('a reverb tail rings out until it is inaudible', async () => {
  const { channels: [left] } = await renderProject({ effects: [buildEffect({ params: { wetRatio: 0.5, decaySeconds: 2 } })] })

  assert.ok(measurePeakDb(sliceSeconds(left, 2.4, 2.6)) > -60)
  assert.ok(measurePeakDb(left.subarray(-2400)) < -70)
})

test('an echo after a long gap is kept', async () => {
  const { channels: [left] } = await renderProject({
    clips: [buildClip({ lengthMs: 100 })],
    effects: [buildEffect({ type: 'delay', params: { division: 'free', timeMs: 2000, wetRatio: 0.5, feedback: 0 } })]
  })

  assert.ok(measurePeakDb(sliceSeconds(left, 2, 2.1)) > -30)
})

test('a muted track does not lengthen the export', async () => {
  const { durationMs } = await renderProject({
    tracks: [buildTrack({ id: 'muted', muted: true })],
    clips: [toneClip, buildClip({ id: 'late', trackId: 'muted', startMs: 58000, lengthMs: 2000 })]
  })

  assert.equal(durationMs, 2000)
})

test('a solo leaves the other tracks out', async () => {
  const { channels: [left] } = await renderProject({
    tracks: [buildTrack({ id: 'solo', solo: true })],
    clips: [toneClip, buildClip({ id: 'late', trackId: 'solo', startMs: 2000, lengthMs: 1000 })]
  })

  assert.equal(measurePeakDb(sliceSeconds(left, 0, 1.9)), -Infinity)
})

test('a clip whose recording was removed does not lengthen the export', async () => {
  const { durationMs } = await renderProject({ clips: [toneClip, buildClip({ id: 'removed', assetId: 'removed', startMs: 9000 })] })

  assert.equal(durationMs, 2000)
})

test('a project without clips is refused as empty', async () => {
  await assert.rejects(renderProject({ clips: [] }), { reason: 'empty' })
})

test('a project whose faders are down is refused as silent', async () => {
  await assert.rejects(renderProject({ tracks: [buildTrack({ volume: 0 })] }, { targetLufs: -14 }), { reason: 'silent' })
})

test('a missing segment fails the render and does not become silence', async () => {
  const source = await loadSource(buildProject({ clips: [toneClip] }), { assets: [{ ...assets[0], storageKey: 'assets/missing' }] })

  await assert.rejects(renderSource(source), /assets\/missing\/0\.flac is missing/)
})

test('an aborted signal stops the render', async () => {
  const source = await loadSource(buildProject({ clips: [toneClip] }), { assets, signal: AbortSignal.abort() })

  await assert.rejects(renderSource(source), { name: 'AbortError' })
})

/** Renders two tracks that play one after the other for 1 s each. Resolves with the ZIP file's entries by name. */
async function renderTwoStems () {
  const state = buildProject({
    tracks: [buildTrack({ name: '../Lead' }), buildTrack({ id: 'track-2', name: 'Хор', order: 1 })],
    clips: [buildClip({ lengthMs: 1000 }), buildClip({ id: 'clip-2', trackId: 'track-2', startMs: 1000, lengthMs: 1000 })]
  })
  const outputPath = path.join(scratchDirectory, `${randomUUID()}.zip`)
  await renderStems(await loadSource(state, { assets }), {
    outputPath,
    format: 'wav',
    frameCount: 96000,
    tags: { title: 'Demo' },
    workerCount: 2
  })
  return unzipSync(await readFile(outputPath))
}

test('stems have numbered, safe file names', async () => {
  assert.deepEqual(Object.keys(await renderTwoStems()), ['01 Lead.wav', '02 Хор.wav'])
})

test('a stem has the length of the mix', async () => {
  const { channels: [lead] } = await decodeFile((await renderTwoStems())['01 Lead.wav'])

  assert.equal(lead.length, 96000)
})

test('a stem holds only its own track', async () => {
  const { channels: [lead] } = await decodeFile((await renderTwoStems())['01 Lead.wav'])

  assertNear(measureSineAmplitude(sliceSeconds(lead, 0.1, 0.9)), 0.25, 0.002)
  assert.equal(measurePeakDb(sliceSeconds(lead, 1.1, 2)), -Infinity)
})

test('stems over 2 GiB are refused before rendering', () => {
  const source = { plan: { endFrame: 3600 * 48000 }, tracks: Array(3).fill({ isMono: false }) }

  assert.throws(() => requireStemsWithinLimit(source, 'wav'), { reason: 'stemsTooLarge' })
})
