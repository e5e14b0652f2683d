// Usage: node cli/draw-icons.js
// Draws the logo, a waveform in the dot matrix of the app's display font, into every icon and splash image.

import { writeFile } from 'node:fs/promises'
import { chromium } from '@playwright/test'
import { findChromium } from '#test/e2e/support/find-chromium.js'

const BACKGROUND_COLOR = '#12100E'
const DOT_COLOR = '#F4EFE7'
const ACCENT_COLOR = '#FF5436'

const COLUMN_DOT_COUNTS = [2, 6, 8, 4, 2]
const ACCENT_COLUMN_INDEX = 2
const DOT_SIZE = 6
const COLUMN_PITCH = 11
const ROW_PITCH = 7

// The side of the canvas around the 55-unit logo. Android crops the 108-unit one to its middle 72 units.
const CANVAS_SIZES = { adaptive: 108, icon: 80, tight: 60 }

const IOS_ASSET_DIRECTORY = 'ios/Roomtone/Images.xcassets'
const ANDROID_DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable'

function getOffset (canvasSize, { index, count, pitch }) {
  return (canvasSize - DOT_SIZE) / 2 + (index - (count - 1) / 2) * pitch
}

function listColumns (canvasSize) {
  return COLUMN_DOT_COUNTS.map((dotCount, columnIndex) => {
    const left = getOffset(canvasSize, { index: columnIndex, count: COLUMN_DOT_COUNTS.length, pitch: COLUMN_PITCH })
    const dots = Array.from({ length: dotCount }, (_, dotIndex) => {
      const top = getOffset(canvasSize, { index: dotIndex, count: dotCount, pitch: ROW_PITCH })
      return `M${left},${top}h${DOT_SIZE}v${DOT_SIZE}h-${DOT_SIZE}z`
    })
    return { pathData: dots.join(''), color: columnIndex === ACCENT_COLUMN_INDEX ? ACCENT_COLOR : DOT_COLOR }
  })
}

function drawSvg (canvasSize, imageSize) {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize}" height="${imageSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">`,
    `  <rect width="${canvasSize}" height="${canvasSize}" fill="${BACKGROUND_COLOR}"/>`,
    ...listColumns(canvasSize).map(({ pathData, color }) => `  <path fill="${color}" d="${pathData}"/>`),
    '</svg>\n'
  ].join('\n')
}

function drawVectorDrawable (canvasSize, sizeDp) {
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${canvasSize}" android:viewportHeight="${canvasSize}">`,
    ...listColumns(canvasSize).map(({ pathData, color }) => `  <path android:fillColor="${color}" android:pathData="${pathData}" />`),
    '</vector>\n'
  ].join('\n')
}

async function writePng (filePath, canvasSize, imageSize) {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: imageSize, height: imageSize } })
  await page.goto(`data:image/svg+xml,${encodeURIComponent(drawSvg(canvasSize, imageSize))}`)
  await page.screenshot({ path: filePath })
  await browser.close()
}

await writePng(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`, CANVAS_SIZES.icon, 1024)
await writeFile(`${IOS_ASSET_DIRECTORY}/SplashScreenLogo.imageset/logo.svg`, drawSvg(CANVAS_SIZES.adaptive, 216))
await writeFile(`${ANDROID_DRAWABLE_DIRECTORY}/ic_logo.xml`, drawVectorDrawable(CANVAS_SIZES.adaptive, 108))
await writeFile(`${ANDROID_DRAWABLE_DIRECTORY}/ic_notification.xml`, drawVectorDrawable(CANVAS_SIZES.tight, 24))
await writeFile('dev/browser/page/icon.svg', drawSvg(CANVAS_SIZES.icon, 64))
