import { test } from 'node:test'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureDifferenceDb, measurePeakDb, measureRmsDb, measureToneDb } from '#test/support/measurements.js'
import { createSine, sliceSeconds } from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

function distortTone (params, { frequencyHz = 1000, peakDb = -6 } = {}) {
  const input = createSine({ frequencyHz, peakDb, seconds: 0.6 })
  return sliceSeconds(renderEffect({ type: 'distortion', params, input }).left, 0.4, 0.5)
}

function measureHarmonicDb (samples, harmonicNumber) {
  return measureToneDb(samples, 1000 * harmonicNumber) - measureToneDb(samples, 1000)
}

// None of these divides the sample rate, so no alias lands on a harmonic.
for (const frequencyHz of [1010, 2630, 4990, 9970]) {
  test(`aliasing is below -60 dB at full drive on a ${frequencyHz} Hz tone`, () => {
    const output = distortTone({ driveDb: 40, asymmetry: 0.5, toneHz: 16000 }, { frequencyHz })
    const totalPower = 10 ** (measureRmsDb(output) / 10)
    let harmonicPower = 0
    for (let harmonicHz = frequencyHz; harmonicHz < 24000; harmonicHz += frequencyHz) {
      harmonicPower += 10 ** (measureToneDb(output, harmonicHz) / 10) / 2
    }

    assertBelow(10 * Math.log10(Math.abs(totalPower / harmonicPower - 1)), -60)
  })
}

test('drive adds odd harmonics', () => {
  assertAbove(measureHarmonicDb(distortTone({ driveDb: 24 }), 3), -14)
})

test('only asymmetry adds even harmonics', () => {
  assertBelow(measureHarmonicDb(distortTone({ driveDb: 12, asymmetry: 0 }), 2), -100)
  assertAbove(measureHarmonicDb(distortTone({ driveDb: 12, asymmetry: 1 }), 2), -24)
})

test('turning the drive up keeps the peak level', () => {
  const [cleanDb, drivenDb] = [0, 40].map((driveDb) => measurePeakDb(distortTone({ driveDb }, { peakDb: -14 })))

  assertNear(drivenDb, cleanDb, 1.5)
})

test('the dry signal is aligned with the reported latency', () => {
  const input = createSine({ frequencyHz: 1000, peakDb: -6, seconds: 0.05 })

  assertBelow(measureDifferenceDb(renderEffect({ type: 'distortion', params: { wetRatio: 0 }, input }).left, input), -140)
})
