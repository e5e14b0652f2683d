import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { MAX_EFFECTS_PER_TRACK } from '@roomtone/domain/limits.js'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { Menu } from '#views/components/common/menu.js'
import { EFFECT_CATALOG } from './effect-catalog.js'
import { useOpenPaywall } from './use-tuner-unlock.js'

export function AddEffectButton ({ effectCount, canAddTuner, onAdd }) {
  const { t } = useTranslation()
  const isEntitled = useSelector(selectIsEntitled)
  const openPaywall = useOpenPaywall()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  if (effectCount >= MAX_EFFECTS_PER_TRACK) return <Banner message={t('effects.chainFull', { count: MAX_EFFECTS_PER_TRACK })} />

  function createItem (type) {
    const label = t(`effects.names.${type}`)
    if (isTuner({ type }) && !isEntitled) {
      return { label, icon: 'lock-outline', description: t('effects.tuner.needsSubscription'), onPress: openPaywall }
    }
    return { label, icon: EFFECT_CATALOG[type].icon, description: t(`effects.descriptions.${type}`), onPress: () => onAdd(type) }
  }

  const types = Object.keys(EFFECT_CATALOG).filter((type) => canAddTuner || !isTuner({ type }))
  return (
    <>
      <Button variant='secondary' icon='plus' label={t('effects.add')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <Menu title={t('effects.add')} items={types.map(createItem)} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}
