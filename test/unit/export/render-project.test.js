import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { execaNode } from 'execa'
import { renderProjectFile } from '#cli/render/render-project-file.js'
import { assertNear } from '#test/support/assertions.js'
import { decodeFile, describeTone, measureEbur128, synthesizeFile } from '#test/support/ffmpeg.js'
import { measureFrequencyHz, measureSineAmplitude } from '#test/support/measurements.js'
import { scratchDirectory } from '#test/support/scratch-store.js'
import { sliceSeconds } from '#test/support/signals.js'

const MINIMAL_PROJECT = {
  tracks: [{ id: 'voice' }],
  clips: [{ trackId: 'voice', assetId: 'tone' }],
  assets: [{ id: 'tone', path: 'tone.flac' }]
}

await writeFile(path.join(scratchDirectory, 'tone.flac'), await synthesizeFile(describeTone({ frequencyHz: 450, seconds: 2, sampleRate: 44100 }), '-f flac'))

async function writeProjectFile (fields) {
  const projectPath = path.join(scratchDirectory, `${randomUUID()}.json`)
  await writeFile(projectPath, JSON.stringify({ ...MINIMAL_PROJECT, ...fields }))
  return { projectPath, outputPath: `${projectPath}.wav` }
}

async function renderFields (fields, onUnknownField = assert.fail) {
  const paths = await writeProjectFile(fields)
  await renderProjectFile({ ...paths, onUnknownField })
  return readFile(paths.outputPath)
}

async function renderLeftChannel (fields) {
  const { channels } = await decodeFile(await renderFields(fields))
  return channels[0]
}

test('the command prints importMs and renderMs as its last line', async () => {
  const { projectPath, outputPath } = await writeProjectFile({})

  const { stdout } = await execaNode('cli/render-project.js', [projectPath, outputPath])

  assert.match(stdout.split('\n').at(-1), /^\{"importMs":\d+,"renderMs":\d+\}$/)
})

test('the command reports a bad project in one line and exits with 1', async () => {
  const { projectPath, outputPath } = await writeProjectFile({ tracks: [] })

  const { exitCode, stderr } = await execaNode('cli/render-project.js', [projectPath, outputPath], { reject: false })

  assert.deepEqual({ exitCode, stderr }, { exitCode: 1, stderr: 'clips[0].trackId must name an entry of tracks, received "voice"' })
})

test('omitted fields play the whole asset at its own level', async () => {
  const samples = await renderLeftChannel({})

  assert.equal(samples.length, 96000)
  assertNear(measureSineAmplitude(sliceSeconds(samples, 0.5, 1.5)), 0.25, 0.002)
})

test('export.targetLufs normalizes the output', async () => {
  const { integratedLufs } = await measureEbur128(await renderFields({ export: { targetLufs: -20 } }))

  assertNear(integratedLufs, -20, 0.1)
})

test('a loop is stretched to the project tempo at its own pitch', async () => {
  const samples = await renderLeftChannel({
    project: { tempoBpm: 160 },
    clips: [{ trackId: 'voice', loopId: 'loop' }],
    loops: [{ id: 'loop', path: 'tone.flac', bpm: 120, bars: 1 }]
  })

  assert.equal(samples.length, 72000)
  assertNear(measureFrequencyHz(sliceSeconds(samples, 0.3, 1.2)), 450, 2)
})

test('clips are tuned by default', async () => {
  const samples = await renderLeftChannel({ effects: [{ trackId: 'voice', type: 'vocalTuner' }] })

  assertNear(measureFrequencyHz(sliceSeconds(samples, 1, 1.8)), 440, 2)
})

test('an unknown field is reported', async () => {
  const unknownNames = []

  await renderFields({ tracks: [{ id: 'voice', projectId: 'stored', volumne: 0.5 }] }, (name) => unknownNames.push(name))

  assert.deepEqual(unknownNames, ['volumne'])
})

const BAD_PROJECTS = [
  ['a value out of range', { tracks: [{ id: 'voice', volume: 7 }] }, /tracks\[0\]\.volume: .*1\.5.*7/],
  ['an unknown effect type', { effects: [{ trackId: 'voice', type: 'wah' }] }, /effects\[0\]\.type: .*"wah"/],
  [
    'an effect parameter out of range',
    { effects: [{ trackId: 'voice', type: 'reverb', params: { wetRatio: 2 } }] },
    /effects\[0\]\.params\.wetRatio/
  ],
  ['a repeated id', { tracks: [{ id: 'voice' }, { id: 'voice' }] }, /tracks\[1\]\.id must be unique/],
  ['a clip without a source', { clips: [{ trackId: 'voice' }] }, /clips\[0\] must have exactly one of assetId, loopId and notes/],
  ['a missing audio file', { assets: [{ id: 'tone', path: 'absent.wav' }] }, /absent\.wav: The file does not exist/],
  ['a clip past 60 minutes', { clips: [{ trackId: 'voice', assetId: 'tone', startMs: 3599000 }] }, /clips\[0\] must end by 3600000 ms/],
  [
    'a loop that needs too much stretching',
    { clips: [{ trackId: 'voice', loopId: 'slow' }], loops: [{ id: 'slow', path: 'tone.flac', bpm: 50, bars: 1 }] },
    /from 0\.5 to 2, received 2\.40/
  ]
]

for (const [problem, fields, expectedMessage] of BAD_PROJECTS) {
  test(`the error names ${problem}`, async () => {
    await assert.rejects(renderFields(fields), expectedMessage)
  })
}
