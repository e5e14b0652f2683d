import { describe, test } from 'node:test'
import { MIDIControllers, SPESSASYNTH_GAIN_FACTOR, SpessaSynthProcessor } from 'spessasynth_core'
import { SAMPLE_RATE, convertMsToTicks } from '@roomtone/domain/time.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { mixToMono } from '#cli/catalog/audio/measurements.js'
import { renderNotes } from '#cli/catalog/audio/render-notes.js'
import { encodeSampleSet } from '#cli/catalog/instruments/sample-set-format.js'
import { findPreset, loadSoundBank } from '#cli/catalog/instruments/sound-banks.js'
import { extractZones } from '#cli/catalog/instruments/soundfont-zones.js'
import { assertNear } from '#test/support/assertions.js'
import { measureRmsDb } from '#test/support/measurements.js'

const NOTE_MS = 1200
const FRAME_COUNT = 2 * SAMPLE_RATE
const REFERENCE_BLOCK_FRAMES = 128
const PITCH_DECIMATION = 6

const CASES = [
  { bankId: 'fluid', presetName: 'Yamaha Grand Piano', pitch: 60, velocity: 100 },
  { bankId: 'museScore', presetName: 'Tine Electric Piano', pitch: 67, velocity: 50 },
  { bankId: 'museScore', presetName: 'Drawbar Organ', pitch: 55, velocity: 100 },
  { bankId: 'museScore', presetName: 'Fingered Bass', pitch: 40, velocity: 110 },
  { bankId: 'museScore', presetName: 'Synth Bass 1', pitch: 43, velocity: 90 },
  { bankId: 'museScore', presetName: 'Nylon String Guitar', pitch: 52, velocity: 70 },
  { bankId: 'museScore', presetName: 'Strings Slow', pitch: 64, velocity: 90 },
  { bankId: 'museScore', presetName: 'Warm Pad', pitch: 57, velocity: 100 },
  { bankId: 'museScore', presetName: 'Flute', pitch: 81, velocity: 80 },
  { bankId: 'museScore', presetName: 'Vibraphone', pitch: 72, velocity: 120 }
]

const engineModule = await loadEngineModule()

function renderWithSampler ({ pitch, velocity, ...source }) {
  const sampleSet = encodeSampleSet(extractZones(findPreset(source), [pitch]))
  const notes = [{ pitch, velocity, startTick: 0, lengthTicks: convertMsToTicks(NOTE_MS, 120) }]
  return mixToMono(renderNotes({ engineModule, sampleSet, notes, tempoBpm: 120, frameCount: FRAME_COUNT }))
}

async function renderWithReference ({ pitch, velocity, ...source }) {
  const { bankMSB, program } = findPreset(source)
  const synthesizer = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false })
  await synthesizer.ready
  synthesizer.soundBankManager.addSoundBank(loadSoundBank(source.bankId), 'bank')
  synthesizer.setSystemParameter('gain', 1 / SPESSASYNTH_GAIN_FACTOR)
  synthesizer.controllerChange(0, MIDIControllers.bankSelect, bankMSB)
  synthesizer.controllerChange(0, MIDIControllers.mainVolume, 127)
  synthesizer.programChange(0, program)
  synthesizer.noteOn(0, pitch, velocity)

  const [left, right] = [new Float32Array(FRAME_COUNT), new Float32Array(FRAME_COUNT)]
  for (let frame = 0; frame < FRAME_COUNT; frame += REFERENCE_BLOCK_FRAMES) {
    if (frame === NOTE_MS * SAMPLE_RATE / 1000) synthesizer.noteOff(0, pitch)
    synthesizer.process(left, right, frame, REFERENCE_BLOCK_FRAMES)
  }
  return mixToMono([left, right])
}

const sliceMs = (samples, startMs, endMs) => samples.subarray(startMs * SAMPLE_RATE / 1000, endMs * SAMPLE_RATE / 1000)

function measureLevelDb (samples, startMs, endMs) {
  return measureRmsDb(sliceMs(samples, startMs, endMs))
}

/** The offset in cents from `pitch` of the spectrum's highest point within a quarter tone of it. */
function measureCents (samples, pitch) {
  const span = sliceMs(samples, 200, 700)
    .filter((value, frame) => frame % PITCH_DECIMATION === 0)
    .map((value, index, all) => value * Math.sin(Math.PI * index / all.length) ** 2)
  const magnitudes = Array.from({ length: 101 }, (_, index) => {
    const phaseStep = 2 * Math.PI * 440 * 2 ** ((pitch - 69 + (index - 50) / 100) / 12) * PITCH_DECIMATION / SAMPLE_RATE
    const correlate = (wave) => span.reduce((sum, value, frame) => sum + value * wave(phaseStep * frame), 0)
    return Math.hypot(correlate(Math.cos), correlate(Math.sin))
  })
  return magnitudes.indexOf(Math.max(...magnitudes)) - 50
}

for (const testCase of CASES) {
  const actual = renderWithSampler(testCase)
  const expected = await renderWithReference(testCase)

  describe(`${testCase.presetName} against spessasynth_core`, () => {
    test('has the same pitch within 2 cents', () => {
      assertNear(measureCents(actual, testCase.pitch), measureCents(expected, testCase.pitch), 2)
    })

    test('has the same level within 0.5 dB', () => {
      assertNear(measureLevelDb(actual, 0, 500), measureLevelDb(expected, 0, 500), 0.5)
    })

    test('decays by the same amount within 1 dB', () => {
      const measureDecayDb = (samples) => measureLevelDb(samples, 900, NOTE_MS) - measureLevelDb(samples, 0, 300)
      assertNear(measureDecayDb(actual), measureDecayDb(expected), 1)
    })

    test('has the same level after the release within 1 dB', () => {
      assertNear(measureLevelDb(actual, NOTE_MS, 2000), measureLevelDb(expected, NOTE_MS, 2000), 1)
    })
  })
}
