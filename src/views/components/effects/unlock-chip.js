import { useTranslation } from 'react-i18next'

import { Chip } from '#views/components/common/chip.js'
import { useOpenPaywall } from './use-tuner-unlock.js'

export function UnlockChip () {
  const { t } = useTranslation()
  const openPaywall = useOpenPaywall()
  return (
    <Chip
      isSelected
      icon='lock-outline'
      label={t('effects.tuner.unlock')}
      aria-label={t('effects.tuner.unlockLabel')}
      onPress={openPaywall}
    />
  )
}
