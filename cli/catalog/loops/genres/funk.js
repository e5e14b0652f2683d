import {
  HAND_DRUMS, HATS, MELODY_RHYTHMS, SHAKERS, SNARE_FILLS
} from './common-patterns.js'

const SCRATCHES = [
  'x.oo x..x .ox. o.x.',
  '..x. .x.o x..x ..xo',
  'x..x ..xo ..x. x.oo',
  'oox. ooxo .xo. x-..',
  '.x.x x... .oxo ..x.',
  'x-.o .x.. x.ox .x..'
]

const PUNCHES = [
  'x-.. .... ...x ..x.',
  '.... x... ...x -...',
  'x..x .... .... ..n-',
  '.... ..x. x--- ....',
  'x... .... .x.x --..'
]

export const FUNK = {
  name: 'Funk',
  nameWords: [['Greasy', 'Mustard', 'Tight', 'Saturday', 'Chrome'], ['Strut', 'Pocket', 'Sneakers', 'Diner', 'Boogie']],
  tempos: [96, 100, 104, 108, 112, 116],
  swing: { stepCount: 1, ratio: 0.53 },
  isPlayedLive: true,
  progressions: {
    minor: [
      'i7 i7 IV9 IV9',
      'i9 i9 i9 IV13',
      'i7 IV9 i7 v7',
      'i7 bIII6 IV9 bVI9,V9',
      'i9 ii7 i9 ii7',
      'i7 i7 bVII9 IV9'
    ],
    major: [
      'I9 I9 IV9 I9',
      'I9 I9 I9 bVII9,IV9',
      'ii7 V9 ii7 V13',
      'I13 bIII9 IV9 I9'
    ]
  },
  parts: {
    drums: {
      sounds: ['studio-kit', 'session-kit', 'breakbeat-kit'],
      effects: 'roomDrums',
      fills: SNARE_FILLS,
      layers: [
        [
          { kick: 'X.x. .... ..X. .x..' },
          { kick: 'X..x ..x. ..X. ....' },
          { kick: 'X.x. .... .xX. ...x' },
          { kick: 'X... ...x X.x. ..x.' },
          { kick: 'X..x ...x ..X. .x..' }
        ],
        [
          { snare: '.... X..o .o.o X..o' },
          { snare: '.o.. X..o .o.. X...' },
          { snare: '.... X..o .o.. ..X.' },
          { snare: '.... X.o. .o.. X.oo' }
        ],
        [HATS.sixteenths, HATS.openOnTwo, HATS.eighths, HATS.gallop]
      ]
    },
    percussion: { sounds: ['studio-kit'], effects: 'room', layers: [SHAKERS, HAND_DRUMS] },
    bass: {
      sounds: ['slap-bass', 'finger-bass', 'pop-bass'],
      effects: 'cleanBass',
      patterns: [
        '1-.g 8..1 .g1. 578.',
        '1..1 ..7. 8.g1 .35.',
        '1-.. g.8. .1.5 7.8a',
        '1.g1 .8.. 1.g5 .7.5',
        '1--g .1.. 3.5. .78.',
        '1.8. g1.8 ..1g 5.a.'
      ]
    },
    chords: [
      { label: 'guitar', instrument: 'guitar', sounds: ['funk-guitar', 'clean-guitar'], effects: 'room', lowestPitch: 60, strumTicks: 6, patterns: SCRATCHES },
      { label: 'clav', instrument: 'piano', sounds: ['clavinet'], effects: 'room', lowestPitch: 52, patterns: SCRATCHES }
    ],
    texture: [
      { label: 'horns', instrument: 'brass', sounds: ['brass-section', 'big-band-brass'], effects: 'room', lowestPitch: 60, patterns: PUNCHES },
      { label: 'organ', instrument: 'organ', sounds: ['drawbar-organ', 'rock-organ'], effects: 'room', patterns: PUNCHES }
    ],
    melody: [
      { label: 'sax', instrument: 'woodwind', sounds: ['tenor-sax', 'alto-sax'], effects: 'room', lowestPitch: 56, patterns: MELODY_RHYTHMS.syncopated },
      { label: 'lead', instrument: 'synth', sounds: ['saw-lead', 'square-lead'], effects: 'plate', patterns: MELODY_RHYTHMS.syncopated }
    ]
  }
}
