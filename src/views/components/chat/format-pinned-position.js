import { getMeter } from '#core/studio/grid.js'
import { formatTime, getBarPosition } from '#core/studio/time-format.js'

export function formatPinnedPosition ({ positionMs, project }, t) {
  const time = formatTime(positionMs)
  return project.type === 'music' ? t('chat.barPosition', { time, bar: getBarPosition(positionMs, getMeter(project)).bar }) : time
}
