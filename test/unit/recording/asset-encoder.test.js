import assert from 'node:assert/strict'
import { test } from 'node:test'

import { SEGMENT_FRAME_COUNT } from '@roomtone/domain/assets/layout.js'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'
import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'

import { loadEngineModule } from '#cli/build-engine.js'
import { renderTestSignal } from '#dev/browser/services/test-signals.js'
import { assertNear } from '#test/support/assertions.js'
import { decodeFile, synthesizeFile } from '#test/support/ffmpeg.js'
import { measureFrequencyHz } from '#test/support/measurements.js'
import { createRandom } from '#test/support/signals.js'

const module = await loadEngineModule()

function quantize (samples, bitsPerSample) {
  const fullScale = 2 ** (bitsPerSample - 1)
  return samples.map((sample) => Math.min(fullScale - 1, Math.round(sample * fullScale)) / fullScale + 0)
}

function encodeSamples (samples, format) {
  const segments = []
  const encoder = createAssetEncoder({
    module,
    sampleRate: 48000,
    channelCount: 1,
    ...format,
    onSegment: (index, bytes) => segments.push(bytes)
  })
  encoder.write(samples)
  return { segments, ...encoder.finish() }
}

async function assertBitExact (channels, bitsPerSample) {
  const expectedChannels = channels.map((channel) => quantize(channel, bitsPerSample))
  const channelCount = channels.length
  const interleaved = Float32Array.from({ length: channels[0].length * channelCount }, (_, index) => {
    return expectedChannels[index % channelCount][Math.floor(index / channelCount)]
  })
  const { segments } = encodeSamples(interleaved, { channelCount, bitsPerSample })
  assert.deepEqual((await decodeFile(segments[0])).channels, expectedChannels)
}

const createSamples = (length, getSample) => Float32Array.from({ length }, (_, frame) => getSample(frame))
const getRandom = createRandom(1)
const voice = renderTestSignal({ type: 'voice' }, 48000)

const SIGNALS = {
  'a voice': voice,
  'full-scale noise': createSamples(10000, () => 2 * getRandom() - 1),
  'a full-scale square wave': createSamples(10000, (frame) => frame % 100 < 50 ? 1 : -1),
  silence: new Float32Array(5000),
  'a lone impulse': createSamples(5000, (frame) => frame === 4100 ? -1 : 0),
  'a 16-bit source': quantize(voice.subarray(0, 10000), 16),
  'one frame': Float32Array.of(0.5),
  'one block and three frames': voice.subarray(0, 4099)
}

for (const [name, samples] of Object.entries(SIGNALS)) {
  test(`FFmpeg decodes ${name} bit-exactly from 24-bit mono`, () => assertBitExact([samples], 24))
}

for (const bitsPerSample of [16, 24]) {
  test(`FFmpeg decodes correlated ${bitsPerSample}-bit stereo bit-exactly`, () => {
    return assertBitExact([voice, voice.map((sample) => 0.9 * sample)], bitsPerSample)
  })

  test(`FFmpeg decodes ${bitsPerSample}-bit stereo in opposite phase at full scale bit-exactly`, () => {
    const square = SIGNALS['a full-scale square wave']
    return assertBitExact([square, square.map((sample) => -sample)], bitsPerSample)
  })
}

test('audio longer than 30 s continues bit-exactly in a second segment', async () => {
  const samples = quantize(createSamples(SEGMENT_FRAME_COUNT + 1000, (frame) => voice[frame % voice.length]), 24)

  const { segments } = encodeSamples(samples)

  assert.deepEqual((await decodeFile(segments[0])).channels, [samples.slice(0, SEGMENT_FRAME_COUNT)])
  assert.deepEqual((await decodeFile(segments[1])).channels, [samples.slice(SEGMENT_FRAME_COUNT)])
})

test('a file is within 2% of the size that FFmpeg reaches at its default level', async () => {
  const referenceFile = await synthesizeFile('anoisesrc=d=5:c=brown:a=0.5:seed=1', '-sample_fmt s16 -metadata_header_padding 0 -f flac')
  const { channels: [samples] } = await decodeFile(referenceFile)

  const { segments } = encodeSamples(samples, { bitsPerSample: 16 })

  assert.ok(segments[0].length < 1.02 * referenceFile.length, `expected about ${referenceFile.length} bytes, received ${segments[0].length}`)
})

test('samples beyond full scale are clipped and NaN is silence', async () => {
  const { segments } = encodeSamples(Float32Array.of(3, -Infinity, NaN), { bitsPerSample: 16 })

  assert.deepEqual((await decodeFile(segments[0])).channels, [Float32Array.of(32767 / 32768, -1, 0)])
})

test('44.1 kHz audio keeps its length and pitch', async () => {
  const { segments } = encodeSamples(renderTestSignal({ type: 'tone', frequencyHz: 1000 }, 44100), { sampleRate: 44100 })

  const { channels: [samples] } = await decodeFile(segments[0])
  assert.equal(samples.length, 48000)
  assertNear(measureFrequencyHz(samples.subarray(100, -100)), 1000, 0.05)
})

test('the peaks file holds the largest amplitude of each 10 ms', () => {
  const { peaksBytes } = encodeSamples(createSamples(1000, (frame) => frame === 500 ? -0.5 : 0))

  const { peaks } = parsePeaks(peaksBytes)
  assert.deepEqual(Array.from(peaks, (peak) => peak.toFixed(2)), ['0.00', '0.50', '0.00'])
})

test('an unsupported channel count is refused', () => {
  assert.throws(() => encodeSamples(voice, { channelCount: 6 }), /channelCount must be 1 or 2, received 6/)
})
