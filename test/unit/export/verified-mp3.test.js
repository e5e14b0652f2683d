import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { encodeVerifiedMp3 } from '#functions/exports/encode-verified-mp3.js'
import { measureLoudness } from '#functions/exports/loudness.js'
import { measureEbur128 } from '#test/support/ffmpeg.js'
import { engineModule, scratchDirectory } from '#test/support/scratch-store.js'
import { addSignals, createNoise, createSine } from '#test/support/signals.js'
import { splitIntoChunks } from './render-helpers.js'

async function createMeasuredMix (samples) {
  const format = { exports: createWasmInstance({ module: engineModule }).exports, channelCount: 1 }
  const readChunks = () => splitIntoChunks(samples)
  const measurement = await measureLoudness(format, (meterChunk) => [...readChunks()].forEach(meterChunk))
  return { ...format, ...measurement, readChunks }
}

/** The excerpt is a sine, whose peaks the codec does not raise, so the first encode's limiter ceiling has no headroom. */
async function encodeWithUnrepresentativeExcerpt (samples, targetLufs) {
  const sine = createSine({ frequencyHz: 440, peakDb: -12, seconds: 1 })
  const outputPath = path.join(scratchDirectory, 'mix.mp3')
  let encodedFrameCount = 0
  await encodeVerifiedMp3({
    engineModule,
    mix: await createMeasuredMix(samples),
    excerpt: { readChunks: () => splitIntoChunks(sine) },
    output: { outputPath, format: 'mp3', channelCount: 1, tags: {}, workerCount: 1 },
    onEncodedChunk: (chunk) => { encodedFrameCount += chunk.left.length }
  }, targetLufs)
  return { ...await measureEbur128(await readFile(outputPath)), encodeCount: encodedFrameCount / samples.length }
}

test('a normalized MP3 whose first encode exceeds the true-peak ceiling is encoded again', async () => {
  const noiseBursts = createNoise({ rmsDb: -6, seconds: 3 }).map((sample, frame) => frame % 12000 < 240 ? sample : 0)
  const samples = addSignals(noiseBursts, createSine({ frequencyHz: 220, peakDb: -18, seconds: 3 }))

  const { encodeCount, truePeakDb } = await encodeWithUnrepresentativeExcerpt(samples, -12)

  assert.ok(encodeCount >= 2, `encodeCount is ${encodeCount}`)
  assert.ok(truePeakDb <= -1, `true peak is ${truePeakDb} dBTP`)
})

test('an MP3 that cannot reach targetLufs under the true-peak ceiling stays at most -1 dBTP', async () => {
  const { truePeakDb } = await encodeWithUnrepresentativeExcerpt(createNoise({ rmsDb: -12, seconds: 2 }), -8)

  assert.ok(truePeakDb <= -1, `true peak is ${truePeakDb} dBTP`)
})
