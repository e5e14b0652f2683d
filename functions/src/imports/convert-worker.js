import { ASSET_SAMPLE_RATE } from '@roomtone/domain/assets/layout.js'
import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'
import { loadFfmpeg } from '#functions/workers/ffmpeg.js'
import { createRemoteFiles } from '#functions/workers/remote-files.js'
import { serveCalls, startParentCall, workerInput } from '#functions/workers/worker-runtime.js'
import { inspectSource, MAX_SOURCE_SECONDS } from './inspect-source.js'

// A declared length includes the padding of a lossy encoder.
const MAX_PADDING_FRAME_COUNT = 4096
const MAX_SURROUND_CHANNEL_COUNT = 8

const { engineModule, sizesByKey } = workerInput
const files = createRemoteFiles({ sizesByKey, streamCount: 2 })
const ffmpeg = await loadFfmpeg()

function openSource (key) {
  const source = { sizeBytes: files.getSize(key), read: (offset, destination) => files.read(key, offset, destination) }
  ffmpeg.setInput(source)
  return source
}

// Surround layouts take FFmpeg's standard downmix. More channels are a multitrack recording: pairs of left and right.
function getDownmixFilter (channelCount) {
  if (channelCount <= MAX_SURROUND_CHANNEL_COUNT) return 'aformat=sample_fmts=flt:channel_layouts=stereo'
  const channelNames = Array.from({ length: channelCount }, (_, index) => `c${index}`)
  const [left, right] = [0, 1].map((side) => channelNames.filter((_, index) => index % 2 === side).join('+'))
  return `aformat=sample_fmts=flt,pan=stereo|c0=${left}|c1=${right}`
}

function getFilters ({ isMp4, channelCount }) {
  // An MP4 from a recorder that dropped buffers has gaps between its timestamps, which play as silence.
  const timingFilter = isMp4 ? 'aresample=async=1:min_hard_comp=0.02' : 'anull'
  return channelCount > 2 ? [timingFilter, getDownmixFilter(channelCount), 'alimiter=limit=1:level=0:latency=1'] : [timingFilter]
}

// FFmpeg leaves the final padding of AAC in place and trims too much of a short Vorbis file, so both are cut at the container's length.
function getDecodeArguments (description) {
  const { codecName, sampleRate, exactSeconds } = description
  const isCutAtLength = exactSeconds !== null && ['aac', 'vorbis'].includes(codecName)
  return {
    inputArguments: isCutAtLength && codecName === 'vorbis' ? ['-flags2', '+skip_manual'] : [],
    outputArguments: [
      '-af',
      getFilters(description).join(','),
      '-ar',
      String(sampleRate),
      '-t',
      String(isCutAtLength ? exactSeconds : MAX_SOURCE_SECONDS)
    ]
  }
}

/** Stores segments in order, each while the next one is encoded. */
function createSegmentWriter () {
  let pendingCall = null
  const flush = () => pendingCall?.waitForResult()

  function storeSegment (segmentIndex, bytes) {
    flush()
    pendingCall = startParentCall('storeSegment', segmentIndex, bytes)
  }

  return { storeSegment, flush }
}

function convertSource (description, storeSegment) {
  const { sampleRate, is16Bit, declaredSeconds } = description
  const channelCount = Math.min(2, description.channelCount)
  const isLosslessAt16Bits = is16Bit && sampleRate === ASSET_SAMPLE_RATE && channelCount === description.channelCount
  const encoder = createAssetEncoder({
    module: engineModule,
    sampleRate,
    channelCount,
    bitsPerSample: isLosslessAt16Bits ? 16 : 24,
    onSegment: storeSegment
  })
  const isDecoded = ffmpeg.decodeInput({ channelCount, ...getDecodeArguments(description), onSamples: encoder.write })
  if (!isDecoded) return { failureReason: 'notAudio' }

  const { frameCount, peaksBytes } = encoder.finish()
  if (declaredSeconds - frameCount / ASSET_SAMPLE_RATE > MAX_PADDING_FRAME_COUNT / sampleRate) return { failureReason: 'truncated' }
  return frameCount === 0 ? { failureReason: 'empty' } : { frameCount, channelCount, peaksBytes }
}

function convertAndStoreSource (description) {
  const segmentWriter = createSegmentWriter()
  const result = convertSource(description, segmentWriter.storeSegment)
  segmentWriter.flush()
  return result
}

// One FFmpeg instance runs out of stack after about 150 runs, which is more than an asset has segments.
function measurePeaks ({ keys, channelCount }) {
  const encoder = createAssetEncoder({
    module: engineModule,
    sampleRate: ASSET_SAMPLE_RATE,
    channelCount,
    bitsPerSample: 16,
    onSegment: () => {}
  })
  for (const key of keys) {
    openSource(key)
    if (!ffmpeg.decodeInput({ channelCount, onSamples: encoder.write })) throw new Error(`Segment ${key} cannot be decoded`)
  }
  return encoder.finish().peaksBytes
}

serveCalls({ inspectSource: (key) => inspectSource(ffmpeg, openSource(key)), convertSource: convertAndStoreSource, measurePeaks })
