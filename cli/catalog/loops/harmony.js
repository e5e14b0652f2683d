import { getPitchClass } from '@roomtone/domain/pitch.js'
import { STEPS_PER_BAR } from './patterns.js'

const DEGREE_SEMITONES = { I: 0, II: 2, III: 4, IV: 5, V: 7, VI: 9, VII: 11 }
const ACCIDENTAL_SEMITONES = { b: -1, '#': 1, '': 0 }

// Intervals above the root, by the numeral's case and the suffix. The first three are root, third and fifth.
const MAJOR_CHORDS = {
  '': [0, 4, 7],
  6: [0, 4, 7, 9],
  7: [0, 4, 7, 10],
  9: [0, 4, 7, 10, 14],
  13: [0, 4, 7, 10, 21],
  maj7: [0, 4, 7, 11],
  maj9: [0, 4, 7, 11, 14],
  add9: [0, 4, 7, 14],
  sus2: [0, 2, 7],
  sus4: [0, 5, 7],
  '9sus': [0, 5, 7, 10, 14],
  '7b9': [0, 4, 7, 10, 13]
}
const MINOR_CHORDS = {
  '': [0, 3, 7],
  6: [0, 3, 7, 9],
  7: [0, 3, 7, 10],
  9: [0, 3, 7, 10, 14],
  add9: [0, 3, 7, 14],
  '7b5': [0, 3, 6, 10],
  dim7: [0, 3, 6, 9]
}

function parseChord (symbol, tonicPitchClass) {
  const [, accidental, numeral, suffix] = symbol.match(/^([b#]?)([IV]+|[iv]+)(.*)$/) ?? []
  const intervals = (numeral === numeral?.toUpperCase() ? MAJOR_CHORDS : MINOR_CHORDS)[suffix]
  if (!intervals) throw new RangeError(`symbol must be a Roman-numeral chord, received ${symbol}`)
  const root = getPitchClass(tonicPitchClass + DEGREE_SEMITONES[numeral.toUpperCase()] + ACCIDENTAL_SEMITONES[accidental])
  return { root, intervals, pitchClasses: intervals.map((interval) => getPitchClass(root + interval)) }
}

/**
 * Parses Roman numerals such as 'i7 iv7 bVImaj7 ii7b5,V7'. A space separates bars and a comma splits one in half.
 * Degrees count along the major scale in both modes.
 */
export function parseProgression (text, tonicPitchClass) {
  const bars = text.split(' ').map((bar) => bar.split(',').map((symbol) => parseChord(symbol, tonicPitchClass)))
  return {
    barCount: bars.length,
    getChordAt (step) {
      const chords = bars[Math.floor(step / STEPS_PER_BAR) % bars.length]
      return chords[Math.floor((step % STEPS_PER_BAR) * chords.length / STEPS_PER_BAR)]
    }
  }
}

/** The lowest pitch of `pitchClass` at or above `lowestPitch`. */
export function getPitchAbove (pitchClass, lowestPitch) {
  return lowestPitch + getPitchClass(pitchClass - lowestPitch)
}

const sortAscending = (pitches) => pitches.sort((first, second) => first - second)

// Keeping every chord inside one octave gives each voice the nearest note of the next chord.
function voiceInOctave (pitchClasses, lowestPitch) {
  return sortAscending(pitchClasses.map((pitchClass) => getPitchAbove(pitchClass, lowestPitch)))
}

// A semitone between the two lowest or the two highest voices sounds like a wrong note, so try the next inversion.
function voiceWithoutOuterSemitone (pitchClasses, lowestPitch) {
  const candidates = [0, -2, 2, -4, 4].map((shift) => voiceInOctave(pitchClasses, lowestPitch + shift))
  return candidates.find((pitches) => pitches[1] - pitches[0] > 1 && pitches.at(-1) - pitches.at(-2) > 1) ?? candidates[0]
}

/** Each function returns ascending pitches. */
export const VOICINGS = {
  close: ({ pitchClasses }, lowestPitch) => voiceWithoutOuterSemitone(pitchClasses.slice(pitchClasses.length > 4 ? 1 : 0), lowestPitch),
  twoHanded: (chord, lowestPitch) => [getPitchAbove(chord.root, lowestPitch - 14), ...VOICINGS.close(chord, lowestPitch + 2)],
  power ({ root }, lowestPitch) {
    const rootPitch = getPitchAbove(root, lowestPitch)
    return [rootPitch, rootPitch + 7, rootPitch + 12]
  },
  open ({ root, intervals }, lowestPitch) {
    const rootPitch = getPitchAbove(root, lowestPitch)
    const [, third, fifth, extension = 12] = intervals
    return sortAscending([0, fifth, extension, third + 12, fifth + 12].map((interval) => rootPitch + interval))
  }
}
