import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { Worker } from 'node:worker_threads'
import pLimit from 'p-limit'
import { getCachedFile } from './build-cache.js'
import { hashStrings, listUnitPaths, readSources, rewriteIncludes, ROOT_DIRECTORY } from './source-files.js'

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/engine/cache')

const COMPILE_FLAGS = [
  '-std=c++20', '-O3', '-DNDEBUG', '-msimd128', '-fno-exceptions', '-ffp-contract=off',
  '-fvisibility=hidden', '-I.'
]
const LINK_FLAGS = [
  '-mexec-model=reactor', '-Wl,--export-dynamic', '-Wl,--export=malloc', '-Wl,--export=free', '-Wl,--strip-debug',
  '-Wl,--stack-first', '-Wl,-z,stack-size=1048576'
]

const limitConcurrency = pLimit(availableParallelism())

// The compiler is itself WebAssembly, and sees only the files that it is given.
function getVirtualPath (filePath) {
  return path.relative(ROOT_DIRECTORY, filePath).replaceAll(path.sep, '/')
}

async function runClang ({ args, files, outputPath }) {
  // Capturing stdout hides the compiler's own loading messages.
  const workerOptions = { workerData: { args, files }, execArgv: [], stdout: true }
  const worker = new Worker(new URL('./clang-worker.js', import.meta.url), workerOptions)
  const [output] = await once(worker, 'message')
  await worker.terminate()
  await writeFile(outputPath, output)
}

function compileUnit (unitPath, onProgress) {
  const sources = readSources([unitPath])
  const name = path.basename(unitPath, '.cpp')
  const hash = hashStrings([...COMPILE_FLAGS, ...sources.values()])

  return getCachedFile({ directory: CACHE_DIRECTORY, name, hash, extension: '.o' }, (outputPath) => {
    onProgress(`Compiling ${name}`)
    // The compiler's file system misreads a path that contains '..' twice.
    const files = [...sources].map(([filePath, text]) => [getVirtualPath(filePath), rewriteIncludes({ filePath, text }, getVirtualPath)])
    return runClang({ args: [...COMPILE_FLAGS, '-c', getVirtualPath(unitPath)], files, outputPath })
  })
}

/** Compiles and links the audio core, and returns the path of the result in the cache. */
export async function buildWasm (onProgress) {
  const objectPaths = await Promise.all(listUnitPaths().map((unitPath) => limitConcurrency(compileUnit, unitPath, onProgress)))
  const objectNames = objectPaths.map((objectPath) => path.basename(objectPath))
  const hash = hashStrings([...LINK_FLAGS, ...objectNames])

  return getCachedFile({ directory: CACHE_DIRECTORY, name: 'linked', hash, extension: '.wasm' }, async (outputPath) => {
    onProgress('Linking')
    const files = await Promise.all(objectPaths.map(async (objectPath) => [path.basename(objectPath), await readFile(objectPath)]))
    await runClang({ args: [...LINK_FLAGS, ...objectNames], files, outputPath })
  })
}
