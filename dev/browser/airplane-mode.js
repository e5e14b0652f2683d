import { getSettings, subscribeToSetting } from './device-settings.js'

/**
 * Makes every request to another origin (the emulators and the media store) fail while airplane mode is on,
 * open ones included. The page's own origin stays reachable, as an installed app's code does.
 */
export function installAirplaneMode () {
  const fetchOnline = window.fetch.bind(window)
  let connection = new AbortController()

  subscribeToSetting('isAirplaneMode', (isOn) => {
    if (!isOn) return
    connection.abort(new TypeError('Network request failed'))
    connection = new AbortController()
  })

  window.fetch = async function fetchUnlessOffline (resource, options) {
    const url = new URL(resource.url ?? resource, location.href)
    if (url.origin === location.origin) return fetchOnline(resource, options)
    if (getSettings().isAirplaneMode) throw new TypeError('Network request failed')

    const signals = [connection.signal, options?.signal ?? resource.signal].filter(Boolean)
    return fetchOnline(resource, { ...options, signal: AbortSignal.any(signals) })
  }
}
