export const EXPORT_FORMATS = ['mp3', 'wav']
export const MAX_ACTIVE_EXPORT_COUNT = 3

const TARGET_LUFS_BY_PROJECT_TYPE = { music: -14, podcast: -16 }

export function getTargetLufs (project) {
  return TARGET_LUFS_BY_PROJECT_TYPE[project.type]
}

export function isExportActive (exportDocument) {
  return exportDocument.state === 'queued' || exportDocument.state === 'rendering'
}
