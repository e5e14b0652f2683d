// Compiles the JSI binding against React Native's headers. Only a phone has a JSI runtime to run it in.

import path from 'node:path'
import { compileObject } from './engine-build/build-native.js'
import { MODULE_DIRECTORY, ROOT_DIRECTORY } from './engine-build/source-files.js'

const REACT_COMMON_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/react-native/ReactCommon')
const INCLUDE_DIRECTORIES = ['.', 'jsi', 'callinvoker', 'react/nativemodule/core']

await compileObject({
  name: 'audio-module',
  sourcePaths: [path.join(MODULE_DIRECTORY, 'cpp/jsi/audio-module.cpp')],
  // Without NDEBUG, React Native's headers need glog.
  flags: ['-Werror', '-DNDEBUG', ...INCLUDE_DIRECTORIES.flatMap((name) => ['-isystem', path.join(REACT_COMMON_DIRECTORY, name)])]
})
console.log("The JSI binding compiles against React Native's headers.")
