import { buildNote } from '#test/builders.js'
import { closeClients } from '#test/integration/emulator-client.js'
import { expectNoAccessibilityViolations } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'
import { getButton } from './support/navigation.js'
import { createStudioProject } from './support/studio-project.js'
import { dragBy, getPoint, openStudio, selectClip, tapPoint, touchPoints } from './support/timeline.js'

// The editor opens with square cells of one eighth note.
const CELL_SIZE = 44
const CELL_TICKS = 480

test.afterEach(closeClients)

/** The clip has a C4 on beat 2 and a D4 on beat 3. */
async function openEditor (openDevice) {
  const notes = [[60, 2], [62, 4]].map(([pitch, cellIndex]) => buildNote({ pitch, startTick: cellIndex * CELL_TICKS, lengthTicks: CELL_TICKS }))
  const { owner, title } = await createStudioProject({
    createOperations: () => [
      { type: 'addTrack', track: { id: 'keys', kind: 'instrument', name: 'Keys', instrumentId: 'tine-piano' } },
      { type: 'addClip', clip: { id: 'riff', trackId: 'keys', name: 'Riff', notes, startTick: 0, lengthTicks: 3840 } }
    ]
  })
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  await selectClip(page, 'Riff')
  await getButton(page, 'Notes').click()
  // Hovering waits until the sheet has stopped moving.
  await getButton(page, 'C4').hover()
  return page
}

const getNote = (page, labelPrefix) => page.locator(`[data-testid="note"][aria-label^="${labelPrefix}"]`)

async function selectMiddleC (page) {
  await tapPoint(page, await getPoint(getNote(page, 'C4')))
  await expect(page.getByTestId('selected-note')).toBeVisible()
}

async function encloseBothNotes (page) {
  const { x, y } = await getPoint(getNote(page, 'C4'))
  const touch = await touchPoints(page, [{ x: x - CELL_SIZE, y: y + CELL_SIZE }])
  await expect(page.getByTestId('marquee')).toBeVisible()
  await touch.moveTo([{ x: x + 3 * CELL_SIZE, y: y - 2 * CELL_SIZE }])
  await touch.lift()
  await expect(page.getByTestId('selected-note')).toHaveCount(2)
}

test('a tap on the cell beside a note adds another', async ({ openDevice }) => {
  const page = await openEditor(openDevice)
  const point = await getPoint(getNote(page, 'C4'))

  await tapPoint(page, { ...point, x: point.x - CELL_SIZE })

  await expect(getNote(page, 'C4, bar 1.1')).toBeVisible()
})

test('dragging a note moves it in time and pitch', async ({ openDevice }) => {
  const page = await openEditor(openDevice)
  await selectMiddleC(page)

  await dragBy(page, await getPoint(getNote(page, 'C4')), { x: 2 * CELL_SIZE, y: -CELL_SIZE })

  await expect(getNote(page, 'C#4, bar 1.3')).toBeVisible()
})

test('dragging the end handle lengthens a note', async ({ openDevice }) => {
  const page = await openEditor(openDevice)
  await selectMiddleC(page)

  await dragBy(page, await getPoint(getNote(page, 'C4'), 1.1), { x: CELL_SIZE })

  await expect(getNote(page, 'C4')).toHaveCSS('width', `${2 * CELL_SIZE - 1}px`)
})

test('dragging one of the notes that a rectangle selected moves them all', async ({ openDevice }) => {
  const page = await openEditor(openDevice)
  await encloseBothNotes(page)

  await dragBy(page, await getPoint(getNote(page, 'D4')), { x: -2 * CELL_SIZE, y: -CELL_SIZE })

  await expect(getNote(page, 'C#4, bar 1.1').or(getNote(page, 'D#4, bar 1.2'))).toHaveCount(2)
})

test('the note editor has no accessibility violations', async ({ openDevice }) => {
  const page = await openEditor(openDevice)
  await selectMiddleC(page)

  await expectNoAccessibilityViolations(page)
})
