import { subtractNotes } from '@roomtone/domain/operations/notes.js'
import { useCallback, useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'

import { auditionNote } from '#core/studio/note-thunks.js'

const NONE = []

/** Which of `notes` are selected. While `isSelecting`, taps add to the selection instead of writing notes. */
export function useNoteSelection (notes, trackId) {
  const dispatch = useDispatch()
  const [selection, setSelection] = useState(NONE)
  const [isSelecting, setIsSelecting] = useState(false)

  // Notes have no ids, so a note that an undo or a collaborator changes leaves the selection.
  const selectedNotes = useMemo(
    () => selection.length === 0 ? NONE : subtractNotes(notes, subtractNotes(notes, selection)),
    [notes, selection]
  )

  const selectNotes = useCallback((nextNotes) => {
    setSelection(nextNotes)
    if (nextNotes.length === 1) dispatch(auditionNote(trackId, nextNotes[0]))
  }, [dispatch, trackId])

  /** Adds `toggledNotes` to the selection, or removes them when all are in it. */
  const toggleNotes = useCallback((toggledNotes) => {
    const addedNotes = subtractNotes(toggledNotes, selectedNotes)
    setSelection(addedNotes.length > 0 ? [...selectedNotes, ...addedNotes] : subtractNotes(selectedNotes, toggledNotes))
    if (addedNotes.length > 0) dispatch(auditionNote(trackId, addedNotes[0]))
  }, [dispatch, trackId, selectedNotes])

  return { selectedNotes, isSelecting, setIsSelecting, selectNotes, toggleNotes }
}
