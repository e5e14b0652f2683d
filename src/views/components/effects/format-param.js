const HERTZ_PER_KILOHERTZ = 1000

/** Keeps two significant digits below 10, and rounds to an integer from there on. */
function formatNumber (value) {
  const magnitude = Math.abs(value)
  const rounded = magnitude < 10 ? Number(magnitude.toPrecision(2)) : Math.round(magnitude)
  return `${value < 0 ? '−' : ''}${rounded}`
}

/** The text of a param's value, such as "−18 dB", "6 kHz" or "Plate". */
export function formatParam (t, name, descriptor, value) {
  if (descriptor.kind === 'choice') return t(`effects.options.${name}.${value}`, { defaultValue: value })
  if (descriptor.kind === 'bands') return t('effects.eq.bandCount', { count: value.length })
  if (descriptor.unit === 'percent') return t('effects.units.percent', { value: Math.round(100 * value) })
  if (descriptor.unit === 'hz' && value >= HERTZ_PER_KILOHERTZ) {
    return t('effects.units.khz', { value: formatNumber(value / HERTZ_PER_KILOHERTZ) })
  }
  return t(`effects.units.${descriptor.unit}`, { value: formatNumber(value) })
}
