const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/?(dev|test|cli|functions)\//,
  // Hermes has no WebAssembly.
  /native-audio\/js\/(node-files|wasm-instance)\.js$/,
  // The last two are the server's copyleft codecs.
  /node_modules\/(react-native-web|firebase-admin|@ffmpeg|wasm-media-encoders)\//
]

// No stand-in or browser substitute may replace one of these in a release.
const REQUIRED_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@firebase/auth',
  '@firebase/firestore',
  '@firebase/functions',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  '@tanstack/react-query',
  'dayjs',
  'expo-audio',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-share',
  'react-native-webrtc',
  'react-router-native'
]

/** `sourcePaths` are a bundle's source files, relative to the project's root. Returns one sentence for each problem. */
export function findBundleProblems (sourcePaths) {
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath)))
  const missingPackages = REQUIRED_PACKAGES.filter((name) => !sourcePaths.some((sourcePath) => sourcePath.includes(`node_modules/${name}/`)))

  return [
    ...forbiddenPaths.map((sourcePath) => `The bundle must not contain ${sourcePath}.`),
    ...missingPackages.map((name) => `The bundle lacks ${name}.`)
  ]
}
