import {
  BACKBEAT, EIGHTH_ARPEGGIOS, FOUR_ON_THE_FLOOR, HATS, MELODY_RHYTHMS, SHAKERS, STICKS, TOM_FILLS
} from './common-patterns.js'

const PULSES = [
  'x--- x--- x--- x---',
  'x--x --x- x--x --x-',
  'x-o- x-o- x-o- x-o-',
  'x--- --x- ---- x---',
  'x--x --x- ---- --n-'
]

const STRUMS = [
  'x--- x-u- --u- x-u-',
  'x--- x-uu x-u- x-uu',
  'x--u --x- --u- x-u-',
  'x-u- x--u -ux- x-u-'
]

export const POP = {
  name: 'Pop',
  nameWords: [['Summer', 'Cherry', 'Weekend', 'Silver', 'Brand-new'], ['Crush', 'Radio', 'Skyline', 'Daydream', 'Postcard']],
  tempos: [96, 100, 104, 110, 116, 120, 124],
  progressions: {
    minor: [
      'i bIII bVI bVII',
      'bVI bVII i bIII',
      'i v bVI iv'
    ],
    major: [
      'I V vi IV',
      'vi IV I V',
      'I vi IV V',
      'IVadd9 I V vi',
      'I iii vi IVadd9',
      'IV V iii vi',
      'Iadd9 Vsus4 ii7 IVadd9',
      'ii7 IV I V'
    ]
  },
  parts: {
    drums: {
      sounds: ['dance-pop-kit', 'session-kit', 'house-kit'],
      effects: 'roomDrums',
      fills: TOM_FILLS,
      layers: [
        [
          { kick: 'X... ..x. X... ....' },
          { kick: 'X..x .... X.x. ....' },
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X... ...x ..X. ....' },
          { kick: 'X..x ..x. ..X. ....' }
        ],
        [
          { snare: BACKBEAT, clap: BACKBEAT },
          { rim: '.... X... .... ....', clap: '.... .... .... X...' },
          { clap: '.... X... .... X.x.' }
        ],
        [HATS.eighths, HATS.sixteenths, HATS.openOnFour, HATS.offbeatClosed]
      ]
    },
    percussion: { sounds: ['studio-kit'], effects: 'plate', layers: [SHAKERS, STICKS] },
    bass: {
      sounds: ['finger-bass', 'pop-bass', 'analog-bass'],
      effects: 'cleanBass',
      patterns: [
        '1--- --1- 1--- ----',
        '1--1 --1- 1--1 --5-',
        '1-.1 -.1- ..1- 8-5-',
        '1--- ..1- ..1- 1-n-',
        '1-1- .1-1 1-1- .5-8'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['grand-piano', 'bright-piano'], effects: 'plate', voicing: 'twoHanded', patterns: PULSES },
      { label: 'guitar', instrument: 'guitar', sounds: ['steel-guitar'], effects: 'room', voicing: 'open', lowestPitch: 43, strumTicks: 14, patterns: STRUMS }
    ],
    texture: [
      { label: 'pluck', instrument: 'synth', sounds: ['atmosphere-pluck', 'bright-keys'], effects: 'echo', patterns: EIGHTH_ARPEGGIOS },
      { label: 'strings', instrument: 'strings', sounds: ['pizzicato-strings'], effects: 'plate', patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'hook', instrument: 'synth', sounds: ['voice-lead', 'chiff-lead', 'square-lead'], effects: 'echo', patterns: MELODY_RHYTHMS.singing },
      { label: 'bells', instrument: 'mallets', sounds: ['glockenspiel', 'marimba'], effects: 'plate', lowestPitch: 70, patterns: MELODY_RHYTHMS.singing },
      { label: 'whistle', instrument: 'woodwind', sounds: ['whistle'], effects: 'plate', lowestPitch: 70, patterns: MELODY_RHYTHMS.singing }
    ]
  }
}
