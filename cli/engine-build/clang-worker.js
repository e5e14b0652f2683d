import { parentPort, workerData } from 'node:worker_threads'
import { runClang } from '@yowasp/clang'

function createFileTree (files) {
  const tree = {}
  for (const [filePath, contents] of files) {
    const names = filePath.split('/')
    const directory = names.slice(0, -1).reduce((parent, name) => (parent[name] ??= {}), tree)
    directory[names.at(-1)] = contents
  }
  return tree
}

const OUTPUT_NAME = 'output'
const diagnosticChunks = []
const options = {
  stderr: (bytes) => bytes && diagnosticChunks.push(Buffer.from(bytes)),
  decodeASCII: false,
  fetchProgress: () => {}
}

try {
  const tree = await runClang(['clang++', ...workerData.args, '-o', OUTPUT_NAME], createFileTree(workerData.files), options)
  parentPort.postMessage(tree[OUTPUT_NAME])
} catch (error) {
  throw new Error(`clang++ ${workerData.args.at(-1)} failed: ${error.message}\n${Buffer.concat(diagnosticChunks)}`)
}
