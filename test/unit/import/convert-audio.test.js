import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getPeaksKey, getSegmentKey } from '@roomtone/domain/assets/keys.js'
import { SEGMENT_FRAME_COUNT } from '@roomtone/domain/assets/layout.js'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'
import { assertNear } from '#test/support/assertions.js'
import { decodeFile, describeTone, synthesizeFile } from '#test/support/ffmpeg.js'
import { measureFrequencyHz, measurePeakDb, measureSineAmplitude } from '#test/support/measurements.js'
import { importBytes, scratchStore } from '#test/support/scratch-store.js'
import { sliceSeconds } from '#test/support/signals.js'

const TONE = '0.25*sin(2*PI*440*t)'

async function decodeSegment (asset, segmentIndex = 0) {
  const { channels } = await decodeFile(await scratchStore.get(getSegmentKey(asset.storageKey, segmentIndex)))
  return channels
}

describe('an import keeps the length, pitch and level of', () => {
  const FORMATS = [
    ['8-bit WAV at 8 kHz', 8000, '-c:a pcm_u8 -f wav'],
    ['24-bit extensible WAV at 96 kHz', 96000, '-c:a pcm_s24le -f wav'],
    ['32-bit WAV at 192 kHz', 192000, '-c:a pcm_s32le -f wav'],
    ['float WAV at 22.05 kHz', 22050, '-c:a pcm_f32le -f wav'],
    ['WAV with a placeholder size', 44100, '-seekable 0 -f wav'],
    ['AIFF', 44100, '-f aiff'],
    ['FLAC', 44100, '-f flac'],
    ['MP3', 44100, '-q:a 2 -f mp3'],
    ['AAC in M4A', 44100, '-c:a aac -f ipod'],
    ['ALAC in M4A', 44100, '-c:a alac -f ipod'],
    ['Ogg Vorbis', 44100, '-c:a libvorbis -f ogg'],
    ['Opus', 48000, '-c:a libopus -f opus']
  ]
  for (const [name, sampleRate, outputArguments] of FORMATS) {
    test(name, async () => {
      const asset = await importBytes(await synthesizeFile(describeTone({ sampleRate }), outputArguments))

      const [samples] = await decodeSegment(asset)
      assertNear(asset.frameCount, 48000, 48)
      assertNear(measureFrequencyHz(sliceSeconds(samples, 0.1, 0.9)), 440, 0.1)
      assertNear(measureSineAmplitude(sliceSeconds(samples, 0.1, 0.9)), 0.25, 0.005)
    })
  }
})

test('16-bit audio at 48 kHz is imported bit-exactly', async () => {
  const bytes = await synthesizeFile(`aevalsrc=${TONE}|0.5*random(0):s=48000:d=0.5`)

  const asset = await importBytes(bytes)

  assert.deepEqual(await decodeSegment(asset), (await decodeFile(bytes)).channels)
})

test('a gap in the timestamps of an M4A becomes silence', async () => {
  const asset = await importBytes(await synthesizeFile(describeTone({ seconds: 2 }), '-af asetpts=PTS+gte(T\\,1)/2/TB -c:a aac -f ipod'))

  const [samples] = await decodeSegment(asset)
  assertNear(asset.frameCount, 2.5 * 48000, 1024)
  assert.equal(measurePeakDb(sliceSeconds(samples, 1.1, 1.4)), -Infinity)
})

test('cover art is ignored', async () => {
  const graph = `${describeTone()}[out0];color=size=16x16:rate=1:duration=1[out1]`

  const asset = await importBytes(await synthesizeFile(graph, '-map 0:a -map 0:v -c:v png -disposition:v attached_pic -f flac'))

  assert.equal(asset.frameCount, 48000)
})

test('the center channel of 5.1 audio goes to both sides at equal power', async () => {
  const asset = await importBytes(await synthesizeFile(`aevalsrc=0|0|${TONE}|0|0|0:c=5.1:s=48000:d=1`))

  for (const samples of await decodeSegment(asset)) assertNear(measureSineAmplitude(samples), 0.25 * Math.SQRT1_2, 0.005)
})

test('a ten-channel recording keeps its last channel', async () => {
  const asset = await importBytes(await synthesizeFile(`aevalsrc=${'0|'.repeat(9)}${TONE}:c=0x3FF:s=48000:d=1`))

  const [left, right] = await decodeSegment(asset)
  assert.equal(measurePeakDb(left), -Infinity)
  assertNear(measureSineAmplitude(right), 0.25, 0.005)
})

test('a long file becomes 30-second segments with peaks for its whole length', async () => {
  const asset = await importBytes(await synthesizeFile(describeTone({ seconds: 31, sampleRate: 8000 })))

  const [[firstSegment], [secondSegment]] = [await decodeSegment(asset, 0), await decodeSegment(asset, 1)]
  const { peaks, peakDurationMs } = parsePeaks(await scratchStore.get(getPeaksKey(asset.storageKey)))
  assert.deepEqual([firstSegment.length, secondSegment.length], [SEGMENT_FRAME_COUNT, 48000])
  assert.equal(peaks.length * peakDurationMs, 31000)
  assertNear(peaks[3050], 0.25, 0.01)
})

describe('an import is refused', () => {
  for (const outputArguments of ['-f wav', '-f aiff', '-f flac', '-f mp3', '-f ipod', '-c:a libvorbis -f ogg']) {
    test(`as truncated when a third of a "${outputArguments}" file is missing`, async () => {
      const bytes = await synthesizeFile('anoisesrc=duration=3:sample_rate=44100:seed=1', outputArguments)

      await assert.rejects(importBytes(bytes.subarray(0, Math.floor(bytes.length * 2 / 3))), { reason: 'truncated' })
    })
  }

  test('as empty when the file has no bytes', async () => {
    await assert.rejects(importBytes(new Uint8Array(0)), { reason: 'empty' })
  })

  test('as empty when the file has a header and no samples', async () => {
    await assert.rejects(importBytes(await synthesizeFile(describeTone(), '-af atrim=start=2 -f wav')), { reason: 'empty' })
  })

  test('as not audio when the file is text', async () => {
    await assert.rejects(importBytes(Buffer.from('Verse one\n'.repeat(500))), { reason: 'notAudio' })
  })

  test('as not audio when the file is a picture', async () => {
    await assert.rejects(importBytes(await synthesizeFile('color=size=16x16', '-frames:v 1 -c:v png -f image2')), { reason: 'notAudio' })
  })

  test('as too long, before any segment is stored, when the file passes 60 minutes', async () => {
    const bytes = await synthesizeFile('anullsrc=r=4000:cl=mono:d=3602:n=40000', '-c:a pcm_u8 -f wav')

    await assert.rejects(importBytes(bytes, { id: 'long' }), { reason: 'tooLong' })
    assert.deepEqual((await scratchStore.list('assets/long/')).map((object) => object.key), ['assets/long/source'])
  })
})
