import {
  BACKBEAT, EIGHTH_ARPEGGIOS, FOUR_ON_THE_FLOOR, HAND_DRUMS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS
} from './common-patterns.js'

const STABS = [
  'x-.x -.x- ..x- .x-.',
  '..x. ..x. .x.. x-..',
  'x-.. ..x- .... x-.n',
  'x..x ..x. ..x. ..n-',
  '...x -.x- ...x -...',
  'x-.x -..x -.x- .... ..x- .x-. x-.. x-..'
]

export const HOUSE = {
  name: 'House',
  nameWords: [['Sunset', 'Chicago', 'Velvet', 'Balearic', 'Midnight'], ['Terrace', 'Loft', 'Groove', 'Floor', 'Motion']],
  tempos: [118, 120, 122, 124, 126],
  swing: { stepCount: 1, ratio: 0.54 },
  progressions: {
    minor: [
      'i7 i7 v7 bVImaj7',
      'i9 i9 iv9 iv9',
      'i7 bVII6 iv7 iv7',
      'bVImaj7 bVII6 i7 v7',
      'i9 bIIImaj7 iv9 v7',
      'iv7 v7 i9 i9',
      'i7 v7 iv7 bVII9'
    ],
    major: [
      'IVmaj7 V6 vi7 vi7',
      'ii9 ii9 Imaj9 Imaj9',
      'IVmaj9 iii7 vi7 V9sus'
    ]
  },
  parts: {
    drums: {
      sounds: ['house-kit', 'deep-house-kit'],
      effects: 'tightDrums',
      layers: [
        [
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X... X... X... X... X... X... X... X..x' },
          { kick: 'X... X... X... X... X... X..o X... X.x.' }
        ],
        [
          { clap: BACKBEAT },
          { clap: BACKBEAT, snare: '.... ...o .o.. ...o' },
          { clap: BACKBEAT, rim: '...x .... ..x. ....' },
          { clap: '.... X... .... X..o', snare: BACKBEAT }
        ],
        [HATS.offbeatOpen, HATS.offbeatSixteenths, HATS.offbeatClosed, HATS.openOnTwo]
      ]
    },
    percussion: { sounds: ['studio-kit', '808-kit'], effects: 'room', layers: [SHAKERS, HAND_DRUMS] },
    bass: {
      sounds: ['fm-bass', 'analog-bass', 'rubber-bass'],
      effects: 'cleanBass',
      patterns: [
        '..1- ..1- ..1- ..8-',
        '1-.1 -.1- ..5- .7-.',
        '1..1 ..8. .1.. 5-7-',
        '..1. .1.8 ..1. .5.n',
        '1-.. ..1- .1-. ..l-',
        '1..8 ..1. 1..7 ..5.'
      ]
    },
    chords: [
      { label: 'piano', instrument: 'piano', sounds: ['bright-piano'], effects: 'plate', voicing: 'twoHanded', lowestPitch: 58, patterns: STABS },
      { label: 'organ', instrument: 'organ', sounds: ['jazz-organ'], effects: 'echo', patterns: STABS },
      { label: 'stabs', instrument: 'synth', sounds: ['polysynth'], effects: 'echo', patterns: STABS }
    ],
    texture: [
      { label: 'pad', instrument: 'synth', sounds: ['warm-pad', 'string-machine'], effects: 'wide', patterns: PAD_PATTERNS },
      { label: 'pluck', instrument: 'synth', sounds: ['atmosphere-pluck'], effects: 'echo', patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'sax', instrument: 'woodwind', sounds: ['alto-sax'], effects: 'echo', lowestPitch: 58, patterns: MELODY_RHYTHMS.syncopated },
      { label: 'vox', instrument: 'vocals', sounds: ['choir-oohs', 'synth-voice'], effects: 'echo', patterns: MELODY_RHYTHMS.sparse },
      { label: 'marimba', instrument: 'mallets', sounds: ['marimba'], effects: 'echo', patterns: MELODY_RHYTHMS.syncopated }
    ]
  }
}
