import { createHash } from 'node:crypto'

/** A generator whose sequence depends only on `seed`, so every build composes the same catalog. */
export function createRandom (seed) {
  let state = createHash('sha256').update(seed).digest().readUInt32LE(0) || 1

  // Marsaglia's xorshift32.
  function getRatio () {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return (state >>> 0) / 2 ** 32
  }

  const getInteger = (minimum, maximum) => minimum + Math.floor(getRatio() * (maximum - minimum + 1))

  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] }
}
