import { defineConfig } from '@playwright/test'
import { urls } from '#dev/stack/addresses.js'
import { findChromium } from '#test/e2e/support/find-chromium.js'

export default defineConfig({
  fullyParallel: true,
  workers: 1,
  forbidOnly: true,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  // Runs that overlap would otherwise clear each other's output.
  outputDir: `test-results/${process.env.ROOMTONE_RUN_ID ??= process.pid}`,
  use: {
    baseURL: urls.app,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        // Talkback connects over loopback, without mDNS.
        '--allow-loopback-in-peer-connection'
      ]
    }
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' }
  ]
})
