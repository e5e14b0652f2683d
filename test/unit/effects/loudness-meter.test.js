import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertNear } from '#test/support/assertions.js'
import { decodeFile, measureEbur128, synthesizeFile } from '#test/support/ffmpeg.js'
import { concatenateSignals, createSignal, createSilence, createSine } from '#test/support/signals.js'

import { measureLoudness } from './support/render-effect.js'

function createTone (peakDb, seconds) {
  return createSine({ frequencyHz: 1000, peakDb, seconds })
}

test('a stereo 1 kHz sine at -23 dBFS reads -23.0 LUFS', () => {
  const tone = createTone(-23, 3)

  assertNear(measureLoudness([tone, tone]).integratedLufs, -23, 0.1)
})

test('one channel reads 3 LU below two', () => {
  assertNear(measureLoudness([createTone(-23, 3)]).integratedLufs, -26, 0.1)
})

test('the gates leave out silence and quiet passages', () => {
  const programme = concatenateSignals(createSilence(5), createTone(-36, 5), createTone(-23, 30), createTone(-36, 5))

  assertNear(measureLoudness([programme, programme]).integratedLufs, -23, 0.1)
})

test('silence has no loudness and no peak', () => {
  assert.deepEqual(measureLoudness([createSilence(1)]), { integratedLufs: -Infinity, truePeakDb: -Infinity })
})

test('the true peak of a tone that peaks between samples is its amplitude', () => {
  const tone = createSignal(0.1, (time, frame) => Math.sin(Math.PI * time / 0.1) * Math.sin(Math.PI / 4 + frame * Math.PI / 2))

  assertNear(measureLoudness([tone]).truePeakDb, 0, 0.05)
})

test('the true peak includes the last sample', () => {
  assertNear(measureLoudness([createSilence(0.1).fill(0.5, -1)]).truePeakDb, -6.02, 0.01)
})

const FFMPEG_SOURCES = {
  'pulsing pink noise': 'anoisesrc=c=pink:r=48000:d=6:a=0.7:seed=1,tremolo=f=0.4:d=1',
  'a stereo sweep over a bass line with pauses':
    'aevalsrc=0.3*sin(2*PI*(30+900*t)*t)|0.6*sin(2*PI*55*t)*max(0\\,sin(2*t)):s=48000:d=6'
}

for (const [name, source] of Object.entries(FFMPEG_SOURCES)) {
  test(`the meter agrees with ffmpeg's ebur128 within 0.2 on ${name}`, async () => {
    const file = await synthesizeFile(source)
    const expected = await measureEbur128(file)

    const reading = measureLoudness((await decodeFile(file)).channels)

    assertNear(reading.integratedLufs, expected.integratedLufs, 0.2)
    assertNear(reading.truePeakDb, expected.truePeakDb, 0.2)
  })
}
