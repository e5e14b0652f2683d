const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// These directories change constantly while the dev stack runs and hold no app source.
const unwatchedDirectories = ['build', 'tmp', 'screenshots', 'test-results']

function createDirectoryPattern (directory) {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
  return new RegExp(`^${escapedPath}`)
}

config.resolver.blockList = [config.resolver.blockList, unwatchedDirectories.map(createDirectoryPattern)].flat()

module.exports = config
