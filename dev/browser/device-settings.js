export const SETTINGS_KEY = 'roomtone-dev/device'

/** Android's largest system text size. */
export const LARGE_FONT_SCALE = 2

const CHANGE_EVENT = 'roomtone-device-change'

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  isAppActive: true,
  microphonePermission: 'undetermined',
  microphone: { type: 'system' },
  fontScale: 1,
  freeBytes: 32 * 1024 ** 3,
  login: null
}

/** The state of the simulated phone. It lives in localStorage, which the panel and the app's frame share. */
export function getSettings () {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_KEY)) }
}

export function updateSettings (changes) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...getSettings(), ...changes }))
  window.dispatchEvent(new Event(CHANGE_EVENT))
}

/** Calls `listener` with each new value of one setting, and returns a function that unsubscribes. */
export function subscribeToSetting (name, listener) {
  const controller = new AbortController()
  let previousJson = JSON.stringify(getSettings()[name])

  function notifyIfChanged () {
    const value = getSettings()[name]
    if (JSON.stringify(value) === previousJson) return
    previousJson = JSON.stringify(value)
    listener(value)
  }

  window.addEventListener(CHANGE_EVENT, notifyIfChanged, { signal: controller.signal })
  window.addEventListener('storage', notifyIfChanged, { signal: controller.signal })
  return () => controller.abort()
}
