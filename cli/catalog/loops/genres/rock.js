import {
  BACKBEAT, EIGHTH_ARPEGGIOS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS, STICKS, TOM_FILLS
} from './common-patterns.js'

const RIFFS = [
  'x-o- o-x- o-o- x-o-',
  'x--- --x- ---- x-x-',
  'x-x- x-x- x-x- x-x-',
  'x--x --x- ..x- x---',
  'x-oo x-oo x-oo x-n-',
  'x--- ..x- x--- ..n-'
]

export const ROCK = {
  name: 'Rock',
  nameWords: [['Garage', 'Desert', 'Electric', 'Rusty', 'Northern'], ['Highway', 'Riot', 'Engine', 'Anthem', 'Static']],
  tempos: [108, 116, 120, 126, 132, 140, 148],
  isPlayedLive: true,
  progressions: {
    minor: [
      'i bVI bIII bVII',
      'i i bIII IV',
      'i bVII bVI bVII',
      'i bIII bVII iv',
      'i bVI iv V'
    ],
    major: [
      'I bVII IV I',
      'I V IV IV',
      'I IV vi V',
      'I bIII IV I',
      'vi V IV IV',
      'I I bVII,IV I'
    ]
  },
  parts: {
    drums: {
      sounds: ['rock-kit', 'arena-kit', 'room-kit', 'live-room-kit'],
      effects: 'roomDrums',
      fills: TOM_FILLS,
      layers: [
        [
          { kick: 'X... .... X.x. ....' },
          { kick: 'X... ..x. X... ....' },
          { kick: 'X.x. .... X.x. ....' },
          { kick: 'X... ..x. ..X. ..x.' },
          { kick: 'X..x ..x. X... ....' },
          { kick: 'X... .... X.x. .... X.x. ..x. ..X. ....' }
        ],
        [
          { snare: BACKBEAT },
          { snare: '.... X... .... X... .... X..o .... X.x.' }
        ],
        [HATS.drivingEighths, HATS.quarters, HATS.openOnFour, HATS.ride]
      ]
    },
    percussion: { sounds: ['room-kit'], effects: 'room', layers: [SHAKERS, [...STICKS, { lowTom: 'X.x. ..x. X.x. ..xx' }, { cowbell: 'X... x... X... x...' }]] },
    bass: {
      sounds: ['pick-bass', 'finger-bass'],
      effects: 'drivenBass',
      patterns: [
        '1-1- 1-1- 1-1- 1-1-',
        '1--- --1- 1-1- 5-8-',
        '1-1- 1-1- 1-1- 5-a-',
        '1--1 --1- ..1- l-1-',
        '1-11 1-11 1-11 1-n-',
        '1--- ..1- 1-8- 5-1-'
      ]
    },
    chords: [
      { label: 'guitar', instrument: 'guitar', sounds: ['overdriven-guitar', 'distorted-guitar'], effects: 'amplifier', voicing: 'power', lowestPitch: 40, strumTicks: 8, patterns: RIFFS }
    ],
    texture: [
      { label: 'picking', instrument: 'guitar', sounds: ['clean-guitar', '12-string-guitar'], effects: 'wide', patterns: EIGHTH_ARPEGGIOS },
      { label: 'organ', instrument: 'organ', sounds: ['rock-organ'], effects: 'room', patterns: PAD_PATTERNS }
    ],
    melody: [
      { label: 'lead', instrument: 'guitar', sounds: ['overdriven-guitar', 'feedback-guitar'], effects: 'echo', lowestPitch: 59, patterns: MELODY_RHYTHMS.singing }
    ]
  }
}
