const createReverb = (mode, wetRatio, decaySeconds) => ({ type: 'reverb', params: { mode, wetRatio, decaySeconds } })
const createDelay = (division, wetRatio) => ({
  type: 'delay',
  params: { division, wetRatio, feedback: 0.35, toneHz: 3500, isPingPong: true }
})
const createFilter = (mode, cutoffHz, resonance = 0.1) => ({ type: 'filter', params: { mode, cutoffHz, resonance } })
const createDrive = (driveDb, wetRatio, toneHz) => ({ type: 'distortion', params: { driveDb, wetRatio, toneHz } })

const PUNCH = { type: 'compressor', params: { thresholdDb: -22, ratio: 3, attackMs: 20, releaseMs: 90 } }
const CHORUS = { type: 'chorus', params: { rateHz: 0.6, depth: 0.45, wetRatio: 0.35 } }
const TAPE_WOW = { type: 'chorus', params: { rateHz: 0.5, depth: 0.3, wetRatio: 0.6 } }
// Leaves the low end to the kick and the bass.
const LOW_CUT = createFilter('highPass', 130)
// Some synth samples carry a DC offset, which wastes headroom.
const SUBSONIC_CUT = createFilter('highPass', 25)

export const EFFECT_CHAINS = {
  tightDrums: [PUNCH, createReverb('room', 0.05, 0.4)],
  roomDrums: [PUNCH, createReverb('room', 0.14, 0.8)],
  bigDrums: [PUNCH, createReverb('plate', 0.2, 1.3)],
  dustyDrums: [PUNCH, createDrive(9, 0.5, 7000), createFilter('lowPass', 7500), createReverb('room', 0.07, 0.5)],
  drivenDrums: [PUNCH, createDrive(12, 0.4, 12000), createReverb('room', 0.06, 0.7)],
  cleanBass: [SUBSONIC_CUT, PUNCH],
  roundBass: [SUBSONIC_CUT, PUNCH, createFilter('lowPass', 900)],
  drivenBass: [SUBSONIC_CUT, createDrive(16, 0.5, 2500), PUNCH],
  acidBass: [SUBSONIC_CUT, createFilter('lowPass', 1100, 0.6), createDrive(12, 0.6, 5000)],
  room: [LOW_CUT, createReverb('room', 0.16, 0.9)],
  plate: [LOW_CUT, createReverb('plate', 0.22, 1.7)],
  hall: [SUBSONIC_CUT, createReverb('hall', 0.32, 2.8)],
  wide: [LOW_CUT, CHORUS, createReverb('plate', 0.22, 2)],
  echo: [LOW_CUT, createDelay('dottedEighth', 0.22), createReverb('plate', 0.18, 1.8)],
  dubEcho: [createFilter('highPass', 300), createDelay('dottedEighth', 0.3), createReverb('plate', 0.15, 1.4)],
  space: [SUBSONIC_CUT, CHORUS, createDelay('dottedQuarter', 0.25), createReverb('hall', 0.42, 4.5)],
  tape: [LOW_CUT, TAPE_WOW, createFilter('lowPass', 3200), createReverb('room', 0.2, 1.2)],
  amplifier: [createDrive(14, 0.7, 5000), createFilter('highPass', 90), createReverb('room', 0.12, 0.8)]
}
