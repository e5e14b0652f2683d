import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getPacketByteCount, PACKET_FRAME_COUNT } from '#functions/exports/mp3-format.js'
import { spliceMp3 } from '#functions/exports/splice-mp3.js'
import { assertBelow } from '#test/support/assertions.js'
import { decodeFile } from '#test/support/ffmpeg.js'
import { measureDifferenceDb } from '#test/support/measurements.js'
import { createSignal, createSilence, createSine } from '#test/support/signals.js'
import { encodeInOnePass } from './render-helpers.js'

const TAIL_PACKET_COUNT = 10

// LAME codes clicks with short windows and a bit reservoir that spans two packets, and silence with long windows and a small one.
const silence = createSilence(0.5)

function createClicks (periodFrames) {
  return createSignal(0.5, (_, frame) => frame % periodFrames === 0 ? 0.9 : 0)
}

async function encodeTail (channels) {
  return (await encodeInOnePass(channels)).subarray(0, TAIL_PACKET_COUNT * getPacketByteCount(channels.length))
}

async function decodeAfterTail (bytes) {
  return (await decodeFile(bytes)).channels[0].subarray(TAIL_PACKET_COUNT * PACKET_FRAME_COUNT)
}

for (const channelCount of [1, 2]) {
  test(`a spliced ${channelCount}-channel stream decodes as the second stream after the splice`, async () => {
    const tail = await encodeTail(Array(channelCount).fill(createClicks(PACKET_FRAME_COUNT)))
    const next = await encodeInOnePass(Array(channelCount).fill(createClicks(500)))

    const stream = spliceMp3(tail, next, channelCount)

    assertBelow(measureDifferenceDb(await decodeAfterTail(stream), await decodeAfterTail(next)), -120)
  })
}

test('a stream that needs a larger bit reservoir than the tail leaves is not spliced', async () => {
  const next = await encodeInOnePass([createSine({ frequencyHz: 440, peakDb: -12, seconds: 0.5 })])

  assert.equal(spliceMp3(await encodeTail([silence]), next, 1), null)
})

test('a stream with long transform windows is not spliced to a tail with short ones', async () => {
  const next = await encodeInOnePass([silence])

  assert.equal(spliceMp3(await encodeTail([createClicks(500)]), next, 1), null)
})
