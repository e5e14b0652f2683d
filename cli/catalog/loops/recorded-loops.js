import { getSamplePath } from 'supersonic-scsynth-samples'
import { createSlug } from '../create-slug.js'

// The package's two Amen breaks are left out: they sample a commercial recording that CC0 cannot cover.
const LOOPS = [
  { sampleName: 'loop_breakbeat', name: 'Classic breakbeat', instrument: 'drums', bpm: 126, bars: 1 },
  { sampleName: 'loop_compus', name: 'Computer groove', instrument: 'drums', bpm: 74, bars: 2 },
  { sampleName: 'loop_industrial', name: 'Factory beat', instrument: 'drums', bpm: 136, bars: 1, repeatCount: 2 },
  { sampleName: 'loop_garzul', name: 'Heavy electro beat', instrument: 'drums', bpm: 120, bars: 4 },
  { sampleName: 'loop_mika', name: 'Minimal club beat', instrument: 'drums', bpm: 120, bars: 4 },
  { sampleName: 'arovane_beat_a', name: 'Glitch beat A', instrument: 'drums', bpm: 130, bars: 8 },
  { sampleName: 'arovane_beat_b', name: 'Glitch beat B', instrument: 'drums', bpm: 130, bars: 8 },
  { sampleName: 'arovane_beat_c', name: 'Glitch beat C', instrument: 'drums', bpm: 130, bars: 4 },
  { sampleName: 'arovane_beat_d', name: 'Glitch beat D', instrument: 'drums', bpm: 130, bars: 6 },
  { sampleName: 'arovane_beat_e', name: 'Glitch beat E', instrument: 'drums', bpm: 130, bars: 6 },
  { sampleName: 'loop_safari', name: 'Safari hand drums', instrument: 'percussion', bpm: 120, bars: 4 },
  { sampleName: 'loop_tabla', name: 'Tabla groove', instrument: 'percussion', bpm: 90, bars: 4 },
  { sampleName: 'loop_perc1', name: 'Found percussion A', instrument: 'percussion', bpm: 97, bars: 1 },
  { sampleName: 'loop_perc2', name: 'Found percussion B', instrument: 'percussion', bpm: 97, bars: 1 },
  { sampleName: 'loop_drone_g_97', name: 'Low drone', instrument: 'synth', bpm: 97, bars: 2, key: 'G' },
  { sampleName: 'loop_electric', name: 'Electric current', instrument: 'fx', bpm: 97, bars: 1 },
  { sampleName: 'loop_mehackit1', name: 'Robot chatter A', instrument: 'fx', bpm: 97, bars: 1 },
  { sampleName: 'loop_mehackit2', name: 'Robot chatter B', instrument: 'fx', bpm: 97, bars: 1 },
  { sampleName: 'loop_weirdo', name: 'Strange machine', instrument: 'fx', bpm: 97, bars: 2 },
  { sampleName: 'loop_3d_printer', name: '3D printer', instrument: 'fx', bpm: 121, bars: 4 },
  { sampleName: 'tbd_fxbed_loop', name: 'Atmosphere bed', instrument: 'fx', bpm: 130, bars: 4 }
]

export const RECORDED_LOOPS = LOOPS.map(({ sampleName, ...loop }) => ({
  id: `recorded-${createSlug(loop.name)}`,
  genre: 'Recorded',
  setName: null,
  key: null,
  path: getSamplePath(`${sampleName}.flac`),
  ...loop
}))
