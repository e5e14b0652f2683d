import { readFile } from 'node:fs/promises'
import { z } from 'zod'
import { getEffectParamsSchema } from '@roomtone/domain/effects/definitions.js'
import { createProjectFileSchema } from './project-file-schema.js'

const REFERENCES = [
  ['clips', 'trackId', 'tracks'],
  ['clips', 'assetId', 'assets'],
  ['clips', 'loopId', 'loops'],
  ['effects', 'trackId', 'tracks']
]

function parseValue (schema, value, pathPrefix = []) {
  const result = schema.safeParse(value, { reportInput: true })
  if (result.success) return result.data
  const lines = result.error.issues.map(({ path, message, input }) => {
    const received = ['string', 'number'].includes(typeof input) ? ` (the value is ${JSON.stringify(input)})` : ''
    return `${z.core.toDotPath([...pathPrefix, ...path]) || 'project file'}: ${message}${received}`
  })
  throw new RangeError(lines.join('\n'))
}

function checkIds (projectFile) {
  for (const collection of ['tracks', 'clips', 'effects', 'assets', 'loops']) {
    const ids = projectFile[collection].map((entity) => entity.id)
    const index = ids.findIndex((id, idIndex) => id !== undefined && ids.indexOf(id) < idIndex)
    if (index !== -1) throw new RangeError(`${collection}[${index}].id must be unique, received "${ids[index]}" again`)
  }
}

function checkReferences (projectFile) {
  for (const [collection, fieldName, targetCollection] of REFERENCES) {
    const ids = new Set(projectFile[targetCollection].map((entity) => entity.id))
    projectFile[collection].forEach(({ [fieldName]: id }, index) => {
      if (id !== undefined && !ids.has(id)) {
        throw new RangeError(`${collection}[${index}].${fieldName} must name an entry of ${targetCollection}, received "${id}"`)
      }
    })
  }
}

function checkClipSources ({ clips }) {
  clips.forEach(({ assetId, loopId, notes }, index) => {
    const sourceCount = [assetId, loopId, notes].filter((source) => source !== undefined).length
    if (sourceCount !== 1) throw new RangeError(`clips[${index}] must have exactly one of assetId, loopId and notes, received ${sourceCount}`)
  })
}

function parseJson (text, filePath) {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new SyntaxError(`${filePath} must be JSON in UTF-8: ${error.message}`)
  }
}

/** Reads and validates PROJECT.json, before any audio is imported. */
export async function readProjectFile (filePath, { onUnknownField }) {
  const text = new TextDecoder().decode(await readFile(filePath))
  const projectFile = parseValue(createProjectFileSchema(onUnknownField), parseJson(text, filePath))
  checkIds(projectFile)
  checkReferences(projectFile)
  checkClipSources(projectFile)
  const effects = projectFile.effects.map((effect, index) => {
    return { ...effect, params: parseValue(getEffectParamsSchema(effect.type), effect.params ?? {}, ['effects', index, 'params']) }
  })
  return { ...projectFile, effects }
}
