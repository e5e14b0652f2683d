import { applyFeel } from './apply-feel.js'
import { composeBass } from './compose-bass.js'
import { composeChords } from './compose-chords.js'
import { addFill, composeGroove } from './compose-drums.js'
import { composeMelody } from './compose-melody.js'
import { EFFECT_CHAINS } from './effect-chains.js'
import { parseProgression } from './harmony.js'
import { createRandom } from './random.js'
import { createSlug } from '../create-slug.js'

const MAX_ATTEMPT_COUNT = 200

const COMPOSERS = {
  drums: composeGroove,
  percussion: composeGroove,
  bass: composeBass,
  chords: composeChords,
  texture: composeChords,
  melody: composeMelody
}

const DEFAULT_LABELS = { drums: 'drums', percussion: 'perc', bass: 'bass' }

const TONICS = {
  major: { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9 },
  minor: { Cm: 0, 'C#m': 1, Dm: 2, Em: 4, Fm: 5, 'F#m': 6, Gm: 7, Am: 9, Bm: 11 }
}

const isUnpitched = (role) => COMPOSERS[role] === composeGroove

/**
 * Identifies a part by its rhythm and its pitch classes relative to the first chord. A copy in another key, octave,
 * inversion, tempo, swing, velocity or instrument has the same fingerprint.
 */
function getFingerprint (role, notes, progression) {
  const getDegree = (pitch) => isUnpitched(role) ? pitch : (pitch - progression.getChordAt(0).root) % 12
  const onsets = notes.map((note) => `${Math.floor(note.startTick / 80)}:${getDegree(note.pitch)}`)
  return [...new Set(onsets)].sort().join()
}

function composeDistinctNotes (role, context, usedFingerprints) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const notes = COMPOSERS[role](context)
    const fingerprint = getFingerprint(role, notes, context.progression)
    if (usedFingerprints.has(fingerprint)) continue
    usedFingerprints.add(fingerprint)
    return notes
  }
  throw new Error(`The ${role} patterns have no unused combination left for set "${context.setName}"`)
}

function composePart ({ genre, role, set, usedFingerprints }) {
  const random = createRandom(`${set.id}-${role}`)
  const style = random.pickItem([genre.parts[role]].flat())
  const { progression, key } = set
  const bars = progression.barCount
  let notes = composeDistinctNotes(role, { style, random, progression, key, barCount: bars, setName: set.name }, usedFingerprints)
  if (style.fills) notes = addFill(notes, random.pickItem(style.fills), bars)

  return {
    id: `${set.id}-${role}`,
    name: `${set.name} ${style.label ?? DEFAULT_LABELS[role]}`,
    setName: set.name,
    genre: genre.name,
    instrument: style.instrument ?? role,
    bpm: set.bpm,
    key: isUnpitched(role) ? null : key.name,
    bars,
    role,
    instrumentId: random.pickItem(style.sounds),
    effects: EFFECT_CHAINS[style.effects],
    notes: applyFeel(notes, { swing: genre.swing, isPlayedLive: genre.isPlayedLive, random })
  }
}

function planSet (genre, setIndex) {
  const id = `${createSlug(genre.name)}-${String(setIndex + 1).padStart(2, '0')}`
  const random = createRandom(id)
  const progressions = Object.entries(genre.progressions).flatMap(([mode, texts]) => texts.map((text) => ({ mode, text })))
  const { mode, text } = progressions[setIndex % progressions.length]
  const [keyName, tonicPitchClass] = random.pickItem(Object.entries(TONICS[mode]))

  // Steps diagonally through the word pairs, so that neighboring sets share neither word.
  const [firstWords, secondWords] = genre.nameWords
  const secondIndex = (setIndex + Math.floor(setIndex / firstWords.length)) % secondWords.length
  return {
    id,
    name: `${firstWords[setIndex % firstWords.length]} ${secondWords[secondIndex]}`,
    bpm: random.pickItem(genre.tempos),
    key: { name: keyName, mode, tonicPitchClass },
    progression: parseProgression(text, tonicPitchClass)
  }
}

/** Composes one set for each pair of a genre's name words. The parts of a set share tempo, key, chords and swing. */
export function composeSets (genres) {
  const usedFingerprints = new Set()
  return genres.map((genre) => {
    const [firstWords, secondWords] = genre.nameWords
    return Array.from({ length: firstWords.length * secondWords.length }, (_, setIndex) => {
      const set = planSet(genre, setIndex)
      return Object.keys(COMPOSERS).map((role) => composePart({ genre, role, set, usedFingerprints }))
    })
  })
}
