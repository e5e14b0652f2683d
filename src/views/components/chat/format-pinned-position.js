import { getBarPosition } from '@roomtone/domain/time.js'
import { formatTime } from '#core/studio/time-format.js'

export function formatPinnedPosition ({ positionMs, project }, t) {
  const time = formatTime(positionMs)
  return project.type === 'music' ? t('chat.barPosition', { time, bar: getBarPosition(positionMs, project).bar }) : time
}
