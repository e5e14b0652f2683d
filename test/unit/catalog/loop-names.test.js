import assert from 'node:assert/strict'
import { test } from 'node:test'
import { classifyLoop } from '#cli/catalog/import/classify-loop.js'

const getFourBarMs = (bpm) => Math.round(4 * 240_000 / bpm)

// Each row is a path, then the expected genre, instrument, tempo and key.
const CLASSIFIED_PATHS = [
  ['Funk_Bass_Am_96bpm.wav', 'Funk', 'bass', 96, 'Am'],
  ['funk bass A minor 96 BPM.wav', 'Funk', 'bass', 96, 'Am'],
  ['FUNK_BASS_AM_96BPM.WAV', 'Funk', 'bass', 96, 'Am'],
  ['BPM120_House_Drums_03.wav', 'House', 'drums', 120, null],
  ['120_F#m_Pop_Piano_Loop_01.wav', 'Pop', 'piano', 120, 'F#m'],
  ['Rock Guitar Loop 03 - 128BPM - Bb min.wav', 'Rock', 'guitar', 128, 'A#m'],
  ['Trap_808_140_C#min.wav', 'Trap', 'bass', 140, 'C#m'],
  ['lofi-keys-Ebmaj7-85bpm.wav', 'Lo-fi', 'piano', 85, 'D#'],
  ['HipHopDrums92.5bpm.wav', 'Hip-hop', 'drums', 92.5, null],
  ['Jazz sax (C sharp minor) [110 bpm].wav', 'Jazz', 'woodwind', 110, 'C#m'],
  ['R&B Rhodes F♯m 090.wav', 'R&B', 'piano', 90, 'F#m'],
  ['soul_organ_bbm_100.wav', 'R&B', 'organ', 100, 'A#m'],
  ['techno_synth_Fsmin_130.wav', 'Techno', 'synth', 130, 'F#m'],
  ['Drum and Bass Pad Dm 174.wav', 'Drum & bass', 'synth', 174, 'Dm'],
  ['Disco Strings B Gm 118bpm.wav', 'Disco', 'strings', 118, 'Gm'],
  ['Reggae Drum Loop A 76bpm.wav', 'Reggae', 'drums', 76, null],
  ['House Top Loop 73 124.wav', 'House', 'percussion', 124, null],
  ['Latin Pack/Guitars/100bpm/Sunset in E.wav', 'Latin', 'guitar', 100, 'E']
]

for (const [relativePath, genre, instrument, bpm, key] of CLASSIFIED_PATHS) {
  test(`classifyLoop reads ${relativePath}`, () => {
    const { loop, reason } = classifyLoop({ relativePath, inspection: { durationMs: getFourBarMs(bpm) } })

    assert.deepEqual([loop?.genre, loop?.instrument, loop?.bpm, loop?.key], [genre, instrument, bpm, key], reason)
  })
}

const REFUSED_PATHS = [
  ['Funk_Bass_Am.wav', /no tempo/],
  ['Funk_Bass_96bpm.wav', /no key/],
  ['Funk_Bass_Am_Dm_96bpm.wav', /more than one/],
  ['Funk_Thing_96bpm.wav', /no instrument/],
  ['Bass_Am_96bpm.wav', /no genre/],
  ['Funk_Bass_Am_100bpm.wav', /not a whole number/]
]

for (const [relativePath, expectedReason] of REFUSED_PATHS) {
  test(`classifyLoop refuses four bars of 96 bpm named ${relativePath}`, () => {
    assert.match(classifyLoop({ relativePath, inspection: { durationMs: getFourBarMs(96) } }).reason, expectedReason)
  })
}

test('the name of an imported loop omits its tempo and key', () => {
  const { loop } = classifyLoop({ relativePath: 'Funk_Bass_02_Am_96bpm.wav', inspection: { durationMs: getFourBarMs(96) } })

  assert.equal(loop.name, 'Funk Bass 02')
})
