import { getBundlePath } from './bundle-path.js'
import { showDesktop } from './panel.js'

const DESKTOP_MEDIA_QUERY = '(min-width: 820px) and (min-height: 560px) and (pointer: fine)'

const parameters = new URLSearchParams(location.search)

function loadApp () {
  const script = document.createElement('script')
  script.src = getBundlePath(parameters.get('bundle') ?? 'debug')
  document.body.append(script)
}

if (parameters.get('frame') !== 'off' && matchMedia(DESKTOP_MEDIA_QUERY).matches) {
  showDesktop()
} else {
  loadApp()
}
