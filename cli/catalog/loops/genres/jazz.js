import {
  BACKBEAT, PAD_PATTERNS
} from './common-patterns.js'

const COMPING = [
  'x--- ..x. .... ....',
  '..x- .... x--- ....',
  'x-.. ..x- ---- ..n-',
  '.... ..x. .... x-..',
  'x--- ---- ..x. .... ..x. .... x-.. ..n-',
  '..x. ..o. .... ..n-'
]

const FOUR_TO_THE_BAR = [
  'o-.. x-.. o-.. x-..',
  'o-.. x-.. o-.. x-u.',
  'o-.. x-u. o-.. x-..',
  'o--- x-u. o--- x-u.'
]

const LINES = [
  '..x- x-x- x-x- x-x- x--- ..x- ---- ....',
  'x-x- x-x- --x- x--- ..x- x-x- x-x- ....',
  '.... ..x- x-x- x-x- x-x- --x- ---- ....',
  'x--- --x- x-x- ..x- --x- x-x- x--- ....'
]

const SWING_TIMEKEEPERS = [
  { snare: 'o... x.o. o... x.o.' },
  { snare: 'o.o. x.o. o.o. x.o.' },
  { shaker: 'x... X.o. x... X.o.' },
  { hat: '.... X.o. .... X.o.' },
  { tambourine: BACKBEAT }
]

const SWING_ACCENTS = [
  { highConga: '.... .... .... x.x.' },
  { mutedConga: '.... x... .... ....', lowConga: '.... .... .... x.x.' },
  { rim: 'x... ..x. .... ....' },
  { highBongo: '..x. .... x.x. ....' },
  { lowTom: 'x... ..o. x... ....' },
  { rideBell: 'x... ..x. .... x...' }
]

export const JAZZ = {
  name: 'Jazz',
  nameWords: [['Blue', 'Smoky', 'Harlem', 'Corner', 'Brass'], ['Lounge', 'Stroll', 'Nocturne', 'Table', 'Session']],
  tempos: [108, 116, 124, 132, 144, 160],
  swing: { stepCount: 2, ratio: 0.65 },
  isPlayedLive: true,
  progressions: {
    minor: [
      'ii7b5 V7b9 i6 i6',
      'i9 iv9 ii7b5 V7b9',
      'i9 i9 bVI13 V7b9'
    ],
    major: [
      'ii9 V13 Imaj9 VI7b9',
      'Imaj7 vi7 ii7 V9',
      'iii7 VI7b9 ii9 V13',
      'I6,vi7 ii7,V9 iii7,VI7 ii7,V9',
      'I13 IV9 I13 v7,I9',
      'Imaj9 II13 ii9 bII9',
      'IVmaj7 bVII9 Imaj9 I9'
    ]
  },
  parts: {
    drums: {
      sounds: ['jazz-kit', 'bebop-kit', 'brush-kit'],
      effects: 'roomDrums',
      layers: [
        [
          { ride: 'x... X.o. x... X.o.', pedalHat: BACKBEAT },
          { ride: 'x... X... x... X.o.', pedalHat: BACKBEAT },
          { ride: 'x.o. X... x... X.o.', pedalHat: BACKBEAT }
        ],
        [
          { snare: '.... ..o. .... ....' },
          { snare: '..o. .... .... ..x.' },
          { snare: '.... .... ..o. .... .... ..o. ..o. ....' },
          { rim: '.... .... .... x...' },
          { snare: '.... ..o. .... o... ..x. .... .... ..o.' }
        ],
        [
          { kick: 'o... o... o... o...' },
          { kick: 'o... .... .... .... .... .... .... ..x.' },
          { kick: 'o... .... ..x. ....' }
        ]
      ]
    },
    percussion: { sounds: ['brush-kit'], effects: 'room', layers: [SWING_TIMEKEEPERS, SWING_ACCENTS] },
    bass: {
      sounds: ['upright-bass'],
      effects: 'cleanBass',
      patterns: [
        '1--- 3--- 5--- a---',
        '1--- 5--- 8--- d---',
        '8--- 7--- 5--- a--- 1--- 3--- 5--- d---',
        '1--- ---- 5--- --a-',
        '1--- 1-g- 3--- a--- 1--- l--- 1--- a---'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['grand-piano', 'mellow-piano'], effects: 'room', lowestPitch: 53, patterns: COMPING }
    ],
    texture: [
      { label: 'guitar', instrument: 'guitar', sounds: ['jazz-guitar'], effects: 'room', lowestPitch: 50, strumTicks: 8, patterns: FOUR_TO_THE_BAR },
      { label: 'organ', instrument: 'organ', sounds: ['jazz-organ'], effects: 'room', patterns: PAD_PATTERNS }
    ],
    melody: [
      { label: 'sax', instrument: 'woodwind', sounds: ['tenor-sax', 'alto-sax'], effects: 'room', scale: 'diatonic', lowestPitch: 55, patterns: LINES },
      { label: 'trumpet', instrument: 'brass', sounds: ['muted-trumpet', 'trumpet'], effects: 'plate', scale: 'diatonic', lowestPitch: 60, patterns: LINES },
      { label: 'vibes', instrument: 'mallets', sounds: ['vibraphone'], effects: 'plate', scale: 'diatonic', patterns: LINES }
    ]
  }
}
