import {
  BACKBEAT, EIGHTH_ARPEGGIOS, HAND_DRUMS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS
} from './common-patterns.js'

const COMPING = [
  'x--- --.x ---- ....',
  'x--- ---- ..o. x--n',
  'x--x ---- ..x- ----',
  'x--- ..o- x--- -.34',
  'x-.. .x-- ---- o-..',
  'x--- ---- -2-3 -4--'
]

export const RNB = {
  name: 'R&B',
  nameWords: [['Silk', 'Honey', 'Slow', 'Amber', 'Satin'], ['Candle', 'Letter', 'Hours', 'Promise', 'Evening']],
  tempos: [66, 70, 74, 80, 86, 92],
  swing: { stepCount: 1, ratio: 0.56 },
  isPlayedLive: true,
  progressions: {
    minor: [
      'i9 v7 iv9 iv9',
      'iv9 v7 i9 bIIImaj9',
      'bVImaj9 v7 i9 bVII9sus',
      'i9 iv9 bVImaj9 V7b9',
      'i9 bVII9sus bVImaj9 v7'
    ],
    major: [
      'IVmaj9 iii7 vi9 vi9',
      'ii9 iii7 IVmaj9 V9sus',
      'Imaj9 vi9 IVmaj9 V9sus',
      'IVmaj9 III7b9 vi9 v7,I9',
      'ii9 V9sus Imaj9 #idim7'
    ]
  },
  parts: {
    drums: {
      sounds: ['808-kit', 'dance-pop-kit', 'session-kit'],
      effects: 'tightDrums',
      layers: [
        [
          { kick: 'X... ...x .xX. ....' },
          { kick: 'X..x .... ..X. ...o' },
          { kick: 'X... ..xx ..X. ....' },
          { kick: 'X..o ...x X... ..x.' },
          { kick: 'X... .... .x.x .... X..x ...x ..X. ....' }
        ],
        [
          { rim: BACKBEAT },
          { clap: BACKBEAT },
          { rim: '.... X..o .... ....', snare: '.... .... .... X...' }
        ],
        [HATS.sixteenths, HATS.skipping, HATS.openOnFour, HATS.gallop]
      ]
    },
    percussion: { sounds: ['studio-kit', '808-kit'], effects: 'plate', layers: [SHAKERS, HAND_DRUMS] },
    bass: {
      sounds: ['finger-bass', 'fretless-bass', 'sub-bass'],
      effects: 'roundBass',
      patterns: [
        '1--- ...1 .l1- ....',
        '1--g .... ..5- 78.a',
        '1--- ..g1 --5- .3-.',
        '1-.8 --.. 1--- .g5n',
        '1--- ---l 1-.. 8-75'
      ]
    },
    chords: [
      { label: 'keys', instrument: 'piano', sounds: ['tine-piano', 'fm-piano', 'chorused-fm-piano'], effects: 'wide', strumTicks: 12, patterns: COMPING }
    ],
    texture: [
      { label: 'guitar', instrument: 'guitar', sounds: ['clean-guitar', 'nylon-guitar'], effects: 'wide', patterns: EIGHTH_ARPEGGIOS },
      { label: 'strings', instrument: 'strings', sounds: ['slow-strings'], effects: 'hall', lowestPitch: 62, patterns: PAD_PATTERNS }
    ],
    melody: [
      { label: 'lead', instrument: 'synth', sounds: ['sine-lead', 'voice-lead'], effects: 'echo', lowestPitch: 67, patterns: MELODY_RHYTHMS.syncopated },
      { label: 'licks', instrument: 'guitar', sounds: ['jazz-guitar'], effects: 'plate', patterns: MELODY_RHYTHMS.syncopated },
      { label: 'vox', instrument: 'vocals', sounds: ['choir-oohs'], effects: 'echo', patterns: MELODY_RHYTHMS.sparse }
    ]
  }
}
