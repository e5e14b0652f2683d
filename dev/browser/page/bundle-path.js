/** `variant` is 'debug' (hot reloading and React's warnings) or 'release' (the speed of a release build). */
export function getBundlePath (variant) {
  return `/dev/browser/index.bundle?platform=web&dev=${variant === 'debug'}&minify=false&lazy=false`
}
