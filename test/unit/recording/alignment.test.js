import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getMaxOffsetMs, simulateGroupTake } from '#cli/benchmarks/recording/simulate-group-take.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { convertToServerMs, estimateClock } from '#core/group-recording/clock-estimate.js'
import { assertNear } from '#test/support/assertions.js'

const module = await loadEngineModule()
const STEADY_PHONE = { seed: 1, clockOffsetMs: 0, clockPpm: 0, samplePpm: 0 }

function measureOffsetMs (changes, durationMs) {
  const phones = [STEADY_PHONE, { ...STEADY_PHONE, seed: 77777, ...changes }]
  const errorMaps = phones.map((phone) => simulateGroupTake({ module, phone, durationMs }))
  assert.ok(errorMaps[1].has(durationMs - 5000), 'expected the last pulse in the take')
  return getMaxOffsetMs(errorMaps)
}

test('the offset comes from the fastest leg in each direction, even of different round trips', () => {
  const estimate = estimateClock([
    { sentMs: 0, serverMs: 5020, receivedMs: 220 },
    { sentMs: 1000, serverMs: 6200, receivedMs: 1220 }
  ])

  assertNear(convertToServerMs(estimate, 2000), 7000, 0.1)
})

test('the estimate follows a device clock that runs fast', () => {
  const samples = Array.from({ length: 300 }, (_, index) => {
    const sentMs = 2000 * index * 1.00005
    return { sentMs, serverMs: 2000 * index + 30, receivedMs: sentMs + 60 }
  })

  assertNear((1 - estimateClock(samples).speed) * 1e6, 50, 3)
})

test('phones whose clocks are seconds apart record within 20 ms of each other', () => {
  assertNear(measureOffsetMs({ clockOffsetMs: -7900 }, 20000), 0, 20)
})

test('sample-clock drift that would add up to 45 ms is corrected', () => {
  assertNear(measureOffsetMs({ samplePpm: 1000 }, 50000), 0, 20)
})

test('speech after an 18 s stall stays in place', () => {
  assertNear(measureOffsetMs({ stall: { startMs: 6000, endMs: 24000 } }, 35000), 0, 20)
})
