import { expect } from '@playwright/test'

import { openProjectRow } from './navigation.js'

const DRAG_STEP_COUNT = 6

export async function openStudio (page, title) {
  await openProjectRow(page, title)
  await expect(page.getByTestId('lanes')).toBeVisible()
}

/** Finds clips by the start of their label, such as 'Verse' or 'Verse, Vocals, 0:02.0 to 0:06.0'. */
export function getClip (page, labelPrefix) {
  return page.locator(`[data-testid="clip"][aria-label^="${labelPrefix}"]`)
}

/** Returns the point at `ratio` of the element's width, halfway down. */
export async function getPoint (locator, ratio = 0.5) {
  await expect(locator).toBeVisible()
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width * ratio, y: y + height / 2 }
}

/** Puts a finger on each of `points`. Resolves with `{ moveTo(points), lift() }`. */
export async function touchPoints (page, points) {
  const session = await page.context().newCDPSession(page)
  const sendTouches = (type, touches) => session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: touches.map((point, id) => ({ ...point, id }))
  })
  let currentPoints = points
  await sendTouches('touchStart', points)

  return {
    async moveTo (targetPoints) {
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const interpolate = (from, to) => from + (to - from) * step / DRAG_STEP_COUNT
        await sendTouches('touchMove', currentPoints.map(({ x, y }, index) => ({
          x: interpolate(x, targetPoints[index].x),
          y: interpolate(y, targetPoints[index].y)
        })))
      }
      currentPoints = targetPoints
    },
    lift: () => sendTouches('touchEnd', [])
  }
}

export async function dragBy (page, point, { x = 0, y = 0 }) {
  const touch = await touchPoints(page, [point])
  await touch.moveTo([{ x: point.x + x, y: point.y + y }])
  await touch.lift()
}

export async function tapPoint (page, point) {
  await page.touchscreen.tap(point.x, point.y)
}

export async function selectClip (page, labelPrefix) {
  await tapPoint(page, await getPoint(getClip(page, labelPrefix)))
  await expect(page.getByTestId('selected-clip')).toBeVisible()
}

/** Pinches about the middle of the lanes, from `fromSpread` to `toSpread` points between the fingers. */
export async function pinchLanes (page, fromSpread, toSpread) {
  const center = await getPoint(page.getByTestId('lanes'))
  const getFingers = (spread) => [-0.5, 0.5].map((side) => ({ x: center.x + side * spread, y: center.y }))
  const touch = await touchPoints(page, getFingers(fromSpread))
  await touch.moveTo(getFingers(toSpread))
  await touch.lift()
}
