const VOICE_NOTE_SECONDS = 0.6
// A phrase in A minor as MIDI pitches, slightly out of tune so that the Vocal Tuner has work to do. Null is a breath.
const VOICE_PHRASE = [57.2, 59.8, 62.25, 64.1, 61.75, 60.2, 56.85, null]
const VOWEL_FORMANTS = [{ frequencyHz: 700, widthHz: 160 }, { frequencyHz: 1150, widthHz: 200 }, { frequencyHz: 2700, widthHz: 350 }]
const HARMONIC_COUNT = 14
const VOICE_GAIN = 0.3

function getHarmonicGain (frequencyHz, harmonicNumber) {
  const resonances = VOWEL_FORMANTS.map((formant) => 1 / (1 + ((frequencyHz - formant.frequencyHz) / formant.widthHz) ** 2))
  return (0.4 + resonances.reduce((sum, resonance) => sum + resonance)) / harmonicNumber
}

function renderSungNote (samples, pitch, sampleRate) {
  const frequencyHz = 440 * 2 ** ((pitch - 69) / 12)
  for (let harmonicNumber = 1; harmonicNumber <= HARMONIC_COUNT; harmonicNumber++) {
    const gain = VOICE_GAIN * getHarmonicGain(frequencyHz * harmonicNumber, harmonicNumber)
    for (let index = 0; index < samples.length; index++) {
      const seconds = index / sampleRate
      const vibrato = 0.3 * Math.sin(2 * Math.PI * 5.5 * seconds)
      const envelope = Math.sqrt(Math.sin(Math.PI * index / samples.length))
      samples[index] += gain * envelope * Math.sin(harmonicNumber * (2 * Math.PI * frequencyHz * seconds + vibrato))
    }
  }
}

function renderVoice (signal, sampleRate) {
  const noteFrameCount = Math.round(VOICE_NOTE_SECONDS * sampleRate)
  const samples = new Float32Array(noteFrameCount * VOICE_PHRASE.length)
  VOICE_PHRASE.forEach((pitch, index) => {
    if (pitch !== null) renderSungNote(samples.subarray(index * noteFrameCount, (index + 1) * noteFrameCount), pitch, sampleRate)
  })
  return samples
}

function renderBursts ({ frequencyHz = 440, gain = 0.5, onMs, periodMs }, sampleRate) {
  const onFrameCount = onMs * sampleRate / 1000
  return Float32Array.from({ length: periodMs * sampleRate / 1000 }, (_, index) => {
    return index < onFrameCount ? gain * Math.sin(2 * Math.PI * frequencyHz * index / sampleRate) : 0
  })
}

const renderers = {
  voice: renderVoice,
  bursts: renderBursts,
  tone: (signal, sampleRate) => renderBursts({ ...signal, onMs: 1000, periodMs: 1000 }, sampleRate),
  silence: (signal, sampleRate) => new Float32Array(sampleRate)
}

/** Returns one period of a microphone test signal, to be looped. */
export function renderTestSignal (signal, sampleRate) {
  return renderers[signal.type](signal, sampleRate)
}
