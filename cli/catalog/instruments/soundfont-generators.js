import {
  DEFAULT_CHANNEL_MIDI_PARAMETERS,
  DEFAULT_MIDI_CONTROLLERS,
  GeneratorLimits,
  GeneratorTypes,
  MIDIControllers
} from 'spessasynth_core'
import { clamp } from '@roomtone/domain/clamp.js'

const ABSOLUTE_VALUE_TRANSFORM = 2

const RESTING_CHANNEL = {
  midiControllers: DEFAULT_MIDI_CONTROLLERS.map((value, index) => index === MIDIControllers.mainVolume ? 127 << 7 : value),
  polyPressures: new Uint8Array(128),
  midiParameters: DEFAULT_CHANNEL_MIDI_PARAMETERS
}

function getModulatorValue (modulator, note) {
  const primary = modulator.primarySource.getValue(RESTING_CHANNEL, DEFAULT_CHANNEL_MIDI_PARAMETERS.pitchWheel, note)
  const secondary = modulator.secondarySource.getValue(RESTING_CHANNEL, DEFAULT_CHANNEL_MIDI_PARAMETERS.pitchWheel, note)
  const value = primary * secondary * modulator.transformAmount
  return modulator.transformType === ABSOLUTE_VALUE_TRANSFORM ? Math.abs(value) : value
}

/**
 * Applies a voice's modulators for one note, with every MIDI controller at rest, so that the sampler needs none.
 *
 * @returns {(name: string) => number} the value of the SoundFont 2 generator with that name
 */
export function resolveGenerators ({ generators, modulators }, { pitch, velocity }) {
  const sums = Float64Array.from(generators)
  for (const modulator of modulators) {
    sums[modulator.destination] += getModulatorValue(modulator, { midiNote: pitch, targetKey: pitch, velocity })
  }
  return (name) => {
    const type = GeneratorTypes[name]
    const limits = GeneratorLimits[type]
    // The cutoff is limited only after the envelope and the LFO are added to it.
    if (!limits || name === 'initialFilterFc') return sums[type]
    return clamp(sums[type], limits.min, limits.max)
  }
}
