// These packages publish ES modules, JSX or Flow, which Jest must pass through Babel.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'react-router-native',
  'immer'
]

function createProject (platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/views'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/views/set-up-libraries.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`]
  }
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for Babel's transform of React Native.
  testTimeout: 60000
}
