import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_INSTRUMENT_ID } from '@roomtone/domain/catalog/categories.js'
import { EFFECT_TYPES } from '@roomtone/domain/effects/definitions.js'
import { encodeMessages } from '@roomtone/native-audio/messages.js'
import { createNodeFiles } from '@roomtone/native-audio/node-files.js'
import { createPlanEncoder } from '@roomtone/native-audio/plan-encoder.js'
import { createWasmEngine } from '@roomtone/native-audio/wasm-engine.js'
import { storeCatalogInstruments } from '#cli/render/store-catalog-instruments.js'
import { getInstrumentKeys } from '#functions/exports/project-snapshot.js'
import { getSegmentKeys } from '#functions/exports/render-source.js'
import { buildClip, buildEffect, buildLoopClip, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'
import { decodeFile, synthesizeFile } from '#test/support/ffmpeg.js'
import { measurePeakDb } from '#test/support/measurements.js'
import { engineModule, importBytes, scratchStore } from '#test/support/scratch-store.js'
import { loadSource, renderSource } from './render-helpers.js'

const LIVE_BLOCK_FRAME_COUNT = 128
const LIVE_FRAME_COUNT = 4 * 48000
const COMPARED_FRAME_COUNT = 3 * 48000
const VOICE_TRACK_COUNT = 5

async function loadEveryFeature () {
  const voice = await importBytes(await synthesizeFile('aevalsrc=0.4*(mod(228*t\\,1)-0.5)*gt(sin(9*t)\\,-0.3):s=48000:d=2'), { id: 'asset-1' })
  const loop = await importBytes(await synthesizeFile('aevalsrc=0.3*exp(-9*mod(t\\,0.5))*sin(900*t)|0.2*sin(700*t):s=48000:d=4'))
  const voiceTrackIds = Array.from({ length: VOICE_TRACK_COUNT }, (_, index) => `voice-${index}`)
  const state = buildProject({
    tempoBpm: 132,
    tracks: [
      buildTrack({ id: 'loop-track-1', kind: 'loop', pan: 0.4, duckingDb: 6 }),
      buildTrack({ id: 'instrument-track-1', kind: 'instrument', instrumentId: DEFAULT_INSTRUMENT_ID })
    ],
    clips: [
      ...voiceTrackIds.map((trackId, index) => buildClip({
        id: trackId,
        trackId,
        startMs: 100 + 50 * index,
        lengthMs: 2000,
        fadeOutMs: 80,
        isTuned: true
      })),
      buildLoopClip({ startTick: 480 }),
      buildNoteClip({ startTick: 960 })
    ],
    effects: EFFECT_TYPES.map((type, index) => buildEffect({
      id: type,
      type,
      order: index,
      trackId: voiceTrackIds[index % VOICE_TRACK_COUNT]
    }))
  })
  await storeCatalogInstruments(scratchStore, [DEFAULT_INSTRUMENT_ID])
  return loadSource(state, { assets: [voice], loopKeys: { 'loop-1': getSegmentKeys(loop) }, instrumentKeys: getInstrumentKeys(state) })
}

/** Plays the plan as a phone does: small blocks through the audio callback, with the I/O thread's work between them. */
function playLive (plan) {
  const nodeFiles = createNodeFiles()
  const files = {
    getSize: (key) => nodeFiles.getSize(scratchStore.getFilePath(key)),
    read: (key, ...args) => nodeFiles.read(scratchStore.getFilePath(key), ...args)
  }
  const engine = createWasmEngine({ module: engineModule, files })
  engine.sendCommands(encodeMessages([...createPlanEncoder().encodeChanges(plan), { name: 'setTransport', values: [1, true, 0, 0] }]))
  const channels = [new Float32Array(LIVE_FRAME_COUNT), new Float32Array(LIVE_FRAME_COUNT)]
  for (let frame = 0; frame < LIVE_FRAME_COUNT; frame += LIVE_BLOCK_FRAME_COUNT) {
    while (engine.runIo());
    const { left, right } = engine.processFrames(LIVE_BLOCK_FRAME_COUNT)
    channels[0].set(left, frame)
    channels[1].set(right, frame)
  }
  return channels
}

/** Live output lags by the engine's latency, so both signals are compared from their first loud sample. */
function sliceFromOnset (channels) {
  const onsetFrame = channels[0].findIndex((sample) => Math.abs(sample) > 0.05)
  return channels.map((samples) => samples.subarray(onsetFrame, onsetFrame + COMPARED_FRAME_COUNT))
}

const source = await loadEveryFeature()
const liveChannels = sliceFromOnset(playLive(source.plan))

for (const workerCount of [1, 3, 7]) {
  test(`every track kind and effect exports what is played live, within -90 dBFS, on ${workerCount} workers`, async () => {
    const { bytes } = await renderSource(source, { workerCount })

    sliceFromOnset((await decodeFile(bytes)).channels).forEach((samples, channel) => {
      const differenceDb = measurePeakDb(samples.map((sample, frame) => sample - liveChannels[channel][frame]))
      assert.equal(samples.length, COMPARED_FRAME_COUNT)
      assert.ok(differenceDb < -90, `channel ${channel} differs by ${differenceDb} dBFS`)
    })
  })
}
