import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
export const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/native-audio')
const LIBRARY_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/audio-cpp-libraries/common/cpp')
export const INCLUDE_DIRECTORIES = [
  path.join(MODULE_DIRECTORY, 'cpp'),
  path.join(LIBRARY_DIRECTORY, 'audioapi/libs'),
  LIBRARY_DIRECTORY
]

const INCLUDE_PATTERN = /^\s*#\s*include\s*["<]([^">]+)[">]/gm
const HASH_LENGTH = 16

export function listFiles (directory, suffix) {
  if (!existsSync(directory)) return []
  return readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => path.join(directory, name))
}

export function listUnitPaths () {
  return listFiles(path.join(MODULE_DIRECTORY, 'cpp/units'), '.cpp')
}

function resolveInclude (includeName, includerPath) {
  return [path.dirname(includerPath), ...INCLUDE_DIRECTORIES]
    .map((directory) => path.join(directory, includeName))
    .find((candidatePath) => path.extname(candidatePath) !== '' && existsSync(candidatePath))
}

/** Returns the text of the entry files and of every project or library file that they include, keyed by path. */
export function readSources (entryPaths, sources = new Map()) {
  for (const filePath of entryPaths) {
    if (sources.has(filePath)) continue
    const text = readFileSync(filePath, 'utf8')
    sources.set(filePath, text)
    const includedPaths = [...text.matchAll(INCLUDE_PATTERN)].map((match) => resolveInclude(match[1], filePath))
    readSources(includedPaths.filter(Boolean), sources)
  }
  return sources
}

/** Returns `text` with the name in each include of a project or library file replaced by `getName(includedPath)`. */
export function rewriteIncludes ({ filePath, text }, getName) {
  return text.replace(INCLUDE_PATTERN, (directive, includeName) => {
    const includedPath = resolveInclude(includeName, filePath)
    return includedPath ? directive.replace(includeName, getName(includedPath)) : directive
  })
}

export function hashStrings (strings) {
  const hash = createHash('sha256')
  for (const text of strings) hash.update(text).update('\0')
  return hash.digest('hex').slice(0, HASH_LENGTH)
}
