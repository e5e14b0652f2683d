import path from 'node:path'
import { PHONE_VIEWPORT } from './fixtures.js'

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots'
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }]
// A resize reaches a measured component in several steps: observer, onLayout, render.
const LAYOUT_FRAME_COUNT = 12

async function resizePage (page, viewport) {
  await page.setViewportSize(viewport)
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready
    for (let index = 0; index < frameCount; index++) {
      await new Promise((resolve) => requestAnimationFrame(resolve))
    }
  }, LAYOUT_FRAME_COUNT)
}

/** Writes `<name>-<width>x<height>.png` for each viewport, then restores the page's size. */
export async function saveScreenshot (page, name, viewports = VIEWPORTS) {
  const originalViewport = page.viewportSize()
  for (const viewport of viewports) {
    await resizePage(page, viewport)
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}-${viewport.width}x${viewport.height}.png`) })
  }
  await resizePage(page, originalViewport)
}
