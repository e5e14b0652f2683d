import { getBarPosition } from '@roomtone/domain/time.js'

import { formatDuration } from '#views/format/duration.js'

export function formatPinnedPosition ({ positionMs, project }, t) {
  const time = formatDuration(positionMs)
  return project.type === 'music' ? t('chat.barPosition', { time, bar: getBarPosition(positionMs, project).bar }) : time
}
