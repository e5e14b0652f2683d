import {
  BACKBEAT, FOUR_ON_THE_FLOOR, HATS, MELODY_RHYTHMS, SIXTEENTH_ARPEGGIOS, STICKS
} from './common-patterns.js'

const STABS = [
  '...x .... ..x. ....',
  'x..x ..x. .x.. x...',
  '..x. .... ...x ....',
  '.... ..x. .x.. ..x.',
  '..x. .x.. x... ...o',
  'x... ...o ..x. .o..'
]

export const TECHNO = {
  name: 'Techno',
  nameWords: [['Iron', 'Detroit', 'Tunnel', 'Carbon', 'Strobe'], ['Signal', 'Turbine', 'Grid', 'Sector', 'Reactor']],
  tempos: [126, 128, 130, 132, 135, 138],
  progressions: {
    minor: [
      'i i i i',
      'i7 i7 i7 bVII',
      'i i i bII',
      'i9 i9 v7 v7',
      'i i bVI bVI',
      'i7 i7 iv7 i7',
      'i i bIII bII',
      'i7 biii7 i7 bvii7',
      'i i v i',
      'i7 i7 i7 iv7,v7'
    ]
  },
  parts: {
    drums: {
      sounds: ['techno-kit', 'warehouse-kit'],
      effects: 'drivenDrums',
      layers: [
        [
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X... X... X... X.o.' },
          { kick: 'X..o X... X..o X...' }
        ],
        [
          { clap: '.... .... .... X...' },
          { rim: '..x. .x.. x..x ..x.' },
          { clap: BACKBEAT, lowTom: '...x ..x. ...x ....' },
          { snare: '.... x..o .o.. x...' }
        ],
        [HATS.offbeatOpen, HATS.offbeatSixteenths, HATS.sixteenths, HATS.offbeatClosed]
      ]
    },
    percussion: { sounds: ['techno-kit', 'glitch-kit', 'warehouse-kit'], effects: 'dubEcho', layers: [STICKS, [{ ride: 'o.x. o.x. o.x. o.x.' }, { hat: 'ooXo ooXo ooXo oXoo' }, { lowTom: '..x. .x.. ..x. ...x' }, { midTom: '...x ..x. .x.. ....' }]] },
    bass: {
      sounds: ['resonant-bass', 'hard-bass', 'trance-bass'],
      effects: 'acidBass',
      patterns: [
        '.111 .111 .111 .111',
        '..1. ..11 ..1. .8.1',
        '1.81 .17. 1.81 .31.',
        '.1.1 8.1. .1.1 7.8.',
        '..11 ..18 ..11 .5.1',
        '1g.1 g.1g .8g. 1.7.'
      ]
    },
    chords: [
      { label: 'stabs', instrument: 'synth', sounds: ['polysynth', 'vintage-polysynth', 'analog-brass'], effects: 'dubEcho', patterns: STABS }
    ],
    texture: [
      { label: 'sequence', instrument: 'synth', sounds: ['saw-lead', 'square-lead', 'digital-bell'], effects: 'echo', lowestPitch: 50, patterns: SIXTEENTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'bleeps', instrument: 'synth', sounds: ['sine-lead', 'digital-bell', 'wire-lead'], effects: 'dubEcho', patterns: MELODY_RHYTHMS.syncopated }
    ]
  }
}
