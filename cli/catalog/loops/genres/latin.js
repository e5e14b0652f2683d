import {
  FOUR_ON_THE_FLOOR, HAND_DRUMS, HATS, MELODY_RHYTHMS, SNARE_FILLS
} from './common-patterns.js'

const MONTUNOS = [
  '4.x4 .x.4 .x.4 .x.n',
  '1.x1 .x.1 .x.1 .x.1',
  'x.23 .x.2 .x.3 .x.n',
  '4.23 .4.x .4.x .4.n',
  'x..x ..x. .x.x ..n.'
]

const RASGUEOS = [
  'x..u x.u. x..u x.u.',
  'x-.x -.x- ..x- x-..',
  '1.x. 2x.x 1.x. .x.u',
  'x.uu x.u. x.uu x.x.',
  '1..x ..x. 2..x ..x.'
]

export const LATIN = {
  name: 'Latin',
  nameWords: [['Havana', 'Caliente', 'Coral', 'Verano', 'Mango'], ['Plaza', 'Noche', 'Fiesta', 'Playa', 'Calle']],
  tempos: [90, 94, 96, 100, 104],
  isPlayedLive: true,
  progressions: {
    minor: [
      'i iv V7 i',
      'i bVII bVI V',
      'i,iv V7,iv i,iv V7',
      'i bVI bIII V',
      'iv i V7 i',
      'i V7 V7 i',
      'iv7 bVII7 bIIImaj7 V7'
    ],
    major: [
      'I,IV V,IV I,IV V',
      'ii7 V7 I6 I6',
      'I V7 V7 I'
    ]
  },
  parts: {
    drums: {
      sounds: ['dance-pop-kit', 'studio-kit', '808-kit'],
      effects: 'tightDrums',
      fills: [{ timbale: '.... .... .... Xxrx' }, { timbale: '.... .... ..X. xX.x' }, ...SNARE_FILLS],
      layers: [
        [
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X..x X... X..x X...' },
          { kick: '...x ..X. ...x ..X.' }
        ],
        [
          { snare: '...X ..X. ...X ..X.' },
          { rim: 'X..X ..X. ..X. X...' },
          { rim: '..X. X... X..X ..X.' },
          { snare: '...X ..X. ...X .oXo' }
        ],
        [HATS.eighths, HATS.gallop, { ride: 'x.x. xo.x x.xo .x.x' }, { cowbell: 'X.oo X.oo X.oo X.oo' }]
      ]
    },
    percussion: { sounds: ['studio-kit'], effects: 'room', layers: [HAND_DRUMS, [{ clave: 'X..X ..X. ..X. X...' }, { clave: '..X. X... X..X ..X.' }, { clave: 'X..X ...X ..X. X...' }, { cowbell: 'X.x. X.xx .xxx X.xx' }]] },
    bass: {
      sounds: ['upright-bass', 'finger-bass', 'sub-bass'],
      effects: 'cleanBass',
      patterns: [
        '1--5 --1- ---5 --n-',
        '1--1 --5- 1--1 --l-',
        '...5 --8- ...5 --n-',
        '1--. l-.l 1--. 5-.a',
        '1--3 --5- 8--5 --3-'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['bright-piano', 'grand-piano'], effects: 'room', lowestPitch: 60, patterns: MONTUNOS }
    ],
    texture: [
      { label: 'guitar', instrument: 'guitar', sounds: ['nylon-guitar'], effects: 'room', voicing: 'open', lowestPitch: 43, strumTicks: 10, patterns: RASGUEOS }
    ],
    melody: [
      { label: 'trumpet', instrument: 'brass', sounds: ['trumpet'], effects: 'plate', scale: 'diatonic', lowestPitch: 60, patterns: MELODY_RHYTHMS.syncopated },
      { label: 'flute', instrument: 'woodwind', sounds: ['flute'], effects: 'plate', scale: 'diatonic', lowestPitch: 72, patterns: MELODY_RHYTHMS.syncopated },
      { label: 'accordion', instrument: 'organ', sounds: ['accordion'], effects: 'room', scale: 'diatonic', patterns: MELODY_RHYTHMS.singing }
    ]
  }
}
