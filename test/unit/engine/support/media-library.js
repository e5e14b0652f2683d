import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'
import { FILE_MISSING } from '@roomtone/native-audio/wasm-instance.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { createZone, encodeSampleSet, LOOP_MODES } from '#cli/catalog/instruments/sample-set-format.js'
import { createSine } from '#test/support/signals.js'

export const engineModule = await loadEngineModule()

export const INSTRUMENT_ROOT_HZ = 400

/** In-memory audio files, with the `media` and `files` arguments that describe them. */
export function createMediaLibrary () {
  const contents = new Map()
  const media = { assets: {}, loops: {}, instruments: {} }

  function read (path, offset, destination) {
    if (!contents.has(path)) return FILE_MISSING
    const bytes = contents.get(path).subarray(offset, offset + destination.length)
    destination.set(bytes)
    return bytes.length
  }

  function encodeSegments (id, channels) {
    const segmentPaths = []
    const channelCount = channels.length
    function onSegment (index, bytes) {
      segmentPaths.push(`/${id}/${index}.flac`)
      contents.set(segmentPaths[index], bytes)
    }
    const encoder = createAssetEncoder({ module: engineModule, sampleRate: SAMPLE_RATE, channelCount, onSegment })
    const interleaved = new Float32Array(channels[0].length * channelCount)
    encoder.write(interleaved.map((_, index) => channels[index % channelCount][Math.floor(index / channelCount)]))
    contents.set(`/${id}/peaks.bin`, encoder.finish().peaksBytes)
    return { segmentPaths, channelCount }
  }

  /** The instrument is a sustained sine, at INSTRUMENT_ROOT_HZ for pitch 60. */
  function addInstrument (id) {
    const sample = { frames: createSine({ frequencyHz: INSTRUMENT_ROOT_HZ, peakDb: -12, seconds: 0.1 }), sampleRate: SAMPLE_RATE }
    const zone = createZone(sample, { loopMode: LOOP_MODES.continuous, volumeEnvelope: { releaseSeconds: 0.02 } })
    contents.set(`/${id}.rtss`, encodeSampleSet([zone]))
    media.instruments[id] = { path: `/${id}.rtss` }
  }

  return {
    media,
    contents,
    files: { read, getSize: (path) => contents.get(path)?.length ?? FILE_MISSING },
    addAsset: (id, ...channels) => { media.assets[id] = encodeSegments(id, channels) },
    addLoop: (id, ...channels) => { media.loops[id] = encodeSegments(id, channels) },
    addInstrument
  }
}
