import { execFile } from 'node:child_process'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import pLimit from 'p-limit'
import { getCachedFile } from './build-cache.js'
import { hashStrings, INCLUDE_DIRECTORIES, readSources, ROOT_DIRECTORY } from './source-files.js'

// The cache evicts by name, and an executable can have the name of one of its objects.
const OBJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native/objects')
const EXECUTABLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native/executables')
const COMPILER = process.env.CXX ?? 'g++'

const [SOURCE_DIRECTORY, ...LIBRARY_DIRECTORIES] = INCLUDE_DIRECTORIES
const COMMON_FLAGS = [
  '-std=c++20', '-Wall', '-Wextra', '-ffp-contract=off', '-pthread', `-I${SOURCE_DIRECTORY}`,
  ...LIBRARY_DIRECTORIES.flatMap((directory) => ['-isystem', directory])
]

const BUILD_VARIANTS = {
  address: ['-O1', '-g1', '-fsanitize=address,undefined,float-cast-overflow', '-fno-sanitize-recover=all'],
  thread: ['-O1', '-g1', '-fsanitize=thread'],
  release: ['-O3', '-DNDEBUG']
}

export const limitConcurrency = pLimit(availableParallelism())

async function runCompiler (args) {
  const { stderr } = await promisify(execFile)(COMPILER, args, { maxBuffer: Infinity }).catch((error) => {
    throw new Error(error.code === 'ENOENT' ? `${COMPILER} is not installed.` : error.stderr)
  })
  process.stderr.write(stderr)
}

/** Compiles sourcePaths as one translation unit, and returns the path of the cached object file. */
export function compileObject ({ name, sourcePaths, flags }) {
  const args = [...COMMON_FLAGS, ...flags, ...sourcePaths.slice(1).flatMap((sourcePath) => ['-include', sourcePath])]
  return limitConcurrency(() => {
    const hash = hashStrings([COMPILER, ...args, ...readSources(sourcePaths).values()])
    const product = { directory: OBJECT_DIRECTORY, name, hash, extension: '.o' }
    return getCachedFile(product, (outputPath) => runCompiler([...args, '-c', sourcePaths[0], '-o', outputPath]))
  })
}

/** Builds an executable with one of BUILD_VARIANTS. Each item of units lists the sources of one translation unit. */
export async function buildExecutable ({ name, units, variant }) {
  const flags = BUILD_VARIANTS[variant]
  const objectPaths = await Promise.all(units.map((sourcePaths) => {
    return compileObject({ name: `${path.basename(sourcePaths[0], '.cpp')}.${variant}`, sourcePaths, flags })
  }))
  const product = { directory: EXECUTABLE_DIRECTORY, name: `${name}.${variant}`, hash: hashStrings(objectPaths) }
  return limitConcurrency(getCachedFile, product, (outputPath) => runCompiler([...flags, '-pthread', ...objectPaths, '-o', outputPath]))
}
