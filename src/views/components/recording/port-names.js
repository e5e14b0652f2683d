/** Built-in ports have technical names, such as the phone's model, so they are named by their kind. */
export function getPortName ({ kind, name }, t) {
  const isAccessory = kind === 'usb' || kind === 'bluetooth'
  return isAccessory && name ? name : t(`recording.ports.${kind}`)
}
