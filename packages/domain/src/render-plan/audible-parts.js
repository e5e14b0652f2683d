import { getClipFrames } from './clip-frames.js'

/**
 * @typedef {object} AudiblePart A range of a clip that no clip with a higher stackOrder hides.
 * @property {object} clip
 * @property {{ startFrame: number, endFrame: number, offsetFrames: number }} clipFrames
 * @property {number} startFrame
 * @property {number} endFrame
 */

function findFirstPartEndingAfter (parts, frame) {
  let lowIndex = 0
  let highIndex = parts.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (parts[middleIndex].endFrame > frame) highIndex = middleIndex
    else lowIndex = middleIndex + 1
  }
  return lowIndex
}

function placeOnTop (parts, part) {
  const firstIndex = findFirstPartEndingAfter(parts, part.startFrame)
  let endIndex = firstIndex
  while (endIndex < parts.length && parts[endIndex].startFrame < part.endFrame) endIndex++

  const covered = parts.slice(firstIndex, endIndex)
  const replacements = [part]
  if (covered[0]?.startFrame < part.startFrame) replacements.unshift({ ...covered[0], endFrame: part.startFrame })
  if (covered.at(-1)?.endFrame > part.endFrame) replacements.push({ ...covered.at(-1), startFrame: part.endFrame })
  parts.splice(firstIndex, covered.length, ...replacements)
}

/**
 * @param {object[]} clips The clips of one track, lowest stackOrder first.
 * @returns {AudiblePart[]} In timeline order.
 */
export function listAudibleParts (clips, tempoBpm) {
  const parts = []
  for (const clip of clips) {
    const clipFrames = getClipFrames(clip, tempoBpm)
    const { startFrame, endFrame } = clipFrames
    if (startFrame < endFrame) placeOnTop(parts, { clip, clipFrames, startFrame, endFrame })
  }
  return parts
}
