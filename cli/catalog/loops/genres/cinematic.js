import {
  EIGHTH_ARPEGGIOS, MELODY_RHYTHMS, PAD_PATTERNS, STICKS
} from './common-patterns.js'

const OSTINATOS = [
  '1.11 3.11 2.11 3.21',
  '1121 1131 1121 1141',
  '1.1. 2.1. 3.1. 2.32',
  '3113 1131 3113 1121',
  '1.23 1.23 1.23 4.32'
]

export const CINEMATIC = {
  name: 'Cinematic',
  nameWords: [['Ancient', 'Distant', 'Frozen', 'Rising', 'Silent'], ['Empire', 'Voyage', 'Summit', 'Ember', 'Tide']],
  tempos: [72, 80, 88, 96, 104, 112],
  isPlayedLive: true,
  progressions: {
    minor: [
      'i bVI bIII v',
      'i i bvi bvi',
      'iadd9 bVI iv Vsus4,V',
      'i bIII IV bVI',
      'bVI iv i bVII',
      'i v bVImaj7 bIII'
    ],
    major: [
      'I bVI I bVII',
      'Iadd9 II IVadd9 I',
      'I iii IVadd9 iv',
      'vi IVadd9 Isus2 Vsus4'
    ]
  },
  parts: {
    drums: {
      sounds: ['arena-kit', 'rock-kit'],
      effects: 'bigDrums',
      layers: [
        [
          { kick: 'X... .... X... ....' },
          { kick: 'X... ..x. .... x...' },
          { kick: 'X..x ..x. X... ....' },
          { kick: 'X... .... .... ..x.' }
        ],
        [
          { lowTom: 'X.oo x.oo X.oo x.xx' },
          { lowTom: 'X..x ..x. X..x ..x.', midTom: '.oo. oo.o .oo. oo.x' },
          { lowTom: 'X.x. ..x. X.x. ....', highTom: '.... xo.. .... xoxo' },
          { lowTom: 'X... x.x. X... ....', midTom: '..oo .... ..oo x.xx' }
        ],
        [
          { snare: '.... .... X... ....' },
          { snare: 'o.oo o.or x.oo o.rr' },
          { snare: '.... .... .... X...' }
        ]
      ]
    },
    percussion: { sounds: ['tabla-kit', 'room-kit'], effects: 'hall', layers: [STICKS, [{ lowTom: 'X... .... ..o. ....' }, { hat: 'Xoo. Xoo. XooX ooXo' }, { midTom: 'x..o ..x. .o.. x.oo' }, { snare: 'x.oo .o.. x.oo .oxo' }]] },
    bass: {
      sounds: ['double-bass', 'string-ensemble'],
      effects: 'hall',
      patterns: [
        '1--- ---- ---- ----',
        '1--- ---- 1--- --1-',
        '1-.1 -.1- 1-.1 -.l-',
        '1--- ---- 5--- 8---',
        '1-1- ..1- 1-1- ..8-'
      ]
    },
    chords: [
      { label: 'strings', instrument: 'strings', sounds: ['slow-strings', 'string-ensemble', 'tremolo-strings'], effects: 'hall', voicing: 'open', lowestPitch: 45, patterns: PAD_PATTERNS },
      { label: 'choir', instrument: 'vocals', sounds: ['choir-aahs'], effects: 'space', patterns: PAD_PATTERNS }
    ],
    texture: [
      { label: 'ostinato', instrument: 'strings', sounds: ['string-ensemble', 'pizzicato-strings'], effects: 'hall', patterns: OSTINATOS },
      { label: 'piano', instrument: 'piano', sounds: ['mellow-piano'], effects: 'space', lowestPitch: 62, patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'horns', instrument: 'brass', sounds: ['french-horns'], effects: 'hall', scale: 'diatonic', lowestPitch: 53, patterns: MELODY_RHYTHMS.long },
      { label: 'cello', instrument: 'strings', sounds: ['cello'], effects: 'hall', scale: 'diatonic', lowestPitch: 48, patterns: MELODY_RHYTHMS.long },
      { label: 'oboe', instrument: 'woodwind', sounds: ['oboe'], effects: 'hall', scale: 'diatonic', patterns: MELODY_RHYTHMS.sparse }
    ]
  }
}
