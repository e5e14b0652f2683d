import { VOICINGS } from './harmony.js'
import { STEPS_PER_BAR, createNote, getMetricVelocity, readPattern } from './patterns.js'

const DEFAULT_LOWEST_PITCH = 55
const SOFT_VELOCITY = 62

/** A chord that is held across a change is struck again on the new chord. */
function splitAtChordChanges (event, progression) {
  const endStep = event.step + event.stepCount
  const chord = progression.getChordAt(event.step)
  for (let step = event.step + 1; step < endStep; step++) {
    if (progression.getChordAt(step) === chord) continue
    const remainder = { ...event, step, stepCount: endStep - step }
    return [{ ...event, stepCount: step - event.step }, ...splitAtChordChanges(remainder, progression)]
  }
  return [event]
}

function selectPitches (symbol, voicing) {
  const voiceNumber = Number(symbol)
  if (!voiceNumber) return symbol === 'u' ? voicing.slice(-3).reverse() : voicing
  const octave = Math.floor((voiceNumber - 1) / voicing.length)
  return [voicing[(voiceNumber - 1) % voicing.length] + 12 * octave]
}

/**
 * In a pattern, 'x' strikes the chord, 'o' strikes it softly, 'u' is an upstroke, 'n' plays the next chord early,
 * and a digit plays that voice alone, counted from the lowest and on into the next octave.
 */
export function composeChords ({ style, random, progression }) {
  const { voicing = 'close', lowestPitch = DEFAULT_LOWEST_PITCH, strumTicks = 0 } = style
  const events = readPattern(random.pickItem(style.patterns), progression.barCount)
    .flatMap((event) => event.symbol === 'n' ? [event] : splitAtChordChanges(event, progression))

  return events.flatMap((event) => {
    const chord = progression.getChordAt(event.symbol === 'n' ? event.step + STEPS_PER_BAR / 4 : event.step)
    const velocity = 'ou'.includes(event.symbol) ? SOFT_VELOCITY : getMetricVelocity(event.step) - 10
    return selectPitches(event.symbol, VOICINGS[voicing](chord, lowestPitch)).map((pitch, index) => {
      const note = createNote(event, pitch, velocity)
      return { ...note, startTick: note.startTick + index * strumTicks, lengthTicks: note.lengthTicks - index * strumTicks }
    })
  })
}
