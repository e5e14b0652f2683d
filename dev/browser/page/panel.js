import { TEST_ACCOUNTS } from '../../seed/test-accounts.js'
import { createElement } from '../create-element.js'
import { getSettings, LARGE_FONT_SCALE, updateSettings } from '../device-settings.js'

const MAIL_POLL_INTERVAL_MS = 3000
const MAX_MAIL_COUNT = 5

function bindCheckbox (id, isChecked, getChanges) {
  const checkbox = document.getElementById(id)
  checkbox.checked = isChecked
  checkbox.onchange = () => updateSettings(getChanges(checkbox.checked))
}

function showDeviceControls (relaunchApp) {
  const { isAirplaneMode, microphonePermission, microphone, fontScale } = getSettings()
  bindCheckbox('airplane-mode', isAirplaneMode, (isOn) => ({ isAirplaneMode: isOn }))
  bindCheckbox('deny-microphone', microphonePermission === 'denied', (isOn) => ({ microphonePermission: isOn ? 'denied' : 'granted' }))
  bindCheckbox('synthetic-voice', microphone.type === 'voice', (isOn) => ({ microphone: { type: isOn ? 'voice' : 'system' } }))
  bindCheckbox('large-text', fontScale > 1, (isOn) => ({ fontScale: isOn ? LARGE_FONT_SCALE : 1 }))
  document.getElementById('relaunch').onclick = relaunchApp
}

function showLogins (relaunchApp) {
  const buttons = TEST_ACCOUNTS.map(({ displayName, email, password }) => {
    function signIn () {
      updateSettings({ login: { email, password } })
      relaunchApp()
    }
    const credentials = createElement('small', { textContent: `${email} / ${password}` })
    return createElement('button', { type: 'button', onclick: signIn }, [`Sign in as ${displayName}`, credentials])
  })
  document.getElementById('logins').append(...buttons)

  // The other name of the loopback address is another origin, with its own session and files.
  const otherHostname = location.hostname === 'localhost' ? '127.0.0.1' : 'localhost'
  document.getElementById('second-device').href = `http://${otherHostname}:${location.port}/`
}

async function showMail () {
  const response = await fetch('/dev-api/mail')
  const messages = await response.json()
  const items = messages.slice(0, MAX_MAIL_COUNT).map(({ to, subject, links }) => createElement('li', {}, [
    createElement('a', { textContent: subject, href: links[0], target: '_blank' }),
    createElement('small', { textContent: `to ${to}` })
  ]))
  document.getElementById('mail').replaceChildren(...items)
}

/** Shows the app in a phone-sized frame beside the development panel. */
export function showDesktop () {
  document.getElementById('root').append(document.getElementById('desktop').content)

  const appUrl = new URL(location.href)
  appUrl.searchParams.set('frame', 'off')
  const frame = document.querySelector('iframe')
  frame.src = appUrl
  history.replaceState(null, '', `/${location.search}`)

  const relaunchApp = () => frame.contentWindow.location.reload()
  showLogins(relaunchApp)
  showDeviceControls(relaunchApp)
  showMail()
  setInterval(showMail, MAIL_POLL_INTERVAL_MS)
}
