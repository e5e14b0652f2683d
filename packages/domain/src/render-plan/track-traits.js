const STEREO_EFFECT_TYPES = ['reverb', 'delay', 'chorus', 'phaser', 'flanger', 'tremolo']

// Rough processing costs, relative to decoding one channel.
const NOTES_COST = 6
const DEFAULT_EFFECT_COST = 1
const EFFECT_COSTS = { reverb: 4, distortion: 4, noiseReduction: 10, vocalTuner: 10 }

/** Returns whether both channels of a planned track are certain to be equal. */
export function isMonoTrack ({ gains, clips, notes, effects }) {
  return gains.left === gains.right &&
    notes.length === 0 &&
    clips.sources.every((source) => source.channelCount === 1) &&
    !effects.some((effect) => STEREO_EFFECT_TYPES.includes(effect.type))
}

/** Estimates the work of rendering a planned track, for spreading tracks over threads. */
export function estimateTrackCost ({ clips, notes, effects }, parts) {
  const frameCount = parts.reduce((total, part) => total + part.endFrame - part.startFrame, 0)
  const sourceCost = notes.length > 0 ? NOTES_COST : Math.max(0, ...clips.sources.map((source) => source.channelCount))
  return frameCount * effects.reduce((cost, effect) => cost + (EFFECT_COSTS[effect.type] ?? DEFAULT_EFFECT_COST), sourceCost)
}
