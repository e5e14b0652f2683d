// Instruments made of one CC0 recording. `rootPitch` is the recording's measured MIDI pitch.
const INSTRUMENTS = [
  { name: '808 bass', category: 'bass', sampleName: 'bd_boom', rootPitch: 34.47 },
  { name: 'Reese bass', category: 'bass', sampleName: 'bass_dnb_f', rootPitch: 29 },
  { name: 'Hard bass', category: 'bass', sampleName: 'bass_hard_c', rootPitch: 36 },
  { name: 'Thick bass', category: 'bass', sampleName: 'bass_thick_c', rootPitch: 36 },
  { name: 'Trance bass', category: 'bass', sampleName: 'bass_trance_c', rootPitch: 35.95 },
  { name: 'Talking bass', category: 'bass', sampleName: 'bass_voxy_c', rootPitch: 36 },
  { name: 'Sub bass', category: 'bass', sampleName: 'bass_woodsy_c', rootPitch: 36 },
  { name: 'Digital bell', category: 'synth', sampleName: 'elec_bell', rootPitch: 59.95 },
  { name: 'Glass harmonica', category: 'other', sampleName: 'ambi_glass_rub', rootPitch: 78 }
]

export const SAMPLED_INSTRUMENTS = INSTRUMENTS.map(({ name, category, ...source }) => ({
  name,
  category,
  source: { type: 'oneShot', ...source }
}))
