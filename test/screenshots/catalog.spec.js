import { setAirplaneMode } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { saveScreenshot } from '../e2e/support/screenshots.js'
import { failServiceCalls, stallServiceCalls } from '../e2e/support/service-faults.js'
import { getKeyPoint, openEmptyStudio, openSheet } from '../e2e/support/sound-sheets.js'
import { touchPoints } from '../e2e/support/timeline.js'
import { createUser } from '../e2e/support/users.js'

const LANDSCAPE_VIEWPORTS = [{ width: 844, height: 390 }]

test('loop browser', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  await setAirplaneMode(page, true)
  const sheet = await openSheet(page, 'Loops')
  await expect(sheet.getByText('You’re offline')).toBeVisible()
  await saveScreenshot(page, 'loops-never-loaded')

  await setAirplaneMode(page, false)
  await sheet.getByRole('radio', { name: 'Hip-hop' }).click()
  await sheet.getByRole('button', { name: 'Tempo' }).click()
  await saveScreenshot(page, 'loops-tempo-menu')
  await page.getByRole('button', { name: '80–100 bpm' }).click()
  await sheet.getByRole('button', { name: /^Preview/ }).nth(1).click()
  await expect(sheet.getByRole('button', { name: /^Stop/ })).toContainText('bpm')
  await expect.poll(() => page.evaluate(() => window.roomtoneDevice.events.some(({ type }) => type === 'audioPlayer'))).toBe(true)
  await saveScreenshot(page, 'loops')

  await setAirplaneMode(page, true)
  await expect(sheet.getByText('Needs a connection').first()).toBeVisible()
  await saveScreenshot(page, 'loops-offline')

  await sheet.getByRole('textbox', { name: 'Search loops' }).fill('bagpipe polka with a very long description')
  await saveScreenshot(page, 'loops-empty')

  await sheet.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Back to projects' }).click()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^Downloaded sounds/ }).click()
  await saveScreenshot(page, 'clear-downloads')
})

test('instrument sheet', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  const sheet = await openSheet(page, 'Instrument')
  await expect(sheet.getByText('Downloaded', { exact: true })).toBeVisible()
  await sheet.getByRole('button', { name: /^Scale/ }).click()
  await page.getByRole('button', { name: 'D minor' }).click()
  await saveScreenshot(page, 'instrument-keys')
  await saveScreenshot(page, 'instrument-keys', LANDSCAPE_VIEWPORTS)

  await sheet.getByRole('radio', { name: 'Drums' }).click()
  await saveScreenshot(page, 'instrument-list')
  await page.getByRole('button', { name: /^Room kit/ }).click()
  await expect(sheet.getByText('Downloaded', { exact: true })).toBeVisible()
  await saveScreenshot(page, 'instrument-pads')

  await sheet.getByRole('button', { name: 'Record', exact: true }).click()
  await expect(sheet.getByRole('textbox', { name: 'Position' })).toHaveValue(/^In /)
  await saveScreenshot(page, 'instrument-count-in', [page.viewportSize()])
  await expect(sheet.getByRole('textbox', { name: 'Position' })).toHaveValue(/^0:/)
  const touch = await touchPoints(page, [await getKeyPoint(page, 'Kick'), await getKeyPoint(page, 'Hat')])
  await saveScreenshot(page, 'instrument-recording', [page.viewportSize()])
  await touch.lift()
  await sheet.getByRole('button', { name: 'Stop recording' }).click()

  await setAirplaneMode(page, true)
  await sheet.getByRole('button', { name: 'Choose an instrument' }).click()
  await saveScreenshot(page, 'instrument-list-offline')
})

for (const sheetName of ['Loops', 'Instrument']) {
  test(`${sheetName} while the catalog fails and loads`, async ({ openDevice }) => {
    const page = await openEmptyStudio(openDevice)
    await failServiceCalls(page, 'backend', 'getDocument')
    const sheet = await openSheet(page, sheetName)
    await expect(sheet.getByText('Couldn’t load the sounds')).toBeVisible()
    await saveScreenshot(page, `${sheetName.toLowerCase()}-error`)

    await stallServiceCalls(page, 'backend', 'getDocument')
    await sheet.getByRole('button', { name: 'Retry' }).click()
    await expect(sheet.getByRole('progressbar')).toBeVisible()
    await saveScreenshot(page, `${sheetName.toLowerCase()}-loading`)
  })
}

test('an instrument whose download fails', async ({ openDevice }) => {
  const page = await openEmptyStudio(openDevice)
  await failServiceCalls(page, 'fileSystem', 'download')
  const sheet = await openSheet(page, 'Instrument')
  await expect(sheet.getByText('Download failed')).toBeVisible()
  await saveScreenshot(page, 'instrument-download-failed')

  await stallServiceCalls(page, 'fileSystem', 'download')
  await sheet.getByRole('button', { name: 'Retry' }).click()
  await expect(sheet.getByText('Downloading')).toBeVisible()
  await saveScreenshot(page, 'instrument-downloading')
})

test('credits', async ({ openDevice }) => {
  const page = await openDevice({ user: await createUser() })
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^Credits/ }).click()
  await page.getByRole('button', { name: /^Sonic Pi samples/ }).click()
  await saveScreenshot(page, 'credits')
})
