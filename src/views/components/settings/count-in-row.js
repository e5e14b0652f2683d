import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectPreferences } from '#core/preferences/slice.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Menu } from '#views/components/common/menu.js'

const BAR_COUNTS = [0, 1, 2, 4]

export function CountInRow () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { countInBars } = useSelector(selectPreferences)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const items = BAR_COUNTS.map((count) => ({
    label: t('settings.countInBars', { count }),
    isSelected: count === countInBars,
    onPress: () => dispatch(preferencesChanged({ countInBars: count }))
  }))
  return (
    <>
      <ListRow
        title={t('settings.countIn')}
        value={t('settings.countInBars', { count: countInBars })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <Menu title={t('settings.countIn')} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}
