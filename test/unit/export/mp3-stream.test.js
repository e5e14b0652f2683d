import assert from 'node:assert/strict'
import { test } from 'node:test'
import { encodeMp3Stream } from '#functions/exports/encode-mp3-stream.js'
import { PACKET_FRAME_COUNT } from '#functions/exports/mp3-format.js'
import { assertBelow } from '#test/support/assertions.js'
import { decodeFile } from '#test/support/ffmpeg.js'
import { measureRmsDb, splitIntoWindows } from '#test/support/measurements.js'
import { addSignals, createNoise, createSine, createSpeech } from '#test/support/signals.js'
import { encodeInOnePass, splitIntoChunks } from './render-helpers.js'

const DECODER_DELAY_FRAMES = 1105
// Five seconds have eleven splices.
const SECTION_LAYOUT = { stepPacketCount: 16, overlapPacketCount: 32 }

const roomNoise = createNoise({ rmsDb: -50, seconds: 5 })
const speech = addSignals(createSpeech({ pitch: 50, phraseCount: 2 }), roomNoise)
const drums = createNoise({ rmsDb: -14, seconds: 5, seed: 2 }).map((sample, frame) => sample * Math.exp(-(frame % 7000) / 800))
const SIGNALS = {
  'mono speech': [speech],
  'stereo drums and bass': [addSignals(drums, createSine({ frequencyHz: 110, peakDb: -18, seconds: 5 })), addSignals(drums, speech)]
}

async function encodeInSections (channels, options) {
  const parts = []
  const streamOptions = { channelCount: channels.length, workerCount: 2, sectionLayout: SECTION_LAYOUT, ...options }
  for await (const bytes of encodeMp3Stream(splitIntoChunks(...channels), streamOptions)) parts.push(bytes)
  return Buffer.concat(parts)
}

/** Resolves with the level of the coding error in each packet of each channel. */
async function measureErrorsDb (bytes, channels) {
  const decoded = await decodeFile(bytes)
  return channels.flatMap((samples, channel) => {
    const errors = samples.map((sample, frame) => decoded.channels[channel][frame + DECODER_DELAY_FRAMES] - sample)
    return splitIntoWindows(errors, PACKET_FRAME_COUNT).map(measureRmsDb)
  })
}

for (const [name, channels] of Object.entries(SIGNALS)) {
  test(`spliced sections of ${name} have no packet with much more error than a single pass`, async () => {
    const expectedErrorsDb = await measureErrorsDb(await encodeInOnePass(channels), channels)

    const errorsDb = await measureErrorsDb(await encodeInSections(channels), channels)

    assertBelow(Math.max(...errorsDb.map((errorDb, index) => errorDb - expectedErrorsDb[index])), 3)
  })
}

const SECTION_FRAME_COUNT = (SECTION_LAYOUT.stepPacketCount + SECTION_LAYOUT.overlapPacketCount) * PACKET_FRAME_COUNT

for (const frameCount of [1, SECTION_FRAME_COUNT, SECTION_FRAME_COUNT + 1, 2 * SECTION_FRAME_COUNT]) {
  test(`sections of ${frameCount} frames in all have the length of a single pass`, async () => {
    const channels = [speech.subarray(0, frameCount)]

    assert.equal((await encodeInSections(channels)).length, (await encodeInOnePass(channels)).length)
  })
}

test('the stream does not depend on workerCount', async () => {
  assert.deepEqual(await encodeInSections([speech], { workerCount: 1 }), await encodeInSections([speech], { workerCount: 3 }))
})

test('sections that overlap too little to be spliced are encoded as a single pass', async () => {
  const sectionLayout = { stepPacketCount: 40, overlapPacketCount: 5 }

  assert.deepEqual(await encodeInSections([speech], { sectionLayout }), await encodeInOnePass([speech]))
})
