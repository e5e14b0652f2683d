import { copyFile, readFile, readdir, writeFile } from 'node:fs/promises'
import { isBuiltin } from 'node:module'
import path from 'node:path'
import { build } from 'esbuild'
import { buildEngine } from '#cli/build-engine.js'

// Cloud Functions needs one export for each function, and only CommonJS can compute its export names.
const MAIN_SOURCE = "module.exports = require('./index.js').functions\n"

async function findWorkerPaths () {
  const fileNames = await readdir('functions/src', { recursive: true })
  return fileNames
    .filter((fileName) => fileName.endsWith('-worker.js') && path.dirname(fileName) !== 'workers')
    .map((fileName) => path.join('functions/src', fileName))
}

function getPackageName (importPath) {
  return importPath.split('/').slice(0, importPath.startsWith('@') ? 2 : 1).join('/')
}

function listImportedPackages (metafile) {
  const importPaths = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter((entry) => entry.external && !isBuiltin(entry.path))
    .map((entry) => entry.path)
  return [...new Set(importPaths.map(getPackageName))].sort()
}

/**
 * Writes a deployable package to `outputDirectory` and returns the paths of its source files.
 * The workspace packages are bundled in. npm packages stay dependencies, at the app's pinned versions.
 */
export async function bundleFunctions (outputDirectory) {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

  const { metafile } = await build({
    entryPoints: ['functions/index.js', ...await findWorkerPaths()],
    // Workers are found beside the file that starts them.
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    metafile: true
  })

  const manifest = {
    name: 'roomtone-functions',
    private: true,
    type: 'module',
    main: 'main.cjs',
    dependencies: Object.fromEntries(listImportedPackages(metafile).map((name) => [name, dependencies[name]]))
  }
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2))
  await writeFile(path.join(outputDirectory, manifest.main), MAIN_SOURCE)

  const { wasmPath } = await buildEngine()
  await copyFile(wasmPath, path.join(outputDirectory, path.basename(wasmPath)))

  return Object.keys(metafile.inputs)
}
