import { DRUM_PITCHES, isDrumKit } from '@roomtone/domain/catalog/drum-map.js'
import { convertDbToGain } from '@roomtone/domain/decibels.js'
import { SAMPLE_RATE, TICKS_PER_QUARTER_NOTE } from '@roomtone/domain/time.js'
import { measureLufs } from '../audio/loudness.js'
import { getPeak, getSignature } from '../audio/measurements.js'
import { renderNotes } from '../audio/render-notes.js'
import { findInstrumentProblems } from '../checks.js'
import { createZones } from './create-zones.js'
import { encodeSampleSet } from './sample-set-format.js'

// One voice at this level leaves headroom for chords and for a full mix.
const TARGET_LUFS = -22
const TEST_TEMPO_BPM = 120
const TEST_FRAME_COUNT = 4 * SAMPLE_RATE
const TEST_VELOCITY = 100

function createTestNote (pitch, beat, beatCount) {
  return { pitch, velocity: TEST_VELOCITY, startTick: beat * TICKS_PER_QUARTER_NOTE, lengthTicks: beatCount * TICKS_PER_QUARTER_NOTE }
}

function createTestBeat () {
  const { kick, snare, hat } = DRUM_PITCHES
  return Array.from({ length: 8 }, (_, beat) =>
    [createTestNote(beat % 2 === 0 ? kick : snare, beat, 0.5), createTestNote(hat, beat, 0.5), createTestNote(hat, beat + 0.5, 0.5)]
  ).flat()
}

/** An arpeggio and a long note, so that slow attacks are measured too, in the instrument's usual register. */
function createTestPhrase (category) {
  const rootPitch = category === 'bass' ? 36 : 55
  return [
    ...[0, 4, 7, 12].map((interval, beat) => createTestNote(rootPitch + interval, beat, 1)),
    createTestNote(rootPitch + 5, 4, 4)
  ]
}

/** Builds a sample set whose test phrase has the same loudness as every other instrument's. */
export function buildInstrument ({ engineModule, engineExports, ffmpeg }, instrument) {
  const zones = createZones(ffmpeg, instrument)
  const notes = isDrumKit(instrument.id) ? createTestBeat() : createTestPhrase(instrument.category)
  const renderTest = (sampleSet) => renderNotes({ engineModule, sampleSet, notes, tempoBpm: TEST_TEMPO_BPM, frameCount: TEST_FRAME_COUNT })

  const sourceLufs = measureLufs(engineExports, renderTest(encodeSampleSet(zones)))
  const bytes = encodeSampleSet(zones, Number.isFinite(sourceLufs) ? convertDbToGain(TARGET_LUFS - sourceLufs) : 1)
  const channels = renderTest(bytes)
  const lufs = measureLufs(engineExports, channels)
  return {
    bytes,
    peaks: null,
    frameCount: TEST_FRAME_COUNT,
    signature: getSignature(channels),
    problems: findInstrumentProblems({ sizeBytes: bytes.length, peak: getPeak(channels), lufs, targetLufs: TARGET_LUFS })
  }
}
