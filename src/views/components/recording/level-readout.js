import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { convertGainToDb } from '@roomtone/domain/decibels.js'

import { Text } from '#views/components/common/text.js'

// Slow enough to read.
const REFRESH_INTERVAL_MS = 300
const FLOOR_DB = -60

/** `level` is a shared value that holds a linear peak. */
export function LevelReadout ({ level }) {
  const { t } = useTranslation()
  const [decibels, setDecibels] = useState(-Infinity)

  useEffect(() => {
    const intervalId = setInterval(() => setDecibels(Math.round(convertGainToDb(level.value))), REFRESH_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [level])

  const value = decibels < FLOOR_DB ? '−∞' : String(Math.min(0, decibels)).replace('-', '−')
  return <Text variant='smallStrong' maxFontSizeMultiplier={1.3}>{t('recording.input.level', { value })}</Text>
}
