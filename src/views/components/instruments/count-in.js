import { useTranslation } from 'react-i18next'
import { useDerivedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import { convertMsToFrames } from '@roomtone/domain/time.js'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { LiveText } from '#views/components/common/live-text.js'
import { useStatusValue } from '#views/hooks/use-engine-status.js'

/** The number of beats until the recording starts. It is blank from then on. */
export function CountIn () {
  const { t } = useTranslation()
  const beatFrameCount = useSelector((state) => convertMsToFrames(getMeter(selectProject(state)).beatMs))
  const remainingFrameCount = useStatusValue(STATUS_INDEX.countInFramesLeft)
  const text = useDerivedValue(() => {
    const beatCount = Math.ceil(remainingFrameCount.get() / beatFrameCount)
    return beatCount > 0 ? String(beatCount) : ''
  })
  return <LiveText text={text} label={t('instruments.countIn')} variant='number' color='accent' />
}
