import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildClip, buildProject } from '#test/builders.js'
import { decodeFile, synthesizeFile } from '#test/support/ffmpeg.js'
import { sliceSeconds } from '#test/support/signals.js'
import { createMediaLibrary } from './support/media-library.js'
import { renderOffline } from './support/render.js'

// A tone, then silence, then full-scale noise, so that predicted, constant and verbatim blocks all occur.
const LEFT = 'if(lt(t\\,0.5)\\,0.4*sin(2000*t)+0.001*random(0)\\,gt(t\\,0.7)*(2*random(0)-1))'
const MONO = `aevalsrc=${LEFT}:s=48000:d=1`
const STEREO = `aevalsrc=${LEFT}|0.3*sin(2100*t):s=48000:d=1`

const ENCODINGS = {
  '16-bit mono': [MONO, '-sample_fmt s16'],
  'fixed predictors in short blocks': [STEREO, '-sample_fmt s16 -compression_level 0 -frame_size 100'],
  '24 bits with predictors up to order 32': [STEREO, '-sample_fmt s32 -compression_level 12'],
  'left and side': [STEREO, '-sample_fmt s16 -ch_mode left_side'],
  'side and right': [STEREO, '-sample_fmt s16 -ch_mode right_side'],
  'mid and side': [STEREO, '-sample_fmt s32 -ch_mode mid_side'],
  'wasted bits': [`${MONO},aformat=s16`, '-sample_fmt s32']
}

function renderFile (bytes) {
  const library = createMediaLibrary()
  library.contents.set('/0.flac', bytes)
  library.media.assets['asset-1'] = { segmentPaths: ['/0.flac'] }
  return renderOffline(buildProject({ clips: [buildClip({ offsetMs: 200 })] }), library, { seconds: 0.8 })
}

for (const [description, [source, options]] of Object.entries(ENCODINGS)) {
  test(`FLAC from FFmpeg decodes bit-exactly after a seek: ${description}`, async () => {
    const bytes = await synthesizeFile(source, `${options} -f flac`)

    const { left, right } = renderFile(bytes)

    const { channels } = await decodeFile(bytes)
    assert.deepEqual(sliceSeconds(left, 0.01), sliceSeconds(channels[0], 0.21))
    assert.deepEqual(sliceSeconds(right, 0.01), sliceSeconds(channels.at(-1), 0.21))
  })
}

test('a FLAC file with one flipped bit is reported instead of played', async () => {
  const bytes = await synthesizeFile(MONO, '-sample_fmt s16 -f flac')
  bytes[bytes.length - 100] ^= 1

  assert.throws(() => renderFile(bytes), /missing or damaged/)
})

test('a FLAC file at another sample rate is reported instead of played at the wrong pitch', async () => {
  const bytes = await synthesizeFile('sine=r=44100:d=1', '-f flac')

  assert.throws(() => renderFile(bytes), /missing or damaged/)
})
