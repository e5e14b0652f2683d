import { convertMsToFrames } from '@roomtone/domain/time.js'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { selectIsPodcast } from '#core/studio/selectors.js'
import { formatTime } from '#core/studio/time-format.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { LiveText } from '#views/components/common/live-text.js'
import { usePlayheadMs, useStatusValue } from '#views/hooks/use-engine-status.js'

/** Shows the remaining beats of the count-in, and then `timeText`. */
function RecordingTime ({ timeText, ...textProps }) {
  const { t } = useTranslation()
  const beatFrameCount = useSelector((state) => convertMsToFrames(getMeter(selectProject(state)).beatMs))
  const remainingFrameCount = useStatusValue(STATUS_INDEX.countInFramesLeft)
  // The UI thread fills in the beat count, so it is translated as a placeholder.
  const template = t('studio.transport.countIn', { beatCount: '#' })
  const text = useDerivedValue(() => {
    const beatCount = Math.ceil(remainingFrameCount.value / beatFrameCount)
    return beatCount > 0 ? template.replace('#', beatCount) : timeText.value
  })
  return <LiveText text={text} color='accent' {...textProps} />
}

export function PlayheadTime ({ variant }) {
  const { t } = useTranslation()
  const playheadMs = usePlayheadMs()
  const fractionDigitCount = useSelector(selectIsPodcast) ? 1 : 2
  const isRecording = useSelector(selectIsTransportLocked)
  const timeText = useDerivedValue(() => formatTime(playheadMs.value, fractionDigitCount))
  const textProps = { label: t('studio.transport.position'), variant, style: styles[variant] }
  return isRecording ? <RecordingTime timeText={timeText} {...textProps} /> : <LiveText text={timeText} {...textProps} />
}

const styles = StyleSheet.create({
  number: { width: 140 },
  title: { flex: 1 }
})
