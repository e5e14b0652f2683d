import { test as baseTest, expect } from '@playwright/test'
import { SETTINGS_KEY } from '#dev/browser/device-settings.js'
import { urls } from '#dev/stack/addresses.js'
import { restrictWebRtcToLoopback } from './loopback-webrtc.js'

export { expect }

export const PHONE_VIEWPORT = { width: 390, height: 844 }

const BUNDLE_VARIANT = process.env.ROOMTONE_BUNDLE ?? 'release'

function createStorageState (settings) {
  return {
    cookies: [],
    origins: [{ origin: urls.app, localStorage: [{ name: SETTINGS_KEY, value: JSON.stringify(settings) }] }]
  }
}

export const test = baseTest.extend({
  /** Launches the app on a new simulated phone, signed in as `user` if given, through the link `path`. */
  openDevice: async ({ browser }, use) => {
    const contexts = []
    const pageErrors = []

    await use(async function openDevice ({
      user,
      path = '/',
      microphone = { type: 'voice' },
      microphonePermission = 'granted',
      viewport = PHONE_VIEWPORT,
      ...contextOptions
    } = {}) {
      const login = user ? { email: user.email, password: user.password } : null
      const context = await browser.newContext({
        viewport,
        reducedMotion: 'reduce',
        permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
        storageState: createStorageState({ login, microphone, microphonePermission }),
        ...contextOptions
      })
      contexts.push(context)
      await restrictWebRtcToLoopback(context)
      // Hot reloading would restart the app when a file is saved during the test.
      if (BUNDLE_VARIANT === 'debug') await context.routeWebSocket(/\/(hot|message)/, () => {})

      const page = await context.newPage()
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message))
      await page.goto(`${path}?frame=off&bundle=${BUNDLE_VARIANT}`, { timeout: 0 })
      await page.waitForFunction(() => window.roomtoneDevice)
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(pageErrors, 'uncaught errors in the app').toEqual([])
  }
})
