import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { createClip, createEffect, createMarker, createTrack } from '@roomtone/domain/entities.js'
import { convertTicksToMs } from '@roomtone/domain/time.js'
import { composeChords } from '#cli/catalog/loops/compose-chords.js'
import { EFFECT_CHAINS } from '#cli/catalog/loops/effect-chains.js'
import { parseProgression } from '#cli/catalog/loops/harmony.js'
import { findLoop } from '#cli/catalog/loops/list-loops.js'
import { TICKS_PER_BAR, createNote, readPattern } from '#cli/catalog/loops/patterns.js'
import { createRandom } from '#cli/catalog/loops/random.js'

// 24 bars last 60 seconds at this tempo.
const TEMPO_BPM = 96
const KEY = 'Am'
const TONIC_PITCH_CLASS = 9

// The loops come from one set, and the played parts follow that set's chords.
const SET_ID = 'hip-hop-01'
const PROGRESSION = parseProgression('i7 i7 iv7 v7', TONIC_PITCH_CLASS)

const SECTIONS = { Intro: 0, Verse: 4, Hook: 12, Outro: 20 }

const HOOK_RHYTHM = '..x- x-x- x--x --x- x--- ---- ..x- x-x- x--x --x- x-x- x--- x--- --x- ---- ....'
const HOOK_PITCHES = [76, 79, 81, 79, 76, 74, 76, 72, 74, 76, 77, 74, 72, 69, 72, 74, 71, 67]

function composeKeys (pattern) {
  const style = { patterns: [pattern], voicing: 'twoHanded', strumTicks: 12 }
  return composeChords({ style, random: createRandom(pattern), progression: PROGRESSION })
}

function createLoopClip (role, startBar, barCount) {
  const { id, name, bpm, bars, key } = findLoop(`${SET_ID}-${role}`)
  return { name, loopId: id, loop: { bpm, bars, key }, startBar, barCount }
}

const createNoteClip = (name, notes, startBar, barCount = 4) => ({ name, notes, startBar, barCount })

function listParts () {
  const heldChords = composeKeys('x--- ---- ---- ----')
  const hook = readPattern(HOOK_RHYTHM, 4).map((event, index) => createNote(event, HOOK_PITCHES[index], 100))
  const crash = [createNote({ step: 0, stepCount: 4 }, DRUM_PITCHES.crash, 100)]
  return [
    {
      name: 'Keys',
      instrumentId: 'tine-piano',
      colorIndex: 2,
      volume: 0.7,
      effects: EFFECT_CHAINS.wide,
      clips: [
        createNoteClip('Intro chords', heldChords, 0),
        createNoteClip('Verse chords', composeKeys('x--- --x- ---- x-..'), 4),
        { ...createNoteClip('Outro chords', heldChords, 20), fadeOutMs: 2500 }
      ]
    },
    { name: 'Drums', colorIndex: 4, clips: [createLoopClip('drums', 4, 16)] },
    { name: 'Bass', colorIndex: 3, clips: [createLoopClip('bass', 4, 18)] },
    {
      name: 'Vibes',
      instrumentId: 'vibraphone',
      colorIndex: 1,
      pan: 0.15,
      effects: EFFECT_CHAINS.echo,
      clips: [createNoteClip('Tease', hook.slice(0, 7), 2, 2), createNoteClip('Hook', hook, 12), createNoteClip('Hook', hook, 16)]
    },
    { name: 'Chops', colorIndex: 0, pan: -0.2, clips: [createLoopClip('chords', 8, 12)] },
    { name: 'Texture', colorIndex: 5, clips: [{ ...createLoopClip('texture', 12, 12), fadeOutMs: 5000 }] },
    { name: 'Percussion', colorIndex: 6, pan: 0.25, clips: [createLoopClip('percussion', 2, 2), createLoopClip('percussion', 12, 8)] },
    {
      name: 'Cymbals',
      instrumentId: 'studio-kit',
      colorIndex: 4,
      volume: 0.7,
      clips: [4, 12, 20].map((bar) => createNoteClip('Crash', crash, bar, 1))
    }
  ]
}

/** A 60-second song of catalog loops and played parts, as lists of entities. */
export function createDemoSong () {
  const song = { project: { title: 'Night Bus', type: 'music', tempoBpm: TEMPO_BPM, key: KEY }, tracks: [], clips: [], effects: [] }
  listParts().forEach(({ clips, effects = [], ...fields }, order) => {
    const trackId = `demo-track-${order}`
    song.tracks.push(createTrack({ ...fields, id: trackId, kind: fields.instrumentId ? 'instrument' : 'loop', order }))
    song.effects.push(...effects.map((effect, index) => createEffect({
      ...effect,
      id: `${trackId}-effect-${index}`,
      trackId,
      order: index
    })))
    song.clips.push(...clips.map(({ startBar, barCount, ...clip }, index) => createClip({
      ...clip,
      id: `${trackId}-clip-${index}`,
      trackId,
      startTick: startBar * TICKS_PER_BAR,
      lengthTicks: barCount * TICKS_PER_BAR,
      stackOrder: index
    }, TEMPO_BPM)))
  })
  const markers = Object.entries(SECTIONS).map(([name, bar]) =>
    createMarker({ id: `demo-marker-${bar}`, name, positionMs: convertTicksToMs(bar * TICKS_PER_BAR, TEMPO_BPM) }))
  return { ...song, markers }
}
