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

function formatFileName (name, { viewport, fontScale }) {
  return `${name}-${viewport.width}x${viewport.height}${fontScale ? '-large-text' : ''}.png`
}

/**
 * Writes a PNG file for each viewport at the normal and the largest text size, then restores the page.
 * Small touch targets and axe violations are soft failures, so that one run lists them all.
 */
export async function saveScreenshot (page, name, viewports = VIEWPORTS) {
  const originalViewport = page.viewportSize()
  const displays = viewports.flatMap((viewport) => [{ viewport }, { viewport, fontScale: LARGE_FONT_SCALE }])
  for (const display of displays) {
    const fileName = formatFileName(name, display)
    await applyDisplay(page, display)
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) })
    expect.soft(await findSmallTouchTargets(page), `small touch targets in ${fileName}`).toEqual([])
  }
  await applyDisplay(page, { viewport: originalViewport })
  expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([])
}
