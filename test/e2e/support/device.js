async function updateSettings (page, changes) {
  await page.waitForFunction(() => window.roomtoneDevice)
  await page.evaluate((value) => window.roomtoneDevice.updateSettings(value), changes)
}

export function setAirplaneMode (page, isAirplaneMode) {
  return updateSettings(page, { isAirplaneMode })
}

export function setMicrophonePermission (page, microphonePermission) {
  return updateSettings(page, { microphonePermission })
}

export function setMicrophone (page, microphone) {
  return updateSettings(page, { microphone })
}

export function setIsAppActive (page, isAppActive) {
  return updateSettings(page, { isAppActive })
}

export function setFreeBytes (page, freeBytes) {
  return updateSettings(page, { freeBytes })
}

export function setFontScale (page, fontScale) {
  return updateSettings(page, { fontScale })
}

/** Delivers a link to the running app. */
export function openLink (page, url) {
  return page.evaluate((value) => window.roomtoneDevice.services.links.receiveUrl(value), url)
}

/** Returns what the app has asked of the phone since its launch, such as events of type 'share' or 'notification'. */
export function getDeviceEvents (page, type) {
  return page.evaluate((value) => window.roomtoneDevice.events.filter((event) => event.type === value), type)
}
