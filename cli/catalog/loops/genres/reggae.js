import {
  BACKBEAT, FOUR_ON_THE_FLOOR, HAND_DRUMS, HATS, MELODY_RHYTHMS, SHAKERS, TOM_FILLS
} from './common-patterns.js'

const SKANKS = [
  '..x. ..x. ..x. ..x.',
  '..xo ..xo ..xo ..xo',
  '..x. ..xo ..x. ..xo',
  '..x. ..x. ..x. ..xo',
  '..xo ..x. ..x. .ox.'
]

const BUBBLES = [
  '.1x1 .1x1 .1x1 .1x1',
  '.ox. .oxo .ox. .oxo',
  '.1.1 .1x1 .1.1 .1x2',
  '.oxo .oxo .oxo .oxo',
  '.1x. .2x1 .1x. .3x2'
]

export const REGGAE = {
  name: 'Reggae',
  nameWords: [['Kingston', 'Easy', 'Island', 'Sunday', 'Roots'], ['Skank', 'Harbor', 'Yard', 'Breeze', 'Version']],
  tempos: [68, 72, 74, 76, 80, 84],
  swing: { stepCount: 1, ratio: 0.58 },
  isPlayedLive: true,
  progressions: {
    minor: [
      'i iv i iv',
      'i bVII i bVII',
      'i v i v',
      'i i iv v',
      'i,iv i bVI,bVII i'
    ],
    major: [
      'I ii I ii',
      'I IV V IV',
      'I I IV V',
      'I vi ii V',
      'I,IV I,V I,IV V'
    ]
  },
  parts: {
    drums: {
      sounds: ['studio-kit', 'room-kit', 'session-kit'],
      effects: 'roomDrums',
      fills: [...TOM_FILLS, { timbale: '.... .... .... Xrxx' }],
      layers: [
        [
          { kick: '.... X... .... X...' },
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X... .... X... ....' }
        ],
        [
          { rim: BACKBEAT },
          { rim: '.... X..o ..o. X...' },
          { rim: '...o X... .o.. X..o' },
          { rim: '.... X.o. ...o X.o.' }
        ],
        [HATS.gallop, HATS.sixteenths, HATS.skipping, HATS.openOnFour]
      ]
    },
    percussion: { sounds: ['studio-kit'], effects: 'dubEcho', layers: [SHAKERS, HAND_DRUMS] },
    bass: {
      sounds: ['finger-bass', 'pick-bass'],
      effects: 'roundBass',
      patterns: [
        '1-.1 3-5- .... 5-3-',
        '..11 1-.l 1--. ....',
        '1-11 .... 5-53 1-..',
        '1--. ..13 5-3- 1-..',
        '.11. 1-5- 8-.5 3-..',
        '1-.l 1-.. .135 3-1-'
      ]
    },
    chords: [
      { label: 'skank', instrument: 'guitar', sounds: ['clean-guitar', 'funk-guitar'], effects: 'dubEcho', lowestPitch: 62, strumTicks: 6, patterns: SKANKS },
      { label: 'piano', instrument: 'piano', sounds: ['bright-piano'], effects: 'room', lowestPitch: 60, patterns: SKANKS }
    ],
    texture: [
      { label: 'organ', instrument: 'organ', sounds: ['drawbar-organ', 'jazz-organ'], effects: 'room', patterns: BUBBLES }
    ],
    melody: [
      { label: 'melodica', instrument: 'woodwind', sounds: ['harmonica'], effects: 'dubEcho', patterns: MELODY_RHYTHMS.sparse },
      { label: 'horn', instrument: 'brass', sounds: ['trombone'], effects: 'dubEcho', lowestPitch: 50, patterns: MELODY_RHYTHMS.singing },
      { label: 'pan', instrument: 'mallets', sounds: ['steel-pan'], effects: 'plate', patterns: MELODY_RHYTHMS.syncopated }
    ]
  }
}
