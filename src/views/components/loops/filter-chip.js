import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '#views/components/common/chip.js'
import { Menu } from '#views/components/common/menu.js'

/** Opens a menu of `values`. Once one is chosen, the chip shows it and a press removes it. */
export function FilterChip ({ label, values, value, formatValue, onChange }) {
  const { t } = useTranslation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  if (value) {
    const valueLabel = formatValue(value)
    return (
      <Chip
        isSelected
        label={valueLabel}
        aria-label={t('loops.removeFilter', { filter: valueLabel })}
        trailingIcon='close'
        onPress={() => onChange(null)}
      />
    )
  }
  const items = values.map((option) => ({ label: formatValue(option), onPress: () => onChange(option) }))
  return (
    <>
      <Chip label={label} aria-expanded={isMenuOpen} trailingIcon='chevron-down' onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <Menu title={label} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}
