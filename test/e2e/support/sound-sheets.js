import { getButton } from './navigation.js'
import { createStudioProject } from './studio-project.js'
import { openStudio } from './timeline.js'

/** Opens a new music project at 120 bpm on a touch screen. */
export async function openEmptyStudio (openDevice) {
  const { owner, title } = await createStudioProject({ title: 'Night Bus', tempoBpm: 120 })
  const page = await openDevice({ user: owner, hasTouch: true })
  await openStudio(page, title)
  return page
}

export async function openSheet (page, name) {
  await getButton(page, name).click()
  return page.getByRole('dialog', { name, exact: true })
}

/** A point near the front edge of a key or pad, clear of the black keys. */
export async function getKeyPoint (page, name) {
  const { x, y, width, height } = await getButton(page, name).boundingBox()
  return { x: x + width / 2, y: y + height * 0.85 }
}
