import {
  BACKBEAT, FOUR_ON_THE_FLOOR, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS, SIXTEENTH_ARPEGGIOS, STICKS, TOM_FILLS
} from './common-patterns.js'

export const SYNTHWAVE = {
  name: 'Synthwave',
  nameWords: [['Neon', 'Laser', 'Turbo', 'Crystal', 'Pacific'], ['Drive', 'Arcade', 'Mirage', 'Pursuit', 'Boulevard']],
  tempos: [88, 96, 100, 108, 112, 118],
  progressions: {
    minor: [
      'i bVImaj7 bVII bVII',
      'i bVII v bVI',
      'bVI bVII i i',
      'iadd9 bIII bVII bVI',
      'i iv bVI bVII',
      'bVImaj7 iv i bVII',
      'i i bVImaj7 bVIIsus4,bVII'
    ],
    major: [
      'IVmaj7 V vi vi',
      'Iadd9 iii IVmaj7 Vsus4,V',
      'vi Iadd9 V IVmaj7'
    ]
  },
  parts: {
    drums: {
      sounds: ['eighties-kit', 'dance-pop-kit', 'arena-kit'],
      effects: 'bigDrums',
      fills: TOM_FILLS,
      layers: [
        [
          { kick: FOUR_ON_THE_FLOOR },
          { kick: 'X... .... X... ....' },
          { kick: 'X... .... X.x. ...x' },
          { kick: 'X... ..x. X... ..x.' },
          { kick: 'X..x .... X... .... X..x .... X.x. ....' }
        ],
        [
          { snare: BACKBEAT },
          { snare: BACKBEAT, clap: '.... .... .... X.x.' },
          { snare: BACKBEAT, tambourine: BACKBEAT }
        ],
        [HATS.sixteenths, HATS.drivingEighths, HATS.gallop, HATS.offbeatOpen]
      ]
    },
    percussion: { sounds: ['808-kit', 'eighties-kit'], effects: 'plate', layers: [SHAKERS, [...STICKS, { highTom: '...x .... .... ....', lowTom: '.... ..x. .... ..xx' }]] },
    bass: {
      sounds: ['analog-bass', 'fm-bass', 'vintage-synth-bass'],
      effects: 'cleanBass',
      patterns: [
        '1111 1111 1111 1111',
        '1-8- 1-8- 1-8- 1-8-',
        '1.11 1.11 1.11 1.18',
        '1181 1181 1181 1585',
        '.11. 811. 811. 8158'
      ]
    },
    chords: [
      { label: 'pad', instrument: 'synth', sounds: ['string-machine', 'wide-synth-strings', 'vintage-pad'], effects: 'wide', patterns: PAD_PATTERNS },
      { label: 'brass', instrument: 'synth', sounds: ['synth-brass', 'analog-brass'], effects: 'wide', patterns: PAD_PATTERNS }
    ],
    texture: [
      { label: 'arp', instrument: 'synth', sounds: ['square-lead', 'saw-lead', 'polysynth'], effects: 'echo', patterns: SIXTEENTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'lead', instrument: 'synth', sounds: ['supersaw', 'saw-lead', 'fat-lead'], effects: 'echo', scale: 'diatonic', patterns: MELODY_RHYTHMS.singing },
      { label: 'bells', instrument: 'synth', sounds: ['bell-pad', 'fm-piano'], effects: 'echo', lowestPitch: 69, patterns: MELODY_RHYTHMS.sparse }
    ]
  }
}
