import {
  EIGHTH_ARPEGGIOS, MELODY_RHYTHMS, PAD_PATTERNS, STICKS
} from './common-patterns.js'

const DARK_CHORDS = [
  'x--- ---- ---- ----',
  'x--- ---- ---- 3-2-',
  'x--- --3- ---- 2---',
  'x--- ---- x--- --4-',
  'x--- --x- ---- x---',
  'x--- 3--- 4--- 3---'
]

export const TRAP = {
  name: 'Trap',
  nameWords: [['Cold', 'Black', 'Phantom', 'Purple', 'Hollow'], ['Diamond', 'Smoke', 'Mansion', 'Coupe', 'Ritual']],
  tempos: [130, 136, 140, 144, 150, 156],
  progressions: {
    minor: [
      'i i bVI V',
      'i bII i bII',
      'i i iv V',
      'i bVI iv v',
      'iadd9 iadd9 bVImaj7 v',
      'i v bVI bVI',
      'i iv bVI V',
      'bVI V i i',
      'i i bVImaj7 bII',
      'iv i V i'
    ]
  },
  parts: {
    drums: {
      sounds: ['trap-kit', 'drill-kit', '808-kit'],
      effects: 'tightDrums',
      layers: [
        [
          { kick: 'X... .... .... ..x. ..X. .... .... ....' },
          { kick: 'X... ..x. .... .... X... ..x. ...x ..x.' },
          { kick: 'X... .... ..x. .... X..x .... .... x...' },
          { kick: 'X... .... .... x... ..X. ..x. .... ..x.' },
          { kick: 'X..x ..x. .... .... X... .... ..x. .x..' }
        ],
        [
          { clap: '.... .... X... ....' },
          { snare: '.... .... X... .... .... .... X... ...x' },
          { clap: '.... .... X... ....', snare: '.... .... X... ..o. .o.. .... X... .o.o' }
        ],
        [
          { hat: 'x.x. x.x. x.x. x.rr' },
          { hat: 'x.x. x.xx x.x. x.x. x.x. ttx. x.x. rrrr' },
          { hat: 'x..x ..x. x..x ..x. x..x ..x. x..x .xrr' },
          { hat: 'x.x. rrx. x.x. x.tt' }
        ]
      ]
    },
    percussion: { sounds: ['808-kit', 'trap-kit'], effects: 'plate', layers: [STICKS, [{ openHat: '..x. .... .... ....' }, { openHat: '.... ..x. .... .... .... .... .... x...' }, { hat: '.... ..tt .... .rr.' }, { lowTom: '.... .... .... ..xx' }]] },
    bass: {
      sounds: ['808-bass'],
      effects: 'drivenBass',
      patterns: [
        '1--- ---- ---- --1- --1- ---- ---- 8---',
        '1--- ---- ---- ---1 --1- ---- 3--- 1---',
        '1--- --8- --1- ---- 1--- ---- ..1- .18-',
        '1--- --1- ---- .... 1--- --1- ---8 --5-',
        '1--- ---- --1- ---- 1--1 ---- ---- l---',
        '1--- ---- ---- 1--- ..1- --8- ---- --1-',
        '1--1 --1- ---- .... 1--- ---- --8- -5--'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['mellow-piano', 'grand-piano'], effects: 'hall', patterns: DARK_CHORDS },
      { label: 'choir', instrument: 'vocals', sounds: ['choir-aahs'], effects: 'hall', patterns: PAD_PATTERNS }
    ],
    texture: [
      { label: 'bells', instrument: 'mallets', sounds: ['music-box', 'celesta'], effects: 'echo', lowestPitch: 67, patterns: EIGHTH_ARPEGGIOS },
      { label: 'koto', instrument: 'strings', sounds: ['koto', 'harp'], effects: 'echo', patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'flute', instrument: 'woodwind', sounds: ['flute', 'pan-flute', 'shakuhachi'], effects: 'echo', scale: 'diatonic', lowestPitch: 67, patterns: MELODY_RHYTHMS.sparse },
      { label: 'lead', instrument: 'synth', sounds: ['sine-lead', 'crystal-bells'], effects: 'echo', scale: 'diatonic', patterns: MELODY_RHYTHMS.singing }
    ]
  }
}
