// Notes have no ids. A clip's notes are a sorted set of values, so two people's edits to one clip merge.

function getNoteKey ({ startTick, pitch, lengthTicks, velocity }) {
  return `${startTick}:${pitch}:${lengthTicks}:${velocity}`
}

function compareNotes (left, right) {
  return left.startTick - right.startTick ||
    left.pitch - right.pitch ||
    left.lengthTicks - right.lengthTicks ||
    left.velocity - right.velocity
}

export function subtractNotes (notes, removedNotes) {
  const removedKeys = new Set(removedNotes.map(getNoteKey))
  return notes.filter((note) => !removedKeys.has(getNoteKey(note)))
}

/** Returns `notes` in time order, without duplicates. */
export function sortNotes (notes) {
  const sorted = [...notes].sort(compareNotes)
  return sorted.filter((note, index) => index === 0 || compareNotes(sorted[index - 1], note) !== 0)
}

export function applyNoteEdit (notes, { removed, added }) {
  return sortNotes([...subtractNotes(notes, removed), ...added])
}

export function getNoteEdit (previousNotes, nextNotes) {
  return { removed: subtractNotes(previousNotes, nextNotes), added: subtractNotes(nextNotes, previousNotes) }
}
