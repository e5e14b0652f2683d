import { getExtension, getSafeBaseName } from '@roomtone/domain/exports/file-name.js'
import { isExportActive } from '@roomtone/domain/exports/options.js'

const RECENT_EXPORT_COUNT = 8

export function getExportsQuery (projectId) {
  return { path: `projects/${projectId}/exports`, orderBy: [['createdAt', 'desc']], limit: RECENT_EXPORT_COUNT }
}

export function getExportOptions ({ format, targetLufs, hasStems }) {
  return { format, isNormalized: targetLufs !== null, hasStems }
}

export function getMixFile ({ title, format, storageKey, sizeBytes }) {
  return { fileName: `${getSafeBaseName(title)}.${format}`, storageKey, sizeBytes }
}

export function getStemsFile ({ title, stems }) {
  return stems && { ...stems, fileName: `${getSafeBaseName(title)} stems.${getExtension(stems.storageKey)}` }
}

/**
 * Returns the newest export that answers the chosen options. That is a file of this project version, or one of the
 * user's own that is unfinished or failed at this version.
 */
export function findMatchingExport (recentExports, { options, version, userId }) {
  return recentExports.find((exportDocument) => {
    const hasSameOptions = Object.entries(getExportOptions(exportDocument)).every(([name, value]) => options[name] === value)
    const isCurrent = isExportActive(exportDocument) || exportDocument.projectVersion === version
    return hasSameOptions && isCurrent && (exportDocument.state === 'ready' || exportDocument.ownerId === userId)
  })
}
