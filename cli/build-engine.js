import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { writeFileAtomically } from './engine-build/build-cache.js'
import { buildWasm } from './engine-build/build-wasm.js'
import { ROOT_DIRECTORY } from './engine-build/source-files.js'

const WASM_PATH = path.join(ROOT_DIRECTORY, 'build/engine/roomtone-engine.wasm')
const WORKLET_PATH = path.join(ROOT_DIRECTORY, 'build/engine/engine-worklet.js')

// Metro cannot produce an AudioWorklet module, so the preview's processor is bundled here.
async function bundleWorklet () {
  const { build } = await import('esbuild')
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/browser/audio/engine-processor.js')
  const { outputFiles } = await build({ entryPoints: [entryPath], bundle: true, format: 'esm', write: false })
  return outputFiles[0].contents
}

/** Builds the WebAssembly audio core and the preview's worklet. Unchanged translation units come from a cache. */
export async function buildEngine ({ onProgress = () => {} } = {}) {
  await writeFileAtomically(WASM_PATH, await readFile(await buildWasm(onProgress)))
  await writeFileAtomically(WORKLET_PATH, await bundleWorklet())
  return { wasmPath: WASM_PATH, workletPath: WORKLET_PATH }
}

/** Returns the audio core as a WebAssembly.Module, and builds it first if its sources changed. */
export async function loadEngineModule () {
  return WebAssembly.compile(await readFile(await buildWasm(() => {})))
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { wasmPath } = await buildEngine({ onProgress: console.log })
  console.log(`Built ${path.relative(process.cwd(), wasmPath)}`)
}
