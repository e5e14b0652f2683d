import { renderProjectFile } from './render/render-project-file.js'

const commandArguments = process.argv.slice(2)
if (commandArguments.length !== 2) {
  console.error('Usage: node cli/render-project.js PROJECT.json OUTPUT.wav|OUTPUT.mp3')
  process.exit(2)
}

const [projectPath, outputPath] = commandArguments
const onUnknownField = (name) => console.error(`Warning: the unknown field "${name}" is ignored`)

try {
  console.log(JSON.stringify(await renderProjectFile({ projectPath, outputPath, onUnknownField })))
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
