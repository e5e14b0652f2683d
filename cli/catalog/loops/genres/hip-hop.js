import {
  BACKBEAT, EIGHTH_ARPEGGIOS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS, SNARE_FILLS, STICKS
} from './common-patterns.js'

const CHOPS = [
  'x--- --.. ..x- ....',
  'x-.x -... x--- ....',
  'x--- ---- ..x- x---',
  'x-.. x-.. ...x --..',
  'x--x --x- ---- ....',
  'x--- ...o x--- --n-'
]

export const HIP_HOP = {
  name: 'Hip-hop',
  nameWords: [['Concrete', 'Golden', 'Uptown', 'Basement', 'Rooftop'], ['Cipher', 'Avenue', 'Crate', 'Stoop', 'Tape']],
  tempos: [84, 86, 88, 90, 92, 94, 96],
  swing: { stepCount: 1, ratio: 0.57 },
  progressions: {
    minor: [
      'i7 i7 iv7 v7',
      'i9 bVImaj7 i9 v7',
      'i7 bVII bVImaj7 V7',
      'i iv i V7',
      'i7 iv9 i7 iv9',
      'bVImaj7 v7 i7 i7',
      'i7 bIIImaj7 ii7b5 V7',
      'i9 i9 bIImaj7 bIImaj7'
    ],
    major: [
      'IVmaj7 iii7 ii7 Imaj7',
      'Imaj7 vi7 ii9 V9sus'
    ]
  },
  parts: {
    drums: {
      sounds: ['boom-bap-kit', 'breakbeat-kit', 'dusty-kit'],
      effects: 'dustyDrums',
      fills: SNARE_FILLS,
      layers: [
        [
          { kick: 'X... .... ..X. ....' },
          { kick: 'X... ...x ..X. ....' },
          { kick: 'X..x .... X.x. ....' },
          { kick: 'X.x. .... .xX. ...x' },
          { kick: 'X... ..x. ..X. .x..' },
          { kick: 'X... ...x X.x. .... X.x. ...x ..X. ....' },
          { kick: 'Xx.. .... X..x ..x.' }
        ],
        [
          { snare: BACKBEAT },
          { snare: '.... X..o .... X...' },
          { snare: '.... X... .o.. X..o' }
        ],
        [HATS.eighths, HATS.skipping, HATS.openOnFour, HATS.gallop]
      ]
    },
    percussion: { sounds: ['studio-kit'], effects: 'room', layers: [SHAKERS, STICKS] },
    bass: {
      sounds: ['upright-bass', 'finger-bass', 'sub-bass'],
      effects: 'roundBass',
      patterns: [
        '1--- ...1 ..1- ....',
        '1--1 .... 1-5- ....',
        '1--- ..1. ..5- .7-.',
        '1-.. ...l 1--- ..a-',
        '1--- ---. ..8- 7-5-',
        '1-1. .... .l1- ...n'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['grand-piano', 'mellow-piano'], effects: 'tape', voicing: 'twoHanded', patterns: CHOPS },
      { label: 'keys', instrument: 'piano', sounds: ['tine-piano'], effects: 'room', patterns: CHOPS }
    ],
    texture: [
      { label: 'strings', instrument: 'strings', sounds: ['string-ensemble', 'slow-strings'], effects: 'tape', lowestPitch: 62, patterns: PAD_PATTERNS },
      { label: 'harp', instrument: 'strings', sounds: ['harp'], effects: 'tape', patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'horn', instrument: 'brass', sounds: ['muted-trumpet'], effects: 'dubEcho', patterns: MELODY_RHYTHMS.sparse },
      { label: 'vibes', instrument: 'mallets', sounds: ['vibraphone'], effects: 'plate', patterns: MELODY_RHYTHMS.syncopated },
      { label: 'flute', instrument: 'woodwind', sounds: ['flute'], effects: 'echo', lowestPitch: 67, patterns: MELODY_RHYTHMS.sparse }
    ]
  }
}
