import dayjs from 'dayjs'

/** Formats how long ago `timeMs` was, changing to a date after yesterday. */
export function formatAge (timeMs, t) {
  const now = dayjs()
  const time = dayjs(timeMs)
  const minuteCount = now.diff(time, 'minute')
  if (minuteCount < 1) return t('common.justNow')
  if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount })
  if (time.isSame(now, 'day')) return t('common.hoursAgo', { count: now.diff(time, 'hour') })
  if (time.isSame(now.subtract(1, 'day'), 'day')) return t('common.yesterday')
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY')
}
