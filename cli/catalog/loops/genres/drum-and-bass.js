import {
  EIGHTH_ARPEGGIOS, HAND_DRUMS, HATS, MELODY_RHYTHMS, PAD_PATTERNS, SHAKERS, SNARE_FILLS
} from './common-patterns.js'

export const DRUM_AND_BASS = {
  name: 'Drum & bass',
  nameWords: [['Liquid', 'Rapid', 'Bristol', 'Vapor', 'Orbital'], ['Roller', 'Current', 'Transit', 'Pressure', 'Horizon']],
  tempos: [168, 170, 172, 174, 176],
  progressions: {
    minor: [
      'i9 i9 bVImaj9 bVImaj9',
      'i9 i9 iv9 v7',
      'bVImaj7 bVImaj7 iv9 i9',
      'i7 v7 bVImaj7 bVII6',
      'iv9 iv9 i9 bVII6',
      'i9 bIIImaj7 bVImaj7 bVImaj7',
      'i7 i7 bIImaj7 i7',
      'i9 bVII6 v7 bVImaj7'
    ],
    major: [
      'IVmaj9 IVmaj9 vi9 V6',
      'ii9 ii9 vi9 iii7'
    ]
  },
  parts: {
    drums: {
      sounds: ['jungle-kit', 'breakbeat-kit'],
      effects: 'drivenDrums',
      fills: SNARE_FILLS,
      layers: [
        [
          { kick: 'X... .... ..X. ....' },
          { kick: 'X.x. .... ..Xx ....' },
          { kick: 'X... .... ..X. .... X... ..x. ..X. ....' },
          { kick: 'X... .... .xX. .... X.x. .... ..X. ..x.' }
        ],
        [
          { snare: '.... X..o .o.. X...' },
          { snare: '.... X..o .o.. X..o' },
          { snare: '.... X... .o.. X... .... X..o .o.. ..X.' },
          { snare: '.o.. X... o... X.o.' }
        ],
        [HATS.drivingEighths, HATS.gallop, HATS.ride, HATS.openOnTwo]
      ]
    },
    percussion: { sounds: ['studio-kit', 'jungle-kit'], effects: 'room', layers: [SHAKERS, HAND_DRUMS] },
    bass: {
      sounds: ['reese-bass', 'thick-bass', 'sub-bass'],
      effects: 'drivenBass',
      patterns: [
        '1--- ---- --1- ----',
        '1--- --1- ---- 5---',
        '1--- ---- ..8- 7-5-',
        '1--1 --1- ---- ..l-',
        '1--- ---- --1- ---- ..1- --3- --1- --n-'
      ]
    },
    chords: [
      { label: 'keys', instrument: 'piano', sounds: ['tine-piano', 'grand-piano'], effects: 'echo', patterns: PAD_PATTERNS },
      { label: 'pad', instrument: 'synth', sounds: ['halo-pad', 'warm-pad'], effects: 'space', patterns: PAD_PATTERNS }
    ],
    texture: [
      { label: 'arp', instrument: 'synth', sounds: ['sine-lead', 'crystal-bells', 'atmosphere-pluck'], effects: 'echo', lowestPitch: 62, patterns: EIGHTH_ARPEGGIOS }
    ],
    melody: [
      { label: 'vox', instrument: 'vocals', sounds: ['synth-voice', 'choir-oohs'], effects: 'space', patterns: MELODY_RHYTHMS.long },
      { label: 'piano', instrument: 'piano', sounds: ['grand-piano'], effects: 'echo', lowestPitch: 70, patterns: MELODY_RHYTHMS.sparse }
    ]
  }
}
