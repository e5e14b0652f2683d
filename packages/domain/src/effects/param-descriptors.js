/**
 * A parameter's declaration. The schema, the default value and the control in the Effects sheet derive from it.
 *
 * @typedef {object} ParamDescriptor
 * @property {'number' | 'choice' | 'boolean' | 'bands'} kind
 * @property {*} defaultValue
 * @property {'db' | 'hz' | 'ms' | 'seconds' | 'percent' | 'ratio' | 'none'} [unit] A percent is stored as 0 to 1.
 * @property {'linear' | 'logarithmic'} [taper] How the value is spread over a knob's travel.
 * @property {string[]} [options]
 * @property {(params: object) => boolean} [isUsed] False while the other params make this one irrelevant.
 */

export function defineLinearParam (unit, { min, max, defaultValue }) {
  return { kind: 'number', taper: 'linear', unit, min, max, defaultValue }
}

export function defineLogarithmicParam (unit, range) {
  return { ...defineLinearParam(unit, range), taper: 'logarithmic' }
}

export function definePercentParam (defaultValue, max = 1) {
  return defineLinearParam('percent', { min: 0, max, defaultValue })
}

export function defineChoiceParam (options, defaultValue) {
  return { kind: 'choice', options, defaultValue }
}

export function defineBooleanParam (defaultValue) {
  return { kind: 'boolean', defaultValue }
}
