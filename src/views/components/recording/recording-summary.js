import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsGroupRecording, selectParticipants } from '#core/group-recording/selectors.js'
import { selectSecondsLeft, selectTake } from '#core/recording/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { Text } from '#views/components/common/text.js'
import { useScaledWindow } from '#views/hooks/use-scaled-window.js'

const MIN_WIDTH_FOR_SUBJECT = 360

export function RecordingSummary () {
  const { t } = useTranslation()
  const { width } = useScaledWindow()
  const take = useSelector(selectTake)
  const secondsLeft = useSelector(selectSecondsLeft)
  const isGroupRecording = useSelector(selectIsGroupRecording)
  const voiceCount = useSelector(selectParticipants).length
  if (!take) return null
  const subject = isGroupRecording ? t('groupRecording.voiceCount', { count: Math.max(1, voiceCount) }) : take.name
  return (
    <Text variant='caption' color='textSecondary' numberOfLines={1}>
      {t(width < MIN_WIDTH_FOR_SUBJECT
        ? 'recording.timeLeft'
        : 'recording.summary', { subject, timeLeft: formatTime(secondsLeft * 1000) })}
    </Text>
  )
}
