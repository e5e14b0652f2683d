import path from 'node:path'
import { LARGE_FONT_SCALE } from '#dev/browser/device-settings.js'
import { findAxeViolations, findSmallTouchTargets } from './accessibility.js'
import { setFontScale } from './device.js'
import { expect, PHONE_VIEWPORT } from './fixtures.js'

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots'
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }]
// A resize reaches a measured component in several steps: observer, onLayout, render.
const LAYOUT_FRAME_COUNT = 12

async function applyDisplay (page, { viewport, fontScale = 1 }) {
  await setFontScale(page, fontScale)
  await page.setViewportSize(viewport)
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready
    for (let index = 0; index < frameCount; index++) {
      await new Promise((resolve) => requestAnimationFrame(resolve))
    }
  }, LAYOUT_FRAME_COUNT)
}

/**
 * Writes `<name>-<width>x<height>.png` for each viewport and `<name>-large-text.png` for the first, then restores
 * the page. Small touch targets and axe violations are soft failures, so that one run lists them all.
 */
export async function saveScreenshot (page, name, viewports = VIEWPORTS) {
  const originalViewport = page.viewportSize()
  const displays = [
    ...viewports.map((viewport) => ({ viewport, suffix: `${viewport.width}x${viewport.height}` })),
    { viewport: viewports[0], fontScale: LARGE_FONT_SCALE, suffix: 'large-text' }
  ]
  for (const display of displays) {
    const fileName = `${name}-${display.suffix}.png`
    await applyDisplay(page, display)
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) })
    expect.soft(await findSmallTouchTargets(page), `small touch targets in ${fileName}`).toEqual([])
  }
  await applyDisplay(page, { viewport: originalViewport })
  expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([])
}
