import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildClip, buildProject } from '#test/builders.js'
import { assertNear } from '#test/support/assertions.js'
import { describeTone, measureEbur128, synthesizeFile } from '#test/support/ffmpeg.js'
import { importBytes } from '#test/support/scratch-store.js'
import { loadSource, renderSource } from './render-helpers.js'

// Both signals have peaks far above their loudness, so that reaching the target needs the limiter.
const SYLLABLES = '0.03*pow(sin(2*PI*2*t)*sin(2*PI*0.4*t)\\,4)*(mod(130*t\\,1)-0.5+0.3*(random(0)-0.5))'
const DRUMS = '0.9*exp(-60*mod(t\\,0.5))*(2*random(0)-1)'
const CASES = [
  { type: 'podcast', targetLufs: -16, graph: `aevalsrc=${SYLLABLES}:s=48000:d=5` },
  { type: 'music', targetLufs: -14, graph: `aevalsrc=${DRUMS}+0.04*sin(2*PI*110*t)|${DRUMS}+0.04*sin(2*PI*330*t):s=48000:d=5` }
]

async function loadSignal ({ type, graph, lengthMs = 5000 }) {
  const asset = await importBytes(await synthesizeFile(graph, '-c:a pcm_s24le -f wav'))
  return loadSource(buildProject({ type, clips: [buildClip({ assetId: asset.id, lengthMs })] }), { assets: [asset] })
}

for (const { targetLufs, ...signal } of CASES) {
  for (const format of ['wav', 'mp3']) {
    test(`a decoded ${signal.type} ${format} is within 0.5 LU of ${targetLufs} LUFS and at most -1 dBTP`, async () => {
      const { bytes } = await renderSource(await loadSignal(signal), { format, targetLufs })

      const { integratedLufs, truePeakDb } = await measureEbur128(bytes)
      assertNear(integratedLufs, targetLufs, 0.5)
      assert.ok(truePeakDb <= -1, `true peak is ${truePeakDb} dBTP`)
    })
  }
}

test('a decoded MP3 of dense noise, whose peaks the codec raises most, is at most -1 dBTP', async () => {
  const graph = 'aevalsrc=0.5*(random(0)-random(0)):s=48000:d=5'

  const { bytes } = await renderSource(await loadSignal({ type: 'music', graph }), { format: 'mp3', targetLufs: -8 })

  const { truePeakDb } = await measureEbur128(bytes)
  assert.ok(truePeakDb <= -1, `true peak is ${truePeakDb} dBTP`)
})

test('a loud mix is turned down to the target', async () => {
  const source = await loadSignal({ type: 'music', graph: describeTone({ amplitude: 0.9, seconds: 2 }), lengthMs: 2000 })

  const { bytes } = await renderSource(source, { targetLufs: -23 })

  assertNear((await measureEbur128(bytes)).integratedLufs, -23, 0.1)
})

test('a mix too short to have a loudness is exported at its full length', async () => {
  const source = await loadSignal({ type: 'music', graph: describeTone(), lengthMs: 200 })

  const { integratedLufs, durationMs } = await renderSource(source, { targetLufs: -14 })

  assert.deepEqual({ integratedLufs, durationMs }, { integratedLufs: null, durationMs: 200 })
})
