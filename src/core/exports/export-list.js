import { getExtension, getSafeBaseName } from '@roomtone/domain/exports/file-name.js'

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

/** Returns the newest export that answers the chosen options: a file of this project version, or the user's own unfinished one. */
export function findMatchingExport (recentExports, { options, version, userId }) {
  return recentExports.find(exportDocument => {
    const hasSameOptions = Object.entries(getExportOptions(exportDocument)).every(([name, value]) => options[name] === value)
    if (!hasSameOptions || exportDocument.state === 'failed') return false
    return exportDocument.state === 'ready' ? exportDocument.projectVersion === version : exportDocument.ownerId === userId
  })
}
