import { getPeaksFileName, getSegmentFileName, IMPORT_SOURCE_FILE_NAME } from './layout.js'

// No component starts with a dot, so a key cannot climb out of its project.
const PROJECT_KEY_PATTERN = /^projects\/(\w[\w.-]*)\/(assets|exports)\/(\w[\w.-]*)(?:\/(\w[\w.-]*))?$/

export function getProjectKeyPrefix (projectId) {
  return `projects/${projectId}/`
}

export function getAssetStorageKey ({ projectId, assetId }) {
  return `${getProjectKeyPrefix(projectId)}assets/${assetId}`
}

export function getSegmentKey (storageKey, segmentIndex) {
  return `${storageKey}/${getSegmentFileName(segmentIndex)}`
}

export function getPeaksKey (storageKey, { isPartial = false } = {}) {
  return `${storageKey}/${getPeaksFileName({ isPartial })}`
}

export function getImportSourceKey (storageKey) {
  return `${storageKey}/${IMPORT_SOURCE_FILE_NAME}`
}

export function getExportKeyPrefix ({ projectId, exportId }) {
  return `${getProjectKeyPrefix(projectId)}exports/${exportId}/`
}

/** Returns the ids in an asset or export key, or null for any other string. */
export function parseProjectKey (key) {
  const match = PROJECT_KEY_PATTERN.exec(key)
  if (match === null) return null
  const [, projectId, collection, documentId, fileName = null] = match
  return { projectId, collection, documentId, fileName }
}
