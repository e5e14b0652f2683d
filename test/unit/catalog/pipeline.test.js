import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { getLoopKey, getManifestKey } from '@roomtone/domain/catalog/catalog-files.js'
import { buildBuiltInCatalog } from '#cli/catalog/build-built-in-catalog.js'
import { importDirectory } from '#cli/catalog/import/import-directory.js'
import { findLoop } from '#cli/catalog/loops/list-loops.js'
import { startBuilder } from '#cli/catalog/start-builder.js'
import { describeTone, synthesizeFile } from '#test/support/ffmpeg.js'

const SAMPLE_PATTERN = /^(finger-bass|house-kit|house-01-(drums|bass)|recorded-classic-breakbeat)$/

const builder = await startBuilder(1)
after(() => builder.stop())

function createMemoryDestination () {
  const objects = new Map()
  const entries = {}
  return {
    objects,
    entries,
    mediaStore: { put: async (key, bytes) => objects.set(key, bytes) },
    publishEntries: async (kind, kindEntries) => { entries[kind] = kindEntries }
  }
}

/** One bar of 120 bpm, as a mono 16-bit WAV file at 44.1 kHz. */
function createWavFile (frequencyHz) {
  return synthesizeFile(describeTone({ frequencyHz, seconds: 2, sampleRate: 44100 }))
}

async function importFiles (context, files) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'roomtone-loops-'))
  context.after(() => rm(temporaryDirectory, { recursive: true }))
  // The import reads this directory's name, so it must not be a random one.
  const directory = path.join(temporaryDirectory, 'pack')
  await mkdir(directory)
  for (const [name, bytes] of Object.entries(files)) await writeFile(path.join(directory, name), bytes)
  return importDirectory({ builder, destination: createMemoryDestination(), directory })
}

const destination = createMemoryDestination()
const result = await buildBuiltInCatalog({ builder, destination, idPattern: SAMPLE_PATTERN })

test('a sample of the catalog builds and passes its checks', () => {
  assert.deepEqual(result, { builtCounts: { instrument: 2, loop: 3 }, problems: [] })
})

test('each published entry has audio whose manifest holds its SHA-256', () => {
  for (const key of [
    ...destination.entries.instrument.map((entry) => entry.sampleSetKey),
    ...destination.entries.loop.map((entry) => entry.storageKey)
  ]) {
    const manifest = JSON.parse(destination.objects.get(getManifestKey(key)))
    assert.equal(manifest.sha256, createHash('sha256').update(destination.objects.get(key)).digest('hex'))
  }
})

test('building a loop again gives the same bytes', async () => {
  const key = getLoopKey('house-01-drums')

  const { objects } = await builder.buildItem('loop', findLoop('house-01-drums'))

  assert.ok(Buffer.from(objects.get(key)).equals(destination.objects.get(key)))
})

test('a WAV loop is imported with the facts in its name', async (context) => {
  const { entries: [{ name, genre, instrument, bpm, key, bars }] } = await importFiles(context, { 'Funk_Bass_Am_120bpm.wav': await createWavFile(110) })

  assert.deepEqual({ name, genre, instrument, bpm, key, bars }, {
    name: 'Funk Bass',
    genre: 'Funk',
    instrument: 'bass',
    bpm: 120,
    key: 'Am',
    bars: 1
  })
})

test('the import lists each file that it cannot use, with the reason', async (context) => {
  const { skippedFiles } = await importFiles(context, {
    'Funk_Bass_Am_120bpm.wav': (await createWavFile(110)).subarray(0, 5000),
    'Funk_Drums_120bpm.wav': 'not audio at all, only some text',
    'Funk_Keys_Am_120bpm.wav': await createWavFile(0),
    'Funk_Sax_Am_120bpm.mp3': '',
    'Untitled.wav': await createWavFile(220)
  })

  assert.deepEqual(Object.fromEntries(skippedFiles.map(({ relativePath, reason }) => [relativePath, reason])), {
    'Funk_Bass_Am_120bpm.wav': 'it is cut short',
    'Funk_Drums_120bpm.wav': 'it is not audio',
    'Funk_Keys_Am_120bpm.wav': 'it is silent',
    'Funk_Sax_Am_120bpm.mp3': 'it is not a WAV file',
    'Untitled.wav': 'its name gives no tempo'
  })
})
