import {
  BACKBEAT, EIGHTH_ARPEGGIOS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS, STICKS
} from './common-patterns.js'

const COMPING = [
  'x--- ---- ---- ----',
  'x--- ---- --o- ----',
  'x--- --o- ---- --..',
  'x--- ---- ..3- 4-2-',
  'x--- -..o x--- ----',
  'x--- ---- o--- --n-'
]

export const LO_FI = {
  name: 'Lo-fi',
  nameWords: [['Rainy', 'Sleepy', 'Faded', 'Late', 'Paper'], ['Window', 'Study', 'Polaroid', 'Tram', 'Moon']],
  tempos: [70, 72, 75, 78, 80, 82, 85],
  swing: { stepCount: 1, ratio: 0.6 },
  isPlayedLive: true,
  progressions: {
    minor: [
      'i9 iv9 bVII13 bIIImaj9',
      'iv9 V7b9 i9 i9',
      'bVImaj9 V7b9 i9 bIII9',
      'i9 v7 bVImaj9 iv9'
    ],
    major: [
      'ii9 V13 Imaj9 vi9',
      'IVmaj9 iii7 ii9 Imaj9',
      'Imaj7 III7 vi9 v7,I9',
      'IVmaj7 iv6 iii7 VI7b9',
      'Imaj9 IVmaj9 Imaj9 iv9',
      'ii9 bIImaj7 Imaj9 Imaj9'
    ]
  },
  parts: {
    drums: {
      sounds: ['dusty-kit', 'boom-bap-kit', 'brush-kit'],
      effects: 'dustyDrums',
      layers: [
        [
          { kick: 'x... .... ..x. ....' },
          { kick: 'x... ...o x.x. ....' },
          { kick: 'x..o .... ..x. .o..' },
          { kick: 'x... ..x. .x.. ....' },
          { kick: 'x... .... x..o .... x.o. .... ..x. ....' }
        ],
        [
          { snare: '.... x... .... x...' },
          { rim: BACKBEAT },
          { rim: '.... x... .... ....', snare: '.... .... .o.. x...' }
        ],
        [HATS.eighths, HATS.skipping, HATS.openOnFour, HATS.gallop]
      ]
    },
    percussion: { sounds: ['jazz-kit'], effects: 'tape', layers: [SHAKERS, STICKS] },
    bass: {
      sounds: ['upright-bass', 'fretless-bass', 'sub-bass'],
      effects: 'roundBass',
      patterns: [
        '1--- ---- ..5- ----',
        '1--- ---1 5--- --a-',
        '1--- --.. ..1- 3-5-',
        '1--- ..l- 1--- ....',
        '1--- ---- 8--- 5--n'
      ]
    },
    chords: [
      { label: 'keys', instrument: 'piano', sounds: ['tine-piano', 'chorused-tine-piano'], effects: 'tape', strumTicks: 18, patterns: COMPING },
      { label: 'piano', instrument: 'piano', sounds: ['mellow-piano'], effects: 'tape', voicing: 'twoHanded', strumTicks: 24, patterns: COMPING }
    ],
    texture: [
      { label: 'guitar', instrument: 'guitar', sounds: ['jazz-guitar', 'nylon-guitar'], effects: 'tape', patterns: EIGHTH_ARPEGGIOS },
      { label: 'pad', instrument: 'synth', sounds: ['glass-pad', 'warm-pad'], effects: 'tape', patterns: PAD_PATTERNS }
    ],
    melody: [
      { label: 'vibes', instrument: 'mallets', sounds: ['vibraphone', 'kalimba'], effects: 'tape', patterns: MELODY_RHYTHMS.sparse },
      { label: 'sax', instrument: 'woodwind', sounds: ['tenor-sax'], effects: 'tape', lowestPitch: 53, patterns: MELODY_RHYTHMS.sparse },
      { label: 'bells', instrument: 'mallets', sounds: ['music-box', 'celesta'], effects: 'tape', lowestPitch: 70, patterns: MELODY_RHYTHMS.singing }
    ]
  }
}
