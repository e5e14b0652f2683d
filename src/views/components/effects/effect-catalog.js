/** Each effect's icon and the params that its card's header shows, in the order of the Add effect menu. */
export const EFFECT_CATALOG = {
  reverb: { icon: 'waves', summaryParams: ['mode', 'decaySeconds'] },
  delay: { icon: 'repeat', summaryParams: ['division'] },
  eq: { icon: 'tune-vertical', summaryParams: ['bands'] },
  compressor: { icon: 'arrow-collapse-vertical', summaryParams: ['ratio', 'thresholdDb'] },
  vocalTuner: { icon: 'microphone-variant', summaryParams: ['key', 'scale'] },
  distortion: { icon: 'flash-outline', summaryParams: ['driveDb'] },
  chorus: { icon: 'account-multiple-outline', summaryParams: ['rateHz'] },
  noiseReduction: { icon: 'broom', summaryParams: ['reductionDb'] },
  noiseGate: { icon: 'gate', summaryParams: ['thresholdDb'] },
  deEsser: { icon: 'alpha-s-box-outline', summaryParams: ['frequencyHz'] },
  limiter: { icon: 'arrow-collapse-up', summaryParams: ['ceilingDb'] },
  filter: { icon: 'filter-outline', summaryParams: ['mode', 'cutoffHz'] },
  phaser: { icon: 'sine-wave', summaryParams: ['rateHz'] },
  flanger: { icon: 'airplane', summaryParams: ['rateHz'] },
  tremolo: { icon: 'triangle-wave', summaryParams: ['rateHz'] }
}
