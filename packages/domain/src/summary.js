import { getProjectLengthMs, listTracks } from './project-state.js'

const MAX_COVER_ROW_COUNT = 5
// The cover is drawn on a fixed grid, so its size does not grow with the number of clips.
const COVER_COLUMN_COUNT = 32

function listSpans (filledColumns) {
  const spans = []
  filledColumns.forEach((isFilled, column) => {
    if (!isFilled) return
    if (!filledColumns[column - 1]) spans.push({ start: column / COVER_COLUMN_COUNT, length: 0 })
    spans[spans.length - 1].length += 1 / COVER_COLUMN_COUNT
  })
  return spans
}

function createCover (state, durationMs) {
  const columnsByTrackId = new Map()
  const convertMsToColumns = (timeMs) => (timeMs / durationMs) * COVER_COLUMN_COUNT
  for (const { trackId, startMs, lengthMs } of Object.values(state.clips)) {
    const columns = columnsByTrackId.get(trackId) ?? new Array(COVER_COLUMN_COUNT).fill(false)
    columns.fill(true, Math.floor(convertMsToColumns(startMs)), Math.ceil(convertMsToColumns(startMs + lengthMs)))
    columnsByTrackId.set(trackId, columns)
  }
  return listTracks(state)
    .filter((track) => columnsByTrackId.has(track.id))
    .slice(0, MAX_COVER_ROW_COUNT)
    .map((track) => ({ colorIndex: track.colorIndex, spans: listSpans(columnsByTrackId.get(track.id)) }))
}

/** Returns the fields of a project list row that follow from the arrangement. */
export function summarizeProject (state) {
  const { id, ownerId, title, type, tempoBpm } = state.project
  const durationMs = getProjectLengthMs(state)
  const trackCount = Object.keys(state.tracks).length
  return { id, ownerId, title, type, tempoBpm, durationMs, trackCount, cover: createCover(state, durationMs) }
}
